import { chunk } from 'es-toolkit';

import { getBounds, type Ring } from '../../geometry/polygon';
import { createCircle, getCellsInEllipse } from '../ellipse';
import type { Cat } from '../faces/cat';
import { convertFromFaceCoordinates, getEyeDistance } from '../faces/face';
import type { Person } from '../faces/people';
import { splitCellsByLabel, type LabelGrid } from '../grid';
import { outlineCatFeatures } from '../ink/drawCat';

import { getNodeAt, type RegionGraph, type RegionNode } from './regionGraph';

/** In face coordinates. */
const HEAD = { y: 0.1, radius: 1.9 };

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

/** Returns the cells of a face and its hair, where spots would clash with the drawn features. */
export function getHeadCells({ face }: Person, stride: number): number[] {
  const centre = convertFromFaceCoordinates(face, 0, HEAD.y);
  return getCellsInEllipse(createCircle(centre, HEAD.radius * getEyeDistance(face)), stride);
}

/** Returns the outline of each region whose shape is already known: a person's face, or a cat's irises and nose. */
export function getFaceOutlines({ people, cat }: { people: Person[]; cat: Cat | null }): Ring[] {
  const outlines = people.map(({ outline }) => outline);
  return cat ? outlines.concat(outlineCatFeatures(cat)) : outlines;
}

/** Returns the node that covers most of each outline. */
export function findFaceNodes(graph: RegionGraph, outlines: Ring[]): RegionNode[] {
  return outlines.flatMap((outline) => {
    const largestPart = splitCellsByLabel(getCellsInRing(outline, graph.stride), graph.labels).at(0);
    return largestPart ? getNodeAt(graph, largestPart[0]) : [];
  });
}

/** Gives each outline one label of its own, because borders around highlights on a face would look like scars. */
export function paintFaceRegions({ stride, labels, labelCount }: LabelGrid, outlines: Ring[]): LabelGrid {
  const paintedLabels = labels.slice();
  outlines.forEach((outline, outlineIndex) => {
    for (const index of getCellsInRing(outline, stride)) {
      paintedLabels[index] = labelCount + outlineIndex;
    }
  });
  return { stride, labels: paintedLabels, labelCount: labelCount + outlines.length };
}
