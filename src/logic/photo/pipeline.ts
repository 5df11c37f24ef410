import type { ColouringPage } from '../../types/lineArt';
import { encodePathData, flattenSubpath, roundToGrid } from '../geometry/pathData';
import { getDistanceToRing } from '../geometry/polygon';

import { findDeepestCells, measureClearance } from './clearance';
import { labelComponents } from './components';
import { assertUsableExposure, getContrastGain, measureExposure } from './exposure';
import { measureGradient } from './gradient';
import { createColourGrid, getCellCentre, GRID_SIZE, PAGE_UNITS_PER_CELL } from './grid';
import { applyMajorityFilter } from './majorityFilter';
import { mergeUndersizedRegions, mergeWeakBorders } from './merging';
import { removeNarrowParts } from './narrowParts';
import { scaleSubpath, traceOutlines } from './outlines';
import { choosePalette } from './palette';
import { posteriseColours } from './posterise';
import { buildRegionGraph } from './regionGraph';
import { nameRegions } from './regionNames';
import { assertRegionCount } from './rejection';
import { estimateSalience } from './salience';
import { floodUnassignedCells, unassignEdgeCells } from './watershed';

export interface PhotoPixels {
  /** RGBA, `GRID_SIZE` pixels a side. */
  gridPixels: Uint8Array;
}

const MIN_SEED_AREA_CELLS = 4;
const MIN_IMPORTANCE = 300;
const FLOOR_COUNT = 30;

export function* runConversion({ gridPixels }: PhotoPixels): Generator<number, ColouringPage> {
  const colours = createColourGrid(gridPixels);
  const exposure = measureExposure(colours);
  assertUsableExposure(exposure);
  const contrastGain = getContrastGain(exposure);
  const gradient = measureGradient(colours, contrastGain);
  const clusters = posteriseColours(colours);
  const features = { colours, gradient, contrastGain, salience: estimateSalience(clusters) };
  yield 0.2;
  const seeds = labelComponents(unassignEdgeCells(clusters, gradient), MIN_SEED_AREA_CELLS);
  assertRegionCount(seeds.labelCount);
  let grid = floodUnassignedCells(seeds, colours, gradient);
  yield 0.4;
  grid = mergeWeakBorders(grid, features, {
    minImportance: MIN_IMPORTANCE * 0.8,
    minRegionCount: FLOOR_COUNT * 1.5,
    maxRegionCount: 160,
  });
  yield 0.6;
  grid = removeNarrowParts(applyMajorityFilter(grid, gradient));
  grid = mergeWeakBorders(grid, features, {
    minImportance: MIN_IMPORTANCE,
    minRegionCount: FLOOR_COUNT,
    maxRegionCount: 120,
  });
  for (;;) {
    yield 0.8;
    assertRegionCount(grid.labelCount);
    const { stride } = grid;
    const nodes = buildRegionGraph(grid, features);
    const outlines = traceOutlines(grid).map((rings) => rings.map((ring) => scaleSubpath(ring, PAGE_UNITS_PER_CELL)));
    const labels = findDeepestCells(grid, measureClearance(grid)).map((cell, index) => {
      const { x, y } = getCellCentre(cell, stride);
      const labelPoint = roundToGrid({ x: x * PAGE_UNITS_PER_CELL, y: y * PAGE_UNITS_PER_CELL });
      const radius = Math.min(...outlines[index].map((ring) => getDistanceToRing(labelPoint, flattenSubpath(ring))));
      return { labelPoint, inscribedRadius: Math.floor(radius * 10) / 10 };
    });
    const undersized = nodes.map(
      ({ area, label }) => area < 0.001 * GRID_SIZE ** 2 || labels[label].inscribedRadius < 10.3,
    );
    if (undersized.includes(true)) {
      grid = mergeUndersizedRegions(grid, features, ({ label }) => undersized[label]);
      continue;
    }
    const palette = choosePalette(nodes);
    const names = nameRegions(
      nodes.map(({ area }, index) => ({ ...labels[index], areaFraction: area / GRID_SIZE ** 2 })),
    );
    const regions = outlines.map((rings, index) => ({
      index,
      pathD: encodePathData(rings),
      suggestedColourIndex: palette.colourIndices[index],
      ...labels[index],
      name: names[index],
    }));
    return { lineArt: { regions, detailPathD: '', solidPathD: '' }, colours: palette.colours };
  }
}
