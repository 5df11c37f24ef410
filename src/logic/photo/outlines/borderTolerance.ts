import { interpolateNumber } from '../../geometry/point';
import type { PhotoAnalysis } from '../analysis/analysePhoto';
import { scoreCue } from '../cues';
import { getCellIndex } from '../grid';

import type { ToleranceMap } from './fitStroke';

const TIGHT_TOLERANCE_CELLS = 1.05;
const LOOSE_TOLERANCE_CELLS = 3.2;
const EDGE_SUPPORT = { worst: 0.15, best: 0.8 };
const EDGE_MAGNITUDE = { worst: 12, best: 24 };

/** A border on a real edge is redrawn closely. One that only divides a gradient is free to become a flowing curve. */
export function createToleranceMap({ colours, contourSupport, gradientMagnitudes }: PhotoAnalysis): ToleranceMap {
  return (point) => {
    const index = getCellIndex(point, colours.stride);
    const edgeScore = Math.max(
      scoreCue(contourSupport[index], EDGE_SUPPORT),
      scoreCue(gradientMagnitudes[index], EDGE_MAGNITUDE),
    );
    return interpolateNumber(LOOSE_TOLERANCE_CELLS, TIGHT_TOLERANCE_CELLS, edgeScore);
  };
}
