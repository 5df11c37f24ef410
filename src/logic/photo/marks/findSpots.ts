import { meanBy } from 'es-toolkit';

import { getChroma, getLabAt } from '../../colour/lab';
import type { SalienceEstimator } from '../analysis/salience';
import type { ToneTables } from '../analysis/toneTables';
import { getCellsInEllipse, getMeanRadius, scaleEllipse } from '../ellipse';
import type { ColourGrid } from '../grid';

import { findBlobs, type FieldBlob } from './blobs';
import { measureDarkness } from './darkness';
import { findDogFace } from './eyePairs';
import { scoreMark } from './markScore';
import { CORE_SCALE, fitSpot, type Spot } from './spots';

interface SpotOptions {
  gradientMagnitudes: Float32Array;
  getSalience: SalienceEstimator;
  /** No spot touches these cells. */
  reservedCells: number[];
}

const AREA_CELLS = { min: 8, max: 800 };
const MAX_CANDIDATE_COUNT = 20;
const MIN_SPOT_SCORE = 0.28;
/** A smaller blob is usually a speck of texture, so it needs a higher score. */
const SMALL_BLOB = { maxAreaCells: 40, minScore: 0.6 };
/** Eyes and noses are nearly neutral. A shadow in a petal, a leaf or food is not. */
const MAX_CHROMA = 23;
/** In fractions of the photo's height. A lower spot that is not part of a face is usually on the ground. */
const MAX_SPOT_Y = 0.75;
/** A larger spot that is not part of a face is better coloured than inked. */
const MAX_LONE_RADIUS_CELLS = 10;
/** Among this many dark blobs, some are round by chance, so only a face is kept. */
const MIN_CLUTTER_BLOB_COUNT = 18;
/** More spots than this are texture, such as windows or gravel, where they would be specks or form chance faces. */
const MAX_SPOT_COUNT = 6;

function getMinScore({ cells }: FieldBlob): number {
  return cells.length <= SMALL_BLOB.maxAreaCells ? SMALL_BLOB.minScore : MIN_SPOT_SCORE;
}

function isNeutral({ cells }: FieldBlob, colours: ColourGrid): boolean {
  return meanBy(cells, (index) => getChroma(getLabAt(colours, index))) <= MAX_CHROMA;
}

function isPlausibleAlone(spot: Spot, stride: number): boolean {
  return spot.y <= MAX_SPOT_Y * (stride - 2) && getMeanRadius(spot) <= MAX_LONE_RADIUS_CELLS;
}

/** Drops each spot that overlaps `reservedCells` or an earlier spot. */
function removeOverlaps(spots: Spot[], reservedCells: number[], stride: number): Spot[] {
  const isOccupied = new Uint8Array(stride * stride);
  const occupyCell = (index: number) => {
    isOccupied[index] = 1;
  };
  reservedCells.forEach(occupyCell);
  const keptSpots: Spot[] = [];
  for (const spot of spots) {
    const cells = getCellsInEllipse(scaleEllipse(spot, CORE_SCALE), stride);
    if (!cells.some((index) => isOccupied[index])) {
      cells.forEach(occupyCell);
      keptSpots.push(spot);
    }
  }
  return keptSpots;
}

/** Returns the compact dark features of the subject. They do not overlap. */
export function findSpots(tables: ToneTables, { gradientMagnitudes, getSalience, reservedCells }: SpotOptions): Spot[] {
  const { colours } = tables;
  const darkness = measureDarkness(tables, getSalience);
  const evidence = { darkness, lightness: colours.lightness, gradientMagnitudes, getSalience };
  const candidates = findBlobs(darkness)
    .filter(({ cells }) => cells.length >= AREA_CELLS.min && cells.length <= AREA_CELLS.max)
    .map((blob) => ({ blob, score: scoreMark(blob, evidence) }))
    .filter(({ score }) => score >= MIN_SPOT_SCORE)
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_CANDIDATE_COUNT);
  const spots = candidates
    .filter(({ blob, score }) => score >= getMinScore(blob) && isNeutral(blob, colours))
    .flatMap(({ blob }) => fitSpot(blob.cells, colours) ?? []);
  if (spots.length > MAX_SPOT_COUNT) {
    return [];
  }
  const isCluttered = candidates.length >= MIN_CLUTTER_BLOB_COUNT;
  const loneSpots = isCluttered ? [] : spots.filter((spot) => isPlausibleAlone(spot, colours.stride));
  return removeOverlaps(findDogFace(spots) ?? loneSpots, reservedCells, colours.stride);
}
