import { chunk, groupBy } from 'es-toolkit';

import type { LocalMonth } from '../../types/checkIn';
import type { DrawingSummary } from '../../types/drawing';

import { toLocalMonth } from './dates';

export interface GalleryItem {
  summary: DrawingSummary;
  isFirstOfDay: boolean;
}

export type GalleryRow =
  { type: 'month'; key: string; month: LocalMonth } | { type: 'items'; key: string; items: GalleryItem[] };

/** Items continue across days within a month, so only the last row of a month can be incomplete. */
export function buildGalleryRows(sortedSummaries: DrawingSummary[], columnCount: number): GalleryRow[] {
  const items = sortedSummaries.map((summary, index) => ({
    summary,
    isFirstOfDay: summary.localDate !== sortedSummaries[index - 1]?.localDate,
  }));
  const itemsByMonth = groupBy(items, ({ summary }) => toLocalMonth(summary.localDate));

  return Object.entries(itemsByMonth).flatMap(([month, monthItems]): GalleryRow[] => [
    { type: 'month', key: month, month },
    ...chunk(monthItems, columnCount).map((rowItems, rowIndex): GalleryRow => ({
      type: 'items',
      key: `${month}/${rowIndex}`,
      items: rowItems,
    })),
  ]);
}
