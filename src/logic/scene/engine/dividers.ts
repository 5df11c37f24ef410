import { getAngle, getDistance, getDistanceToSegment, getPolarPoint } from '../../geometry/point';
import { getPolylineLength } from '../../geometry/polygon';
import type { Segment } from '../../geometry/segment';

import { PROBE_SPACING } from './contacts';
import { getSampleAtLength, type PathSample, type PathSection } from './flatPath';
import type { SegmentGrid } from './SegmentGrid';
import type { Edge } from './StrokeGraph';

export interface DetailChord extends Segment {
  /** Null for a chord of a mark. */
  line: PathSection | null;
}

export interface InkGrids {
  outlineGrid: SegmentGrid<Edge>;
  detailGrid: SegmentGrid<DetailChord>;
}

/** An end of a detail line that meets, or seems to meet, other ink. */
export interface BlockedEnd {
  /** To the centre line of that ink. */
  gapWidth: number;
  /** The length to remove for the gap to read as an opening. */
  minTrimLength: number;
}

/** A detail line that seems to divide its region, because both of its ends are blocked. */
export interface Divider {
  length: number;
  start: BlockedEnd;
  end: BlockedEnd;
}

/** In page units, between centre lines: the narrowest gap that reads as an opening on a phone. */
export const OPENING_WIDTH = 32;
/** In a narrow shape, a gap of this fraction of the line's largest clearance is an opening too. */
const MIN_CLEARANCE_RATIO = 0.8;
const CLEARANCE_PROBE_FRACTIONS = [0.3, 0.5, 0.7];
/** In page units. A shorter line borders no cell of a colourable size. */
const MIN_DIVIDER_LENGTH = 28;
/** In page units. Shorter lines that meet each other are a texture, such as veins or scales. */
const MIN_LATTICE_LINE_LENGTH = 50;
/** In page units: about the circumference of the smallest colourable cell. */
const MIN_LOOP_LENGTH = 80;
const LOOKAHEAD_DISTANCES = [0, 5, 10, 15, 20];
const LOOKAHEAD_RADIUS = 4.5;

/** Tests the first of `samples` against the outlines. */
function findOutlineBlock(samples: PathSample[], length: number, { outlineGrid }: InkGrids): BlockedEnd | null {
  const getClearanceAt = (arcLength: number, maxDistance: number) =>
    outlineGrid.getClearance(getSampleAtLength(samples, arcLength), maxDistance);
  const gapWidth = getClearanceAt(0, OPENING_WIDTH);
  if (gapWidth === OPENING_WIDTH) {
    return null;
  }

  const clearances = CLEARANCE_PROBE_FRACTIONS.map((fraction) =>
    getClearanceAt(fraction * length, OPENING_WIDTH / MIN_CLEARANCE_RATIO),
  );
  const requiredWidth = MIN_CLEARANCE_RATIO * Math.max(...clearances);
  let minTrimLength = 0;
  let clearance = gapWidth;
  while (clearance < requiredWidth && minTrimLength < length / 2) {
    minTrimLength += Math.max(PROBE_SPACING / 2, requiredWidth - clearance);
    clearance = getClearanceAt(minTrimLength, requiredWidth);
  }
  return minTrimLength > 0 ? { gapWidth, minTrimLength } : null;
}

/** Tests whether the first of `samples` points at another detail line. A parallel neighbour blocks nothing. */
function findDetailBlock(samples: PathSample[], line: PathSection, { detailGrid }: InkGrids): BlockedEnd | null {
  const direction = getAngle(samples[1], samples[0]);
  const gapWidth = LOOKAHEAD_DISTANCES.find((distance) => {
    const point = getPolarPoint(samples[0], direction, distance);
    return detailGrid
      .findNearPoint(point)
      .some(
        (chord) =>
          chord.line && chord.line !== line && getDistanceToSegment(point, chord.start, chord.end) < LOOKAHEAD_RADIUS,
      );
  });
  return gapWidth === undefined ? null : { gapWidth, minTrimLength: OPENING_WIDTH - gapWidth };
}

/** Returns null unless `line` seems to divide its region or to enclose a cell. */
export function measureDivider(line: PathSection, grids: InkGrids): Divider | null {
  const length = getPolylineLength(line.samples);
  if (length < MIN_DIVIDER_LENGTH) {
    return null;
  }

  const endDistance = getDistance(line.samples[0], line.samples[line.samples.length - 1]);
  if (length >= MIN_LOOP_LENGTH && endDistance < OPENING_WIDTH / 2) {
    const loopEnd = { gapWidth: endDistance, minTrimLength: OPENING_WIDTH / 2 };
    return { length, start: loopEnd, end: loopEnd };
  }

  const findBlock = (samples: PathSample[]) =>
    findOutlineBlock(samples, length, grids) ??
    (length >= MIN_LATTICE_LINE_LENGTH ? findDetailBlock(samples, line, grids) : null);
  // Lines are drawn from their root, so the last sample is the likelier to be free.
  const end = findBlock([...line.samples].reverse());
  const start = end && findBlock(line.samples);
  return start && end && { length, start, end };
}
