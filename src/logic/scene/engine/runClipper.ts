import { Clipper64, ClipType, FillRule, type Path64, type Paths64, type Point64, type ZCallback64 } from 'clipper2-ts';

import type { Point } from '../../../types/geometry';
import { interpolateNumber, projectOntoSegment } from '../../geometry/point';
import {
  convertBoundsToRing,
  convertRingToPolyline,
  doBoundsOverlap,
  getBounds,
  getCombinedBounds,
  getSignedArea,
  type Bounds,
  type Ring,
} from '../../geometry/polygon';

import { cullClipperInput } from './cullClipperInput';
import type { FlatPath, PathSection } from './flatPath';
import type { Layer, Surroundings } from './layer';
import { getChordBoxes } from './OccupancyGrid';
import { isWithinPage, PAGE_BOUNDS } from './page';
import { convertToSection, getWholeRanges, mergeRanges, OVERSHOOT_FRACTION, type ZRange } from './zRanges';

const CLIPPER_UNITS_PER_PAGE_UNIT = 10_000;
/** In clipper units. A finer grid would cull no more. */
const MIN_CULLING_CELL_SIZE = 3 * CLIPPER_UNITS_PER_PAGE_UNIT;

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

const PAGE_SHAPE = [convertRingToPolyline(convertBoundsToRing(PAGE_BOUNDS)).map((corner) => convertPoint(corner, 0))];

const interpolateZ: ZCallback64 = (lineStart, lineEnd, _shapeStart, _shapeEnd, crossing) => {
  crossing.z = interpolateNumber(lineStart.z ?? 0, lineEnd.z ?? 0, projectOntoSegment(crossing, lineStart, lineEnd));
};

function scaleBounds({ left, top, right, bottom }: Bounds): Bounds {
  return getBounds([convertPoint({ x: left, y: top }, 0), convertPoint({ x: right, y: bottom }, 0)]);
}

/** Returns what the operation leaves of `lines`, which lie within `bounds` on the page. */
function clipLines(
  lines: Paths64,
  { clipType, shapes, bounds }: { clipType: ClipType; shapes: Paths64; bounds: Bounds },
): ZRange[] {
  const gridBounds = scaleBounds(bounds);
  const input = cullClipperInput(lines, shapes, (path) => getChordBoxes(path, gridBounds, MIN_CULLING_CELL_SIZE));
  const clipper = new Clipper64();
  clipper.zCallback = interpolateZ;
  clipper.addOpenSubject(input.lines);
  clipper.addClip(input.shapes);
  const clippedLines: Paths64 = [];
  if (!clipper.execute(clipType, FillRule.NonZero, [], clippedLines)) {
    throw new Error(`Clipper64.execute failed for lineCount ${lines.length} and shapeCount ${shapes.length}`);
  }
  return mergeRanges(
    clippedLines
      .map((line) => [line[0], line[line.length - 1]].map(({ z = 0 }) => input.zExtensions.get(z) ?? z))
      .map((ends) => ({ start: Math.min(...ends), end: Math.max(...ends) })),
  );
}

function convertToLine(range: ZRange, paths: FlatPath[]): Path64 {
  const firstChordZ = Math.floor(range.start);
  const line = convertToSection(range, paths).samples.map((sample, index) => convertPoint(sample, firstChordZ + index));
  line[0].z = range.start;
  line[line.length - 1].z = range.end;
  return line;
}

/** Cuts `paths` to the page and to every container, and subtracts every front layer. */
export function runClipper(paths: FlatPath[], { containers, frontLayers }: Surroundings): PathSection[] {
  let ranges = getWholeRanges(paths);
  let bounds = getCombinedBounds(paths);
  const clipRanges = (clipType: ClipType, shapes: Paths64) => {
    if (ranges.length > 0 && shapes.length > 0) {
      const lines = ranges.map((range) => convertToLine(range, paths));
      ranges = clipLines(lines, { clipType, shapes, bounds });
    }
  };

  if (!isWithinPage(bounds)) {
    clipRanges(ClipType.Intersection, PAGE_SHAPE);
    bounds = getBounds(ranges.flatMap((range) => convertToSection(range, paths).samples));
  }
  containers.forEach((container) => clipRanges(ClipType.Intersection, convertShape(container, bounds)));
  const occluders = frontLayers
    .filter((layer) => doBoundsOverlap(layer.bounds, bounds))
    .flatMap((layer) => convertShape(layer, bounds));
  clipRanges(ClipType.Difference, occluders);
  return ranges.map((range) => convertToSection(range, paths, OVERSHOOT_FRACTION));
}
