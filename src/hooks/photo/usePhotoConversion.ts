import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { reportError } from '../../services/reportError';
import type { ImageFile } from '../../services/Services';
import type { Rectangle } from '../../types/geometry';
import { importPhoto } from '../../workflows/photo/importPhoto';
import { classifyPhotoError, type PhotoFailure } from '../../workflows/photo/photoFailure';
import { getNewDrawingRoute } from '../navigation';
import { useInvalidateJournal } from '../queries/queryClient';
import { useRuntime } from '../useRuntime';

type Conversion =
  { status: 'idle' } | { status: 'converting'; progressFraction: number } | { status: 'failed'; failure: PhotoFailure };

/** Converts a crop of `workingCopy`, then replaces the screen with the new drawing's canvas. */
export function usePhotoConversion(workingCopy: ImageFile) {
  const runtime = useRuntime();
  const invalidateJournal = useInvalidateJournal();
  const [conversion, setConversion] = useState<Conversion>({ status: 'idle' });
  const abortController = useRef<AbortController | null>(null);

  useEffect(() => () => abortController.current?.abort(), []);

  function resetConversion() {
    abortController.current?.abort();
    setConversion({ status: 'idle' });
  }

  async function convertCrop(crop: Rectangle) {
    abortController.current?.abort();
    abortController.current = new AbortController();
    const { signal } = abortController.current;

    function showProgress(progressFraction: number) {
      if (!signal.aborted) {
        setConversion({ status: 'converting', progressFraction });
      }
    }

    showProgress(0);
    try {
      const drawingId = await importPhoto(runtime, { workingCopy, crop, signal, onProgress: showProgress });
      void invalidateJournal();
      router.replace(getNewDrawingRoute(drawingId));
    } catch (error) {
      if (!signal.aborted) {
        reportError(error);
        setConversion({ status: 'failed', failure: classifyPhotoError(error) });
      }
    }
  }

  return { conversion, convertCrop, resetConversion };
}
