import { findStretches } from './stretches';

it('splits a list at each excluded item', () => {
  expect(findStretches([0, 1, 2, 0, 0, 3], (value) => value > 0)).toEqual([[1, 2], [3]]);
});
