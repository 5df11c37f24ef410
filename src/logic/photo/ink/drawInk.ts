import type { Subpath } from '../../geometry/pathData';
import type { PhotoAnalysis } from '../analysis/analysePhoto';
import { createCircle, getCellsInEllipse } from '../ellipse';
import { convertFromFaceCoordinates, getEyeDistance } from '../faces/face';
import type { Animal } from '../faces/subjects';
import type { CurvedBorder } from '../outlines/fitStroke';
import { getFixedRegions } from '../regions/subjectRegions';

import { blockAroundLines, blockCells, createBlockedCells } from './blockedCells';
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

export function drawInk(borders: CurvedBorder[], { colours, contours, subjects, getSalience }: PhotoAnalysis): Ink {
  const blockedCells = createBlockedCells(colours.stride);
  blockAroundLines(blockedCells, borders);

  const solidMarks = subjects.flatMap((subject) =>
    subject.kind === 'person' ? drawPerson(subject) : drawAnimal(subject),
  );
  const animals = subjects.filter((subject) => subject.kind === 'animal');
  const featureLines = animals.flatMap((animal) => drawAnimalMouth(animal, blockedCells));
  blockAroundLines(blockedCells, solidMarks.concat(featureLines));
  getFixedRegions(subjects, colours.stride)
    .concat(
      animals.filter(({ irises }) => irises.length === 0).map((animal) => getFeatureCells(animal, colours.stride)),
    )
    .forEach((cells) => blockCells(blockedCells, cells));

  return { solidMarks, featureLines, detailLines: traceDetailLines(contours, blockedCells, getSalience) };
}
