import { minBy } from 'es-toolkit';

interface Path {
  step: number;
  cost: number;
  previous: Path | undefined;
}

const MAX_STEP_CHANGE = 3;
const SQUARED_CHANGE_COST = 0.13;

function extendPaths(paths: Path[], rayCosts: number[]): Path[] {
  return rayCosts.map((rayCost, step) => {
    const best: Path = { step, cost: Infinity, previous: undefined };
    const lastStep = Math.min(step + MAX_STEP_CHANGE, paths.length - 1);
    for (let previousStep = Math.max(step - MAX_STEP_CHANGE, 0); previousStep <= lastStep; previousStep++) {
      const change = step - previousStep;
      const cost = paths[previousStep].cost + SQUARED_CHANGE_COST * change * change + rayCost;
      if (cost < best.cost) {
        best.cost = cost;
        best.previous = paths[previousStep];
      }
    }
    return best;
  });
}

/** Chooses one step on each ray, with a low total cost and little change between neighbours, by dynamic programming. */
export function findCheapestLoop(costsByRay: number[][]): number[] {
  // Half a lap before and after the real one makes its two ends agree.
  const halfLap = costsByRay.length >> 1;
  const unrolledCosts = costsByRay.slice(-halfLap).concat(costsByRay, costsByRay.slice(0, halfLap));
  const startPaths = unrolledCosts[0].map((cost, step): Path => ({ step, cost, previous: undefined }));
  const paths = unrolledCosts.slice(1).reduce(extendPaths, startPaths);

  const steps: number[] = [];
  for (let path = minBy(paths, ({ cost }) => cost); path; path = path.previous) {
    steps.push(path.step);
  }
  return steps.reverse().slice(halfLap, -halfLap);
}
