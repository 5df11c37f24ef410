import { keepPreviousData, useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { LocalDate, LocalMonth } from '../../types/checkIn';
import { discardPendingCheckIn, getPendingCheckIn } from '../../workflows/checkIn';
import { deleteDrawing } from '../../workflows/deleteData';
import { readHomeOverview, readProfileOverview } from '../../workflows/readOverviews';
import { useRuntime } from '../useRuntime';

import { DRAWING_KEY } from './drawingQueries';
import { JOURNAL_KEY, useInvalidateJournal } from './queryClient';

const GALLERY_PAGE_SIZE = 40;

export function useHomeOverview(today: LocalDate) {
  const runtime = useRuntime();
  const { weekStartsOn } = runtime.services.getCalendarPreferences();
  return useQuery({
    queryKey: [JOURNAL_KEY, 'home', today, weekStartsOn],
    queryFn: async () => ({
      ...(await readHomeOverview(runtime.store, today, weekStartsOn)),
      pendingCheckIn: await getPendingCheckIn(runtime),
    }),
    placeholderData: keepPreviousData,
  });
}

export function useProfileOverview(today: LocalDate) {
  const { store, services } = useRuntime();
  const { weekStartsOn } = services.getCalendarPreferences();
  return useQuery({
    queryKey: [JOURNAL_KEY, 'profile', today, weekStartsOn],
    queryFn: () => readProfileOverview(store, today, weekStartsOn),
    placeholderData: keepPreviousData,
  });
}

export function useDrawingMonths() {
  const { store } = useRuntime();
  return useQuery({ queryKey: [JOURNAL_KEY, 'months'], queryFn: () => store.listDrawingMonths() });
}

export function useDrawingSummaries(month: LocalMonth | null) {
  const { store } = useRuntime();
  return useInfiniteQuery({
    queryKey: [JOURNAL_KEY, 'drawings', month],
    queryFn: ({ pageParam }) => store.listDrawings({ month, offset: pageParam, limit: GALLERY_PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, lastOffset) =>
      lastPage.length === GALLERY_PAGE_SIZE ? lastOffset + GALLERY_PAGE_SIZE : undefined,
    // An inactive month is dropped, so that selecting it again cannot briefly show a deleted drawing.
    gcTime: 0,
  });
}

export function useDiscardCheckIn() {
  const runtime = useRuntime();
  const invalidateJournal = useInvalidateJournal();
  return useMutation({
    mutationFn: (checkInId: string) => discardPendingCheckIn(runtime, checkInId),
    onSettled: invalidateJournal,
  });
}

export function useDeleteDrawing(drawingId: string) {
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  const invalidateJournal = useInvalidateJournal();
  return useMutation({
    mutationFn: () => deleteDrawing(runtime, drawingId),
    // Without a refetch, the closing screen keeps its content during the transition.
    onSuccess: () => queryClient.invalidateQueries({ queryKey: [DRAWING_KEY, drawingId], refetchType: 'none' }),
    onSettled: invalidateJournal,
  });
}
