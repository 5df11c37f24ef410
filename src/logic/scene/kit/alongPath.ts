import { clamp, range } from 'es-toolkit';

import type { Point } from '../../../types/geometry';
import { getBezierPoint } from '../../geometry/bezier';
import type { Subpath } from '../../geometry/pathData';
import { getAngle, getDistance, getPolarPoint, interpolateNumber } from '../../geometry/point';
import { createFlatPath } from '../engine/flatPath';
import { getSubpaths, type PathSource } from '../sceneElement';

import { createLine, createSmoothPath, joinIntoShape, reversePath } from './paths';

/** A point of a path. As a placement, it turns an element that points up to point along the path. */
export interface PathPoint extends Point {
  rotation: number;
}

export interface MeasuredPath {
  length: number;
  isClosed: boolean;
  /** `fraction` is of the length. A positive `offset` is to the right of the direction of travel. */
  getPoint: (fraction: number, offset?: number) => PathPoint;
}

const TANGENT_TIME_STEP = 0.001;
/** In page units: the distance between the points that an offset curve is fitted through. */
const OFFSET_SPACING = 36;

/** Measures the first subpath of `source`. */
export function measurePath(source: PathSource): MeasuredPath {
  const { curves, samples, isClosed } = createFlatPath(getSubpaths(source)[0], () => 0);
  let length = 0;
  const arcLengths = samples.map((sample, index) => (length += getDistance(samples[Math.max(0, index - 1)], sample)));

  const getPoint = (fraction: number, offset = 0) => {
    const arcLength = clamp(fraction, 0, 1) * length;
    const index = Math.max(
      1,
      arcLengths.findIndex((sampleLength) => sampleLength >= arcLength),
    );
    const chordFraction = (arcLength - arcLengths[index - 1]) / (arcLengths[index] - arcLengths[index - 1]);
    const position = interpolateNumber(samples[index - 1].position, samples[index].position, chordFraction);
    const curveIndex = Math.min(curves.length - 1, Math.floor(position));
    const getCurvePoint = (timeOffset: number) =>
      getBezierPoint(curves[curveIndex], position - curveIndex + timeOffset);
    const rotation = getAngle(getCurvePoint(-TANGENT_TIME_STEP), getCurvePoint(TANGENT_TIME_STEP)) + 90;
    const { x, y } = getPolarPoint(getCurvePoint(0), rotation, offset);
    return { x, y, rotation };
  };
  return { length, isClosed, getPoint };
}

/** Returns `count` evenly spaced numbers from `start` to `end` inclusive; a single one lies midway. */
export function spreadEvenly(count: number, start: number, end: number): number[] {
  return range(count).map((index) => interpolateNumber(start, end, count === 1 ? 0.5 : index / (count - 1)));
}

/** Returns points about `spacing` apart along `source`, starting half a space in. */
export function getPointsAlong(
  source: PathSource,
  { spacing, offset = 0 }: { spacing: number; offset?: number },
): PathPoint[] {
  const { length, getPoint } = measurePath(source);
  const count = Math.max(1, Math.round(length / spacing));
  return range(count).map((index) => getPoint((index + 0.5) / count, offset));
}

/** Evaluates the polynomial through `values` (Lagrange's formula), so that a width changes without corners. */
function interpolateProfile(values: number[], fraction: number): number {
  const position = fraction * (values.length - 1);
  const getWeight = (index: number) =>
    values.reduce(
      (weight, _value, otherIndex) =>
        otherIndex === index ? weight : (weight * (position - otherIndex)) / (index - otherIndex),
      1,
    );
  return values.reduce((total, value, index) => total + value * getWeight(index), 0);
}

/** Returns a curve to the right of the smooth path `source`. Up to 5 `offsets` are spread evenly along it. */
function offsetPath(source: PathSource, ...offsets: number[]): Subpath {
  const { length, isClosed, getPoint } = measurePath(source);
  const points = spreadEvenly(Math.max(7, Math.ceil(length / OFFSET_SPACING)), 0, 1).map((fraction) =>
    getPoint(fraction, interpolateProfile(offsets, fraction)),
  );
  return createSmoothPath(isClosed ? points.slice(1) : points, { isClosed });
}

/** Returns a shape around the smooth path `spine`. Up to 5 `widths` are spread along it: `[40, 0]` tapers. */
export function createRibbon(spine: PathSource, widths: number[]): Subpath {
  const createSide = (side: number) => offsetPath(spine, ...widths.map((width) => (side * width) / 2));
  return joinIntoShape(createSide(-1), reversePath(createSide(1)));
}

/** Returns arches along `source`. A positive `height` bulges to the left: up, on a line drawn rightwards. */
export function createScallops(source: PathSource, { width, height }: { width: number; height: number }): Subpath {
  const { length, isClosed, getPoint } = measurePath(source);
  const points = spreadEvenly(Math.max(1, Math.round(length / width)) + 1, 0, 1).map((fraction) => getPoint(fraction));
  const curves = points.slice(1).map((end, index) => {
    const start = points[index];
    const angle = getAngle(start, end);
    const inset = Math.max(0, getDistance(start, end) / 3 - Math.abs(height) * 0.6);
    const createHandle = (anchor: Point, side: number) =>
      getPolarPoint(getPolarPoint(anchor, angle, side * inset), angle - 90, (height * 4) / 3);
    return [start, createHandle(start, 1), createHandle(end, -1), end];
  });
  return { curves, isClosed };
}

/** Returns a running stitch along `source`. */
export function createDashes(source: PathSource, { dashLength = 14, gapLength = 14 } = {}): Subpath[] {
  return getPointsAlong(source, { spacing: dashLength + gapLength }).map((point) =>
    createLine(
      getPolarPoint(point, point.rotation + 90, dashLength / 2),
      getPolarPoint(point, point.rotation - 90, dashLength / 2),
    ),
  );
}
