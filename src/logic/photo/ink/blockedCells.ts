import type { Bezier } from '../../geometry/bezier';
import { getCellIndex } from '../grid';

import { sampleCurves } from './penShapes';

/** The cells where new ink would double or touch something that is already drawn. */
export interface BlockedCells {
  stride: number;
  isBlocked: Uint8Array;
}

interface Line {
  curves: Bezier[];
}

/** For each row of a disc of radius 3 cells, how far it reaches to either side. */
const DISC_HALF_WIDTHS_CELLS = [1, 2, 3, 3, 3, 2, 1];
const CURVE_STEP_CELLS = 2;

export function createBlockedCells(stride: number): BlockedCells {
  return { stride, isBlocked: new Uint8Array(stride * stride) };
}

export function blockCells({ isBlocked }: BlockedCells, cells: number[]): void {
  cells.forEach((index) => {
    isBlocked[index] = 1;
  });
}

export function blockAroundCells({ stride, isBlocked }: BlockedCells, cells: number[]): void {
  const radius = DISC_HALF_WIDTHS_CELLS.length >> 1;
  for (const index of cells) {
    let centre = index - radius * stride;
    for (const halfWidth of DISC_HALF_WIDTHS_CELLS) {
      // `fill` would count a negative index from the end.
      if (centre >= halfWidth) {
        isBlocked.fill(1, centre - halfWidth, centre + halfWidth + 1);
      }
      centre += stride;
    }
  }
}

export function blockAroundLines(blockedCells: BlockedCells, lines: Line[]): void {
  const points = lines.flatMap(({ curves }) => sampleCurves(curves, CURVE_STEP_CELLS));
  blockAroundCells(
    blockedCells,
    points.map((point) => getCellIndex(point, blockedCells.stride)),
  );
}
