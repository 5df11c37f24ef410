import { maxBy, memoize } from 'es-toolkit';

import type { Point } from '../../../types/geometry';
import { getDistance, interpolateNumber } from '../../geometry/point';
import {
  convertBoundsToRing,
  expandBounds,
  getBounds,
  getCombinedBounds,
  type Bounds,
  type Ring,
} from '../../geometry/polygon';
import { createTransform, type Placement } from '../../geometry/transform';
import type { Random } from '../../random';
import { placeElement, type Scatter, type SceneElement } from '../sceneElement';

import {
  doesLayerTouchBounds,
  getInnerSurroundings,
  listLayers,
  locateBounds,
  type Layer,
  type Surroundings,
} from './layer';
import type { LayerBuilder } from './LayerBuilder';
import { PAGE_BOUNDS } from './page';

const DEFAULT_CLEARANCE = 14;
/** In page units. A copy that left the page by less would seem to graze its edge. */
const MIN_OVERHANG = 50;
const MAX_ATTEMPT_COUNT = 60;
/** After this many copies have found no room, the part is taken to be full. */
const MAX_MISS_COUNT = 2;
/** Of this many free positions, the furthest from earlier copies wins, which spreads the copies evenly. */
const CANDIDATE_COUNT = 3;

interface Search {
  scatter: Scatter;
  /** The corners of the element's bounds, in its own coordinates. */
  corners: Ring;
  area: Bounds;
  surroundings: Surroundings;
}

function getBoundsArea({ left, top, right, bottom }: Bounds): number {
  return (right - left) * (bottom - top);
}

function isOnPage({ left, top, right, bottom }: Bounds, { canLeavePage = false }: Scatter): boolean {
  const overhang = Math.max(PAGE_BOUNDS.left - left, right - PAGE_BOUNDS.right);
  const fitsSideways = overhang <= 0 || (canLeavePage && overhang >= MIN_OVERHANG);
  return fitsSideways && top >= PAGE_BOUNDS.top && bottom <= PAGE_BOUNDS.bottom;
}

function isFullyVisible(bounds: Bounds, { containers, frontLayers }: Surroundings): boolean {
  return (
    !frontLayers.some((layer) => doesLayerTouchBounds(layer, bounds)) &&
    containers.every((container) => locateBounds(bounds, container) === 'inside')
  );
}

function findFreePlacements({ scatter, corners, area, surroundings }: Search, random: Random): (Placement & Point)[] {
  const { minScale = 1, maxScale = Math.max(1, minScale), maxRotation = 0, clearance = DEFAULT_CLEARANCE } = scatter;
  const preferredScale = random.getNumber(minScale, maxScale);
  const rotation = random.getNumber(-maxRotation, maxRotation);
  const extent = getBounds(corners.map(createTransform({ rotation })));

  const placements: (Placement & Point)[] = [];
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT && placements.length < CANDIDATE_COUNT; attempt++) {
    const x = random.getNumber(Math.max(area.left, PAGE_BOUNDS.left), Math.min(area.right, PAGE_BOUNDS.right));
    const y = random.getNumber(Math.max(area.top, PAGE_BOUNDS.top), Math.min(area.bottom, PAGE_BOUNDS.bottom));
    // The copy shrinks as attempts fail, so that a crowded page still gets a small one.
    const scale = interpolateNumber(preferredScale, minScale, Math.min(1, (2 * attempt) / MAX_ATTEMPT_COUNT));
    const bounds = expandBounds(
      {
        left: x + extent.left * scale,
        top: y + extent.top * scale,
        right: x + extent.right * scale,
        bottom: y + extent.bottom * scale,
      },
      clearance,
    );
    if (isOnPage(bounds, scatter) && isFullyVisible(bounds, surroundings)) {
      placements.push({ x, y, scale, rotation });
    }
  }
  return placements;
}

/** Carries out the `scatters` of every layer, adding the copies to that layer's children. */
export function scatterElements(layers: Layer[], builder: LayerBuilder, random: Random): void {
  const getCorners = memoize((element: SceneElement) =>
    convertBoundsToRing(getCombinedBounds(builder.buildLayers([element]))),
  );
  const usedPoints: Point[] = [];
  const getIsolation = (point: Point) => Math.min(...usedPoints.map((usedPoint) => getDistance(point, usedPoint)));

  for (const { layer, surroundings } of listLayers(layers).filter((entry) => entry.layer.scatters.length > 0)) {
    // Most positions are refused by a large layer, so those are tested first.
    surroundings.frontLayers.sort((first, second) => getBoundsArea(second.bounds) - getBoundsArea(first.bounds));
    for (const scatter of layer.scatters) {
      let missCount = 0;
      for (let index = 0; index < scatter.count && missCount < MAX_MISS_COUNT; index++) {
        const element = scatter.elements[index % scatter.elements.length];
        const search = {
          scatter,
          corners: getCorners(element),
          area: scatter.area ?? layer.bounds,
          surroundings: getInnerSurroundings(layer, surroundings),
        };
        const placement = maxBy(findFreePlacements(search, random), getIsolation);
        if (placement) {
          usedPoints.push(placement);
          layer.children.push(...builder.buildLayers([placeElement(element, placement)]));
        } else {
          missCount++;
        }
      }
    }
  }
}
