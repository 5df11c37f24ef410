import { uniq } from 'es-toolkit';

import { pageStrokeWidths } from '../../../theme/tokens';
import { getDistance, getDistanceToSegment } from '../../geometry/point';
import { getDistanceToSegments, getNearestPoint, type Segment } from '../../geometry/segment';

import type { PathSample } from './flatPath';

/** A measurement at one point of a detail line. */
export interface Probe {
  sample: PathSample;
  /** From the start of the line. */
  arcLength: number;
  /** To the edge of the nearest other ink; negative inside it. */
  inkDistance: number;
  /** The chords of the other ink around this point. */
  nearInk: Segment[];
}

/** In page units: the largest distance between consecutive probes. */
export const PROBE_SPACING = 4;
/** In page units: the narrowest strip of paper that reads as an opening. */
export const MIN_INK_GAP = 3.5;

const CONTACT_DISTANCE = pageStrokeWidths.detail / 2 + MIN_INK_GAP;
const SELF_CONTACT_DISTANCE = pageStrokeWidths.detail + MIN_INK_GAP;
/** A line has looped back when it is this many times further from an earlier point along itself than directly. */
const MIN_LOOP_RATIO = 4;
const MIN_LOOP_LENGTH = 12;
/** A line whose centre comes this near the edge of other ink is meant to join it. */
const JOIN_DISTANCE = 1;
/** The sine of the shallowest angle, about 14 degrees, at which a line can join other ink. */
const MIN_DEPARTURE_SLOPE = 0.25;
/** Between centre lines. It allows for a nearest point that lies between two probes, or off its chord. */
const MAX_TOUCH_DISTANCE = (pageStrokeWidths.outline + pageStrokeWidths.detail) / 2 + 1.5;

function closesLoop(probes: Probe[], index: number): boolean {
  const { sample, arcLength } = probes[index];
  let earlierIndex = 0;
  while (earlierIndex < index && arcLength - probes[earlierIndex].arcLength >= MIN_LOOP_LENGTH) {
    const distance = getDistance(sample, probes[earlierIndex].sample);
    if (distance < SELF_CONTACT_DISTANCE && arcLength - probes[earlierIndex].arcLength > MIN_LOOP_RATIO * distance) {
      return true;
    }
    // The probes in between are too near this one to be in contact.
    earlierIndex += Math.max(1, Math.floor((distance - SELF_CONTACT_DISTANCE) / PROBE_SPACING));
  }
  return false;
}

/** Returns true if all the ink that `contact` touches is one piece there. Linking two pieces could close a cell. */
function touchesOnePiece(contact: Probe[]): boolean {
  const touches = uniq(contact.flatMap(({ nearInk }) => nearInk))
    .map((segment) => {
      const { start, end } = segment;
      const distances = contact.map(({ sample }) => getDistanceToSegment(sample, start, end));
      const distance = Math.min(...distances);
      const { sample } = contact[distances.indexOf(distance)];
      return { segment, distance, point: getNearestPoint(sample, segment) };
    })
    .filter(({ distance }) => distance < MAX_TOUCH_DISTANCE)
    .sort((first, second) => first.distance - second.distance);
  const segments = touches.map(({ segment }) => segment);
  return touches.every(
    ({ point }, index) =>
      index === 0 || getDistanceToSegments(point, segments.slice(0, index)) < pageStrokeWidths.outline,
  );
}

/** Returns true if the line goes straight into other ink and straight out, as opposed to grazing it or touching twice. */
function isCleanJoin(contact: Probe[]): boolean {
  const distances = contact.map(({ inkDistance }) => inkDistance);
  const joinIndex = distances.indexOf(Math.min(...distances));
  const isDeparting = ({ inkDistance, arcLength }: Probe, index: number) => {
    // The true join lies between two probes, so the probes beside it can be equally near.
    if (Math.abs(index - joinIndex) <= 1) {
      return true;
    }
    const nearerProbe = contact[index < joinIndex ? index + 1 : index - 1];
    return inkDistance - nearerProbe.inkDistance > MIN_DEPARTURE_SLOPE * Math.abs(arcLength - nearerProbe.arcLength);
  };
  return distances[joinIndex] < JOIN_DISTANCE && contact.every(isDeparting) && touchesOnePiece(contact);
}

/**
 * Returns the stretches of a detail line that can be drawn. Each joins other ink at most once and never meets itself,
 * so it cannot complete a loop; everywhere else it leaves an opening.
 */
export function findOpenStretches(probes: Probe[]): Probe[][] {
  const stretches: Probe[][] = [];
  let stretchStart = 0;
  let hasJoined = false;
  let index = 0;
  while (index < probes.length) {
    let contactEnd = index;
    let hasLoop = closesLoop(probes, index);
    while (contactEnd < probes.length && probes[contactEnd].inkDistance < CONTACT_DISTANCE) {
      hasLoop ||= closesLoop(probes, contactEnd);
      contactEnd++;
    }
    const hasContact = contactEnd > index;
    const nextIndex = hasContact ? contactEnd : index + 1;
    if (hasContact && !hasLoop && !hasJoined && isCleanJoin(probes.slice(index, contactEnd))) {
      hasJoined = true;
    } else if (hasContact || hasLoop) {
      stretches.push(probes.slice(stretchStart, index));
      stretchStart = nextIndex;
    }
    index = nextIndex;
  }
  stretches.push(probes.slice(stretchStart));
  return stretches.filter((stretch) => stretch.length > 1);
}
