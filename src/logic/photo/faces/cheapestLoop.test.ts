import { range } from 'es-toolkit';

import { findCheapestLoop } from './cheapestLoop';

function buildRay(cheapStep: number): number[] {
  return range(8).map((step) => (step === cheapStep ? 0 : 1));
}

it('follows a valley of low cost', () => {
  expect(findCheapestLoop([2, 3, 4, 4, 3, 2].map(buildRay))).toEqual([2, 3, 4, 4, 3, 2]);
});

it('does not jump to a single outlier', () => {
  expect(findCheapestLoop([7, 1, 1, 1, 1, 1].map(buildRay))).toEqual([1, 1, 1, 1, 1, 1]);
});
