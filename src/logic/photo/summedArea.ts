import type { Point } from '../../types/geometry';

/** Gives the mean of any square of a framed grid from four reads. */
export interface SummedAreaTable {
  stride: number;
  /** By cell: the sum of the photo cells above and to the left, itself included. */
  sums: Float64Array;
}

/** Box means at every `spacing`-th cell, in row-major order. */
export interface BoxMeanLattice {
  means: Float32Array;
  columnCount: number;
  getPosition: (index: number) => Point;
}

export function createSummedAreaTable(values: Float32Array, stride: number): SummedAreaTable {
  const sums = new Float64Array(values.length);
  for (let row = 1; row < stride - 1; row++) {
    const endIndex = (row + 1) * stride - 1;
    let rowSum = 0;
    for (let index = row * stride + 1; index < endIndex; index++) {
      rowSum += values[index];
      sums[index] = sums[index - stride] + rowSum;
    }
  }
  return { stride, sums };
}

function clampEdge(edge: number, min: number, max: number): number {
  if (edge < min) {
    return min;
  }
  return edge > max ? max : edge;
}

/** Returns the mean of the cells within `radius` cells of the one that contains `point`, clipped to the photo. */
export function getBoxMean({ stride, sums }: SummedAreaTable, { x, y }: Point, radius: number): number {
  const size = stride - 2;
  const left = clampEdge((x | 0) - radius, 0, size - 1);
  const top = clampEdge((y | 0) - radius, 0, size - 1);
  const right = clampEdge((x | 0) + radius + 1, 1, size);
  const bottom = clampEdge((y | 0) + radius + 1, 1, size);
  const sum =
    sums[bottom * stride + right] -
    sums[bottom * stride + left] -
    sums[top * stride + right] +
    sums[top * stride + left];
  return sum / ((right - left) * (bottom - top));
}

/** Covers the boxes that lie wholly inside the photo. */
export function sampleBoxMeans({ stride, sums }: SummedAreaTable, radius: number, spacing: number): BoxMeanLattice {
  const side = 2 * radius + 1;
  const columnCount = Math.max(Math.floor((stride - 2 - side) / spacing) + 1, 0);
  const means = new Float32Array(columnCount * columnCount);
  const boxArea = side * side;
  const heightOffset = side * stride;
  for (let row = 0; row < columnCount; row++) {
    const endIndex = (row + 1) * columnCount;
    let topLeft = row * stride * spacing;
    for (let index = row * columnCount; index < endIndex; index++) {
      const bottomLeft = topLeft + heightOffset;
      means[index] = (sums[bottomLeft + side] - sums[bottomLeft] - sums[topLeft + side] + sums[topLeft]) / boxArea;
      topLeft += spacing;
    }
  }
  const getPosition = (index: number) => ({
    x: (index % columnCount) * spacing + side / 2,
    y: Math.floor(index / columnCount) * spacing + side / 2,
  });
  return { means, columnCount, getPosition };
}
