import { pageStrokeWidths } from '../../../theme/tokens';
import { getDistance } from '../../geometry/point';
import {
  getBounds,
  getPolylineLength,
  isPointInBounds,
  isPointInPolygon,
  isPointInRing,
  type Polygon,
} from '../../geometry/polygon';
import { getDistanceToSegments, type Segment } from '../../geometry/segment';

import { findOpenStretches, MIN_INK_GAP, PROBE_SPACING, type Probe } from './contacts';
import { DetailGrid, type InkGrids } from './DetailGrid';
import { interpolateSample, sliceSection, type FlatPath, type PathSample, type PathSection } from './flatPath';
import { widenEndGaps } from './lineEnds';
import { openDivider } from './openDivider';
import { SEARCH_RADIUS } from './SegmentGrid';
import type { StrokeGraph } from './StrokeGraph';
import type { VisibleInk } from './visibleInk';

export type DetailInk = Pick<VisibleInk, 'details' | 'marks'>;

/** In page units. What is left of a cut line must be this long, or it looks like a speck. */
const MIN_REMNANT_LENGTH = 12;
const MIN_MARK_GAP = MIN_INK_GAP / 2;

/** Measures the distance to the edge of the nearest ink at short intervals along `samples`. */
function probeLine(samples: PathSample[], { outlineGrid, detailGrid }: InkGrids): Probe[] {
  const probes: Probe[] = [];
  let travelledLength = 0;
  for (let index = 1; index < samples.length; index++) {
    const chord = { start: samples[index - 1], end: samples[index] };
    const nearOutlines: Segment[] = outlineGrid.findNearSegment(chord, SEARCH_RADIUS);
    const nearDetails = detailGrid.findNearSegment(chord, SEARCH_RADIUS);
    const nearInk = nearOutlines.concat(nearDetails);
    const chordLength = getDistance(chord.start, chord.end);
    const stepCount = Math.max(1, Math.ceil(chordLength / PROBE_SPACING));
    for (let step = index === 1 ? 0 : 1; step <= stepCount; step++) {
      const sample = step === stepCount ? chord.end : interpolateSample(chord.start, chord.end, step / stepCount);
      const inkDistance = Math.min(
        getDistanceToSegments(sample, nearOutlines) - pageStrokeWidths.outline / 2,
        getDistanceToSegments(sample, nearDetails) - pageStrokeWidths.detail / 2,
      );
      probes.push({ sample, inkDistance, nearInk, arcLength: travelledLength + (chordLength * step) / stepCount });
    }
    travelledLength += chordLength;
  }
  return probes;
}

/** Returns false for a speck that is left over from a longer line. */
export function isWorthDrawing({ path, samples }: PathSection): boolean {
  const length = getPolylineLength(samples);
  return length >= MIN_REMNANT_LENGTH || length > 0.9 * getPolylineLength(path.samples);
}

/** Solids are filled by the even-odd rule, so a mark inside another solid would be a hole in it. */
function removeNestedMarks(marks: FlatPath[], inkPolygons: Polygon[]): FlatPath[] {
  const solids = inkPolygons
    .map((polygon) => ({ polygon, bounds: getBounds(polygon.flat()) }))
    .concat(marks.map(({ samples, bounds }) => ({ polygon: [samples], bounds })));
  return marks.filter(({ samples }) =>
    solids.every(
      ({ polygon, bounds }) =>
        !isPointInBounds(samples[0], bounds) || polygon[0] === samples || !isPointInPolygon(samples[0], polygon),
    ),
  );
}

/** Returns true if a mark neither touches other ink nor surrounds an outline. */
function isMarkClear({ samples, bounds }: FlatPath, grids: InkGrids): boolean {
  const diagonal = { start: { x: bounds.left, y: bounds.top }, end: { x: bounds.right, y: bounds.bottom } };
  return (
    probeLine(samples, grids).every(({ inkDistance }) => inkDistance >= MIN_MARK_GAP) &&
    !grids.outlineGrid.findNearSegment(diagonal, 0).some(({ start }) => isPointInRing(start, samples))
  );
}

/** Drops the marks that touch other ink, and cuts the detail lines so that they neither close a cell nor seem to. */
export function trimDetails(ink: DetailInk, graph: StrokeGraph, inkPolygons: Polygon[]): DetailInk {
  const detailGrid = new DetailGrid();
  const grids = { outlineGrid: graph.grid, detailGrid };

  const marks: FlatPath[] = [];
  removeNestedMarks(ink.marks, inkPolygons).forEach((mark) => {
    if (isMarkClear(mark, grids)) {
      marks.push(mark);
      detailGrid.addMark(mark.samples);
    }
  });
  ink.details.forEach((detail) =>
    findOpenStretches(probeLine(detail.samples, grids))
      .map((probes) => sliceSection(detail, probes[0].sample, probes[probes.length - 1].sample))
      .filter(isWorthDrawing)
      .forEach((line) => detailGrid.addLine(line)),
  );
  detailGrid.replaceLines((line) => openDivider(line, grids));
  detailGrid.replaceLines((line) => widenEndGaps(line, grids));
  return { details: detailGrid.getLines(), marks };
}
