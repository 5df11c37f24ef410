import { range } from 'es-toolkit';

import type { Point } from '../../../types/geometry';
import { getBezierPoint } from '../../geometry/bezier';
import type { Subpath } from '../../geometry/pathData';
import { getAngle, getDistance, getPolarPoint, interpolatePoint } from '../../geometry/point';
import { getSubpaths, type PathSource, type ScenePart } from '../sceneElement';

import { measurePath, spreadEvenly } from './alongPath';
import { createLine, createSmoothPath, joinIntoShape, reversePath, warpPath } from './paths';
import { createDividers, createDots } from './patterns';

/** Each runs between two notches: x is in feather widths and y in tip lengths. */
const TIP_OUTLINES = {
  round: 'M0 0C0.04 1.33 0.96 1.33 1 0',
  pointed: 'M0 0Q0.06 0.6 0.5 1Q0.94 0.6 1 0',
  swept: 'M0 0Q0 0.55 0.14 1Q0.8 0.66 1 0',
};

export type FeatherTip = keyof typeof TIP_OUTLINES;

export interface FeatherRow extends Pick<ScenePart, 'name' | 'paletteSlot' | 'minDensity'> {
  featherCount: number;
  /** Where the notches between the feathers lie, from 0 at the base to 1 at the edge. */
  depth: number;
  tipShape: FeatherTip;
  /** How far each feather reaches beyond its notches. */
  tipLength: number;
  /** From this density each feather is a region. Without it, only the tips are drawn. */
  dividedDensity?: number;
  marking?: 'shaft' | 'dot';
}

interface FanOptions {
  /** Where the feathers are rooted: for a wing, its leading edge from the wrist to the shoulder. */
  base: PathSource;
  /** Where they end, in the same direction as `base`. */
  edge: PathSource;
  /** How far each feather bows to its right, as a fraction of its length. */
  curvature?: number;
  /** From the longest feathers to the shortest. */
  rows: FeatherRow[];
}

/** `fraction` runs across the feathers and `depth` along them. `extension` is a further distance along them. */
type GetFanPoint = (fraction: number, depth: number, extension?: number) => Point;

/** Leaves room for the number between the end of a shaft and the tip of its feather. */
const SHAFT_CLEARANCE = 58;

function createTips(getPoint: GetFanPoint, { featherCount, depth, tipShape, tipLength }: FeatherRow): Subpath {
  const outline = getSubpaths(TIP_OUTLINES[tipShape]);
  const curves = range(featherCount).flatMap(
    (index) => warpPath(outline, ({ x, y }) => getPoint((index + x) / featherCount, depth, y * tipLength))[0].curves,
  );
  return { curves, isClosed: false };
}

/** Returns a line along the feathers, from `depth` back to the base. */
function createRib(getPoint: GetFanPoint, fraction: number, depth: number): Subpath {
  return createSmoothPath([depth, depth / 2, 0].map((ribDepth) => getPoint(fraction, ribDepth)));
}

function createRow(getPoint: GetFanPoint, row: FeatherRow, pathData: PathSource): ScenePart & { parts: ScenePart[] } {
  const { name, paletteSlot, minDensity, featherCount, depth, tipLength, dividedDensity, marking } = row;
  const centreFractions = range(featherCount).map((index) => (index + 0.5) / featherCount);
  const ribs = range(1, featherCount).map((index) => createRib(getPoint, index / featherCount, depth));
  const createShaft = (fraction: number) =>
    createSmoothPath([0, 0.5, 1].map((step) => getPoint(fraction, step * depth, step * (tipLength - SHAFT_CLEARANCE))));
  return {
    name,
    paletteSlot,
    minDensity,
    pathData,
    detailPathData: marking === 'shaft' ? centreFractions.map(createShaft) : [],
    solidPathData:
      marking === 'dot' ? createDots(centreFractions.map((fraction) => getPoint(fraction, depth, -4))) : [],
    parts: dividedDensity === undefined ? [] : [createDividers(ribs, dividedDensity)],
  };
}

/** An inner row is closed well outside the fan, which clips it, so that the two outlines never coincide. */
function createInnerRow(getPoint: GetFanPoint, row: FeatherRow): ScenePart {
  const centre = getPoint(0.5, row.depth);
  const basePoints = spreadEvenly(3, 1, 0).map((fraction) => getPoint(fraction, 0, -30));
  const corners = [getPoint(1, row.depth), ...basePoints, getPoint(0, row.depth)];
  const closure = createLine(...corners.map((corner) => interpolatePoint(centre, corner, 2)));
  return createRow(getPoint, row, joinIntoShape(createTips(getPoint, row), closure));
}

/** Returns overlapping rows of feathers inside one outline, for a wing or a tail. */
export function createFeatherFan({ base, edge, curvature = 0, rows }: FanOptions): ScenePart {
  const basePath = measurePath(base);
  const edgePath = measurePath(edge);
  const getPoint: GetFanPoint = (fraction, depth, extension = 0) => {
    const root = basePath.getPoint(fraction);
    const end = edgePath.getPoint(fraction);
    const length = getDistance(root, end);
    const control = getPolarPoint(interpolatePoint(root, end, 0.5), getAngle(root, end) + 90, curvature * length);
    return getBezierPoint([root, control, end], depth + extension / length);
  };

  const [outerRow, ...innerRows] = rows;
  const outline = joinIntoShape(
    reversePath(createRib(getPoint, 0, outerRow.depth)),
    createTips(getPoint, outerRow),
    createRib(getPoint, 1, outerRow.depth),
    reversePath(base),
  );
  const fan = createRow(getPoint, outerRow, outline);
  return { ...fan, parts: [...fan.parts, ...innerRows.map((row) => createInnerRow(getPoint, row))] };
}
