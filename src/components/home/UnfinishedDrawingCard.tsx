import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { getDrawingRoute } from '../../hooks/navigation';
import { getDrawingTitle } from '../../logic/drawing/descriptions';
import { formatShortDate } from '../../logic/journal/dates';
import { spacing } from '../../theme/tokens';
import type { LocalDate } from '../../types/checkIn';
import type { DrawingSummary } from '../../types/drawing';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { DrawingThumbnail } from '../drawing/DrawingThumbnail';

interface Props {
  summary: DrawingSummary;
  today: LocalDate;
}

export function UnfinishedDrawingCard({ summary, today }: Props) {
  return (
    <Card style={styles.card}>
      <DrawingThumbnail summary={summary} style={styles.thumbnail} />
      <View style={styles.details}>
        <View>
          <AppText role="heading" variant="label">
            Still in progress
          </AppText>
          <AppText variant="caption" colour="textMuted">
            {formatShortDate(summary.localDate, today)} · {getDrawingTitle(summary)}
          </AppText>
        </View>
        <Button
          label="Continue"
          variant="secondary"
          isCompact
          onPress={() => router.navigate(getDrawingRoute('colouring', summary.id))}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', padding: spacing.md },
  thumbnail: { width: '37%', maxWidth: 140 },
  details: { flexGrow: 1, gap: spacing.sm, maxWidth: '100%' },
});
