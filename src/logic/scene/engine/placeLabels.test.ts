import { drawParts } from '../../../../test/drawParts';
import { isPointInBounds } from '../../geometry/polygon';
import { createCircle } from '../kit/shapes';

const SMALL_DISC = createCircle({ x: 500, y: 500, radius: 18 });

describe('placeLabels', () => {
  it('moves a label off a detail line', () => {
    const { regions } = drawParts([{ pathData: 'M450 450H550V550H450Z', detailPathData: 'M500 550V470' }]).lineArt;

    expect(Math.abs(regions[1].labelPoint.x - 500)).toBeGreaterThan(12);
  });

  it('shortens a line that leaves no room for a label', () => {
    const { repairs } = drawParts([{ pathData: 'M480 400H520V600H480Z', detailPathData: 'M500 600V420' }]);

    expect(repairs).toMatchObject([{ kind: 'shortenedDetail' }]);
  });

  it('drops a mark that leaves no room for a label', () => {
    const { lineArt } = drawParts([
      { pathData: SMALL_DISC, solidPathData: createCircle({ x: 500, y: 500, radius: 4 }) },
    ]);

    expect(lineArt.solidPathD).toBe('');
  });

  it('keeps a label off an ink shape that its region has absorbed', () => {
    const { regions } = drawParts([
      { pathData: 'M400 400H600V600H400Z', detailPathData: 'M414 416H586M414 584H586M416 428V572M584 428V572' },
      { paletteSlot: 'ink', pathData: 'M432 432H568V568H432Z' },
    ]).lineArt;

    expect(isPointInBounds(regions[1].labelPoint, { left: 432, top: 432, right: 568, bottom: 568 })).toBe(false);
  });

  it('keeps a label off a large mark', () => {
    const solidPathData = createCircle({ x: 500, y: 500, radius: 40 });
    const { labelPoint } = drawParts([{ pathData: 'M400 400H600V600H400Z', solidPathData }]).lineArt.regions[1];

    expect(Math.hypot(labelPoint.x - 500, labelPoint.y - 500)).toBeGreaterThan(52);
  });
});
