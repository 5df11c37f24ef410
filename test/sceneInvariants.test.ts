import type { LineArt } from '../src/types/lineArt';

import { findFalseCells } from './falseCells';
import { findLineArtViolations } from './lineArtInvariants';

const LIMITS = { minRegionCount: 2, minInscribedRadius: 12 };
const RIGHT_HALF = 'M500 0H1000V1000H500Z';

function buildHalves(rightPathD: string, detailPathD = ''): LineArt {
  const regions = ['M0 0H500V1000H0Z', rightPathD].map((pathD, index) => ({
    index,
    pathD,
    suggestedColourIndex: index,
    labelPoint: { x: 250 + 500 * index, y: 500 },
    inscribedRadius: 100,
    name: 'Half',
  }));
  return { regions, detailPathD, solidPathD: '' };
}

describe('findLineArtViolations', () => {
  it('reports a gap', () => {
    expect(findLineArtViolations(buildHalves('M501 0H1000V1000H501Z'), LIMITS)).toEqual([
      'gapArea must be 0, measured 1000.0',
    ]);
  });

  it('reports an overlap', () => {
    expect(findLineArtViolations(buildHalves('M499 0H1000V1000H499Z'), LIMITS)).toEqual([
      'overlapArea must be 0, measured 1000.0',
    ]);
  });
});

describe('findFalseCells', () => {
  it('reports a cell that detail lines enclose', async () => {
    expect(await findFalseCells(buildHalves(RIGHT_HALF, 'M50 50H150V150H50Z'))).toEqual([
      'cell of area 9216 at 52,52 holds 0 label points',
    ]);
  });

  it('reports a cell that a detail line closes but for a gap of 9', async () => {
    expect(await findFalseCells(buildHalves(RIGHT_HALF, 'M0 100H491'))).toEqual([
      'detail lines nearly close a cell at 16,16',
    ]);
  });

  it('accepts a detail line that ends 30 short of the outline', async () => {
    expect(await findFalseCells(buildHalves(RIGHT_HALF, 'M0 100H470'))).toEqual([]);
  });

  it('accepts a nearly closed strip that is too narrow to colour', async () => {
    expect(await findFalseCells(buildHalves(RIGHT_HALF, 'M0 20H491'))).toEqual([]);
  });
});
