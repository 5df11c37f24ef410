import { drawParts } from '../../../../test/drawParts';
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
});
