import { View } from 'react-native';

import { FEELING_KIND_LABELS } from '../../data/feelings';
import { createThemedStyles } from '../../hooks/useTheme';
import type { KindFrequency } from '../../logic/statistics/feelingSummary';
import { feelingKindColours, radii, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { FeelingFace } from '../illustrations/FeelingFace';

const BAR_HEIGHT = 14;
const MIN_OFTEN_FREQUENCY = 0.5;

interface Props {
  kindFrequencies: KindFrequency[];
}

function describeFrequency(relativeFrequency: number): string {
  if (relativeFrequency === 0) {
    return 'has not visited lately';
  }
  return relativeFrequency < MIN_OFTEN_FREQUENCY ? 'visited now and then' : 'has been around';
}

export function FeelingSummaryCard({ kindFrequencies }: Props) {
  const styles = useStyles();
  const isEmpty = kindFrequencies.every(({ relativeFrequency }) => relativeFrequency === 0);

  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="label">
        Feelings that visited
      </AppText>
      {isEmpty && (
        <AppText variant="caption" colour="textMuted">
          They will gather here as you check in.
        </AppText>
      )}
      {/* Two columns rather than seven rows, so that every bar starts after the widest label at any text size. */}
      <View style={styles.columns}>
        <View>
          {kindFrequencies.map(({ kind, relativeFrequency }) => (
            <View
              key={kind}
              accessible
              role="img"
              aria-label={`${FEELING_KIND_LABELS[kind]}, ${describeFrequency(relativeFrequency)}`}
              style={styles.label}
            >
              <FeelingFace kind={kind} size={28} />
              <AppText variant="chip">{FEELING_KIND_LABELS[kind]}</AppText>
            </View>
          ))}
        </View>
        <View style={styles.bars}>
          {kindFrequencies.map(({ kind, relativeFrequency }) => (
            <View key={kind} style={styles.track}>
              {relativeFrequency > 0 && (
                <View
                  style={[
                    styles.bar,
                    { width: `${100 * relativeFrequency}%`, backgroundColor: feelingKindColours[kind] },
                  ]}
                />
              )}
            </View>
          ))}
        </View>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colours) => ({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
  columns: { flexDirection: 'row', gap: spacing.md },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xxs },
  bars: { flex: 1, justifyContent: 'space-around' },
  track: { height: BAR_HEIGHT, borderRadius: radii.pill, backgroundColor: colours.background },
  bar: { minWidth: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: radii.pill },
}));
