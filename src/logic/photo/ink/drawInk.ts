import type { Subpath } from '../../geometry/pathData';
import type { PhotoAnalysis } from '../analysis/analysePhoto';
import { getCellsInEllipse } from '../ellipse';
import type { CurvedBorder } from '../outlines/fitStroke';
import { getCatFaceCells } from '../regions/catRegions';
import { getCellsInRing } from '../regions/faceRegions';

import { blockAroundLines, blockCells, createBlockedCells } from './blockedCells';
import { traceDetailLines } from './detailLines';
import { drawCatMuzzle, drawCatPupils } from './drawCat';
import { drawPerson } from './drawPerson';
import { drawSpot } from './drawSpot';

/** The non-fillable artwork of a page, in cells. */
export interface Ink {
  solidMarks: Subpath[];
  /** Lines that belong to a face. */
  featureLines: Subpath[];
  /** Lines that may be left out. Each lies within one region. */
  detailLines: Subpath[];
}

/** Faint lines of fur around the eyes would read as wrinkles. */
const NEAR_SPOT_LINE_WEIGHT = 0.35;

/** Draws faces and spots, then detail lines that keep clear of those and of the borders. */
export function drawInk(borders: CurvedBorder[], analysis: PhotoAnalysis): Ink {
  const { people, cat, spots, contours, getSalience, isNearSpot } = analysis;
  const { stride } = analysis.colours;
  const blockedCells = createBlockedCells(stride);
  blockAroundLines(blockedCells, borders);

  const solidMarks = [...people.flatMap(drawPerson), ...spots.flatMap(drawSpot), ...(cat ? drawCatPupils(cat) : [])];
  const featureLines = cat ? drawCatMuzzle(cat) : [];
  blockAroundLines(blockedCells, solidMarks.concat(featureLines));
  spots.forEach((spot) => blockCells(blockedCells, getCellsInEllipse(spot, stride)));
  people.forEach(({ outline }) => blockCells(blockedCells, getCellsInRing(outline, stride)));
  blockCells(blockedCells, cat ? getCatFaceCells(cat, stride) : []);

  const getLineSalience = (index: number) => getSalience(index) * (isNearSpot[index] ? NEAR_SPOT_LINE_WEIGHT : 1);
  return { solidMarks, featureLines, detailLines: traceDetailLines(contours, blockedCells, getLineSalience) };
}
