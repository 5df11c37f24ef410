import { interpolatePoint } from '../../geometry/point';
import type { Ring } from '../../geometry/polygon';
import { getCellCentre } from '../grid';

export interface ScalarField {
  stride: number;
  /** By cell. The frame is below `level`. */
  values: Float32Array;
  level: number;
}

/**
 * Returns the rings, in cells, along which the field crosses `level` around `cells`, a 4-connected area above it. The
 * outer ring runs clockwise, and holes anticlockwise.
 */
export function traceIsolines({ stride, values, level }: ScalarField, cells: number[]): Ring[] {
  // Sides run clockwise from the top.
  const sideOffsets = [-stride, 1, stride, -1];
  const tracedTopSides = new Set<number>();

  const traceRing = (startIndex: number): Ring => {
    const ring: Ring = [];
    let index = startIndex;
    let side = 0;
    do {
      const outside = index + sideOffsets[side];
      const fraction = (values[index] - level) / (values[index] - values[outside]);
      ring.push(interpolatePoint(getCellCentre(index, stride), getCellCentre(outside, stride), fraction));
      if (side === 0) {
        tracedTopSides.add(index);
      }

      const forward = sideOffsets[(side + 1) % 4];
      if (values[index + forward] <= level) {
        side = (side + 1) % 4;
      } else if (values[outside + forward] <= level) {
        index += forward;
      } else {
        index = outside + forward;
        side = (side + 3) % 4;
      }
    } while (index !== startIndex || side !== 0);
    return ring;
  };

  const rings: Ring[] = [];
  cells.forEach((index) => {
    if (values[index - stride] <= level && !tracedTopSides.has(index)) {
      rings.push(traceRing(index));
    }
  });
  return rings;
}
