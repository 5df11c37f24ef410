import { meanBy } from 'es-toolkit';

import type { Subpath } from '../../geometry/pathData';
import type { PhotoAnalysis } from '../analysis/analysePhoto';
import type { DarkMark } from '../marks/darkMarks';
import type { CurvedBorder } from '../outlines/fitStroke';
import { getCellsInRing } from '../regions/faceRegions';

import { blockAroundLines, blockCells, createBlockedCells, type BlockedCells } from './blockedCells';
import { traceDetailLines } from './detailLines';
import { drawDarkMark } from './drawDarkMark';
import { drawPerson } from './drawPerson';

/** The non-fillable artwork of a page, in cells. */
export interface Ink {
  solidMarks: Subpath[];
  /** Lines that may be left out. Each lies within one region. */
  detailLines: Subpath[];
}

const MAX_LUMP_CELLS = 50;
const MIN_LUMP_BORDER_SHARE = 0.85;
/** Faint lines of fur around the eyes would read as wrinkles. */
const NEAR_SPOT_LINE_WEIGHT = 0.35;

/** A short stroke along a border would only look like a lump in the line. */
function isLumpOnBorder({ cells, spot }: DarkMark, { isBlocked }: BlockedCells): boolean {
  return !spot && cells.length <= MAX_LUMP_CELLS && meanBy(cells, (index) => isBlocked[index]) >= MIN_LUMP_BORDER_SHARE;
}

/** Draws faces and dark marks, then detail lines that keep clear of those and of the borders. */
export function drawInk(borders: CurvedBorder[], analysis: PhotoAnalysis): Ink {
  const { people, contours, getSalience, isNearSpot } = analysis;
  const { stride } = analysis.colours;
  const blockedCells = createBlockedCells(stride);
  blockAroundLines(blockedCells, borders);

  const darkMarks = analysis.darkMarks.filter((mark) => !isLumpOnBorder(mark, blockedCells));
  const solidMarks = people.flatMap(drawPerson).concat(darkMarks.flatMap(drawDarkMark));
  blockAroundLines(blockedCells, solidMarks);
  darkMarks.forEach(({ cells }) => blockCells(blockedCells, cells));
  people.forEach(({ outline }) => blockCells(blockedCells, getCellsInRing(outline, stride)));

  const getLineSalience = (index: number) => getSalience(index) * (isNearSpot[index] ? NEAR_SPOT_LINE_WEIGHT : 1);
  return { solidMarks, detailLines: traceDetailLines(contours, blockedCells, getLineSalience) };
}
