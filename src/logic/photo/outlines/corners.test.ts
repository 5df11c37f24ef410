import { range } from 'es-toolkit';

import { getPolarPoint } from '../../geometry/point';

import { findCorners } from './corners';

it('finds a right angle', () => {
  expect(findCorners(range(41).map((step) => ({ x: Math.min(step, 20), y: Math.max(step - 20, 0) })))).toEqual([20]);
});

it('finds no corner on a tight curve', () => {
  expect(findCorners(range(0, 360, 8).map((angle) => getPolarPoint({ x: 0, y: 0 }, angle, 7)))).toEqual([]);
});

it('finds no corner in the steps of a diagonal', () => {
  expect(findCorners(range(60).map((step) => ({ x: Math.ceil(step / 2), y: Math.floor(step / 2) })))).toEqual([]);
});
