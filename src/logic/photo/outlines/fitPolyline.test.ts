import { range, windowed } from 'es-toolkit';

import type { Bezier } from '../../geometry/bezier';
import { flattenSubpath } from '../../geometry/pathData';

import { getTurnCosine } from './corners';
import { fitPolyline } from './fitPolyline';

function fitGraph(getY: (x: number) => number): Bezier[] {
  return fitPolyline(range(101).map((x) => ({ x, y: getY(x), tolerance: 1 }))).map(({ curve }) => curve);
}

function getWaveY(x: number): number {
  return 12 * Math.sin(x / 12);
}

it('redraws a stepped slope as one straight line', () => {
  expect(fitGraph((x) => Math.round(x / 5))).toMatchObject([
    [
      { x: 0, y: 0 },
      { x: 100, y: 20 },
    ],
  ]);
});

it('redraws a shallow arc as one cubic curve', () => {
  expect(fitGraph((x) => (x - 50) ** 2 / 300).map((curve) => curve.length)).toEqual([4]);
});

it('stays close to a wave', () => {
  const points = flattenSubpath({ curves: fitGraph(getWaveY), isClosed: false });

  expect(Math.max(...points.map(({ x, y }) => Math.abs(y - getWaveY(x))))).toBeLessThan(1.5);
});

it('joins curves without a kink', () => {
  const cosines = windowed(fitGraph(getWaveY), 2).map(([before, after]) =>
    getTurnCosine(before[before.length - 2], after[0], after[1]),
  );

  expect(Math.min(...cosines)).toBeCloseTo(1, 6);
});
