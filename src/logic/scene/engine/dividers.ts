import { getDistance } from '../../geometry/point';
import { getPolylineLength } from '../../geometry/polygon';

import type { InkGrids } from './DetailGrid';
import { getSampleAtLength, type PathSample, type PathSection } from './flatPath';
import { castRay, extendStart, MIN_CELL_PERIMETER, TOUCH_DISTANCE } from './lineEnds';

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
/** In page units: how far ahead of its end another detail line blocks a line. */
const LOOKAHEAD_LENGTH = 20;
const MIN_TRIM_STEP = 2;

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
    minTrimLength += Math.max(MIN_TRIM_STEP, requiredWidth - clearance);
    clearance = getClearanceAt(minTrimLength, requiredWidth);
  }
  return minTrimLength > 0 ? { gapWidth, minTrimLength } : null;
}

/** Tests whether the first of `samples` points at another detail line. A parallel neighbour blocks nothing. */
function findDetailBlock(samples: PathSample[], line: PathSection, { detailGrid }: InkGrids): BlockedEnd | null {
  const ray = extendStart(samples, LOOKAHEAD_LENGTH);
  const otherChords = detailGrid
    .findNearSegment(ray, TOUCH_DISTANCE)
    .filter((chord) => chord.line && chord.line !== line);
  const gapWidth = castRay(ray, otherChords);
  return gapWidth === Infinity ? null : { gapWidth, minTrimLength: OPENING_WIDTH - gapWidth };
}

/** Returns null unless `line` seems to divide its region or to enclose a cell. */
export function measureDivider(line: PathSection, grids: InkGrids): Divider | null {
  const length = getPolylineLength(line.samples);
  if (length < MIN_DIVIDER_LENGTH) {
    return null;
  }

  const endDistance = getDistance(line.samples[0], line.samples[line.samples.length - 1]);
  if (length >= MIN_CELL_PERIMETER && endDistance < OPENING_WIDTH / 2) {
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
