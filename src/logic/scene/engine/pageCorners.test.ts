import { drawParts, listRegionNames } from '../../../../test/drawParts';

describe('findCornerRings', () => {
  it.each(['M-9 -9H28V28H-9Z', 'M972 -9h37v37h-37Z', 'M972 972h37v37h-37Z', 'M-9 972h37v37h-37Z'])(
    'makes no region of the cell %s, which a rounded corner cuts',
    (pathData) => {
      expect(listRegionNames([{ pathData }])).toEqual(['Paper']);
    },
  );

  it('moves a label away from a rounded corner', () => {
    const { regions } = drawParts([{ pathData: 'M-9 -9H38V38H-9Z' }]).lineArt;

    expect(regions[1].labelPoint.x).toBeGreaterThan(21);
  });
});
