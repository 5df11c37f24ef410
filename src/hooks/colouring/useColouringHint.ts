import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { reportError } from '../../services/reportError';
import { useServices } from '../useRuntime';

/** Returns true until the person has made their first fill in any drawing. */
export function useColouringHint(hasFilledRegion: boolean): boolean {
  const { flags } = useServices();
  const { data: flag } = useQuery({
    queryKey: ['hasSeenColouringHint'],
    queryFn: () => flags.getFlag('hasSeenColouringHint'),
    gcTime: 0,
  });
  const isFirstUse = flag === null;

  useEffect(() => {
    if (isFirstUse && hasFilledRegion) {
      flags.setFlag('hasSeenColouringHint', 'true').catch(reportError);
    }
  }, [isFirstUse, hasFilledRegion, flags]);

  return isFirstUse && !hasFilledRegion;
}
