import { range } from 'es-toolkit';

import { encodePathData, parsePathData } from '../../geometry/pathData';
import type { Contour } from '../analysis/contours';
import { getCellIndex } from '../grid';

import { blockAroundLines, createBlockedCells } from './blockedCells';
import { traceDetailLines } from './detailLines';

const STRIDE = 62;

function buildRowContour(y: number, prominence = 10): Contour {
  return { cells: range(5, 55).map((x) => getCellIndex({ x, y }, STRIDE)), prominence };
}

function traceBeside(borderPathData: string, contours: Contour[], salience = 1): string {
  const blockedCells = createBlockedCells(STRIDE);
  blockAroundLines(blockedCells, parsePathData(borderPathData));
  return encodePathData(traceDetailLines(contours, blockedCells, () => salience));
}

it('draws a contour that no border follows', () => {
  expect(traceBeside('M0 40H60', [buildRowContour(20)])).toBe('M5.5 20.5l49 0');
});

it('never doubles a border', () => {
  expect(traceBeside('M0 22H60', [buildRowContour(20)])).toBe('');
});

it('stops short of a border that crosses the contour', () => {
  expect(traceBeside('M30 0V60', [buildRowContour(20)])).toBe('M5.5 20.5l21 0M34.5 20.5l20 0');
});

it('draws only the more prominent edge of a thin object', () => {
  expect(traceBeside('M0 40H60', [buildRowContour(20, 5), buildRowContour(22, 9)])).toBe('M5.5 22.5l49 0');
});

it('leaves out a faint contour in the background', () => {
  expect(traceBeside('M0 40H60', [buildRowContour(20, 5)], 0.15)).toBe('');
});
