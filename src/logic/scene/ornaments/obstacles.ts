import { sortBy } from 'es-toolkit';

import type { Bounds } from '../../geometry/polygon';
import { doesLayerTouchBounds, isAnyPathNearBounds, locateBounds, type Layer } from '../engine/layer';

/** Covering part of the subject counts as much as crossing this many other shapes. */
const SUBJECT_WEIGHT = 6;

/** Returns a weighted count of the visible shapes and lines in `bounds`: 0 in open sky, water or grass. */
export function countObstacles(bounds: Bounds, layers: Layer[]): number {
  let count = 0;
  for (let index = layers.length - 1; index >= 0; index--) {
    const layer = layers[index];
    if (!doesLayerTouchBounds(layer, bounds)) {
      continue;
    }
    const weight = layer.attributes.isSubject ? SUBJECT_WEIGHT : 1;
    if (locateBounds(bounds, layer) === 'inside') {
      // Only an open expanse has scatters. This layer hides all those behind it.
      const isOpen = layer.scatters.length > 0 && !isAnyPathNearBounds(layer.lines, bounds);
      return count + (isOpen ? 0 : weight) + countObstacles(bounds, layer.children);
    }
    count += weight;
  }
  return count;
}

/** Returns the first of the candidates with the fewest obstacles. */
export function findLeastObstructed<Candidate extends { obstacleCount: number }>(candidates: Candidate[]): Candidate {
  return candidates.reduce((best, candidate) => (candidate.obstacleCount < best.obstacleCount ? candidate : best));
}

/** Returns the candidates without obstacles, made up to `minCount` with the least obstructed of the others. */
export function selectUnobstructed<Candidate extends { obstacleCount: number }>(
  candidates: Candidate[],
  minCount: number,
): Candidate[] {
  return sortBy(candidates, ['obstacleCount']).filter(
    ({ obstacleCount }, rank) => obstacleCount === 0 || rank < minCount,
  );
}
