import { buildDrawing } from '../../../test/builders';
import type { DrawingSummary } from '../../types/drawing';

import { buildGalleryRows } from './galleryRows';

const summaries = ['2027-01-08', '2027-01-06', '2027-01-06', '2026-12-31'].map((localDate): DrawingSummary => ({
  ...buildDrawing({ localDate }),
  status: 'finished',
  fills: {},
  isDamaged: false,
}));
const rows = buildGalleryRows(summaries, 2);

it('fills rows across days, beneath a heading for each month', () => {
  expect(rows.map((row) => (row.type === 'month' ? row.month : row.items.length))).toEqual([
    '2027-01',
    2,
    1,
    '2026-12',
    1,
  ]);
});

it('marks the first item of each day', () => {
  const items = rows.flatMap((row) => (row.type === 'items' ? row.items : []));

  expect(items.map((item) => item.isFirstOfDay)).toEqual([true, true, false, true]);
});
