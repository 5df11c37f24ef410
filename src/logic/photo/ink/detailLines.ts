import { meanBy } from 'es-toolkit';

import type { Subpath } from '../../geometry/pathData';
import type { Contour } from '../analysis/contours';
import type { SalienceEstimator } from '../analysis/salience';
import { getCellCentre } from '../grid';
import { fitPolyline } from '../outlines/fitPolyline';

import { blockAroundCells, type BlockedCells } from './blockedCells';
import { findStretches } from './stretches';

const MAX_LINE_COUNT = 55;
const MIN_LINE_CELLS = 9;
const MIN_LINE_SCORE = 2.1;
/** A shorter line needs a higher score, because scattered dashes look like noise. */
const FULL_SCORE_LINE_CELLS = 20;
const SALIENCE_EXPONENT = 0.55;
const FIT_TOLERANCE_CELLS = 1;

function fitLine(cells: number[], stride: number): Subpath {
  const points = cells.map((index) => {
    const { x, y } = getCellCentre(index, stride);
    return { x, y, tolerance: FIT_TOLERANCE_CELLS };
  });
  return { curves: fitPolyline(points).map(({ curve }) => curve), isClosed: false };
}

/**
 * Returns the best contours that no border follows, such as folds, veins and whiskers, in cells. Each line is added to
 * `blockedCells`, so that the two edges of a thin object give one line.
 */
export function traceDetailLines(
  contours: Contour[],
  blockedCells: BlockedCells,
  getSalience: SalienceEstimator,
): Subpath[] {
  const candidates = contours
    .filter(({ cells }) => cells.length >= MIN_LINE_CELLS)
    .map(({ cells, prominence }) => ({ cells, score: prominence * meanBy(cells, getSalience) ** SALIENCE_EXPONENT }))
    .filter(({ score }) => score >= MIN_LINE_SCORE)
    .sort((first, second) => second.score - first.score);

  const lines: Subpath[] = [];
  for (const { cells, score } of candidates) {
    const minLength = Math.max(MIN_LINE_CELLS, (FULL_SCORE_LINE_CELLS * MIN_LINE_SCORE) / score);
    for (const stretch of findStretches(cells, (index) => !blockedCells.isBlocked[index])) {
      if (stretch.length >= minLength && lines.length < MAX_LINE_COUNT) {
        blockAroundCells(blockedCells, stretch);
        lines.push(fitLine(stretch, blockedCells.stride));
      }
    }
  }
  return lines;
}
