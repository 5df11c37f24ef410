import { getBezierPoint } from '../../geometry/bezier';
import { getAngle, getDistance, projectOntoSegment } from '../../geometry/point';

import { restoreCurve } from './edgeRuns';
import type { Edge, StrokeGraph, Vertex } from './StrokeGraph';

/** In degrees. Curves whose chords meet at a wider angle stay apart. */
const MAX_CUSP_ANGLE = 25;
/** In degrees. Curves that cross by less were drawn tangent to each other. */
const MIN_CROSSING_ANGLE = 1;
const TANGENT_SAMPLE_TIME = 0.05;
/** In page units. Lines that are drawn through one point meet at several vertices this close together. */
const CLUSTER_RADIUS = 1;

/** Returns the clockwise turn from one direction to another, between -180 and 180 degrees. */
function getTurn(fromAngle: number, toAngle: number): number {
  return ((toAngle - fromAngle + 540) % 360) - 180;
}

function getTangentAngle(edge: Edge): number {
  return getAngle(edge.start, getBezierPoint(restoreCurve(edge, edge), TANGENT_SAMPLE_TIME));
}

/** Returns true if the curves of two edges leave their vertex in the opposite order to their chords. */
function doCurvesCross(first: Edge, second: Edge): boolean {
  const chordTurn = getTurn(getAngle(first.start, first.end), getAngle(second.start, second.end));
  return (
    Math.abs(chordTurn) < MAX_CUSP_ANGLE &&
    Math.sign(chordTurn) * getTurn(getTangentAngle(first), getTangentAngle(second)) < -MIN_CROSSING_ANGLE
  );
}

function isJunctionOrAcuteCorner(vertex: Vertex): boolean {
  const { edges } = vertex;
  return edges.length > 2 || (edges.length === 2 && projectOntoSegment(edges[0].end, vertex, edges[1].end) > 0);
}

/** Returns the edges that leave `vertex` or the vertices that are clustered around it. */
function findDepartingEdges(vertex: Vertex, graph: StrokeGraph): Edge[] {
  const isInCluster = (other: Vertex) => getDistance(vertex, other) < CLUSTER_RADIUS;
  if (!vertex.edges.some(({ end }) => isInCluster(end))) {
    return vertex.edges;
  }
  return graph.grid
    .findNearPoint(vertex)
    .flatMap((edge) => [edge, edge.twin])
    .filter(({ start, end }) => isInCluster(start) && !isInCluster(end));
}

/** Keeps the chords at each cusp whose curves cross too slightly for the chords to show it, or regions would overlap. */
export function straightenCusps(graph: StrokeGraph): void {
  graph.vertices
    .filter(isJunctionOrAcuteCorner)
    .map((vertex) => findDepartingEdges(vertex, graph))
    .flatMap((edges) => edges.filter((edge) => edges.some((other) => other !== edge && doCurvesCross(edge, other))))
    .forEach((edge) => {
      edge.isStraightened = true;
      edge.twin.isStraightened = true;
    });
}
