import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { durationsMs } from '../theme/tokens';

/** Oscillates between 0 and 1 on the UI thread while `isActive`. Under Reduce Motion it stays constant. */
export function useOscillation(isActive: boolean): SharedValue<number> {
  const phase = useSharedValue(0);

  useEffect(() => {
    if (isActive) {
      const timing = withTiming(1, { duration: durationsMs.breath, easing: Easing.inOut(Easing.sin) });
      phase.set(0);
      phase.set(withRepeat(timing, -1, true));
    }
    return () => cancelAnimation(phase);
  }, [isActive, phase]);

  return phase;
}
