import { DiskFullError } from '../types/errors';

export type SaveFailure = 'disk_full' | 'write_failed';

export const SAVE_FAILURE_MESSAGES: Record<SaveFailure, string> = {
  disk_full: 'Not enough space to save',
  write_failed: "Couldn't save your latest changes",
};

export function classifySaveError(error: unknown): SaveFailure {
  return error instanceof DiskFullError ? 'disk_full' : 'write_failed';
}

export function getSaveErrorMessage(error: unknown): string {
  return SAVE_FAILURE_MESSAGES[classifySaveError(error)];
}
