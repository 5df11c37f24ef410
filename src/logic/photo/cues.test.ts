import { scoreCue } from './cues';

it.each([
  [5, 0],
  [15, 0.5],
  [30, 1],
  [NaN, 0],
])('scores %d as %d between 10 and 20', (value, expected) => {
  expect(scoreCue(value, { worst: 10, best: 20 })).toBe(expected);
});

it('scores a cue for which less is better', () => {
  expect(scoreCue(12, { worst: 20, best: 10 })).toBe(0.8);
});
