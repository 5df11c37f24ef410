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
});
