import { doBoundsOverlap } from '../../geometry/polygon';

import type { FlatPath, PathSection } from './flatPath';
import { isAnyPathNearBounds, isPointVisible, type Layer, type Surroundings } from './layer';
import { isWithinPage, PAGE_BOUNDS } from './page';
import { runClipper } from './runClipper';

function mayCrossOutline(path: FlatPath, { outlines, holes, bounds }: Layer): boolean {
  return (
    doBoundsOverlap(path.bounds, bounds) &&
    (isAnyPathNearBounds(outlines, path.bounds) || isAnyPathNearBounds(holes, path.bounds)) &&
    isAnyPathNearBounds([path], bounds)
  );
}

/**
 * Returns, in order, the sections of `paths` that are on the page, inside every container and behind no front layer.
 * Clipping is the slowest stage, so the clipper gets only the paths and shapes that may cross each other.
 */
export function clipPaths(paths: FlatPath[], surroundings: Surroundings): PathSection[] {
  const { containers, frontLayers } = surroundings;
  const nearbyLayers = containers.concat(frontLayers);
  const sections: PathSection[] = [];
  const crossingPaths: FlatPath[] = [];
  const crossedLayers = new Set<Layer>();

  paths
    .filter((path) => isAnyPathNearBounds([path], PAGE_BOUNDS))
    .forEach((path) => {
      const layers = nearbyLayers.filter((layer) => mayCrossOutline(path, layer));
      // A layer that the path does not cross hides all of it or none, so one point decides.
      if (
        !isPointVisible(
          path.samples[0],
          filterSurroundings(surroundings, (layer) => !layers.includes(layer)),
        )
      ) {
        return;
      }
      if (layers.length === 0 && isWithinPage(path.bounds)) {
        sections.push({ path, samples: path.samples });
      } else {
        crossingPaths.push(path);
        layers.forEach((layer) => crossedLayers.add(layer));
      }
    });

  if (crossingPaths.length === 0) {
    return sections;
  }
  return sections
    .concat(
      runClipper(
        crossingPaths,
        filterSurroundings(surroundings, (layer) => crossedLayers.has(layer)),
      ),
    )
    .sort((first, second) => paths.indexOf(first.path) - paths.indexOf(second.path));
}

function filterSurroundings(
  { containers, frontLayers }: Surroundings,
  isKept: (layer: Layer) => boolean,
): Surroundings {
  return { containers: containers.filter(isKept), frontLayers: frontLayers.filter(isKept) };
}
