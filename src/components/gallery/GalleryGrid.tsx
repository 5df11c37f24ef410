import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { View } from 'react-native';

import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { createThemedStyles } from '../../hooks/useTheme';
import { formatFullMonth } from '../../logic/journal/dates';
import { buildGalleryRows, type GalleryRow } from '../../logic/journal/galleryRows';
import { spacing } from '../../theme/tokens';
import type { LocalDate } from '../../types/checkIn';
import type { DrawingSummary } from '../../types/drawing';
import { AppText } from '../common/AppText';

import { GalleryTile } from './GalleryTile';

const MIN_COLUMN_COUNT = 2;
const MIN_COLUMN_WIDTH = 180;
const COLUMN_GAP = spacing.md;

interface Props {
  pages: DrawingSummary[][];
  today: LocalDate;
  onEndReached: () => void;
}

export function GalleryGrid({ pages, today, onEndReached }: Props) {
  const styles = useStyles();
  const [size, handleLayout] = useMeasuredSize();
  const rowWidth = (size?.width ?? 0) - 2 * spacing.screen;
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(rowWidth / MIN_COLUMN_WIDTH));
  const tileWidth = (rowWidth - COLUMN_GAP * (columnCount - 1)) / columnCount;
  const rows = useMemo(() => buildGalleryRows(pages.flat(), columnCount), [pages, columnCount]);
  const monthRowIndices = useMemo(() => rows.flatMap((row, index) => (row.type === 'month' ? [index] : [])), [rows]);

  function renderRow(row: GalleryRow) {
    if (row.type === 'month') {
      return (
        <AppText role="heading" variant="heading" style={styles.monthTitle}>
          {formatFullMonth(row.month)}
        </AppText>
      );
    }
    return (
      <View style={styles.row}>
        {row.items.map((item, columnIndex) => (
          <GalleryTile key={columnIndex} item={item} width={tileWidth} today={today} />
        ))}
      </View>
    );
  }

  return (
    <View onLayout={handleLayout} style={styles.container}>
      {size && (
        <FlashList
          data={rows}
          keyExtractor={(row) => row.key}
          getItemType={(row) => row.type}
          stickyHeaderIndices={monthRowIndices}
          renderItem={({ item }) => renderRow(item)}
          // By default the list would keep its position when a new drawing arrives, and hide it above the top.
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={onEndReached}
          onEndReachedThreshold={2}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  container: { flex: 1 },
  monthTitle: { paddingHorizontal: spacing.screen, paddingVertical: spacing.xs, backgroundColor: colours.background },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: COLUMN_GAP,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.md,
  },
}));
