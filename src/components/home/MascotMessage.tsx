import { View } from 'react-native';

import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { createThemedStyles } from '../../hooks/useTheme';
import { getDayPeriod } from '../../logic/journal/dates';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { AnimatedMascot } from '../illustrations/AnimatedMascot';

const DAY_PERIOD_MESSAGES = {
  morning: "However today begins, there's a page for it.",
  afternoon: "However today is going, there's a page for it.",
  evening: "However today went, there's a page for it.",
};
const CHECKED_IN_MESSAGE = 'You made a little room for yourself today.';

const POINTER_SIZE = 16;

interface Props {
  now: Date;
  hasCheckedInToday: boolean;
}

export function MascotMessage({ now, hasCheckedInToday }: Props) {
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();
  return (
    <View style={styles.row}>
      <View style={styles.bubbleContainer}>
        <Card style={styles.bubble}>
          <AppText variant="label">
            {hasCheckedInToday ? CHECKED_IN_MESSAGE : DAY_PERIOD_MESSAGES[getDayPeriod(now)]}
          </AppText>
        </Card>
        <View style={styles.pointer} />
      </View>
      <AnimatedMascot pose="painting" size={isNarrow ? 88 : 118} />
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  bubbleContainer: { flex: 1, justifyContent: 'center' },
  bubble: { borderColor: colours.accent },
  pointer: {
    position: 'absolute',
    right: 1 - POINTER_SIZE / 2,
    width: POINTER_SIZE,
    height: POINTER_SIZE,
    borderTopWidth: sizes.borderWidth,
    borderRightWidth: sizes.borderWidth,
    borderTopRightRadius: spacing.xs,
    borderColor: colours.accent,
    backgroundColor: colours.surface,
    transform: [{ rotate: '45deg' }],
  },
}));
