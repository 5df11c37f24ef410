import { range } from 'es-toolkit';

import { getAngle, getDistance } from '../../geometry/point';
import type { Polyline } from '../../geometry/polygon';

import type { InkGrids } from './DetailGrid';
import { measureDivider, OPENING_WIDTH, type BlockedEnd, type Divider } from './dividers';
import { sliceSectionByLength, type PathSection } from './flatPath';

/** A hatch stroke stops short of the far side by this fraction of its length, up to `MAX_HATCH_GAP` page units. */
const HATCH_GAP_FRACTION = 0.33;
const MAX_HATCH_GAP = 80;
const MAX_TRIM_FRACTION = 0.45;
/** A line whose ends are nearer to each other than this fraction of its length is an arc or a pattern. */
const MIN_HATCH_STRAIGHTNESS = 0.92;
/** In page units. An end with a smaller gap was drawn to meet the other ink. */
const MAX_JOINED_GAP_WIDTH = 12;
/** In page units. The middle of a longer line is too far from its openings for them to be noticed. */
const MAX_UNBROKEN_LENGTH = 260;
/** As a fraction of the spacing of the breaks. It keeps the breaks of parallel lines from aligning. */
const MAX_BREAK_OFFSET = 0.3;
/** In degrees per page unit. Zigzags and scallops turn faster, and a break in them would look like a fault. */
const MAX_BREAKABLE_CURVATURE = 1.2;

function getTotalTurn(polyline: Polyline): number {
  let totalTurn = 0;
  for (let index = 2; index < polyline.length; index++) {
    const turn = Math.abs(
      getAngle(polyline[index - 1], polyline[index]) - getAngle(polyline[index - 2], polyline[index - 1]),
    );
    totalTurn += Math.min(turn, 360 - turn);
  }
  return totalTurn;
}

/** A straight line keeps its root and becomes a hatch stroke. An arc or a pattern loses both ends, to stay centred. */
function getTrimLengths({ samples }: PathSection, { length, start, end }: Divider): [number, number] {
  const maxTrimLength = MAX_TRIM_FRACTION * length;
  if (getDistance(samples[0], samples[samples.length - 1]) < MIN_HATCH_STRAIGHTNESS * length) {
    const scale = Math.min(1, maxTrimLength / (start.minTrimLength + end.minTrimLength));
    return [scale * start.minTrimLength, scale * end.minTrimLength];
  }

  const hatchGap = Math.min(MAX_HATCH_GAP, HATCH_GAP_FRACTION * length);
  const getTipTrimLength = ({ gapWidth, minTrimLength }: BlockedEnd) =>
    Math.min(maxTrimLength, Math.max(minTrimLength, hatchGap - gapWidth));
  const isRootedAtEnd = end.gapWidth < MAX_JOINED_GAP_WIDTH && start.gapWidth >= MAX_JOINED_GAP_WIDTH;
  return isRootedAtEnd ? [getTipTrimLength(start), 0] : [0, getTipTrimLength(end)];
}

/** Returns the arc length at the middle of each break between `startLength` and `endLength`. */
function getBreakLengths({ samples }: PathSection, startLength: number, endLength: number): number[] {
  const length = endLength - startLength;
  const strokeCount = Math.ceil(length / MAX_UNBROKEN_LENGTH);
  if (strokeCount === 1 || getTotalTurn(samples) > MAX_BREAKABLE_CURVATURE * length) {
    return [];
  }
  const offset = MAX_BREAK_OFFSET * Math.sin(samples[0].x + samples[0].y);
  return range(1, strokeCount).map((index) => startLength + (length * (index + offset)) / strokeCount);
}

/** Returns the strokes that replace `line` so that it does not look like a border at which a fill would stop. */
export function openDivider(line: PathSection, grids: InkGrids): PathSection[] {
  const divider = measureDivider(line, grids);
  if (!divider) {
    return [line];
  }
  const [startTrimLength, endTrimLength] = getTrimLengths(line, divider);
  const endLength = divider.length - endTrimLength;
  const breakLengths = getBreakLengths(line, startTrimLength, endLength);
  const strokeStarts = [startTrimLength, ...breakLengths.map((arcLength) => arcLength + OPENING_WIDTH / 2)];
  const strokeEnds = [...breakLengths.map((arcLength) => arcLength - OPENING_WIDTH / 2), endLength];
  return strokeStarts.map((strokeStart, index) => sliceSectionByLength(line, strokeStart, strokeEnds[index]));
}
