import { drawParts, listRegionNames } from '../../../../test/drawParts';
import { flattenPathData } from '../../geometry/pathData';
import { getBounds } from '../../geometry/polygon';

describe('joinStrokes', () => {
  it('closes a gap that the outlines would cover', () => {
    expect(listRegionNames([{ linePathData: 'M-10 500H497M503 500H1010' }])).toHaveLength(2);
  });

  it('leaves a visible gap open', () => {
    expect(listRegionNames([{ linePathData: 'M-10 500H490M510 500H1010' }])).toHaveLength(1);
  });

  it('splits a shape at a waist that looks closed', () => {
    expect(listRegionNames([{ pathData: 'M300 300H700L502 500L700 700H300L498 500Z' }])).toHaveLength(3);
  });

  it('removes the stub of a line that overshoots another', () => {
    const { regions } = drawParts([{ linePathData: 'M-10 600H1010M500 1010V594' }]).lineArt;
    const lowerPoints = flattenPathData(regions[0].pathD)[0].filter(({ y }) => y > 0);

    expect(getBounds(lowerPoints).top).toBe(600);
  });
});
