import { useEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue, type WithTimingConfig } from 'react-native-reanimated';

/** Animates from 0 to 1 once after mounting; stays at 1 when not `isEnabled`. `timing` must be a constant. */
export function useMountProgress(timing: WithTimingConfig, isEnabled = true): SharedValue<number> {
  const progress = useSharedValue(isEnabled ? 0 : 1);

  useEffect(() => {
    progress.set(withTiming(1, timing));
  }, [progress, timing]);

  return progress;
}
