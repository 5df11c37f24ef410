import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles } from '../../hooks/useTheme';
import { radii } from '../../theme/tokens';

const TRACK_WIDTH = 200;
const INITIAL_BAR_WIDTH = 24;

interface Props {
  /** From 0 to 1. */
  fraction: number;
  accessibilityLabel: string;
}

export function ProgressBar({ fraction, accessibilityLabel }: Props) {
  const styles = useStyles();
  const barStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming((fraction - 1) * (TRACK_WIDTH - INITIAL_BAR_WIDTH)) }],
  }));

  return (
    <View accessible role="progressbar" aria-label={accessibilityLabel} style={styles.track}>
      <Animated.View style={[styles.bar, barStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  track: {
    alignSelf: 'center',
    width: TRACK_WIDTH,
    height: 10,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colours.border,
  },
  bar: { flex: 1, borderRadius: radii.pill, backgroundColor: colours.accent },
}));
