import { Paths } from 'expo-file-system';

import { DiskFullError, UnreadableImageError } from '../types/errors';

/** Exceeds the largest file that the app writes: the picker's copy of a camera photo. */
const LOW_DISK_SPACE_BYTES = 32 * 1024 * 1024;

/** No error code means "disk full": Android reports ENOSPC in the message, and iOS reports localised text. */
function isCausedByFullDisk(error: unknown): boolean {
  if (error instanceof UnreadableImageError) {
    return false;
  }
  // The declared type omits the null that iOS returns when it cannot query the volume.
  const availableBytes = Paths.availableDiskSpace ?? Infinity;
  return String(error).includes('ENOSPC') || availableBytes < LOW_DISK_SPACE_BYTES;
}

/** Runs `operation`, and replaces its error with `DiskFullError` when the device is out of space. */
export async function detectDiskFull<Result>(
  operationName: string,
  operation: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    throw isCausedByFullDisk(error) ? new DiskFullError(operationName, { cause: error }) : error;
  }
}
