import { drawParts, listRegionNames } from '../../../../test/drawParts';
import { findLineArtViolations } from '../../../../test/lineArtInvariants';
import type { ScenePart } from '../sceneElement';

const INK_TRIANGLE: ScenePart = { paletteSlot: 'ink', pathData: 'M400 400H600V600Z' };

describe('absorbInkCells', () => {
  it('makes no region of an ink shape', () => {
    expect(listRegionNames([INK_TRIANGLE])).toEqual(['Paper']);
  });

  it('writes an ink shape as a solid', () => {
    expect(drawParts([INK_TRIANGLE]).lineArt.solidPathD).toBe('M400 400l200 0l0 200l-200-200z');
  });

  it('leaves no gap under the ink', () => {
    const { lineArt } = drawParts([INK_TRIANGLE]);

    expect(findLineArtViolations(lineArt, { minRegionCount: 1, minInscribedRadius: 12 })).toEqual([]);
  });

  it('keeps the region connected where the longest side of the ink lies along a doubled line', () => {
    const { lineArt } = drawParts([
      { paletteSlot: 'ink', pathData: 'M500 400V490L470 445Z' },
      { linePathData: 'M1010 380H500L500.02 520H1010M500 380V520' },
    ]);

    expect(findLineArtViolations(lineArt, { minRegionCount: 2, minInscribedRadius: 12 })).toEqual([]);
  });
});
