import { useEffect, useState } from 'react';

import { reportError } from '../../services/reportError';
import type { ImageFile } from '../../services/Services';
import { preparePhoto, type PhotoPreparation } from '../../workflows/photo/preparePhoto';
import { useServices } from '../useRuntime';

/** Creates the working copy of `photo`, and deletes both files on unmount. `preparation` is null until it ends. */
export function usePhotoPreparation(photo: ImageFile) {
  const { imageFiles } = useServices();
  const [preparation, setPreparation] = useState<PhotoPreparation | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => () => void imageFiles.deleteImage(photo.uri).catch(reportError), [imageFiles, photo]);

  useEffect(() => {
    const pendingPreparation = preparePhoto(imageFiles, photo);
    void pendingPreparation.then(setPreparation);

    // The screen can close first, so the deletion waits for the file to be written.
    async function deleteWorkingCopy() {
      const result = await pendingPreparation;
      if (result.status === 'ready') {
        await imageFiles.deleteImage(result.workingCopy.uri);
      }
    }
    return () => void deleteWorkingCopy().catch(reportError);
  }, [imageFiles, photo, retryCount]);

  function retryPreparation() {
    setPreparation(null);
    setRetryCount(retryCount + 1);
  }

  return { preparation, retryPreparation };
}
