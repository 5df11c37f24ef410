import { router, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';

import { ROUTES } from './navigation';
import { useRuntime } from './useRuntime';

/** At launch, returns to the last-opened tab and to a photo that was being picked, unless a link opened the app. */
export function useRestoredRoute(): void {
  const { initialTabName, pendingInputs } = useRuntime();
  const [launchPathname] = useState(usePathname());

  useEffect(() => {
    if (launchPathname !== ROUTES.home) {
      return;
    }
    if (initialTabName === 'gallery' || initialTabName === 'profile') {
      router.navigate(ROUTES[initialTabName]);
    }
    if (pendingInputs.getState().photo) {
      router.navigate(ROUTES.photo);
    }
  }, [launchPathname, initialTabName, pendingInputs]);
}
