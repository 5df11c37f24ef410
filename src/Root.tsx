import { QueryClientProvider } from '@tanstack/react-query';
import { ExpoRoot } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { createQueryClient } from './hooks/queries/queryClient';
import { RuntimeContext } from './hooks/useRuntime';
import { useStartup } from './hooks/useStartup';
import { useThemeColours } from './hooks/useTheme';
import { routeContext } from './routeContext';
import { StartupErrorScreen } from './screens/StartupErrorScreen';
import { reportError } from './services/reportError';
import type { Services } from './services/Services';
import type { DrawingStore } from './storage/DrawingStore';

interface Props {
  services: Services;
  openStore: () => Promise<DrawingStore>;
}

function AppContent({ services, openStore }: Props) {
  const startup = useStartup(services, openStore);
  switch (startup.status) {
    case 'loading':
      return null;
    case 'failed':
      return (
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StartupErrorScreen error={startup.error} onRetry={startup.retry} />
        </SafeAreaProvider>
      );
    case 'ready':
      return (
        <RuntimeContext value={startup.runtime}>
          <ExpoRoot context={routeContext} />
        </RuntimeContext>
      );
  }
}

export function Root({ services, openStore }: Props) {
  const [queryClient] = useState(createQueryClient);
  const { background } = useThemeColours();

  useEffect(() => {
    setBackgroundColorAsync(background).catch(reportError);
  }, [background]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: background }}>
      <StatusBar style="auto" />
      <QueryClientProvider client={queryClient}>
        <AppContent services={services} openStore={openStore} />
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
