import type { Point } from '../../../types/geometry';

/** A point of a traced line, with how freely it may be redrawn. */
export interface TracedPoint extends Point {
  /** Roughly how far the redrawn line may stray here. It sets both the smoothing and the precision of the fit. */
  tolerance: number;
}

const WINDOW_RADIUS_POINTS_PER_TOLERANCE = 3;

/** A moving average whose window shrinks towards the ends, which therefore stay where they are. */
function averagePoints(points: TracedPoint[]): TracedPoint[] {
  const zero = { x: 0, y: 0, tolerance: 0 };
  let sum = zero;
  const sums = [zero].concat(
    points.map(({ x, y, tolerance }) => (sum = { x: sum.x + x, y: sum.y + y, tolerance: sum.tolerance + tolerance })),
  );
  return points.map(({ tolerance }, index) => {
    const radius = Math.min(
      (WINDOW_RADIUS_POINTS_PER_TOLERANCE * tolerance + 0.5) | 0,
      index,
      points.length - 1 - index,
    );
    const before = sums[index - radius];
    const after = sums[index + radius + 1];
    const count = 2 * radius + 1;
    return {
      x: (after.x - before.x) / count,
      y: (after.y - before.y) / count,
      tolerance: (after.tolerance - before.tolerance) / count,
    };
  });
}

/** Removes the steps of the grid and small wobbles. Two moving averages approximate a Gaussian. */
export function smoothPoints(points: TracedPoint[]): TracedPoint[] {
  return averagePoints(averagePoints(points));
}
