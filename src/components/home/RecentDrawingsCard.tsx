import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { getDrawingRoute } from '../../hooks/navigation';
import { describeDrawing } from '../../logic/drawing/descriptions';
import { spacing } from '../../theme/tokens';
import type { LocalDate } from '../../types/checkIn';
import type { DrawingSummary } from '../../types/drawing';
import { RECENT_DRAWING_COUNT } from '../../workflows/readOverviews';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Touchable } from '../common/Touchable';
import { DrawingThumbnail } from '../drawing/DrawingThumbnail';

interface Props {
  summaries: DrawingSummary[];
  today: LocalDate;
}

export function RecentDrawingsCard({ summaries, today }: Props) {
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="label">
        Recent pieces
      </AppText>
      <View style={styles.row}>
        {summaries.map((summary) => (
          <Touchable
            key={summary.id}
            aria-label={describeDrawing(summary, today)}
            onPress={() => router.navigate(getDrawingRoute('detail', summary.id))}
            style={styles.column}
          >
            <DrawingThumbnail summary={summary} />
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  row: { flexDirection: 'row', marginHorizontal: -spacing.xs },
  column: { width: `${100 / RECENT_DRAWING_COUNT}%`, paddingHorizontal: spacing.xs },
});
