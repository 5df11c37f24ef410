import { View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { useOscillation } from '../../hooks/useOscillation';
import { createThemedStyles } from '../../hooks/useTheme';
import { radii } from '../../theme/tokens';
import { AnimatedMascot } from '../illustrations/AnimatedMascot';

const OUTER_DIAMETER = 280;
const INNER_DIAMETER = 220;

export function GeneratingIndicator() {
  const styles = useStyles();
  const phase = useOscillation(true);
  const outerStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(phase.get(), [0, 1], [0.95, 1.12]) }],
  }));
  const innerStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(phase.get(), [0, 1], [0.98, 1.08]) }],
  }));

  return (
    <View accessible role="progressbar" aria-label="Drawing your picture" style={styles.container}>
      <Animated.View style={[styles.disc, styles.outerDisc, outerStyle]} />
      <Animated.View style={[styles.disc, styles.innerDisc, innerStyle]} />
      <AnimatedMascot pose="resting" size={160} />
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  container: { alignItems: 'center', justifyContent: 'center', height: 330 },
  disc: { position: 'absolute', borderRadius: radii.pill, backgroundColor: colours.translucentSurface },
  outerDisc: { width: OUTER_DIAMETER, height: OUTER_DIAMETER },
  innerDisc: { width: INNER_DIAMETER, height: INNER_DIAMETER },
}));
