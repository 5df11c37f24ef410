import type { Point } from '../../../types/geometry';
import { FRAME_LABEL, type LabelGrid } from '../grid';

/** An unbranched line of cell sides between two labels. */
export interface Border {
  /** The labels on either side, seen on screen in the direction of `points`. One may be `FRAME_LABEL`. */
  leftLabel: number;
  rightLabel: number;
  /**
   * Cell corners, in cells from the top left of the photo. Borders that meet share one `Point` object, and a loop ends
   * with the object that it starts with.
   */
  points: Point[];
}

export function isFrameBorder({ leftLabel, rightLabel }: Border): boolean {
  return leftLabel === FRAME_LABEL || rightLabel === FRAME_LABEL;
}

export function reverseBorder({ leftLabel, rightLabel, points }: Border): Border {
  return { leftLabel: rightLabel, rightLabel: leftLabel, points: points.toReversed() };
}

// A vertex has the index of the cell to its top left. Directions run clockwise.
const EAST = 0;
const SOUTH = 1;
const WEST = 2;
const NORTH = 3;

function getLowestDirection(directionMask: number): number {
  return 31 - Math.clz32(directionMask & -directionMask);
}

/** Returns, by vertex, a bit mask of the directions in which a border leaves it. */
function findLinks({ stride, labels }: LabelGrid): { links: Uint8Array; vertices: number[] } {
  const links = new Uint8Array(labels.length);
  const vertices: number[] = [];
  const endVertex = labels.length - stride - 1;
  let topLeft = labels[0];
  let bottomLeft = labels[stride];
  for (let vertex = 0; vertex < endVertex; vertex++) {
    const topRight = labels[vertex + 1];
    const bottomRight = labels[vertex + stride + 1];
    if (topLeft !== topRight || bottomLeft !== bottomRight || topLeft !== bottomLeft) {
      links[vertex] =
        (topRight === bottomRight ? 0 : 1 << EAST) |
        (bottomLeft === bottomRight ? 0 : 1 << SOUTH) |
        (topLeft === bottomLeft ? 0 : 1 << WEST) |
        (topLeft === topRight ? 0 : 1 << NORTH);
      vertices.push(vertex);
    }
    topLeft = topRight;
    bottomLeft = bottomRight;
  }
  return { links, vertices };
}

/** Masks with three or four directions. */
const JUNCTION_MASKS = new Set([0b0111, 0b1011, 0b1101, 0b1110, 0b1111]);

/** Traces each border once, so that the regions on both sides can share one curve. */
export function traceBorders(grid: LabelGrid): Border[] {
  const { stride, labels } = grid;
  const { links, vertices } = findLinks(grid);
  const vertexSteps = [1, stride, -1, -stride];
  const leftCellOffsets = [1, stride + 1, stride, 0];
  const createPoint = (vertex: number) => ({ x: vertex % stride, y: Math.floor(vertex / stride) });

  const size = stride - 2;
  const photoCorners = [0, size, size * stride, size * stride + size];
  const junctionVertices = photoCorners.concat(vertices.filter((vertex) => JUNCTION_MASKS.has(links[vertex])));
  const junctions = new Map(junctionVertices.map((vertex) => [vertex, createPoint(vertex)]));

  const followBorder = (startVertex: number): Border => {
    const startPoint = junctions.get(startVertex) ?? createPoint(startVertex);
    const startDirection = getLowestDirection(links[startVertex]);
    const points = [startPoint];
    let vertex = startVertex;
    let endPoint: Point | undefined;
    while (!endPoint) {
      const direction = getLowestDirection(links[vertex]);
      links[vertex] &= ~(1 << direction);
      vertex += vertexSteps[direction];
      links[vertex] &= ~(1 << ((direction + 2) % 4));
      endPoint = vertex === startVertex ? startPoint : junctions.get(vertex);
      points.push(endPoint ?? createPoint(vertex));
    }
    return {
      leftLabel: labels[startVertex + leftCellOffsets[startDirection]],
      rightLabel: labels[startVertex + leftCellOffsets[(startDirection + 1) % 4]],
      points,
    };
  };

  // Whatever remains after the junctions is a loop around an island.
  const borders: Border[] = [];
  for (const vertex of junctionVertices.concat(vertices)) {
    while (links[vertex] !== 0) {
      borders.push(followBorder(vertex));
    }
  }
  return borders;
}
