import { range } from 'es-toolkit';

import type { Subpath } from '../../geometry/pathData';
import { interpolatePoint } from '../../geometry/point';
import { getSubpaths, type PathSource } from '../sceneElement';

import { measurePath, spreadEvenly } from './alongPath';
import { warpPath } from './paths';

/** Two paths with the same sequence of commands. */
export type PathPair = [PathSource, PathSource];

const MOTIF_WIDTH = 100;

/** A motif for `repeatAlongPath`. */
export const WAVE_SCROLL = 'M0 0C30 0 34 -44 70 -44C84 -44 94 -36 95 -26C80 -34 66 -26 70 -12Q76 0 100 0';

/** Returns the first of `edges` at `fraction` 0 and the second at 1. */
export function interpolatePath(edges: PathPair, fraction: number): Subpath {
  const [start, end] = getSubpaths(edges);
  const curves = start.curves.map((curve, curveIndex) =>
    curve.map((point, pointIndex) => interpolatePoint(point, end.curves[curveIndex][pointIndex], fraction)),
  );
  return { curves, isClosed: false };
}

/** Returns the lines that divide the area between `edges` into `bandCount` bands. */
export function createFlowLines(edges: PathPair, bandCount: number): Subpath[] {
  return spreadEvenly(bandCount + 1, 0, 1)
    .slice(1, -1)
    .map((fraction) => interpolatePath(edges, fraction));
}

/** Returns the centre line of each band of `createFlowLines`. */
export function createBandCentreLines(edges: PathPair, bandCount: number): Subpath[] {
  return createFlowLines(edges, 2 * bandCount).filter((_line, index) => index % 2 === 0);
}

/** Returns copies of `motif`, an open path from 0, 0 to 100, 0, scaled to about `width` and bent along `guide`. */
export function repeatAlongPath(motif: PathSource, { guide, width }: { guide: PathSource; width: number }): Subpath {
  const { length, getPoint } = measurePath(guide);
  const subpaths = getSubpaths(motif);
  const count = Math.round(length / width);
  const scale = length / (count * MOTIF_WIDTH);
  const curves = range(count).flatMap(
    (index) => warpPath(subpaths, ({ x, y }) => getPoint((index + x / MOTIF_WIDTH) / count, y * scale))[0].curves,
  );
  return { curves, isClosed: false };
}
