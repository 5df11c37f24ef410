import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { getDrawingRoute } from '../../hooks/navigation';
import { useLatestProgress, useThumbnail } from '../../hooks/queries/drawingQueries';
import { describeDrawing } from '../../logic/drawing/descriptions';
import { formatDayInMonth } from '../../logic/journal/dates';
import type { GalleryItem } from '../../logic/journal/galleryRows';
import { badgeColours, pageColours, radii, sizes, spacing } from '../../theme/tokens';
import type { LocalDate } from '../../types/checkIn';
import { DamagedDrawingError } from '../../types/errors';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { DrawingThumbnail } from '../drawing/DrawingThumbnail';

const BADGES = {
  in_progress: { label: 'In progress', icon: 'brush', colour: badgeColours.inProgress },
  finished: { label: 'Finished', icon: 'checkmark-sharp', colour: badgeColours.finished },
  damaged: { label: 'Damaged', icon: 'bandage', colour: badgeColours.damaged },
} as const;

interface Props {
  item: GalleryItem;
  width: number;
  today: LocalDate;
}

export function GalleryTile({ item: { summary, isFirstOfDay }, width, today }: Props) {
  const status = useLatestProgress(summary.id)?.finishedAt ? 'finished' : summary.status;
  const { error: thumbnailError } = useThumbnail(summary.id);
  const isDamaged = summary.isDamaged || thumbnailError instanceof DamagedDrawingError;
  const badge = BADGES[isDamaged ? 'damaged' : status];

  return (
    <View style={[styles.tile, { width }]}>
      {isFirstOfDay && (
        <AppText variant="caption" colour="textMuted">
          {formatDayInMonth(summary.localDate, today)}
        </AppText>
      )}
      <Touchable
        aria-label={`${describeDrawing(summary, today)}, ${badge.label}`}
        onPress={() => router.navigate(getDrawingRoute('detail', summary.id))}
      >
        <DrawingThumbnail key={summary.id} summary={summary} />
        <View style={[styles.badge, { backgroundColor: badge.colour }]}>
          <Icon name={badge.icon} size={12} colour="onPastel" />
          <AppText variant="compact" colour="onPastel">
            {badge.label}
          </AppText>
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { gap: spacing.xs },
  badge: {
    position: 'absolute',
    bottom: spacing.sm,
    left: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderWidth: sizes.thinBorderWidth,
    borderColor: pageColours.outlineColour,
    borderRadius: radii.pill,
  },
});
