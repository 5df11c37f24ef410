import { clamp, groupBy } from 'es-toolkit';

import type { Point } from '../../types/geometry';
import { PAGE_SIZE } from '../../types/lineArt';
import { convertPixelsToLab, type LabChannels } from '../colour/lab';

/** Regions are found on a grid of this many cells a side. A cell is narrower than the outline stroke. */
export const GRID_SIZE = 256;
export const PAGE_UNITS_PER_CELL = PAGE_SIZE / GRID_SIZE;
const DEFAULT_SAMPLE_SPACING_CELLS = 6;

/**
 * A square of cells in row-major order, surrounded by a frame one cell thick. Thanks to the frame, every photo cell
 * has neighbours at `index ± 1` and `index ± stride`, and no loop needs a bounds check.
 */
interface Grid {
  /** Cells a side, including the frame. */
  stride: number;
}

/** Frame cells repeat the nearest photo cell. */
export interface ColourGrid extends Grid, LabChannels {}

export const UNASSIGNED_LABEL = -1;
export const FRAME_LABEL = -2;

export interface LabelGrid extends Grid {
  /** By cell: a value below `labelCount`, `UNASSIGNED_LABEL` or `FRAME_LABEL`. */
  labels: Int32Array;
  labelCount: number;
}

export function createColourGrid(rgbaPixels: Uint8Array): ColourGrid {
  const size = Math.sqrt(rgbaPixels.length / 4);
  const stride = size + 2;
  const framedPixels = new Uint8Array(4 * stride * stride);
  for (let row = 0; row < stride; row++) {
    const sourceRow = clamp(row - 1, 0, size - 1);
    const rowPixels = rgbaPixels.subarray(4 * size * sourceRow, 4 * size * (sourceRow + 1));
    framedPixels.set(rowPixels.subarray(0, 4), 4 * row * stride);
    framedPixels.set(rowPixels, 4 * (row * stride + 1));
    framedPixels.set(rowPixels.subarray(-4), 4 * (row * stride + 1 + size));
  }
  return { stride, ...convertPixelsToLab(framedPixels) };
}

/** Returns the labels of a grid whose photo cells all hold `label`. */
export function createLabels(stride: number, label = UNASSIGNED_LABEL): Int32Array {
  const labels = new Int32Array(stride * stride).fill(FRAME_LABEL);
  for (let row = 1; row < stride - 1; row++) {
    labels.fill(label, row * stride + 1, (row + 1) * stride - 1);
  }
  return labels;
}

/** Groups `cells` by their labels, the largest group first. */
export function splitCellsByLabel(cells: number[], labels: Int32Array): number[][] {
  return Object.values(groupBy(cells, (index) => labels[index])).sort((first, second) => second.length - first.length);
}

/** Returns the cell indices of an even lattice over the photo, for statistics that need not read every cell. */
export function getSampleIndices(stride: number, spacing = DEFAULT_SAMPLE_SPACING_CELLS): number[] {
  const indices: number[] = [];
  const start = Math.ceil(spacing / 2);
  for (let row = start; row < stride - 1; row += spacing) {
    for (let column = start; column < stride - 1; column += spacing) {
      indices.push(row * stride + column);
    }
  }
  return indices;
}

/** Returns the centre of a cell, measured in cells from the top left corner of the photo. */
export function getCellCentre(index: number, stride: number): Point {
  return { x: (index % stride) - 0.5, y: Math.floor(index / stride) - 0.5 };
}

/** The inverse of `getCellCentre`: returns the cell that contains `point`. */
export function getCellIndex({ x, y }: Point, stride: number): number {
  return (Math.floor(y) + 1) * stride + Math.floor(x) + 1;
}

/** Like `getCellIndex`, for a point that may lie outside the photo. */
export function getNearestCellIndex({ x, y }: Point, stride: number): number {
  return getCellIndex({ x: clamp(x, 0, stride - 3), y: clamp(y, 0, stride - 3) }, stride);
}
