import Ionicons from '@expo/vector-icons/Ionicons';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { loadAsync } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { reportError } from '../services/reportError';
import type { Services } from '../services/Services';
import type { DrawingStore } from '../storage/DrawingStore';
import { fontFamilies } from '../theme/tokens';
import { startRuntime, type Runtime } from '../workflows/runtime';

const FONT_ASSETS = {
  [fontFamilies.semiBold]: Nunito_600SemiBold,
  [fontFamilies.bold]: Nunito_700Bold,
  [fontFamilies.extraBold]: Nunito_800ExtraBold,
  ...Ionicons.font,
};

type Startup =
  | { status: 'loading' }
  | { status: 'ready'; runtime: Runtime }
  | { status: 'failed'; error: unknown; retry: () => void };

/** Loads the fonts and opens the journal behind the splash screen. */
export function useStartup(services: Services, openStore: () => Promise<DrawingStore>): Startup {
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });
  const isLoading = startup.status === 'loading';

  useEffect(() => {
    async function startApp() {
      try {
        // The fonts come first, because the error screen needs them too.
        await loadAsync(FONT_ASSETS);
        setStartup({ status: 'ready', runtime: await startRuntime(services, openStore) });
      } catch (error) {
        reportError(error);
        setStartup({ status: 'failed', error, retry: () => setStartup({ status: 'loading' }) });
      }
    }

    if (isLoading) {
      void startApp();
    } else {
      hideSplashScreen();
    }
  }, [isLoading, services, openStore]);

  return startup;
}
