import type { Subpath } from '../../geometry/pathData';
import type { PhotoAnalysis } from '../analysis/analysePhoto';
import { createCircle, getCellsInEllipse } from '../ellipse';
import { convertFromFaceCoordinates, getEyeDistance } from '../faces/face';
import type { Animal, Subject } from '../faces/subjects';
import type { CurvedBorder } from '../outlines/fitStroke';
import { getFixedRegions } from '../regions/subjectRegions';

import { blockAroundLines, blockCells, createBlockedCells, type BlockedCells } from './blockedCells';
import { traceDetailLines } from './detailLines';
import { drawAnimal, drawAnimalMouth } from './drawAnimal';
import { drawPerson } from './drawPerson';

/** The non-fillable artwork of a page, in cells. */
export interface Ink {
  solidMarks: Subpath[];
  /** Lines that belong to a face. */
  featureLines: Subpath[];
  /** Lines that may be left out. Each lies within one region. */
  detailLines: Subpath[];
}

/** In face coordinates. Beside small eyes, lines of fur here would read as wrinkles. */
const FEATURE_AREA = { y: 0.3, radius: 0.75 };

function getFeatureCells({ face }: Animal, stride: number): number[] {
  const centre = convertFromFaceCoordinates(face, 0, FEATURE_AREA.y);
  return getCellsInEllipse(createCircle(centre, FEATURE_AREA.radius * getEyeDistance(face)), stride);
}

function blockFaces(blockedCells: BlockedCells, subjects: Subject[]): void {
  const { stride } = blockedCells;
  getFixedRegions(subjects, stride).forEach((cells) => blockCells(blockedCells, cells));
  for (const subject of subjects) {
    if (subject.kind === 'animal' && subject.irises.length === 0) {
      blockCells(blockedCells, getFeatureCells(subject, stride));
    }
  }
}

/** Draws faces, then detail lines. Each keeps clear of the borders and of whatever came before it. */
export function drawInk(borders: CurvedBorder[], analysis: PhotoAnalysis): Ink {
  const { subjects, getSalience } = analysis;
  const blockedCells = createBlockedCells(analysis.colours.stride);
  blockAroundLines(blockedCells, borders);

  const solidMarks = subjects.flatMap((subject) =>
    subject.kind === 'person' ? drawPerson(subject) : drawAnimal(subject),
  );
  const featureLines = subjects.flatMap((subject) =>
    subject.kind === 'animal' ? drawAnimalMouth(subject, blockedCells) : [],
  );
  blockAroundLines(blockedCells, solidMarks.concat(featureLines));
  blockFaces(blockedCells, subjects);

  const detailLines = traceDetailLines(analysis.contours, blockedCells, getSalience);
  return { solidMarks, featureLines, detailLines };
}
