import { Clipper64, ClipType, FillRule, type Path64, type Paths64, type Point64, type ZCallback64 } from 'clipper2-ts';

import type { Point } from '../../../types/geometry';
import { interpolateNumber, projectOntoSegment } from '../../geometry/point';
import {
  convertBoundsToRing,
  doBoundsOverlap,
  getBounds,
  getCombinedBounds,
  getSignedArea,
  type Bounds,
  type Ring,
} from '../../geometry/polygon';

import { interpolateSample, type FlatPath, type PathSample, type PathSection } from './flatPath';
import type { Layer, Surroundings } from './layer';
import { isWithinPage, PAGE_BOUNDS } from './page';

const CLIPPER_UNITS_PER_PAGE_UNIT = 10_000;
/** The clipper carries a `z` for each point. It holds the path's index times this, plus the sample's index. */
const Z_VALUES_PER_PATH = 65_536;
/** A cut end runs on by this fraction of a chord, so that it crosses the outline that cut it. */
const OVERSHOOT_FRACTION = 0.002;

/** Returns a bit for each side of `bounds` that `point` lies beyond. */
function getOutcode({ x, y }: Point, { left, top, right, bottom }: Bounds): number {
  return (x < left ? 1 : 0) | (x > right ? 2 : 0) | (y < top ? 4 : 0) | (y > bottom ? 8 : 0);
}

/**
 * Returns `ring` in clipper units, wound as `isClockwise` asks. The clipper's time grows with its vertices, so a
 * vertex is skipped when it lies beyond the same side of `bounds` as both its neighbours.
 */
function convertRing(ring: Ring, isClockwise: boolean, bounds: Bounds): Path64 {
  const path: Path64 = [];
  let keptOutcode = 0;
  let outcode = getOutcode(ring[0], bounds);
  for (let index = 0; index < ring.length; index++) {
    const nextOutcode = index + 1 < ring.length ? getOutcode(ring[index + 1], bounds) : 0;
    if ((keptOutcode & outcode & nextOutcode) === 0) {
      path.push(convertPoint(ring[index], 0));
      keptOutcode = outcode;
    }
    outcode = nextOutcode;
  }
  return getSignedArea(ring) > 0 === isClockwise ? path : path.reverse();
}

function convertPoint({ x, y }: Point, z: number): Point64 {
  return { x: Math.round(x * CLIPPER_UNITS_PER_PAGE_UNIT), y: Math.round(y * CLIPPER_UNITS_PER_PAGE_UNIT), z };
}

function convertShape({ outlines, holes }: Layer, bounds: Bounds): Paths64 {
  return outlines
    .map(({ samples }) => convertRing(samples, true, bounds))
    .concat(holes.map(({ samples }) => convertRing(samples, false, bounds)));
}

const PAGE_SHAPE = [convertBoundsToRing(PAGE_BOUNDS).map((corner) => convertPoint(corner, 0))];

const interpolateZ: ZCallback64 = (lineStart, lineEnd, _shapeStart, _shapeEnd, crossing) => {
  crossing.z = interpolateNumber(lineStart.z ?? 0, lineEnd.z ?? 0, projectOntoSegment(crossing, lineStart, lineEnd));
};

function clipLines(lines: Paths64, clipType: ClipType, shapes: Paths64): Paths64 {
  if (lines.length === 0 || shapes.length === 0) {
    return lines;
  }
  const clipper = new Clipper64();
  clipper.zCallback = interpolateZ;
  clipper.addOpenSubject(lines);
  clipper.addClip(shapes);
  const clippedLines: Paths64 = [];
  if (!clipper.execute(clipType, FillRule.NonZero, [], clippedLines)) {
    throw new Error(`Clipper64.execute failed for lineCount ${lines.length} and shapeCount ${shapes.length}`);
  }
  return clippedLines;
}

function getSampleAt(samples: PathSample[], fractionalIndex: number): PathSample {
  const index = Math.floor(fractionalIndex);
  return index === fractionalIndex
    ? samples[index]
    : interpolateSample(samples[index], samples[index + 1], fractionalIndex - index);
}

/** Returns the ranges of `z` that `lines` span. Ranges that overshooting would make overlap become one. */
function getZRanges(lines: Paths64): { start: number; end: number }[] {
  const ranges: { start: number; end: number }[] = [];
  lines
    .map((line) => [line[0].z ?? 0, line[line.length - 1].z ?? 0])
    .map((ends) => ({ start: Math.min(...ends), end: Math.max(...ends) }))
    .sort((first, second) => first.start - second.start)
    .forEach((range) => {
      if (ranges.length > 0 && range.start - ranges[ranges.length - 1].end <= 2 * OVERSHOOT_FRACTION) {
        ranges[ranges.length - 1].end = range.end;
      } else {
        ranges.push(range);
      }
    });
  return ranges;
}

/** Rebuilds the clipped `lines` from the samples of `paths`, which are more precise than the clipper's integers. */
function convertToSections(lines: Paths64, paths: FlatPath[]): PathSection[] {
  return getZRanges(lines).map(({ start, end }) => {
    const path = paths[Math.floor(start / Z_VALUES_PER_PATH)];
    const startIndex = Math.max(0, (start % Z_VALUES_PER_PATH) - OVERSHOOT_FRACTION);
    const endIndex = Math.min(path.samples.length - 1, (end % Z_VALUES_PER_PATH) + OVERSHOOT_FRACTION);
    const innerSamples = path.samples.slice(Math.floor(startIndex) + 1, Math.ceil(endIndex));
    return {
      path,
      samples: [getSampleAt(path.samples, startIndex)].concat(innerSamples, getSampleAt(path.samples, endIndex)),
    };
  });
}

/** Cuts `paths` to the page and to every container, and subtracts every front layer. */
export function runClipper(paths: FlatPath[], { containers, frontLayers }: Surroundings): PathSection[] {
  let lines = paths.map(({ samples }, pathIndex) =>
    samples.map((sample, sampleIndex) => convertPoint(sample, pathIndex * Z_VALUES_PER_PATH + sampleIndex)),
  );
  let bounds = getCombinedBounds(paths);
  if (!isWithinPage(bounds)) {
    lines = clipLines(lines, ClipType.Intersection, PAGE_SHAPE);
    bounds = getBounds(convertToSections(lines, paths).flatMap(({ samples }) => samples));
  }
  for (const container of containers) {
    lines = clipLines(lines, ClipType.Intersection, convertShape(container, bounds));
  }
  const occluders = frontLayers
    .filter((layer) => doBoundsOverlap(layer.bounds, bounds))
    .flatMap((layer) => convertShape(layer, bounds));
  return convertToSections(clipLines(lines, ClipType.Difference, occluders), paths);
}
