import svgpath from 'svgpath';

import type { Point } from '../../types/geometry';

import { getBezierPoint, getChordCount, type Bezier } from './bezier';
import type { Polyline, Ring } from './polygon';

/** Consecutive curves, each starting where the previous one ends. A closed subpath ends at its start. */
export interface Subpath {
  curves: Bezier[];
  isClosed: boolean;
}

const GRID_STEPS_PER_UNIT = 10;
const DEFAULT_FLATTENING_TOLERANCE = 0.1;
/** Relative commands accumulate floating-point error, so a closed subpath may miss its start by this much. */
const CLOSING_TOLERANCE = 1e-6;

/** Returns `curves` as a closed subpath, with a straight line back to the start if one is needed. */
export function closeCurves(curves: Bezier[]): Subpath {
  const start = curves[0][0];
  const lastCurve = curves[curves.length - 1];
  const end = lastCurve[lastCurve.length - 1];
  const hasGap = Math.abs(end.x - start.x) + Math.abs(end.y - start.y) > CLOSING_TOLERANCE;
  return { curves: hasGap ? [...curves, [end, start]] : curves, isClosed: true };
}

export function convertPolylineToSubpath(polyline: Polyline): Subpath {
  return { curves: polyline.slice(1).map((end, index) => [polyline[index], end]), isClosed: false };
}

export function convertRingToSubpath(ring: Ring): Subpath {
  return closeCurves(convertPolylineToSubpath(ring).curves);
}

/** Accepts every SVG path command; arcs become cubic curves. */
export function parsePathData(pathData: string): Subpath[] {
  const parsedPath = svgpath(pathData);
  if (parsedPath.err) {
    throw new SyntaxError(`pathData is invalid (${parsedPath.err}), received "${pathData}"`);
  }

  const subpaths: Subpath[] = [];
  let curves: Bezier[] = [];
  const endSubpath = (isClosed: boolean) => {
    if (curves.length > 0) {
      subpaths.push(isClosed ? closeCurves(curves) : { curves, isClosed });
    }
    curves = [];
  };

  const absolutePath = parsedPath.abs().unshort().unarc();
  absolutePath.iterate((segment, _index, x, y) => {
    if (segment[0] === 'M' || segment[0] === 'Z') {
      endSubpath(segment[0] === 'Z');
      return;
    }
    const curve = [{ x, y }];
    if (segment[0] === 'H') {
      curve.push({ x: segment[1], y });
    } else if (segment[0] === 'V') {
      curve.push({ x, y: segment[1] });
    } else {
      for (let index = 1; index < segment.length; index += 2) {
        curve.push({ x: Number(segment[index]), y: Number(segment[index + 1]) });
      }
    }
    curves.push(curve);
  });
  endSubpath(false);
  return subpaths;
}

/** Returns a ring for a closed subpath and a polyline for an open one. */
export function flattenSubpath({ curves, isClosed }: Subpath, tolerance = DEFAULT_FLATTENING_TOLERANCE): Point[] {
  const points = [curves[0][0]];
  for (const curve of curves) {
    const chordCount = getChordCount(curve, tolerance);
    for (let step = 1; step < chordCount; step++) {
      points.push(getBezierPoint(curve, step / chordCount));
    }
    points.push(curve[curve.length - 1]);
  }
  return isClosed ? points.slice(0, -1) : points;
}

const COMMANDS_BY_POINT_COUNT: Record<number, string> = { 2: 'l', 3: 'q', 4: 'c' };

function appendNumber(text: string, gridSteps: number): string {
  const separator = text === '' || gridSteps < 0 ? '' : ' ';
  return text + separator + gridSteps / GRID_STEPS_PER_UNIT;
}

function encodeSubpath({ curves, isClosed }: Subpath): string {
  let startX = Math.round(curves[0][0].x * GRID_STEPS_PER_UNIT);
  let startY = Math.round(curves[0][0].y * GRID_STEPS_PER_UNIT);
  const commands = ['M' + appendNumber(appendNumber('', startX), startY)];
  for (const curve of curves) {
    let parameters = '';
    let offsetX = 0;
    let offsetY = 0;
    let hasLength = false;
    for (let index = 1; index < curve.length; index++) {
      offsetX = Math.round(curve[index].x * GRID_STEPS_PER_UNIT) - startX;
      offsetY = Math.round(curve[index].y * GRID_STEPS_PER_UNIT) - startY;
      hasLength ||= offsetX !== 0 || offsetY !== 0;
      parameters = appendNumber(appendNumber(parameters, offsetX), offsetY);
    }
    if (hasLength) {
      commands.push(COMMANDS_BY_POINT_COUNT[curve.length] + parameters);
    }
    startX += offsetX;
    startY += offsetY;
  }
  return commands.join('') + (isClosed ? 'z' : '');
}

/**
 * Returns relative path data on a grid of 0.1 units. Points are rounded before they are subtracted, so a border that
 * two regions share has identical coordinates in both, whichever way it runs.
 */
export function encodePathData(subpaths: Subpath[]): string {
  return subpaths.map(encodeSubpath).join('');
}

/** Rounds `point` as `encodePathData` does. */
export function roundToGrid({ x, y }: Point): Point {
  return {
    x: Math.round(x * GRID_STEPS_PER_UNIT) / GRID_STEPS_PER_UNIT,
    y: Math.round(y * GRID_STEPS_PER_UNIT) / GRID_STEPS_PER_UNIT,
  };
}
