import { drawParts } from '../../../../test/drawParts';
import { findFalseCells } from '../../../../test/falseCells';
import { createPatchwork } from '../kit/patterns';
import { createCircle } from '../kit/shapes';

import { PAGE_BOUNDS } from './page';

const SQUARE = 'M300 300H700V700H300Z';

describe('trimDetails', () => {
  it('keeps a line that joins an outline at one end', () => {
    expect(drawParts([{ pathData: SQUARE, detailPathData: 'M400 700V600' }]).lineArt.detailPathD).toBe(
      'M400 700l0-100',
    );
  });

  it('drops a line that runs alongside an outline', () => {
    expect(drawParts([{ pathData: SQUARE, detailPathData: 'M306 400V600' }]).lineArt.detailPathD).toBe('');
  });

  it('drops a mark that touches an outline', () => {
    const solidPathData = createCircle({ x: 306, y: 500, radius: 5 });

    expect(drawParts([{ pathData: SQUARE, solidPathData }]).lineArt.solidPathD).toBe('');
  });

  it.each([
    ['a line right across a region', 'M0 500H1000'],
    ['a closed circle', createCircle({ x: 400, y: 400, radius: 30 })],
    ['a line that crosses itself', 'M350 600C650 350 350 350 650 600'],
    ['a lattice', createPatchwork(PAGE_BOUNDS, { spacing: 60, angle: 45 })],
  ])('leaves no closed cell from %s', async (_description, detailPathData) => {
    expect(await findFalseCells(drawParts([{ pathData: SQUARE, detailPathData }]).lineArt)).toEqual([]);
  });

  it('leaves no closed cell where a line grazes a tip before it joins another outline', async () => {
    const { lineArt } = drawParts([
      { pathData: SQUARE, linePathData: 'M300 690H330' },
      { detailPathData: 'M332 662V696' },
    ]);

    expect(await findFalseCells(lineArt)).toEqual([]);
  });

  it('leaves no closed cell where a dash crosses a ridge beside the tip of a leaf', async () => {
    const { lineArt } = drawParts([
      { pathData: SQUARE },
      { detailPathData: 'M520 312V294' },
      { pathData: 'M420 290Q470 220 520 290C490 285 460 320 420 290Z' },
    ]);

    expect(await findFalseCells(lineArt)).toEqual([]);
  });

  it('drops a mark that surrounds an outline', () => {
    const solidPathData = createCircle({ x: 500, y: 500, radius: 300 });

    expect(drawParts([{ pathData: SQUARE }, { solidPathData }]).lineArt.solidPathD).toBe('');
  });

  it('drops a mark inside an ink shape', () => {
    const solidPathData = createCircle({ x: 550, y: 450, radius: 8 });
    const { lineArt } = drawParts([{ paletteSlot: 'ink', pathData: 'M400 400H600V600Z', solidPathData }]);

    expect(lineArt.solidPathD).toBe('M400 400l200 0l0 200l-200-200z');
  });
});
