import { drawParts, listRegionNames } from '../../../../test/drawParts';
import { createCircle } from '../kit/shapes';

const SCATTER = { elements: [{ accessibilityLabel: 'Pebble', pathData: createCircle({ radius: 20 }) }], count: 3 };
const POND = { accessibilityLabel: 'Pond', pathData: 'M200 200H800V800H200Z', scatters: [SCATTER] };

describe('scatterElements', () => {
  it('places the requested number of copies', () => {
    expect(listRegionNames([POND])).toEqual(['Paper', 'Pond', 'Pebble', 'Pebble', 'Pebble']);
  });

  it('keeps copies clear of a shape in front', () => {
    const { regions } = drawParts([POND, { pathData: 'M100 100H600V900H100Z' }]).lineArt;
    const pebbles = regions.filter(({ name }) => name === 'Pebble');

    expect(pebbles.map(({ labelPoint }) => labelPoint.x > 630)).toEqual([true, true, true]);
  });

  it('places nothing where there is no room', () => {
    expect(listRegionNames([{ ...POND, pathData: 'M200 200H800V250H200Z' }])).toEqual(['Paper', 'Pond']);
  });
});
