import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

import { useThemeColours } from '../hooks/useTheme';

export { CrashScreen as ErrorBoundary } from '../screens/CrashScreen';

/** Keeps the tabs beneath a screen that a link opens. */
export const unstable_settings = { anchor: '(tabs)' };

/** iOS 26 recognises swipe-back anywhere on the screen, which conflicts with dragging the page or the crop. */
const NO_SWIPE_BACK = { gestureEnabled: false, fullScreenGestureEnabled: false };

export default function RootLayout() {
  const { background } = useThemeColours();
  const isMotionReduced = useReducedMotion();

  return (
    <ThemeProvider value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}>
      <Stack screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="check-in" options={NO_SWIPE_BACK} />
        <Stack.Screen name="generating" options={{ ...NO_SWIPE_BACK, animation: 'fade' }} />
        <Stack.Screen name="colouring/[drawingId]" options={{ ...NO_SWIPE_BACK, animation: 'fade' }} />
        <Stack.Screen name="finished/[drawingId]" options={{ animation: 'fade' }} />
        <Stack.Screen name="photo" options={NO_SWIPE_BACK} />
      </Stack>
    </ThemeProvider>
  );
}
