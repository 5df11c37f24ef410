import { maxBy, range } from 'es-toolkit';

import { getPolarPoint } from '../../geometry/point';
import type { Cat } from '../faces/cat';
import { splitCellsByLabel, type LabelGrid } from '../grid';

import { getCellsInRing } from './faceRegions';

const EYE_AREA_IRIS_RADII = 1.7;
const MUZZLE_NOSE_RADII = 2.6;
const HULL_ANGLES = range(0, 360, 10);

/** Returns the cells in the convex hull of the eyes and the muzzle. */
export function getCatFaceCells({ face, irisRadius, nose }: Cat, stride: number): number[] {
  const eyes = [face.leftEye, face.rightEye].map((centre) => ({ centre, radius: EYE_AREA_IRIS_RADII * irisRadius }));
  const circles = [...eyes, { centre: nose, radius: MUZZLE_NOSE_RADII * nose.radiusX }];
  const hull = HULL_ANGLES.flatMap((angle) => {
    const direction = getPolarPoint({ x: 0, y: 0 }, angle, 1);
    const points = circles.map(({ centre, radius }) => getPolarPoint(centre, angle, radius));
    return maxBy(points, ({ x, y }) => x * direction.x + y * direction.y) ?? [];
  });
  return getCellsInRing(hull, stride);
}

/** Gives the face to the region that covers most of it, because outlined shading there looks like a scowl. */
export function flattenCatFace(grid: LabelGrid, cat: Cat): LabelGrid {
  const cells = getCatFaceCells(cat, grid.stride);
  const coatLabel = grid.labels[splitCellsByLabel(cells, grid.labels)[0][0]];
  const labels = grid.labels.slice();
  cells.forEach((index) => {
    labels[index] = coatLabel;
  });
  return { ...grid, labels };
}
