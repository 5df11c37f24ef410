import { chunk, groupBy, maxBy } from 'es-toolkit';

import { interpolatePoint } from '../../geometry/point';
import { getBounds, type Ring } from '../../geometry/polygon';
import { createCircle, getCellsInEllipse, getMeanRadius, scaleEllipse, type Ellipse } from '../ellipse';
import { convertFromFaceCoordinates, getEyeDistance } from '../faces/face';
import type { Animal, Subject } from '../faces/subjects';
import { getNearestCellIndex, type LabelGrid } from '../grid';
import { outlinePinkNose } from '../ink/drawAnimal';

import { getNodeAt, type RegionGraph, type RegionNode } from './regionGraph';

/** Includes the blurred rim of a dark spot, which would otherwise be outlined as a halo. */
const SPOT_MARGIN_SCALE = 1.25;
const IRIS_MARGIN_PUPIL_RADII = 2.8;
const FLAT_MUZZLE_NOSE_RADII = 2.6;
const SNOUT_NOSE_RADII = 1.4;
// In face coordinates.
const SNOUT_ROOTS_Y = [0.3, 1.05];
const BRIDGE = { y: 0.3, radius: 0.42 };

/** Returns the photo cells whose centres lie inside `ring`, which is in cells. */
export function getCellsInRing(ring: Ring, stride: number): number[] {
  const { top, bottom } = getBounds(ring);
  const cells: number[] = [];
  for (let row = Math.max(Math.ceil(top), 1); row <= Math.min(bottom + 1, stride - 2); row++) {
    const y = row - 0.5;
    const crossings = ring.flatMap((start, index) => {
      const end = ring[(index + 1) % ring.length];
      return start.y > y === end.y > y ? [] : start.x + ((end.x - start.x) * (y - start.y)) / (end.y - start.y);
    });
    crossings.sort((first, second) => first - second);
    for (const [left, right] of chunk(crossings, 2)) {
      for (let column = Math.max(Math.ceil(left + 0.5), 1); column <= right + 0.5 && column < stride - 1; column++) {
        cells.push(row * stride + column);
      }
    }
  }
  return cells;
}

/** Returns the cells under an animal's ink, where no border should run. A pupil already lies inside its iris. */
export function getInkedCells(subject: Subject, stride: number): number[] {
  if (subject.kind === 'person') {
    return [];
  }
  const eyes = subject.irises.length > 0 ? [] : subject.eyes;
  const spots = subject.nose?.isDark ? [...eyes, subject.nose] : eyes;
  return spots.flatMap((spot) => getCellsInEllipse(scaleEllipse(spot, SPOT_MARGIN_SCALE), stride));
}

/**
 * Returns the cells of each region whose shape is already known: a person's face, on which borders around highlights
 * would look like scars, or an animal's irises and pink nose.
 */
export function getFixedRegions(subjects: Subject[], stride: number): number[][] {
  const outlines = subjects.flatMap((subject) =>
    subject.kind === 'person' ? [subject.outline] : subject.irises.concat(outlinePinkNose(subject)),
  );
  return outlines.map((outline) => getCellsInRing(outline, stride));
}

/** Returns the node that covers most of each fixed region. */
export function findFixedNodes(graph: RegionGraph, subjects: Subject[]): RegionNode[] {
  return getFixedRegions(subjects, graph.stride).flatMap((cells) => {
    const largestPart = maxBy(Object.values(groupBy(cells, (index) => graph.labels[index])), (part) => part.length);
    return largestPart ? getNodeAt(graph, largestPart[0]) : [];
  });
}

/** A dog's nose may be on its silhouette, so its snout is covered only on the side towards the face. */
function getMuzzle({ face, nose }: Animal): Ellipse[] {
  if (!nose?.isDark) {
    return nose ? [createCircle(nose, FLAT_MUZZLE_NOSE_RADII * nose.radiusX)] : [];
  }
  return SNOUT_ROOTS_Y.map((y) =>
    createCircle(
      interpolatePoint(nose, convertFromFaceCoordinates(face, 0, y), 0.5),
      SNOUT_NOSE_RADII * getMeanRadius(nose),
    ),
  );
}

/** Returns the areas of an animal's face that are plain coat, so that no sliver or shadow crowds its features. */
function getMargins(animal: Animal): Ellipse[] {
  const { face, eyes, irises } = animal;
  const eyeMargins =
    irises.length > 0 ? eyes.map((pupil) => createCircle(pupil, IRIS_MARGIN_PUPIL_RADII * pupil.radiusY)) : [];
  const bridge = createCircle(convertFromFaceCoordinates(face, 0, BRIDGE.y), BRIDGE.radius * getEyeDistance(face));
  return [...eyeMargins, bridge, ...getMuzzle(animal)];
}

/** Gives each fixed region a label of its own. */
export function paintFixedRegions(
  { stride, labels: originalLabels, labelCount }: LabelGrid,
  subjects: Subject[],
): LabelGrid {
  const labels = originalLabels.slice();
  const paintCells = (cells: number[], label: number) =>
    cells.forEach((index) => {
      labels[index] = label;
    });

  for (const animal of subjects.filter((subject) => subject.kind === 'animal')) {
    const coatLabel = originalLabels[getNearestCellIndex(convertFromFaceCoordinates(animal.face, 0, 0), stride)];
    getMargins(animal).forEach((margin) => paintCells(getCellsInEllipse(margin, stride), coatLabel));
  }
  const regions = getFixedRegions(subjects, stride);
  regions.forEach((cells, regionIndex) => paintCells(cells, labelCount + regionIndex));
  return { stride, labels, labelCount: labelCount + regions.length };
}
