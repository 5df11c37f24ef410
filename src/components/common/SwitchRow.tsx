import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles } from '../../hooks/useTheme';
import { durationsMs, radii, sizes, spacing } from '../../theme/tokens';

import { AppText } from './AppText';
import { Selectable } from './Selectable';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

interface Props {
  label: string;
  description: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the touch target and one accessibility element. */
export function SwitchRow({ label, description, isOn, onChange }: Props) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: durationsMs.fade }) }],
  }));

  return (
    <Selectable
      role="switch"
      aria-label={label}
      accessibilityHint={description}
      isSelected={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText variant="label">{label}</AppText>
        <AppText variant="caption" colour="textMuted">
          {description}
        </AppText>
      </View>
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Selectable>
  );
}

const useStyles = createThemedStyles((colours) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.touchTarget },
  text: { flex: 1, gap: spacing.xxs },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
    backgroundColor: colours.controlBorder,
  },
  activeTrack: { backgroundColor: colours.accent },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill, backgroundColor: colours.onAccent },
}));
