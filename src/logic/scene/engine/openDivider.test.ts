import { listDetailEnds } from '../../../../test/drawParts';
import { createCircle } from '../kit/shapes';

const BAND = 'M100 400H900V550H100Z';

describe('openDivider', () => {
  it('ends a straight line a third short of the far outline', () => {
    expect(listDetailEnds({ pathData: BAND, detailPathData: 'M500 400V550' })).toEqual(['500,400 500,504']);
  });

  it('keeps the end that joins the outline', () => {
    expect(listDetailEnds({ pathData: BAND, detailPathData: 'M500 415V550' })).toEqual(['500,445 500,550']);
  });

  it('keeps a line whose tip is free', () => {
    expect(listDetailEnds({ pathData: BAND, detailPathData: 'M500 400V510' })).toEqual(['500,400 500,510']);
  });

  it('shortens both ends of an arc', () => {
    expect(listDetailEnds({ pathData: BAND, detailPathData: 'M420 550A80 80 0 0 1 580 550' })).toEqual([
      '427,517 573,517',
    ]);
  });

  it('breaks a long line into strokes', () => {
    expect(listDetailEnds({ pathData: BAND, detailPathData: 'M100 475H900' })).toHaveLength(3);
  });

  it('opens a loop by more than 30', () => {
    const detailPathData = createCircle({ x: 500, y: 500, radius: 40 });

    expect(listDetailEnds({ detailPathData })).toEqual(['537,516 532,476']);
  });
});
