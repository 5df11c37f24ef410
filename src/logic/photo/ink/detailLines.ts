import { maxBy, meanBy } from 'es-toolkit';

import type { Subpath } from '../../geometry/pathData';
import type { Contour } from '../analysis/contours';
import { getCellCentre } from '../grid';
import { fitPolyline } from '../outlines/fitPolyline';

import { blockAroundCells, type BlockedCells } from './blockedCells';

const MAX_LINE_COUNT = 45;
const MIN_LINE_CELLS = 11;
const MIN_LINE_SCORE = 2.4;
const FIT_TOLERANCE_CELLS = 1;

function findLongestFreeStretch(cells: number[], { isBlocked }: BlockedCells): number[] {
  const stretches: number[][] = [[]];
  cells.forEach((index) => {
    if (isBlocked[index]) {
      stretches.push([]);
    } else {
      stretches[stretches.length - 1].push(index);
    }
  });
  return maxBy(stretches, (stretch) => stretch.length) ?? [];
}

/**
 * Returns the best contours that no border follows, such as folds, veins and whiskers, in cells. Each line is added to
 * `blockedCells`, so that the two edges of a thin object give one line.
 */
export function traceDetailLines(
  contours: Contour[],
  blockedCells: BlockedCells,
  getSalience: (cellIndex: number) => number,
): Subpath[] {
  const candidates = contours
    .filter(({ cells }) => cells.length >= MIN_LINE_CELLS)
    .map(({ cells, prominence }) => ({ cells, score: prominence * Math.sqrt(meanBy(cells, getSalience)) }))
    .filter(({ score }) => score >= MIN_LINE_SCORE)
    .sort((first, second) => second.score - first.score);

  const lines: Subpath[] = [];
  for (let position = 0; position < candidates.length && lines.length < MAX_LINE_COUNT; position++) {
    const cells = findLongestFreeStretch(candidates[position].cells, blockedCells);
    if (cells.length >= MIN_LINE_CELLS) {
      blockAroundCells(blockedCells, cells);
      const points = cells.map((index) => ({
        ...getCellCentre(index, blockedCells.stride),
        tolerance: FIT_TOLERANCE_CELLS,
      }));
      lines.push({ curves: fitPolyline(points).map(({ curve }) => curve), isClosed: false });
    }
  }
  return lines;
}
