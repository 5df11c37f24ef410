import { buildLabelGrid } from '../../../../test/photo/grids';
import type { LabelGrid } from '../grid';

import { isFrameBorder, traceBorders } from './borders';
import { joinIntoStrokes } from './strokes';

function countBordersByStroke(grid: LabelGrid): number[] {
  return joinIntoStrokes(traceBorders(grid))
    .filter(([border]) => !isFrameBorder(border))
    .map((stroke) => stroke.length)
    .sort();
}

it('continues straight through a T-junction', () => {
  expect(countBordersByStroke(buildLabelGrid(40, (x, y) => (y > 20 ? 2 : Number(x > 20))))).toEqual([1, 2]);
});

it('closes a stroke around a disc that is cut in two', () => {
  const grid = buildLabelGrid(60, (x, y) => (Math.hypot(x - 30, y - 30) > 22 ? 2 : Number(x > 30)));

  expect(countBordersByStroke(grid)).toEqual([1, 2]);
});
