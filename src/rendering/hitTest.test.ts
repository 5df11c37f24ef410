import { buildGridLineArt } from '../../test/builders';

import { findRegionIndex } from './hitTest';
import { createPagePaths } from './pagePaths';

const { regionPaths: gridPaths } = createPagePaths(buildGridLineArt());

it('finds the region that contains the point', () => {
  expect(findRegionIndex(gridPaths, { x: 500, y: 300 })).toBe(7);
});

it('finds the nearest region for a point on an outline', () => {
  expect(findRegionIndex(gridPaths, { x: 201, y: 100 })).toBe(1);
});

it('finds the nearest region for a point on the outer half of the border line', () => {
  expect(findRegionIndex(gridPaths, { x: 1002, y: 100 })).toBe(4);
});

it('returns null outside the page', () => {
  expect(findRegionIndex(gridPaths, { x: 500, y: -40 })).toBeNull();
});

it('finds the region inside a hole that has the same winding as its outer ring', () => {
  const lineArt = buildGridLineArt(2, 1);
  lineArt.regions[0].pathD = 'M0 0H1000V1000H0zM400 400H600V600H400z';
  lineArt.regions[1].pathD = 'M400 400H600V600H400z';

  expect(findRegionIndex(createPagePaths(lineArt).regionPaths, { x: 500, y: 500 })).toBe(1);
});
