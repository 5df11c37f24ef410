import { getAngle, getDistance, getPolarPoint, interpolatePoint } from '../../geometry/point';
import { getPolylineLength, type Polyline } from '../../geometry/polygon';
import { getDistanceToSegments, type Segment } from '../../geometry/segment';

import type { InkGrids } from './DetailGrid';
import { sliceSectionByLength, type PathSection } from './flatPath';

/** In page units, between centre lines: ink this near to a detail line touches it. */
export const TOUCH_DISTANCE = 4;
/** In page units: about that of the smallest colourable cell. */
export const MIN_CELL_PERIMETER = 80;
const MIN_STEP_LENGTH = 0.5;
/** In page units. A reader's eye continues a line across a shorter gap. */
const MIN_GAP_AHEAD = 17;
/** A short line needs only this fraction of its own length, which preserves dashes, stitches and veins. */
const TEXTURE_GAP_FRACTION = 0.4;
/** The same for a line that crosses a narrow shape from one of its outlines. */
const CROSSING_GAP_FRACTION = 0.8;
/** In page units. A line that is cut to less than this looks like a speck. */
const MIN_SHORTENED_LENGTH = 8;

/** Returns the straight continuation of `samples` backwards from the first. */
export function extendStart(samples: Polyline, length: number): Segment {
  return { start: samples[0], end: getPolarPoint(samples[0], getAngle(samples[1], samples[0]), length) };
}

/** Returns how far along `ray` it first touches one of `segments`, or Infinity. */
export function castRay(ray: Segment, segments: Segment[]): number {
  const length = getDistance(ray.start, ray.end);
  let distance = 0;
  while (distance < length) {
    const gap =
      getDistanceToSegments(interpolatePoint(ray.start, ray.end, distance / length), segments) - TOUCH_DISTANCE;
    if (gap <= 0) {
      return distance;
    }
    distance += Math.max(MIN_STEP_LENGTH, gap);
  }
  return Infinity;
}

interface EndGaps {
  outlineGap: number;
  detailGap: number;
}

/** Measures ahead of the first of `samples`, which is `arcLength` along `line`. */
function measureEndGaps(
  samples: Polyline,
  { line, arcLength }: { line: PathSection; arcLength: number },
  { outlineGrid, detailGrid }: InkGrids,
): EndGaps {
  const ray = extendStart(samples, MIN_GAP_AHEAD);
  const otherChords = detailGrid
    .findNearSegment(ray, TOUCH_DISTANCE)
    .filter((chord) => chord.line !== line || Math.abs(chord.arcLength - arcLength) > MIN_CELL_PERIMETER);
  return {
    outlineGap: castRay(ray, outlineGrid.findNearSegment(ray, TOUCH_DISTANCE)),
    detailGap: castRay(ray, otherChords),
  };
}

function getTrimLength({ outlineGap, detailGap }: EndGaps, otherEnd: EndGaps, length: number): number {
  const gap = Math.min(outlineGap, detailGap);
  if (gap === 0) {
    return 0;
  }
  const isCrossing = otherEnd.outlineGap === 0 && outlineGap <= detailGap;
  const fraction = isCrossing ? CROSSING_GAP_FRACTION : TEXTURE_GAP_FRACTION;
  // The second limit solves: gap + trimLength = fraction * (length - trimLength).
  return Math.max(0, Math.min(MIN_GAP_AHEAD - gap, (fraction * length - gap) / (1 + fraction)));
}

/** Shortens each end of `line` that stops just before other ink, so that it plainly does not meet it. */
export function widenEndGaps(line: PathSection, grids: InkGrids): PathSection[] {
  let section = line;
  let startLength = 0;
  let endLength = getPolylineLength(line.samples);
  // A shortened curve points elsewhere, so it is measured again.
  while (endLength - startLength >= MIN_SHORTENED_LENGTH) {
    const startGaps = measureEndGaps(section.samples, { line, arcLength: startLength }, grids);
    const endGaps = measureEndGaps(section.samples.slice(-2).reverse(), { line, arcLength: endLength }, grids);
    const startTrimLength = getTrimLength(startGaps, endGaps, endLength - startLength);
    const endTrimLength = getTrimLength(endGaps, startGaps, endLength - startLength);
    if (startTrimLength + endTrimLength < MIN_STEP_LENGTH) {
      return [section];
    }
    startLength += startTrimLength;
    endLength -= endTrimLength;
    section = sliceSectionByLength(line, startLength, endLength);
  }
  return section === line ? [line] : [];
}
