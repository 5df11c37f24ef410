import { drawParts } from '../../../../test/drawParts';
import { findLineArtViolations } from '../../../../test/lineArtInvariants';

describe('straightenCusps', () => {
  it('leaves no overlap where scallops cross slightly at their cusps', () => {
    const { lineArt } = drawParts([
      {
        pathData: `M100 500${'c-4 56 58 56 54 0'.repeat(14)}V300H100Z`,
        linePathData: `M154 500${'V290m54 210'.repeat(13)}`,
      },
    ]);

    expect(findLineArtViolations(lineArt, { minRegionCount: 2, minInscribedRadius: 12 })).toEqual([]);
  });

  it('keeps the curves of a cusp whose sides are tangent', () => {
    const { regions } = drawParts([{ pathData: 'M100 500c0 56 54 56 54 0c0 56 54 56 54 0V300H100Z' }]).lineArt;

    expect(regions[1].pathD).toBe('M100 500l0-200l108 0l0 200c0 56-54 56-54 0c0 56-54 56-54 0z');
  });
});
