import { Clipper64, ClipType, FillRule, type Path64, type Paths64, type Point64, type ZCallback64 } from 'clipper2-ts';

import type { Point } from '../../../types/geometry';
import { interpolateNumber, projectOntoSegment } from '../../geometry/point';
import {
  convertBoundsToRing,
  doBoundsOverlap,
  expandBounds,
  getBounds,
  getCombinedBounds,
  getSignedArea,
  isPointInBounds,
  type Bounds,
  type Ring,
} from '../../geometry/polygon';
import { isSegmentNearBounds } from '../../geometry/segment';

import { interpolateSample, type FlatPath, type PathSample, type PathSection } from './flatPath';
import { locateBounds, type Layer, type Surroundings } from './layer';
import { PAGE_BOUNDS } from './page';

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

/** Returns a shape that covers whatever part of `bounds` is off the page. */
function createPageMask(bounds: Bounds): Paths64 {
  const maskBounds = expandBounds(getCombinedBounds([{ bounds }, { bounds: PAGE_BOUNDS }]), 1);
  return [
    convertRing(convertBoundsToRing(maskBounds), true, maskBounds),
    convertRing(convertBoundsToRing(PAGE_BOUNDS), false, maskBounds),
  ];
}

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

function convertToSection(line: Path64, paths: FlatPath[]): PathSection {
  const firstZ = line[0].z ?? 0;
  const lastZ = line[line.length - 1].z ?? 0;
  const path = paths[Math.floor(firstZ / Z_VALUES_PER_PATH)];
  const startIndex = Math.max(0, (Math.min(firstZ, lastZ) % Z_VALUES_PER_PATH) - OVERSHOOT_FRACTION);
  const endIndex = Math.min(
    path.samples.length - 1,
    (Math.max(firstZ, lastZ) % Z_VALUES_PER_PATH) + OVERSHOOT_FRACTION,
  );
  const innerSamples = path.samples.slice(Math.floor(startIndex) + 1, Math.ceil(endIndex));
  return {
    path,
    samples: [getSampleAt(path.samples, startIndex)].concat(innerSamples, getSampleAt(path.samples, endIndex)),
  };
}

/** For a hill that is closed below the page, this is only the strip around its ridge. */
function getOnPageBounds(paths: FlatPath[]): Bounds {
  const points: PathSample[] = [];
  paths.forEach(({ samples }) => {
    for (let index = 1; index < samples.length; index++) {
      if (isSegmentNearBounds(samples[index - 1], samples[index], PAGE_BOUNDS)) {
        points.push(samples[index - 1], samples[index]);
      }
    }
  });
  return getBounds(points);
}

/** Returns, in order, the sections of `paths` that are on the page, inside every container and behind no front layer. */
export function clipPaths(paths: FlatPath[], { containers, frontLayers }: Surroundings): PathSection[] {
  const fullBounds = getCombinedBounds(paths);
  if (!doBoundsOverlap(fullBounds, PAGE_BOUNDS)) {
    return [];
  }
  const isWithinPage = convertBoundsToRing(fullBounds).every((corner) => isPointInBounds(corner, PAGE_BOUNDS));
  const bounds = isWithinPage ? fullBounds : getOnPageBounds(paths);

  let lines = paths.map(({ samples }, pathIndex) =>
    samples.map((sample, sampleIndex) => convertPoint(sample, pathIndex * Z_VALUES_PER_PATH + sampleIndex)),
  );
  for (const container of containers.filter((layer) => locateBounds(bounds, layer) !== 'inside')) {
    lines = clipLines(lines, ClipType.Intersection, convertShape(container, bounds));
  }
  const occluders = frontLayers
    .filter((layer) => locateBounds(bounds, layer) !== 'outside')
    .flatMap((layer) => convertShape(layer, bounds))
    .concat(isWithinPage ? [] : createPageMask(fullBounds));
  return clipLines(lines, ClipType.Difference, occluders)
    .sort((first, second) => (first[0].z ?? 0) - (second[0].z ?? 0))
    .map((line) => convertToSection(line, paths));
}
