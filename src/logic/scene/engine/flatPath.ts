import type { Point } from '../../../types/geometry';
import { getBezierPoint, getChordCount, sliceBezier, type Bezier } from '../../geometry/bezier';
import type { Subpath } from '../../geometry/pathData';
import { getDistance, interpolateNumber } from '../../geometry/point';
import { getBounds, type Bounds } from '../../geometry/polygon';

export interface PathSample extends Point {
  /** The index of a curve of the path plus the time along that curve. */
  position: number;
}

/** A subpath with the coarse polyline that stands in for it until its curves are restored on output. */
export interface FlatPath extends Subpath {
  /** The last sample of a closed path has the coordinates of the first. */
  samples: PathSample[];
  bounds: Bounds;
}

/** A continuous stretch of a path. */
export interface PathSection {
  path: FlatPath;
  samples: PathSample[];
}

/** In page units: the furthest that a chord strays from its curve. */
export const FLATTENING_TOLERANCE = 0.35;
/** Keeps the bounding box of a chord a fair estimate of the chord. */
const MAX_CHORD_LENGTH = 100;
const MAX_PERTURBATION = 0.004;

/**
 * Returns a repeatable sequence of offsets far below the output grid. Added to every sample, they ensure that no two
 * lines coincide and no three meet in a point, so later stages need no degenerate cases.
 */
export function createPerturbation(): () => number {
  let callCount = 0;
  return () => {
    callCount++;
    return Math.sin(callCount * callCount) * MAX_PERTURBATION;
  };
}

export function createFlatPath({ curves, isClosed }: Subpath, getOffset: () => number): FlatPath {
  const samples = [{ x: curves[0][0].x + getOffset(), y: curves[0][0].y + getOffset(), position: 0 }];
  // A closed path of only two chords would coincide with itself despite the offsets.
  const minRingChordCount = isClosed ? Math.ceil(3 / curves.length) : 1;
  curves.forEach((curve, curveIndex) => {
    const minChordCount = Math.ceil(getDistance(curve[0], curve[curve.length - 1]) / MAX_CHORD_LENGTH);
    const chordCount = Math.max(minChordCount, minRingChordCount, getChordCount(curve, FLATTENING_TOLERANCE));
    if (!Number.isFinite(chordCount)) {
      throw new RangeError(`curve must have finite coordinates, received ${JSON.stringify(curve)}`);
    }
    for (let step = 1; step <= chordCount; step++) {
      const point = getBezierPoint(curve, step / chordCount);
      samples.push({ x: point.x + getOffset(), y: point.y + getOffset(), position: curveIndex + step / chordCount });
    }
  });
  if (isClosed) {
    samples[samples.length - 1] = { x: samples[0].x, y: samples[0].y, position: curves.length };
  }
  return { curves, isClosed, samples, bounds: getBounds(samples) };
}

export function interpolateSample(start: PathSample, end: PathSample, fraction: number): PathSample {
  return {
    x: interpolateNumber(start.x, end.x, fraction),
    y: interpolateNumber(start.y, end.y, fraction),
    position: interpolateNumber(start.position, end.position, fraction),
  };
}

/** Returns the original curves between the first and last samples of `section`. */
export function convertSectionToSubpath({ path, samples }: PathSection): Subpath {
  const startPosition = samples[0].position;
  const endPosition = samples[samples.length - 1].position;
  const curves: Bezier[] = [];
  for (let index = Math.floor(startPosition); index < endPosition; index++) {
    curves.push(sliceBezier(path.curves[index], Math.max(0, startPosition - index), Math.min(1, endPosition - index)));
  }
  return { curves, isClosed: false };
}

/** Returns the stretch of `section` from `start` to `end`, which both lie on it. */
export function sliceSection({ path, samples }: PathSection, start: PathSample, end: PathSample): PathSection {
  const innerSamples = samples.filter(({ position }) => position > start.position && position < end.position);
  return { path, samples: [start].concat(innerSamples, end) };
}

/** Returns the stretch of `section` between two distances from its start. */
export function sliceSectionByLength(section: PathSection, startLength: number, endLength: number): PathSection {
  const { samples } = section;
  return sliceSection(section, getSampleAtLength(samples, startLength), getSampleAtLength(samples, endLength));
}

/** Returns the point that is `arcLength` along `samples`, or the last one if they end sooner. */
export function getSampleAtLength(samples: PathSample[], arcLength: number): PathSample {
  let remainingLength = arcLength;
  for (let index = 1; index < samples.length; index++) {
    const chordLength = getDistance(samples[index - 1], samples[index]);
    if (remainingLength < chordLength) {
      return interpolateSample(samples[index - 1], samples[index], remainingLength / chordLength);
    }
    remainingLength -= chordLength;
  }
  return samples[samples.length - 1];
}
