import { pageStrokeWidths } from '../../../theme/tokens';
import type { Point } from '../../../types/geometry';
import { getDistance, getDistanceToSegment } from '../../geometry/point';
import { getPolylineLength } from '../../geometry/polygon';
import type { Segment } from '../../geometry/segment';

import { findOpenStretches, MIN_INK_GAP, PROBE_SPACING, type Probe } from './contacts';
import type { DetailChord } from './dividers';
import { interpolateSample, sliceSection, type FlatPath, type PathSample, type PathSection } from './flatPath';
import { openDivider } from './openDivider';
import { SEARCH_RADIUS, SegmentGrid } from './SegmentGrid';
import type { StrokeGraph } from './StrokeGraph';
import type { VisibleInk } from './visibleInk';

export type DetailInk = Pick<VisibleInk, 'details' | 'marks'>;

/** In page units. What is left of a cut line must be this long, or it looks like a speck. */
const MIN_REMNANT_LENGTH = 12;
const MIN_MARK_GAP = MIN_INK_GAP / 2;

function getDistanceToSegments(point: Point, segments: Segment[]): number {
  let minDistance = Infinity;
  for (let index = 0; index < segments.length; index++) {
    minDistance = Math.min(minDistance, getDistanceToSegment(point, segments[index].start, segments[index].end));
  }
  return minDistance;
}

/** Measures the distance to the edge of the nearest ink at short intervals along `samples`. */
function probeLine(samples: PathSample[], graph: StrokeGraph, detailGrid: SegmentGrid<DetailChord>): Probe[] {
  const probes: Probe[] = [];
  let travelledLength = 0;
  for (let index = 1; index < samples.length; index++) {
    const chord = { start: samples[index - 1], end: samples[index] };
    const nearOutlines = graph.grid.findNearSegment(chord, SEARCH_RADIUS);
    const nearDetails = detailGrid.findNearSegment(chord, SEARCH_RADIUS);
    const chordLength = getDistance(chord.start, chord.end);
    const stepCount = Math.max(1, Math.ceil(chordLength / PROBE_SPACING));
    for (let step = index === 1 ? 0 : 1; step <= stepCount; step++) {
      const sample = step === stepCount ? chord.end : interpolateSample(chord.start, chord.end, step / stepCount);
      const inkDistance = Math.min(
        getDistanceToSegments(sample, nearOutlines) - pageStrokeWidths.outline / 2,
        getDistanceToSegments(sample, nearDetails) - pageStrokeWidths.detail / 2,
      );
      probes.push({ sample, inkDistance, arcLength: travelledLength + (chordLength * step) / stepCount });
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

/** Drops the marks that touch other ink, and cuts the detail lines so that they enclose no cell and divide no region. */
export function trimDetails(ink: DetailInk, graph: StrokeGraph): DetailInk {
  const detailGrid = new SegmentGrid<DetailChord>();
  const addToGrid = (samples: PathSample[], line: PathSection | null) =>
    samples.slice(1).forEach((end, index) => detailGrid.addSegment({ start: samples[index], end, line }));
  const isMarkClear = ({ samples }: FlatPath) =>
    probeLine(samples, graph, detailGrid).every(({ inkDistance }) => inkDistance >= MIN_MARK_GAP);

  const trimmedInk: DetailInk = { details: [], marks: [] };
  ink.marks.forEach((mark) => {
    if (isMarkClear(mark)) {
      trimmedInk.marks.push(mark);
      addToGrid(mark.samples, null);
    }
  });
  ink.details.forEach((detail) => {
    const sections = findOpenStretches(probeLine(detail.samples, graph, detailGrid))
      .map((probes) => sliceSection(detail, probes[0].sample, probes[probes.length - 1].sample))
      .filter(isWorthDrawing);
    trimmedInk.details.push(...sections);
    sections.forEach((section) => addToGrid(section.samples, section));
  });
  const grids = { outlineGrid: graph.grid, detailGrid };
  return { ...trimmedInk, details: trimmedInk.details.flatMap((line) => openDivider(line, grids)) };
}
