import { reportError } from '../../services/reportError';
import type { ImageFile, ImageFiles } from '../../services/Services';

import { classifyPhotoError, isRetryable, type PhotoFailure } from './photoFailure';
import { createWorkingCopy } from './workingCopy';

export type PhotoPreparation =
  { status: 'ready'; workingCopy: ImageFile } | { status: 'failed'; failure: PhotoFailure };

/** Replaces the picker's copy of a photo with a working copy. The former is kept only when a retry needs it. */
export async function preparePhoto(imageFiles: ImageFiles, photo: ImageFile): Promise<PhotoPreparation> {
  let preparation: PhotoPreparation;
  try {
    preparation = { status: 'ready', workingCopy: await createWorkingCopy(imageFiles, photo) };
  } catch (error) {
    reportError(error);
    preparation = { status: 'failed', failure: classifyPhotoError(error) };
  }

  if (preparation.status === 'ready' || !isRetryable(preparation.failure)) {
    await imageFiles.deleteImage(photo.uri).catch(reportError);
  }
  return preparation;
}
