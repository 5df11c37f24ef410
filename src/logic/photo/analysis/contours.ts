import { scoreCue } from '../cues';

import type { Gradient } from './gradient';

/** A smooth chain of edge cells: a line that someone sketching the photo might draw. */
export interface Contour {
  cells: number[];
  /** Grows with length, and with how far the edge stands out from the texture beside it. */
  prominence: number;
}

/** A cell whose gradient is a local maximum across the edge. */
interface EdgeCell {
  index: number;
  /** The index step across the edge. */
  normalOffset: number;
  tangentX: number;
  tangentY: number;
}

const NO_POSITION = -1;
const MIN_EDGE_MAGNITUDE = 3.1;
/** tan²(67.5°): past this ratio of squared components, an axis is nearer than a diagonal. */
const AXIS_RATIO = 5.83;
const MIN_STEP_COSINE = 0.7;
const MIN_GAP_COSINE = 0.85;
/** How quickly the heading follows the tangent of each new cell. */
const STEERING_RATE = 0.5;
const MIN_CONTOUR_CELLS = 8;
const TEXTURE_MAGNITUDE_OFFSET = 1.6;
const TEXTURE_RATIO = 0.7;
const SUPPORT_PROMINENCE = { worst: 2, best: 12 };

function getNormalOffset(normalX: number, normalY: number, stride: number): number {
  if (normalX * normalX > AXIS_RATIO * normalY * normalY) {
    return 1;
  }
  if (normalY * normalY > AXIS_RATIO * normalX * normalX) {
    return stride;
  }
  return normalX * normalY > 0 ? stride + 1 : stride - 1;
}

/** Returns the strongest first, to the nearest whole magnitude. */
function findEdgeCells({ stride, magnitudes, normalsX, normalsY }: Gradient): EdgeCell[] {
  const cellsByMagnitude: EdgeCell[][] = [];
  const cellCount = stride * stride;
  for (let index = 0; index < cellCount; index++) {
    const magnitude = magnitudes[index];
    if (magnitude >= MIN_EDGE_MAGNITUDE) {
      const normalX = normalsX[index];
      const normalY = normalsY[index];
      const normalOffset = getNormalOffset(normalX, normalY, stride);
      if (magnitude >= magnitudes[index + normalOffset] && magnitude > magnitudes[index - normalOffset]) {
        const length = Math.sqrt(normalX * normalX + normalY * normalY);
        const cells = (cellsByMagnitude[magnitude | 0] ??= []);
        cells.push({ index, normalOffset, tangentX: -normalY / length, tangentY: normalX / length });
      }
    }
  }
  return cellsByMagnitude.reverse().flat();
}

/** Returns, for each of 8 headings clockwise from east, the steps to three adjacent cells and three beyond a gap. */
function createSearchSteps(stride: number): { offset: number; minCosine: number }[][] {
  const offsets = [1, stride + 1, stride, stride - 1, -1, -stride - 1, -stride, 1 - stride];
  return offsets.map((forwardOffset, heading) => {
    const adjacentOffsets = [forwardOffset, offsets[(heading + 1) % 8], offsets[(heading + 7) % 8]];
    return [
      ...adjacentOffsets.map((offset) => ({ offset, minCosine: MIN_STEP_COSINE })),
      ...adjacentOffsets.map((offset) => ({ offset: forwardOffset + offset, minCosine: MIN_GAP_COSINE })),
    ];
  });
}

/** Returns the chains of at least `MIN_CONTOUR_CELLS` cells. */
function linkEdgeCells(edgeCells: EdgeCell[], stride: number): EdgeCell[][] {
  const searchSteps = createSearchSteps(stride);
  // By cell: its position in `edgeCells` until it is linked. On Hermes a Map takes several times as long.
  const unlinkedPositions = new Int32Array(stride * stride).fill(NO_POSITION);
  for (let position = 0; position < edgeCells.length; position++) {
    unlinkedPositions[edgeCells[position].index] = position;
  }

  // Most chains are too short to keep, so each grows in both directions from the middle of one buffer.
  const middleSlot = edgeCells.length;
  const chainBuffer = new Array<EdgeCell>(2 * middleSlot);

  /** Returns the last slot of `chainBuffer` that the chain occupies in `direction`. */
  const followEdge = (start: EdgeCell, direction: 1 | -1): number => {
    let slot = middleSlot;
    let { index, tangentX, tangentY } = start;
    for (;;) {
      const heading = Math.round((4 * Math.atan2(direction * tangentY, direction * tangentX)) / Math.PI) & 7;
      let next: EdgeCell | undefined;
      for (const { offset, minCosine } of searchSteps[heading]) {
        const position = unlinkedPositions[index + offset];
        if (position >= 0) {
          const cell = edgeCells[position];
          if (cell.tangentX * tangentX + cell.tangentY * tangentY > minCosine) {
            next = cell;
            break;
          }
        }
      }
      if (!next) {
        return slot;
      }
      slot += direction;
      chainBuffer[slot] = next;
      index = next.index;
      unlinkedPositions[index] = NO_POSITION;
      tangentX += STEERING_RATE * (next.tangentX - tangentX);
      tangentY += STEERING_RATE * (next.tangentY - tangentY);
    }
  };

  const chains: EdgeCell[][] = [];
  for (const cell of edgeCells) {
    if (unlinkedPositions[cell.index] !== NO_POSITION) {
      unlinkedPositions[cell.index] = NO_POSITION;
      chainBuffer[middleSlot] = cell;
      const startSlot = followEdge(cell, -1);
      const endSlot = followEdge(cell, 1) + 1;
      if (endSlot - startSlot >= MIN_CONTOUR_CELLS) {
        chains.push(chainBuffer.slice(startSlot, endSlot));
      }
    }
  }
  return chains;
}

/** Compares the edge with its quieter side, so that the silhouette of a textured object still counts. */
function measureProminence(chain: EdgeCell[], magnitudes: Float32Array): number {
  const getTexture = (index: number, offset: number) =>
    ((magnitudes[index + 3 * offset] ?? 0) + (magnitudes[index + 5 * offset] ?? 0)) / 2;
  let edgeSum = 0;
  let textureSum = 0;
  for (const { index, normalOffset } of chain) {
    edgeSum += magnitudes[index];
    textureSum +=
      TEXTURE_MAGNITUDE_OFFSET + Math.min(getTexture(index, normalOffset), getTexture(index, -normalOffset));
  }
  return (edgeSum / textureSum - TEXTURE_RATIO) * Math.sqrt(chain.length);
}

export function findContours(gradient: Gradient): Contour[] {
  return linkEdgeCells(findEdgeCells(gradient), gradient.stride)
    .map((chain) => ({
      cells: chain.map(({ index }) => index),
      prominence: measureProminence(chain, gradient.magnitudes),
    }))
    .filter(({ prominence }) => prominence > SUPPORT_PROMINENCE.worst);
}

/** Returns for each cell, from 0 to 1, how well a contour on or beside it supports a border there. */
export function mapContourSupport(contours: Contour[], stride: number): Float32Array {
  const support = new Float32Array(stride * stride);
  const weakestFirst = [...contours].sort((first, second) => first.prominence - second.prominence);
  for (const { cells, prominence } of weakestFirst) {
    const value = scoreCue(prominence, SUPPORT_PROMINENCE);
    for (const index of cells) {
      support[index - stride] = value;
      support.fill(value, index - 1, index + 2);
      support[index + stride] = value;
    }
  }
  return support;
}
