import { getColourName } from './colourName';

it.each([
  ['#000000', 'black'],
  ['#FFFFFF', 'white'],
  ['#999999', 'grey'],
  ['#FF0010', 'red'],
  ['#8F5E48', 'brown'],
  ['#F7ECCF', 'cream'],
  ['#FACB5C', 'yellow'],
  ['#BFD0EE', 'pale blue'],
  ['#8172A8', 'purple'],
])('names %s %s', (colour, expected) => {
  expect(getColourName(colour)).toBe(expected);
});
