import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { DrawingProgress } from '../../types/drawing';
import { loadDrawing } from '../../workflows/loadDrawing';
import { useRuntime } from '../useRuntime';

export const DRAWING_KEY = 'drawing';

const THUMBNAIL_CACHE_TIME_MS = 30_000;

/** Returns the progress made since launch, saved or not; undefined when the stored progress is current. */
export function useLatestProgress(drawingId: string): DrawingProgress | undefined {
  return useStore(useRuntime().progressStore, ({ entries }) => entries[drawingId]?.progress);
}

/** `loadedDrawing` is undefined until the query succeeds, and null for an unknown `drawingId`. */
export function useLoadedDrawing(drawingId: string) {
  const { store } = useRuntime();
  const { data, error, refetch } = useQuery({
    queryKey: [DRAWING_KEY, drawingId],
    queryFn: () => loadDrawing(store, drawingId),
    // The result holds native Skia objects.
    structuralSharing: false,
  });
  const progress = useLatestProgress(drawingId);
  const loadedDrawing = useMemo(
    () => (data && progress ? { ...data, drawing: { ...data.drawing, progress } } : data),
    [data, progress],
  );
  return { loadedDrawing, error, refetch };
}

export function useThumbnail(drawingId: string) {
  const { store } = useRuntime();
  return useQuery({
    queryKey: ['thumbnail', drawingId],
    queryFn: () => store.readThumbnail(drawingId),
    gcTime: THUMBNAIL_CACHE_TIME_MS,
  });
}
