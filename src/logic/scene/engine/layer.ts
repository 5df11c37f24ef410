import type { PaletteSlot } from '../../../data/kindPalettes';
import type { Point } from '../../../types/geometry';
import {
  doBoundsOverlap,
  getBoundsCentre,
  isPointInBounds,
  isPointInRing,
  isPolylineNearBounds,
  type Bounds,
} from '../../geometry/polygon';
import type { Scatter, ScenePart } from '../sceneElement';

import type { FlatPath } from './flatPath';

/** What a layer inherits from the parts around it. */
export interface LayerAttributes {
  /** The nearest part with an `accessibilityLabel`. */
  element: ScenePart | null;
  partName: string | null;
  paletteSlot: PaletteSlot | 'ink';
  isSubject: boolean;
  /** The outermost optional part, whose layers are kept or left out together. */
  optionalPart: ScenePart | null;
}

/** A scene part in page coordinates. A layer without `outlines` hides nothing and has no children. */
export interface Layer {
  attributes: LayerAttributes;
  outlines: FlatPath[];
  holes: FlatPath[];
  lines: FlatPath[];
  details: FlatPath[];
  marks: FlatPath[];
  bounds: Bounds;
  scatters: Scatter[];
  children: Layer[];
}

/** What limits the visible area of a layer. */
export interface Surroundings {
  /** The layers that it is clipped to. */
  containers: Layer[];
  /** The layers in front of it that overlap its bounds. */
  frontLayers: Layer[];
}

export function getLayerName({ attributes }: Layer): string {
  return [attributes.element?.accessibilityLabel ?? 'Pattern', attributes.partName].filter(Boolean).join(', ');
}

function isPointInLayer(point: Point, layer: Layer): boolean {
  const containsPoint = (path: FlatPath) => isPointInBounds(point, path.bounds) && isPointInRing(point, path.samples);
  return layer.outlines.some(containsPoint) && !layer.holes.some(containsPoint);
}

export function isPointVisible(point: Point, { containers, frontLayers }: Surroundings): boolean {
  const containsPoint = (layer: Layer) => isPointInBounds(point, layer.bounds) && isPointInLayer(point, layer);
  return containers.every(containsPoint) && !frontLayers.some(containsPoint);
}

/** Returns the layer that is seen at `point`. */
export function findTopLayer(point: Point, layers: Layer[]): Layer | null {
  for (let index = layers.length - 1; index >= 0; index--) {
    const layer = layers[index];
    if (isPointInBounds(point, layer.bounds) && isPointInLayer(point, layer)) {
      return findTopLayer(point, layer.children) ?? layer;
    }
  }
  return null;
}

export function isAnyPathNearBounds(paths: FlatPath[], bounds: Bounds): boolean {
  return paths.some((path) => doBoundsOverlap(path.bounds, bounds) && isPolylineNearBounds(path.samples, bounds));
}

/** Tells whether `bounds` lies inside the shape of `layer`, outside it, or possibly across its edge. */
export function locateBounds(bounds: Bounds, layer: Layer): 'inside' | 'outside' | 'across' {
  if (!doBoundsOverlap(bounds, layer.bounds)) {
    return 'outside';
  }
  if (isAnyPathNearBounds(layer.outlines, bounds) || isAnyPathNearBounds(layer.holes, bounds)) {
    return 'across';
  }
  return isPointInLayer(getBoundsCentre(bounds), layer) ? 'inside' : 'outside';
}

/** Returns true if anything that `layer` draws may reach into `bounds`. */
export function doesLayerTouchBounds(layer: Layer, bounds: Bounds): boolean {
  if (!doBoundsOverlap(bounds, layer.bounds)) {
    return false;
  }
  return layer.outlines.length > 0
    ? locateBounds(bounds, layer) !== 'outside'
    : isAnyPathNearBounds(layer.lines.concat(layer.details, layer.marks), bounds);
}

/** Returns the surroundings of what is drawn on `layer`: its lines, its marks and its scattered elements. */
export function getInnerSurroundings(layer: Layer, { containers, frontLayers }: Surroundings): Surroundings {
  return {
    containers: layer.outlines.length > 0 ? containers.concat(layer) : containers,
    frontLayers: frontLayers.concat(layer.children),
  };
}

/** Lists every layer of the tree from back to front. */
export function listLayers(
  layers: Layer[],
  { containers, frontLayers }: Surroundings = { containers: [], frontLayers: [] },
): { layer: Layer; surroundings: Surroundings }[] {
  return layers.flatMap((layer, index) => {
    const overlappingLayers = layers
      .slice(index + 1)
      .concat(frontLayers)
      .filter((frontLayer) => doBoundsOverlap(frontLayer.bounds, layer.bounds));
    return [{ layer, surroundings: { containers, frontLayers: overlappingLayers } }].concat(
      listLayers(layer.children, { containers: containers.concat(layer), frontLayers: overlappingLayers }),
    );
  });
}
