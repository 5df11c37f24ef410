import { chunk } from 'es-toolkit';

import { analysePhoto, type PhotoAnalysis } from '../../src/logic/photo/analysis/analysePhoto';
import {
  createColourGrid,
  createLabels,
  getCellIndex,
  UNASSIGNED_LABEL,
  type ColourGrid,
  type LabelGrid,
} from '../../src/logic/photo/grid';
import { createRunGrid, type RunGrid } from '../../src/logic/photo/runs';

import { renderPhoto } from './drawnPhotos';

export async function renderColourGrid(svgElements: string): Promise<ColourGrid> {
  return createColourGrid(await renderPhoto(svgElements));
}

export async function analyseDrawnPhoto(svgElements: string): Promise<PhotoAnalysis> {
  return analysePhoto(await renderColourGrid(svgElements));
}

/** `getLabel` receives the centre of each cell. */
export function buildLabelGrid(size: number, getLabel: (x: number, y: number) => number): RunGrid {
  const stride = size + 2;
  const labels = createLabels(stride);
  for (let y = 0.5; y < size; y++) {
    for (let x = 0.5; x < size; x++) {
      labels[getCellIndex({ x, y }, stride)] = getLabel(x, y);
    }
  }
  return createRunGrid({ stride, labels, labelCount: labels.reduce((max, label) => Math.max(max, label)) + 1 });
}

/** Reads a square of digits, in which a dot is an unassigned cell. */
export function parseLabelGrid(rows: string[]): RunGrid {
  return buildLabelGrid(rows.length, (x, y) => {
    const character = rows[Math.floor(y)][Math.floor(x)];
    return character === '.' ? UNASSIGNED_LABEL : Number(character);
  });
}

export function formatLabelGrid({ stride, labels }: LabelGrid): string[] {
  const characters = Array.from(labels, (label) => (label === UNASSIGNED_LABEL ? '.' : String(label)));
  return chunk(characters, stride)
    .slice(1, -1)
    .map((row) => row.slice(1, -1).join(''));
}

export function getLabelAt({ stride, labels }: LabelGrid, x: number, y: number): number {
  return labels[getCellIndex({ x, y }, stride)];
}
