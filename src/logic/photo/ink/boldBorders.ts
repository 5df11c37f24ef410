import { meanBy } from 'es-toolkit';

import type { Point } from '../../../types/geometry';
import type { Label } from '../../geometry/labelPoint';
import type { Subpath } from '../../geometry/pathData';
import { getDistance, interpolateNumber } from '../../geometry/point';
import { isPointInPolygon } from '../../geometry/polygon';
import type { PhotoAnalysis } from '../analysis/analysePhoto';
import { scoreCue, type CueRange } from '../cues';
import { getNearestCellIndex } from '../grid';
import { getMaterialDifference } from '../material';
import { isFrameBorder } from '../outlines/borders';
import type { CurvedBorder } from '../outlines/fitStroke';
import type { RegionShape } from '../page/regionShapes';
import { getPercentiles } from '../percentiles';
import { getSurvivor, type RegionGraph } from '../regions/regionGraph';

import { blockAroundLines, createBlockedCells, type BlockedCells } from './blockedCells';
import type { Ink } from './drawInk';
import { drawRibbon, sampleCurves, type RibbonPoint } from './penShapes';
import { findStretches } from './stretches';

/** The results of the stages that a page is assembled from. */
export interface Artwork {
  borders: CurvedBorder[];
  shapes: RegionShape[];
  ink: Ink;
  graph: RegionGraph;
  analysis: PhotoAnalysis;
}

interface BorderSample {
  point: Point;
  strength: number;
  /** The room that labels and solid marks leave, in cells. */
  maxHalfWidth: number;
}

const SAMPLE_SPACING_CELLS = 4;
const SMOOTHING_RADIUS_SAMPLES = 3;
const TAPER_SAMPLE_COUNT = 2;
const MIN_STRETCH_SAMPLE_COUNT = 5;
/** A ribbon of the minimum width is hidden under the outline. */
const HALF_WIDTH_CELLS = { min: 0.6, max: 1.4 };
/** Borders start to thicken at the first of these percentiles of strength, and are boldest from the second. */
const STRENGTH_PERCENTILES = [35, 70];
const BASE_SUPPORT = 0.3;
/** This fraction of the radius of each label's circle stays clear. */
const LABEL_CLEARANCE_RATIO = 0.8;
/** The smallest label's circle, with a margin for the ribbon between two samples. */
const MIN_LABEL_CLEARANCE_CELLS = 3.3;

function getRoomBeside({ labelPoint, inscribedRadius }: Label, point: Point): number {
  return getDistance(labelPoint, point) - Math.max(LABEL_CLEARANCE_RATIO * inscribedRadius, MIN_LABEL_CLEARANCE_CELLS);
}

function sampleBorder(
  { curves }: CurvedBorder,
  [left, right]: RegionShape[],
  { analysis, markCells }: { analysis: PhotoAnalysis; markCells: BlockedCells },
): BorderSample[] {
  const { gradientMagnitudes, contourSupport, getSalience } = analysis;
  const difference = getMaterialDifference(left.node.colour, right.node.colour);
  return sampleCurves(curves, SAMPLE_SPACING_CELLS).map((point) => {
    const index = getNearestCellIndex(point, analysis.colours.stride);
    const visibility = Math.sqrt(difference * gradientMagnitudes[index] * getSalience(index));
    return {
      point,
      strength: (BASE_SUPPORT + contourSupport[index]) * visibility,
      // Solid shapes that overlap would cancel under the even-odd rule.
      maxHalfWidth: markCells.isBlocked[index] ? 0 : Math.min(getRoomBeside(left, point), getRoomBeside(right, point)),
    };
  });
}

/** Returns the samples of each chain of consecutive borders that still separate two regions. */
function sampleStrokes({ borders, shapes, ink, graph, analysis }: Artwork): BorderSample[][] {
  const markCells = createBlockedCells(graph.stride);
  blockAroundLines(markCells, ink.solidMarks);
  const shapesByLabel = graph.nodes.map((part) => shapes.find(({ node }) => node === getSurvivor(part)));
  const strokes: BorderSample[][] = [];
  let previousEnd: Point | undefined;
  for (const border of borders.filter((candidate) => !isFrameBorder(candidate))) {
    const left = shapesByLabel[border.leftLabel];
    const right = shapesByLabel[border.rightLabel];
    if (left && right && left !== right) {
      if (border.points[0] !== previousEnd) {
        strokes.push([]);
      }
      strokes[strokes.length - 1].push(...sampleBorder(border, [left, right], { analysis, markCells }));
      previousEnd = border.points.at(-1);
    }
  }
  return strokes;
}

function chooseWidths(samples: BorderSample[], strengthRange: CueRange): RibbonPoint[] {
  return samples.map(({ point, maxHalfWidth }, index) => {
    const nearbySamples = samples.slice(
      Math.max(index - SMOOTHING_RADIUS_SAMPLES, 0),
      index + SMOOTHING_RADIUS_SAMPLES + 1,
    );
    const strength = meanBy(nearbySamples, (sample) => sample.strength);
    const halfWidth = interpolateNumber(HALF_WIDTH_CELLS.min, HALF_WIDTH_CELLS.max, scoreCue(strength, strengthRange));
    // The curve of a ribbon reaches as far as the adjacent samples.
    const room = Math.min(
      maxHalfWidth,
      samples[index - 1]?.maxHalfWidth ?? Infinity,
      samples[index + 1]?.maxHalfWidth ?? Infinity,
    );
    return { point, halfWidth: Math.min(halfWidth, room) };
  });
}

function taperEnds(points: RibbonPoint[]): RibbonPoint[] {
  return points.map(({ point, halfWidth }, index) => {
    const fraction = Math.min(index, points.length - 1 - index, TAPER_SAMPLE_COUNT) / TAPER_SAMPLE_COUNT;
    return { point, halfWidth: interpolateNumber(HALF_WIDTH_CELLS.min, halfWidth, fraction) };
  });
}

/**
 * Returns solid ribbons, in cells, that thicken the strongest borders. With one line weight, the silhouette of the
 * subject is lost among the borders of its shading.
 */
export function drawBoldBorders(artwork: Artwork): Subpath[] {
  const strokes = sampleStrokes(artwork);
  const strengths = strokes.flat().map(({ strength }) => strength);
  const [worst, best] = getPercentiles(strengths, STRENGTH_PERCENTILES);
  const markRings = artwork.ink.solidMarks.map(({ curves }) => curves.map(([start]) => start));
  return strokes
    .map((samples) => chooseWidths(samples, { worst, best }))
    .flatMap((points) => findStretches(points, ({ halfWidth }) => halfWidth > HALF_WIDTH_CELLS.min))
    .filter((points) => points.length >= MIN_STRETCH_SAMPLE_COUNT)
    .filter(([{ point }]) => !isPointInPolygon(point, markRings))
    .map((points) => drawRibbon(taperEnds(points)));
}
