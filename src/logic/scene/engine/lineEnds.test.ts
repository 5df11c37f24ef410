import { listDetailEnds } from '../../../../test/drawParts';

describe('widenEndGaps', () => {
  it('ends a line in the middle of a narrow band', () => {
    const band = { pathData: 'M100 400H900V432H100Z', detailPathData: 'M500 400V432' };

    expect(listDetailEnds(band)).toEqual(['500,400 500,416']);
  });

  it('stops a free line 20 before the outline that it points at', () => {
    const box = { pathData: 'M300 300H700V700H300Z', detailPathData: 'M500 500V690' };

    expect(listDetailEnds(box)).toEqual(['500,500 500,680']);
  });

  it('keeps the dashes of a dashed line', () => {
    expect(listDetailEnds({ detailPathData: 'M200 200h18m12 0h18' })).toEqual(['200,200 218,200', '230,200 248,200']);
  });
});
