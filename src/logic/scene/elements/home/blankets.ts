import { meanBy } from 'es-toolkit';

import type { Point } from '../../../../types/geometry';
import { getBezierPoint } from '../../../geometry/bezier';
import type { Subpath } from '../../../geometry/pathData';
import { getDistance } from '../../../geometry/point';
import { measurePath, type MeasuredPath } from '../../kit/alongPath';
import { joinIntoShape, reversePath } from '../../kit/paths';
import type { SceneElement, ScenePart } from '../../sceneElement';

/** The cloth between two creases. */
export interface Fold {
  index: number;
  /** The mean length of the blanket's creases, so that the rows of neighbouring folds meet. */
  length: number;
  width: number;
  columnCount: number;
  hem: Subpath;
  /** Both fractions run from 0 to 1: `across` from crease to crease, and `along` towards the hem. */
  getPoint: (across: number, along: number) => Point;
}

export type BlanketPattern = (fold: Fold) => ScenePart;

export interface BlanketStyle {
  pattern: BlanketPattern;
  trim?: (folds: Fold[]) => ScenePart;
}

interface BlanketOptions extends BlanketStyle {
  /** Both edges and the creases between them. Each runs to the hem; with the hem at the bottom, the first is leftmost. */
  creases: string[];
  /** How far the rows of each fold bulge towards the hem, as fractions of its width. Used in turn. */
  sags?: number[];
  /** The sag of the edge opposite the hem. A negative one rounds each fold where it turns out of sight. */
  startSag?: number;
  /** The number of knitted columns in each fold. */
  columnCount?: number;
}

/** The fraction of its length at which a fold's width is measured. */
const WIDTH_FRACTION = 0.7;

function createSaggingCurve(start: Point, end: Point, sag: number): Point[] {
  const handle = {
    x: (start.x + end.x) / 2 - 2 * sag * (end.y - start.y),
    y: (start.y + end.y) / 2 + 2 * sag * (end.x - start.x),
  };
  return [start, handle, end];
}

function createCrossLine([left, right]: MeasuredPath[], along: number, sag: number): Subpath {
  return { curves: [createSaggingCurve(left.getPoint(along), right.getPoint(along), sag)], isClosed: false };
}

/** Returns draped cloth whose pattern and trim follow its folds. */
export function createBlanket({
  creases,
  sags = [0.16, -0.08],
  startSag = 0,
  columnCount = 1,
  pattern,
  trim,
}: BlanketOptions): SceneElement {
  const measuredCreases = creases.map(measurePath);
  const length = meanBy(measuredCreases, (crease) => crease.length);
  const folds = creases.slice(1).map((rightCrease, index) => {
    const sides = measuredCreases.slice(index, index + 2);
    const sag = sags[index % sags.length];
    const hem = createCrossLine(sides, 1, sag);
    const start = createCrossLine(sides, 0, startSag);
    return {
      index,
      length,
      width: getDistance(sides[0].getPoint(WIDTH_FRACTION), sides[1].getPoint(WIDTH_FRACTION)),
      columnCount,
      hem,
      getPoint: (across: number, along: number) => getBezierPoint(createCrossLine(sides, along, sag).curves[0], across),
      outline: joinIntoShape(creases[index], hem, reversePath([rightCrease, start])),
    };
  });
  const cloth = folds.map((fold) => ({ ...pattern(fold), pathData: fold.outline }));
  return { accessibilityLabel: 'Blanket', paletteSlot: 'coral', parts: trim ? [trim(folds), ...cloth] : cloth };
}
