import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { Easing, ReduceMotion, useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import type { StepDirection } from '../../hooks/useCheckInForm';
import { useMountProgress } from '../../hooks/useMountProgress';
import { durationsMs } from '../../theme/tokens';

const SLIDE_DISTANCE = 56;
const TIMING = { duration: durationsMs.slide, easing: Easing.out(Easing.cubic), reduceMotion: ReduceMotion.Never };

interface Props {
  direction: StepDirection;
  children: ReactNode;
}

/** Slides its children in when mounted. Under Reduce Motion they only fade. */
export function StepTransition({ direction, children }: Props) {
  const progress = useMountProgress(TIMING, direction !== 0);
  const startOffset = useReducedMotion() ? 0 : direction * SLIDE_DISTANCE;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateX: startOffset * (1 - progress.get()) }],
  }));

  return <Animated.View style={[styles.container, animatedStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
