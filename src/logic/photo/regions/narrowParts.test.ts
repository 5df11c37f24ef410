import { buildLabelGrid, formatLabelGrid } from '../../../../test/photo/grids';
import { createCircle, getCellsInEllipse } from '../ellipse';
import type { LabelGrid } from '../grid';

import { removeNarrowParts } from './narrowParts';

/** Two squares of 14 cells, joined by a bar. */
function buildDumbbell(barWidth: number): LabelGrid {
  return buildLabelGrid(64, (x, y) => {
    const isInSquare = Math.abs(Math.abs(x - 32) - 17) < 7 && Math.abs(y - 32) < 7;
    return Number(isInSquare || (Math.abs(x - 32) < 17 && Math.abs(y - 32) < barWidth / 2));
  });
}

it('cuts a neck 4 cells wide', () => {
  expect(removeNarrowParts(buildDumbbell(4)).labelCount).toBe(3);
});

it('leaves a neck 6 cells wide, and every corner, as it is', () => {
  expect(formatLabelGrid(removeNarrowParts(buildDumbbell(6)))).toEqual(formatLabelGrid(buildDumbbell(6)));
});

it('gives covered cells to the region around them', () => {
  const grid = buildDumbbell(0);

  expect(removeNarrowParts(grid, getCellsInEllipse(createCircle({ x: 15, y: 32 }, 10), grid.stride)).labelCount).toBe(
    2,
  );
});

it('returns no regions when every part is narrow', () => {
  expect(removeNarrowParts(buildLabelGrid(16, (x) => Math.floor(x / 2))).labelCount).toBe(0);
});
