import { getDistance } from '../../geometry/point';
import type { Polyline } from '../../geometry/polygon';
import type { Segment } from '../../geometry/segment';

import type { PathSection } from './flatPath';
import { SegmentGrid } from './SegmentGrid';
import type { Edge } from './StrokeGraph';

interface DetailChord extends Segment {
  /** Null for a chord of a mark. */
  line: PathSection | null;
  /** From the start of the line to the middle of this chord. */
  arcLength: number;
}

export interface InkGrids {
  outlineGrid: SegmentGrid<Edge>;
  detailGrid: DetailGrid;
}

/** A spatial index of the detail lines and marks that are drawn. */
export class DetailGrid extends SegmentGrid<DetailChord> {
  private readonly chordsByLine = new Map<PathSection, DetailChord[]>();

  addMark(samples: Polyline): void {
    this.addChords(samples, null);
  }

  addLine(line: PathSection): void {
    this.chordsByLine.set(line, this.addChords(line.samples, line));
  }

  getLines(): PathSection[] {
    return [...this.chordsByLine.keys()];
  }

  /** Replaces the lines one at a time, so `getReplacements` sees the earlier replacements in the grid. */
  replaceLines(getReplacements: (line: PathSection) => PathSection[]): void {
    this.getLines().forEach((line) => {
      const replacements = getReplacements(line);
      if (replacements[0] !== line) {
        this.chordsByLine.get(line)?.forEach((chord) => this.removeSegment(chord));
        this.chordsByLine.delete(line);
        replacements.forEach((replacement) => this.addLine(replacement));
      }
    });
  }

  private addChords(samples: Polyline, line: PathSection | null): DetailChord[] {
    let travelledLength = 0;
    const chords = samples.slice(1).map((end, index) => {
      const chordLength = getDistance(samples[index], end);
      travelledLength += chordLength;
      return { start: samples[index], end, line, arcLength: travelledLength - chordLength / 2 };
    });
    chords.forEach((chord) => this.addSegment(chord));
    return chords;
  }
}
