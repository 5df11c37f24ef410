import type { Point } from '../../../../types/geometry';
import type { SceneContext } from '../../composition';
import { createPebbles } from '../../elements/land/riverStones';
import { waterGlint } from '../../elements/water/stillWater';
import { omitForAreas } from '../../framing';
import { createShapeBelow } from '../../kit/contours';
import { createCircle } from '../../kit/shapes';
import { placeElement, type SceneElement, type ScenePart } from '../../sceneElement';

export const CLEAR_SKY: SceneElement = { accessibilityLabel: 'Sky', paletteSlot: 'sky', hasWeather: true };

/** A heap in the lower left corner, from back to front. `y` is measured from the bottom of the frame. */
const CORNER_PEBBLES = [
  { x: 44, y: -104, radiusX: 88, radiusY: 56, rotation: 8 },
  { x: 172, y: -70, radiusX: 70, radiusY: 50, rotation: 14, minDensity: 0.3 },
  { x: 366, y: -14, radiusX: 62, radiusY: 40, rotation: 6, minDensity: 0.5, isOptional: true },
  { x: 244, y: -20, radiusX: 84, radiusY: 50, rotation: -4 },
  { x: 84, y: -26, radiusX: 104, radiusY: 60, rotation: 4 },
];

export function createOpenWater(accessibilityLabel: string, horizonY: number): SceneElement {
  return {
    accessibilityLabel,
    paletteSlot: 'deep',
    pathData: createShapeBelow(horizonY),
    scatters: [{ elements: [waterGlint], count: 9, minScale: 0.7, maxScale: 1.1 }],
  };
}

/** Returns a sun streaked with haze, or nothing when the chest halo takes its position. */
export function createHazySun(context: SceneContext, { radius, ...centre }: Point & { radius: number }): ScenePart[] {
  const sun: SceneElement = {
    accessibilityLabel: 'Sun',
    paletteSlot: 'gold',
    pathData: createCircle({ radius: 100 }),
    detailPathData: 'M80 -60H44M87 -50H62M-100 10H-64M-98 20H-76M-87 50H-40M-80 60H-52M87 50H56M80 60H36',
  };
  return omitForAreas(context, ['chest'], [placeElement(sun, { ...centre, scale: radius / 100 })]);
}

/** Returns `parts`, drawn for the lower left corner of the frame, in that corner or mirrored into the other. */
export function placeInCorner({ frame }: SceneContext, side: 'left' | 'right', parts: ScenePart[]): ScenePart {
  return placeElement({ parts }, { x: frame[side], y: frame.bottom, isMirrored: side === 'right' });
}

export function createPebbleHeap({ random }: SceneContext): ScenePart {
  return createPebbles(random, CORNER_PEBBLES);
}
