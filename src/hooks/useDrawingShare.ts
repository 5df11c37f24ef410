import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { delay } from 'es-toolkit';

import type { ShareImageContent } from '../rendering/shareImage';
import type { LoadedDrawing } from '../workflows/loadDrawing';
import { createSharePreview, shareDrawing } from '../workflows/shareDrawing';

import { useRuntime } from './useRuntime';

/** Encoding blocks the JS thread, so the busy state needs time to render before it starts. */
const BUSY_RENDER_DELAY_MS = 32;

export function useDrawingShare({ drawing, paths }: LoadedDrawing, includesSentence: boolean) {
  const { services, typeface } = useRuntime();
  const content: ShareImageContent = {
    paths,
    typeface,
    fills: drawing.progress.fillState.fills,
    sentence: includesSentence ? drawing.sentence : null,
  };

  const preview = useQuery({
    queryKey: ['sharePreview', drawing.id, content.fills, content.sentence],
    queryFn: () => createSharePreview(content),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const share = useMutation({
    mutationFn: async () => {
      await delay(BUSY_RENDER_DELAY_MS);
      await shareDrawing(services, content, drawing.localDate);
    },
  });

  return {
    preview: preview.data,
    isSharing: share.isPending,
    error: share.error ?? preview.error,
    shareImage: () => share.mutate(),
  };
}
