import { MutationCache, QueryCache, QueryClient, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { reportError } from '../../services/reportError';

/** The key prefix of every query that lists or summarises drawings and check-ins. */
export const JOURNAL_KEY = 'journal';

/** All data is local: queries run offline, never retry unasked, and go stale only when a write invalidates them. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: reportError }),
    mutationCache: new MutationCache({ onError: reportError }),
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always' },
    },
  });
}

export function useInvalidateJournal(): () => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(() => queryClient.invalidateQueries({ queryKey: [JOURNAL_KEY] }), [queryClient]);
}
