import { buildLabelGrid, getLabelAt } from '../../../../test/photo/grids';
import { convertHexToLab } from '../../colour/lab';
import { createCircle } from '../ellipse';

import { flattenSpotSurrounds } from './spotSurrounds';

const EYE = createCircle({ x: 30, y: 30 }, 5);
const COAT_WITH_RING = buildLabelGrid(60, (x, y) => Number(Math.hypot(x - 30, y - 30) < 9));

function getRingLabel(ringColour: string): number {
  const regionColours = ['#D9B98A', ringColour].map(convertHexToLab);
  return getLabelAt(flattenSpotSurrounds(COAT_WITH_RING, regionColours, [EYE]), 37, 30);
}

it('gives a shaded eye socket to the coat', () => {
  expect(getRingLabel('#8A7048')).toBe(0);
});

it('keeps a black patch', () => {
  expect(getRingLabel('#2A2010')).toBe(1);
});

it('keeps a green iris', () => {
  expect(getRingLabel('#6FA84A')).toBe(1);
});
