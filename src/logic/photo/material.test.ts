import { convertHexToLab } from '../colour/lab';

import { getMaterialDifference, isShadeOf } from './material';

const SKIN = convertHexToLab('#C68863');

it('counts a change of hue for more than a shadow of the same ΔE', () => {
  const base = { lightness: 50, a: 30, b: 0 };

  expect(getMaterialDifference(base, { ...base, b: 15 })).toBeGreaterThan(
    2 * getMaterialDifference(base, { ...base, lightness: 35 }),
  );
});

it.each([
  ['its shadow', '#7D5138', true],
  ['grass', '#6B8E3A', false],
  ['black hair', '#1A100A', false],
])('tells whether skin has %s as a shade', (_name, colour, expected) => {
  expect(isShadeOf(convertHexToLab(colour), SKIN)).toBe(expected);
});
