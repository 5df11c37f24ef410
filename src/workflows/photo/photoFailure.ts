import { PhotoRejectedError } from '../../logic/photo/rejection';
import { DiskFullError, UnreadableImageError } from '../../types/errors';

import { PhotoTooLargeError } from './workingCopy';

export type PhotoFailure = 'no_clear_shapes' | 'unreadable' | 'too_large' | 'disk_full' | 'unexpected';

export function classifyPhotoError(error: unknown): PhotoFailure {
  if (error instanceof PhotoRejectedError) {
    return 'no_clear_shapes';
  }
  if (error instanceof UnreadableImageError) {
    return 'unreadable';
  }
  if (error instanceof PhotoTooLargeError) {
    return 'too_large';
  }
  return error instanceof DiskFullError ? 'disk_full' : 'unexpected';
}

/** Returns true when the same photo and crop could succeed on another attempt. */
export function isRetryable(failure: PhotoFailure): boolean {
  return failure === 'disk_full' || failure === 'unexpected';
}
