import { daysInWeek } from 'date-fns/constants';
import { chunk } from 'es-toolkit';
import { View } from 'react-native';

import { createThemedStyles, useThemeColours } from '../../hooks/useTheme';
import { formatDayNumber, formatFullDate, formatWeekdayInitial } from '../../logic/journal/dates';
import type { ActivityDay } from '../../logic/statistics/activity';
import { radii, sizes, spacing } from '../../theme/tokens';
import type { LocalDate } from '../../types/checkIn';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

/** Indexed by the number of check-ins in a day; the last level also covers higher counts. */
const ACTIVITY_LEVELS = [
  { background: 'background', text: 'textMuted', description: '' },
  { background: 'activityLow', text: 'text', description: ', checked in' },
  { background: 'activityMedium', text: 'text', description: ', checked in twice' },
  { background: 'accent', text: 'onAccent', description: ', checked in several times' },
] as const;

function DayCell({ day: { localDate, checkInCount }, today }: { day: ActivityDay; today: LocalDate }) {
  const styles = useStyles();
  const colours = useThemeColours();
  const level = ACTIVITY_LEVELS[Math.min(checkInCount, ACTIVITY_LEVELS.length - 1)];
  // After a change of time zone, a date that is still to come can have a check-in.
  const hasBackground = localDate <= today || checkInCount > 0;

  return (
    <View
      accessible
      role="img"
      aria-label={formatFullDate(localDate, today) + level.description}
      style={[
        styles.cell,
        hasBackground && { backgroundColor: colours[level.background] },
        localDate === today && styles.todayCell,
      ]}
    >
      <AppText variant="compact" colour={level.text}>
        {formatDayNumber(localDate)}
      </AppText>
    </View>
  );
}

interface Props {
  days: ActivityDay[];
  today: LocalDate;
}

export function ActivityGridCard({ days, today }: Props) {
  const styles = useStyles();
  const weeks = chunk(days, daysInWeek);

  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="label">
        Your last five weeks
      </AppText>
      <View aria-hidden style={styles.week}>
        {weeks[0].map(({ localDate }) => (
          <AppText key={localDate} variant="compact" colour="textMuted" isCentred style={styles.weekday}>
            {formatWeekdayInitial(localDate)}
          </AppText>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0].localDate} style={styles.week}>
          {week.map((day) => (
            <DayCell key={day.localDate} day={day} today={today} />
          ))}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colours) => ({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
  week: { flexDirection: 'row', gap: spacing.xs },
  weekday: { flex: 1, paddingVertical: spacing.xxs },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: 31,
    borderWidth: sizes.borderWidth,
    borderColor: 'transparent',
    borderRadius: radii.cell,
  },
  todayCell: { borderColor: colours.text },
}));
