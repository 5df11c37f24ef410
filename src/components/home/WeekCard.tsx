import { View } from 'react-native';

import { FEELING_KIND_LABELS } from '../../data/feelings';
import { createThemedStyles } from '../../hooks/useTheme';
import { formatDayNumber, formatFullDate, formatWeekdayInitial } from '../../logic/journal/dates';
import type { ActivityDay } from '../../logic/statistics/activity';
import { radii, sizes, spacing } from '../../theme/tokens';
import type { LocalDate } from '../../types/checkIn';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { FeelingFace } from '../illustrations/FeelingFace';

interface Props {
  days: ActivityDay[];
  today: LocalDate;
}

export function WeekCard({ days, today }: Props) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {days.map(({ localDate, latestKind }) => {
        const isToday = localDate === today;
        const textColour = isToday ? 'accent' : 'textMuted';
        const date = formatFullDate(localDate, today);
        return (
          <View
            key={localDate}
            accessible
            role="img"
            aria-label={latestKind ? `${date}, ${FEELING_KIND_LABELS[latestKind]}` : date}
            style={styles.day}
          >
            <View style={styles.marker}>
              {latestKind ? (
                <FeelingFace kind={latestKind} size="100%" />
              ) : (
                <View style={[styles.ring, isToday && styles.todayRing]}>
                  <AppText variant="compact" colour={textColour}>
                    {formatDayNumber(localDate)}
                  </AppText>
                </View>
              )}
            </View>
            <AppText variant="compact" colour={textColour} isCentred>
              {formatWeekdayInitial(localDate)}
            </AppText>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles((colours) => ({
  card: { flexDirection: 'row', justifyContent: 'space-around', gap: spacing.xxs, padding: spacing.md },
  day: { flex: 1, gap: spacing.xxs, maxWidth: 38 },
  marker: { aspectRatio: 1 },
  ring: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    margin: 1,
    borderWidth: sizes.borderWidth,
    borderColor: colours.border,
    borderRadius: radii.pill,
  },
  todayRing: { borderColor: colours.accent },
}));
