import { findBorderCells } from './clearance';
import type { LabelGrid } from './grid';

const PASS_COUNT = 4;
const WINDOW_RADIUS_CELLS = 3;
const VOTES_PER_DELTA_E = 0.25;

/** Rounds off ragged borders. A cell on a strong edge needs a larger majority to change, so real corners stay. */
export function applyMajorityFilter(grid: LabelGrid, gradient: Float32Array): LabelGrid {
  const { stride } = grid;
  const labels = grid.labels.slice();
  const votes = new Float32Array(grid.labelCount);
  for (let pass = 0; pass < PASS_COUNT; pass++) {
    const source = labels.slice();
    for (const index of findBorderCells({ ...grid, labels })) {
      const x = index % stride,
        y = (index / stride) | 0;
      const rx = Math.min(WINDOW_RADIUS_CELLS, x - 1, stride - 2 - x),
        ry = Math.min(WINDOW_RADIUS_CELLS, y - 1, stride - 2 - y);
      votes.fill(0);
      for (let v = -ry; v <= ry; v++) {
        for (let u = -rx; u <= rx; u++) {
          votes[source[index + v * stride + u]]++;
        }
      }
      let best = source[index];
      votes[best] += VOTES_PER_DELTA_E * gradient[index];
      for (const offset of [-1, 1, -stride, stride]) {
        const label = source[index + offset];
        if (label >= 0 && votes[label] > votes[best]) {
          best = label;
        }
      }
      labels[index] = best;
    }
  }
  return { ...grid, labels };
}
