import { drawParts, listRegionNames } from '../../../../test/drawParts';
import { createCircle } from '../kit/shapes';

const BOX = { accessibilityLabel: 'Box', pathData: 'M300 300H700V700H300Z' };
const INNER_DISC = createCircle({ x: 500, y: 500, radius: 50 });

describe('findVisibleInk', () => {
  it('hides a shape behind a later one', () => {
    expect(listRegionNames([{ pathData: INNER_DISC }, BOX])).toEqual(['Paper', 'Box']);
  });

  it('clips a part to its parent', () => {
    const lid = { name: 'lid', pathData: 'M100 100H900V400H100Z' };

    expect(listRegionNames([{ ...BOX, parts: [lid] }])).toEqual(['Paper', 'Box', 'Box, lid']);
  });

  it('unites overlapping subpaths', () => {
    expect(listRegionNames([{ ...BOX, pathData: [BOX.pathData, 'M600 400H800V600H600Z'] }])).toEqual(['Paper', 'Box']);
  });

  it('shows what is behind a hole', () => {
    expect(listRegionNames([{ ...BOX, pathData: [BOX.pathData, INNER_DISC] }])).toEqual(['Paper', 'Box', 'Paper']);
  });

  it('hides a mark behind a later shape', () => {
    expect(drawParts([{ solidPathData: INNER_DISC }, BOX]).lineArt.solidPathD).toBe('');
  });
});
