import { convertRingToPolyline, getPolylineLength, type Ring } from '../../geometry/polygon';
import type { SalienceEstimator } from '../analysis/salience';
import type { ToneTables } from '../analysis/toneTables';
import { scoreCue } from '../cues';
import { getCellsInEllipse, scaleEllipse } from '../ellipse';

import { findBlobs, type FieldBlob } from './blobs';
import { measureDarkness } from './darkness';
import { matchEyePair } from './eyePairs';
import { traceIsolines } from './isolines';
import { scoreMark } from './markScore';
import { CORE_SCALE, fitSpot, type Spot } from './spots';

/** A small dark feature that is drawn in solid ink: an eye, a nostril, a mouth, a window. */
export interface DarkMark {
  cells: number[];
  /** The outline and any holes, in cells. */
  rings: Ring[];
  spot: Spot | null;
}

interface MarkOptions {
  gradientMagnitudes: Float32Array;
  getSalience: SalienceEstimator;
  /** No mark touches these cells. */
  reservedCells: number[];
}

const MIN_MARK_CELLS = 4;
const MAX_MARK_COUNT = 40;
const MIN_MARK_SCORE = 0.05;
/** The more marks a page has, the better the next must be, or grass and gravel would be speckled. */
const MIN_SCORE_PER_RANK = 0.006;
/** A doubtful mark keeps its traced shape, because an eye in the wrong position is more conspicuous than a blot. */
const MIN_SPOT_SCORE = 0.28;
const SMOOTHNESS = { worst: 0.68, best: 0.84 };
const COARSE_STEP_POINTS = 8;
const MIN_COARSE_STEP_COUNT = 12;
const MIN_SHADOW_SCORE = 0.45;
const MIN_SHADOW_CELLS = 400;
const MIN_SHADOW_THICKNESS_CELLS = 3.6;

/** A blob that is both large and thick is usually better coloured than inked. */
function isShadow({ cells, rim }: FieldBlob): boolean {
  return cells.length >= MIN_SHADOW_CELLS && (2 * cells.length) / rim.length >= MIN_SHADOW_THICKNESS_CELLS;
}

/** Returns the fraction of the length of `ring` that remains when it is measured in long steps. */
function measureSmoothness(ring: Ring): number {
  const step = Math.min(COARSE_STEP_POINTS, Math.ceil(ring.length / MIN_COARSE_STEP_COUNT));
  const coarseRing = ring.filter((_, index) => index % step === 0);
  return getPolylineLength(convertRingToPolyline(coarseRing)) / getPolylineLength(convertRingToPolyline(ring));
}

export function getSpots(marks: DarkMark[]): Spot[] {
  return marks.flatMap(({ spot }) => spot ?? []);
}

/** Replaces the cells of each spot with those of its drawn shape, and drops marks that overlap an earlier one. */
function removeOverlaps(marks: DarkMark[], reservedCells: number[], stride: number): DarkMark[] {
  const occupiedCells = new Set(reservedCells);
  const keptMarks: DarkMark[] = [];
  for (const mark of marks) {
    const cells = mark.spot ? getCellsInEllipse(scaleEllipse(mark.spot, CORE_SCALE), stride) : mark.cells;
    if (!cells.some((index) => occupiedCells.has(index))) {
      cells.forEach((index) => occupiedCells.add(index));
      keptMarks.push({ ...mark, cells });
    }
  }
  return keptMarks;
}

/** Returns marks that do not overlap, the best first. */
export function findDarkMarks(
  tables: ToneTables,
  { gradientMagnitudes, getSalience, reservedCells }: MarkOptions,
): DarkMark[] {
  const { colours } = tables;
  const darkness = measureDarkness(tables, getSalience);
  const evidence = { darkness, lightness: colours.lightness, gradientMagnitudes, getSalience };
  const candidates = findBlobs(darkness)
    .filter(({ cells }) => cells.length >= MIN_MARK_CELLS)
    .map((blob) => ({ blob, score: scoreMark(blob, evidence) }))
    .sort((first, second) => second.score - first.score)
    .filter(({ score }, rank) => score >= MIN_MARK_SCORE + MIN_SCORE_PER_RANK * rank)
    .slice(0, MAX_MARK_COUNT);

  const marks = candidates.flatMap(({ blob, score }): DarkMark[] => {
    const spot = fitSpot(blob.cells, colours);
    const rings = traceIsolines(darkness, blob.cells);
    const minScore = isShadow(blob) ? MIN_SHADOW_SCORE : MIN_MARK_SCORE;
    const isAccepted = spot !== null || score * scoreCue(measureSmoothness(rings[0]), SMOOTHNESS) >= minScore;
    return isAccepted ? [{ cells: blob.cells, rings, spot: score >= MIN_SPOT_SCORE ? spot : null }] : [];
  });
  matchEyePair(getSpots(marks));
  return removeOverlaps(marks, reservedCells, colours.stride);
}
