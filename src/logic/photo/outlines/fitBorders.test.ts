import { buildLabelGrid } from '../../../../test/photo/grids';
import type { Point } from '../../../types/geometry';
import { encodePathData, flattenSubpath, type Subpath } from '../../geometry/pathData';
import { getDistance } from '../../geometry/point';
import { getSignedArea } from '../../geometry/polygon';
import type { LabelGrid } from '../grid';

import { traceBorders } from './borders';
import { findCrossingPolylines } from './crossings';
import { fitBorders } from './fitBorders';
import { assembleRings } from './rings';

function outlineLabels(grid: LabelGrid, labels: number[]): Subpath[] {
  return assembleRings(
    fitBorders(traceBorders(grid), () => 1),
    new Set(labels),
  );
}

it('draws a square as four straight lines', () => {
  const grid = buildLabelGrid(60, (x, y) => Number(Math.abs(x - 30) < 15 && Math.abs(y - 30) < 15));

  expect(encodePathData(outlineLabels(grid, [1]))).toBe('M15 15l30 0l0 30l-30 0l0-30z');
});

it('draws a disc round, also where another border meets it', () => {
  const grid = buildLabelGrid(80, (x, y) => (Math.hypot(x - 40, y - 40) < 30 ? 2 : Number(x > 40)));

  const [ring] = outlineLabels(grid, [2]).map((subpath) => flattenSubpath(subpath));

  expect(Math.max(...ring.map((point) => Math.abs(getDistance(point, { x: 40, y: 40 }) - 30)))).toBeLessThan(1);
});

it('gives a region a ring for each hole', () => {
  expect(
    outlineLabels(
      buildLabelGrid(40, (x, y) => Number(Math.hypot(x - 20, y - 20) < 9)),
      [0],
    ),
  ).toHaveLength(2);
});

it('leaves out the border between two labels that are outlined together', () => {
  const [ring] = outlineLabels(
    buildLabelGrid(40, (x) => Number(x > 20)),
    [0, 1],
  );

  expect(getSignedArea(flattenSubpath(ring))).toBe(1600);
});

it('does not shrink a small island, however loose its border', () => {
  const borders = fitBorders(
    traceBorders(buildLabelGrid(40, (x, y) => Number(Math.hypot(x - 20, y - 20) < 6))),
    () => 8,
  );

  expect(getSignedArea(flattenSubpath(assembleRings(borders, new Set([1]))[0]))).toBeGreaterThan(90);
});

it('fits a loose border more tightly rather than let it cross its neighbour', () => {
  const getDepth = ({ x, y }: Point) => y - 30 - 8 * Math.sin(x / 5);
  const grid = buildLabelGrid(80, (x, y) => Number(getDepth({ x, y }) > 0) + Number(getDepth({ x, y }) > 5));

  const borders = fitBorders(traceBorders(grid), (point) => (getDepth(point) < 2.5 ? 8 : 0.5));

  expect(findCrossingPolylines(borders.map(({ curves }) => flattenSubpath({ curves, isClosed: false }))).size).toBe(0);
});
