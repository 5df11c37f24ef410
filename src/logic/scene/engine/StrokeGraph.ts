import type { Point } from '../../../types/geometry';
import { getAngle, getDistance, interpolateNumber, interpolatePoint, projectOntoSegment } from '../../geometry/point';
import { findCrossingFraction } from '../../geometry/segment';

import type { FlatPath, PathSample } from './flatPath';
import { SegmentGrid } from './SegmentGrid';
import type { Stroke } from './visibleInk';

export interface Vertex extends Point {
  /** The edges that start here, in clockwise order. */
  edges: Edge[];
}

/** The stretch of a stroke that an edge stands for. */
interface EdgeSource {
  /** Null for an edge that closes a gap. */
  stroke: Stroke | null;
  startPosition: number;
  endPosition: number;
}

/** One direction of a chord. The cell that it borders is on its right. */
export interface Edge extends EdgeSource {
  start: Vertex;
  end: Vertex;
  /** The same chord in the other direction. */
  twin: Edge;
  isRemoved: boolean;
  /** True if the chord is drawn instead of its curve. */
  isStraightened: boolean;
}

function createEdge(start: Vertex, end: Vertex, { stroke, startPosition, endPosition }: EdgeSource): Edge {
  // The two directions refer to each other, so the first is completed after the second exists.
  const edge = { start, end, stroke, startPosition, endPosition, isRemoved: false, isStraightened: false } as Edge;
  edge.twin = {
    start: end,
    end: start,
    stroke,
    startPosition: endPosition,
    endPosition: startPosition,
    isRemoved: false,
    isStraightened: false,
    twin: edge,
  };
  return edge;
}

export function getTotalLength(edges: Edge[]): number {
  return edges.reduce((length, edge) => length + getDistance(edge.start, edge.end), 0);
}

function attachEdge(edge: Edge): void {
  const { start } = edge;
  start.edges.push(edge);
  // Two edges are in clockwise order either way round.
  if (start.edges.length > 2) {
    start.edges.sort((first, second) => getAngle(start, first.end) - getAngle(start, second.end));
  }
}

/** The visible strokes of a page, joined wherever they meet. */
export class StrokeGraph {
  readonly vertices: Vertex[] = [];
  /** Holds one direction of each chord. */
  readonly grid = new SegmentGrid<Edge>();
  /** The vertex at which each closed path starts and ends. */
  private readonly seamVertices = new Map<FlatPath, Vertex>();

  addStroke(stroke: Stroke): void {
    const { path, samples } = stroke;
    let start = this.getSampleVertex(path, samples[0]);
    for (let index = 1; index < samples.length; index++) {
      const end = this.getSampleVertex(path, samples[index]);
      this.addChord(start, end, {
        stroke,
        startPosition: samples[index - 1].position,
        endPosition: samples[index].position,
      });
      start = end;
    }
  }

  /** Adds a chord, with a vertex wherever it crosses an earlier one. */
  addChord(start: Vertex, end: Vertex, source: EdgeSource): void {
    const chord = { start, end };
    const crossings: { edge: Edge; fraction: number }[] = [];
    this.grid.findNearSegment(chord, 0).forEach((edge) => {
      const fraction = edge.end === start ? null : findCrossingFraction(chord, edge);
      if (fraction !== null) {
        crossings.push({ edge, fraction });
      }
    });
    crossings.sort((first, second) => first.fraction - second.fraction);

    let vertex = start;
    let { startPosition } = source;
    crossings.forEach(({ edge, fraction }) => {
      const junction = this.splitEdge(edge, interpolatePoint(start, end, fraction));
      const endPosition = interpolateNumber(source.startPosition, source.endPosition, fraction);
      this.addEdge(vertex, junction, { stroke: source.stroke, startPosition, endPosition });
      vertex = junction;
      startPosition = endPosition;
    });
    this.addEdge(vertex, end, { stroke: source.stroke, startPosition, endPosition: source.endPosition });
  }

  /** Returns a new vertex on `edge`, nearest to `point`. Its edges lead to the start and the end, in that order. */
  splitEdge(edge: Edge, point: Point): Vertex {
    const { start, end, stroke, startPosition, endPosition } = edge;
    const fraction = projectOntoSegment(point, start, end);
    const vertex = this.addVertex(interpolatePoint(start, end, fraction));
    const position = interpolateNumber(startPosition, endPosition, fraction);
    this.removeEdge(edge);
    this.addEdge(start, vertex, { stroke, startPosition, endPosition: position });
    this.addEdge(vertex, end, { stroke, startPosition: position, endPosition });
    return vertex;
  }

  /** Removes `edge` and its twin. */
  removeEdge(edge: Edge): void {
    [edge, edge.twin].forEach((direction) => {
      direction.start.edges = direction.start.edges.filter((other) => other !== direction);
      direction.isRemoved = true;
      this.grid.removeSegment(direction);
    });
  }

  private addEdge(start: Vertex, end: Vertex, source: EdgeSource): void {
    const edge = createEdge(start, end, source);
    attachEdge(edge);
    attachEdge(edge.twin);
    this.grid.addSegment(edge);
  }

  private addVertex({ x, y }: Point): Vertex {
    const vertex = { x, y, edges: [] };
    this.vertices.push(vertex);
    return vertex;
  }

  private getSampleVertex(path: FlatPath, sample: PathSample): Vertex {
    if (!path.isClosed || (sample.position > 0 && sample.position < path.curves.length)) {
      return this.addVertex(sample);
    }
    const vertex = this.seamVertices.get(path) ?? this.addVertex(sample);
    this.seamVertices.set(path, vertex);
    return vertex;
  }
}
