import type { BodyArea } from '../../../../types/checkIn';
import { PAGE_BOUNDS } from '../../engine/page';

import { getTreePairPlacement } from './treePairPlacement';

const SIZE = { halfWidth: 400, height: 800, depth: 100, depthWithBed: 150 };

function getPlacement(bodyAreas: BodyArea[], focusX = 500) {
  return getTreePairPlacement({ focus: { x: focusX, y: 450, scale: 1 }, frame: PAGE_BOUNDS, bodyAreas }, SIZE);
}

describe('getTreePairPlacement', () => {
  it('centres the trees above the stomach bed', () => {
    expect(getPlacement(['stomach'], 540)).toEqual({ x: 500, y: 850, scale: 1 });
  });

  it('shrinks the trees to end below the canopy', () => {
    const { y, scale } = getPlacement(['head']);

    expect(y - SIZE.height * scale).toBeCloseTo(190);
  });

  it('uses the smallest scale beside pendants', () => {
    expect(getPlacement(['throat']).scale).toBe(0.8);
  });

  it('raises the trees above the sprigs of the hands', () => {
    expect(getPlacement(['hands']).y).toBe(730);
  });

  it('keeps the trees low between sprigs when pendants hang above', () => {
    expect(getPlacement(['hands', 'throat']).y).toBe(920);
  });

  it('follows the focus sideways only as far as the frame allows', () => {
    expect(getPlacement(['not_sure'], 665).x).toBe(644);
  });
});
