import { useIsFocused } from 'expo-router';
import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { useOscillation } from '../../hooks/useOscillation';

import { Mascot } from './Mascot';

/** The mascot with its breathing animation, which pauses while the screen is not focused. */
export function AnimatedMascot({ pose, size }: ComponentProps<typeof Mascot>) {
  const phase = useOscillation(useIsFocused());
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { scaleX: interpolate(phase.get(), [0, 1], [1, 1.02]) },
      { scaleY: interpolate(phase.get(), [0, 1], [1, 1.045]) },
    ],
  }));

  return (
    <Animated.View style={[styles.container, { width: size, height: size }, animatedStyle]}>
      <Mascot pose={pose} size={size} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { transformOrigin: 'bottom' },
});
