import { useMutation, useQuery } from '@tanstack/react-query';
import { delay } from 'es-toolkit';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { generatePendingDrawing, getPendingCheckIn } from '../workflows/checkIn';

import { getNewDrawingRoute, navigateBack } from './navigation';
import { useInvalidateJournal } from './queries/queryClient';
import { useRuntime } from './useRuntime';

/** A screen that is shown for less than this reads as a flicker. */
const MIN_DISPLAY_DURATION_MS = 900;

/** Generates the drawing of the pending check-in once mounted, and replaces the screen with its canvas. */
export function useDrawingGeneration() {
  const runtime = useRuntime();
  const invalidateJournal = useInvalidateJournal();
  const { data: checkIn } = useQuery({
    queryKey: ['pendingCheckIn'],
    queryFn: () => getPendingCheckIn(runtime),
    placeholderData: runtime.pendingInputs.getState().checkIns.at(-1),
    gcTime: 0,
  });
  const {
    mutate: generateDrawing,
    data: drawingId,
    error,
  } = useMutation({
    mutationFn: async () => {
      const [generatedId] = await Promise.all([generatePendingDrawing(runtime), delay(MIN_DISPLAY_DURATION_MS)]);
      return generatedId;
    },
    // Mutations in one scope run in series, so leaving and reopening the screen cannot draw a check-in twice.
    scope: { id: 'drawingGeneration' },
    onSettled: () => void invalidateJournal(),
  });

  useEffect(() => generateDrawing(), [generateDrawing]);

  useEffect(() => {
    if (drawingId === null) {
      navigateBack();
    } else if (drawingId !== undefined) {
      router.replace(getNewDrawingRoute(drawingId));
    }
  }, [drawingId]);

  return { need: checkIn?.need, error, retryGeneration: () => generateDrawing() };
}
