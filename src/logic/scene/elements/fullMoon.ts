import type { Random } from '../../random';
import { createDots, getRadialPlacements } from '../kit/patterns';
import { createArc, createCircle } from '../kit/shapes';
import type { SceneElement, ScenePart } from '../sceneElement';

import { createLaceTrim } from './laceTrim';

export const FULL_MOON_RADIUS = 200;

/** They crowd one limb, because a few in the middle would read as a face. */
const CRATERS = [
  { x: 112, y: -76, radius: 36, minDensity: 0 },
  { x: 156, y: -2, radius: 21, minDensity: 0.3 },
  { x: 40, y: -120, radius: 20, minDensity: 0.6 },
  { x: 98, y: -6, radius: 12, minDensity: Infinity },
  { x: 132, y: 56, radius: 16, minDensity: Infinity },
  { x: 46, y: -64, radius: 10, minDensity: Infinity },
];

const CRATER_DUST = createDots(
  [
    { x: -6, y: -116 },
    { x: 8, y: -84 },
    { x: 62, y: -28 },
    { x: -28, y: -94 },
    { x: 92, y: 34 },
    { x: 94, y: 76 },
    { x: 170, y: 44 },
  ],
  3.5,
);

const craterField: ScenePart = {
  solidPathData: CRATER_DUST,
  parts: CRATERS.flatMap(({ minDensity, ...crater }) => [
    { maxDensity: minDensity, detailPathData: createArc({ ...crater, startAngle: 30, endAngle: 290 }) },
    { minDensity, name: 'crater', pathData: createCircle(crater) },
  ]),
};

const laceRim: ScenePart[] = [
  { solidPathData: createDots(getRadialPlacements({ count: 9, radius: 180, startAngle: 140, endAngle: 220 })) },
  createLaceTrim({ x: 38, radius: 172, startAngle: 122, endAngle: 238, count: 7 }),
];

const beadedRim: ScenePart[] = getRadialPlacements({
  x: 22,
  count: 7,
  radius: 179,
  startAngle: 127,
  endAngle: 233,
}).map(({ x, y }) => ({
  parts: [
    { maxDensity: 0.35, solidPathData: createCircle({ x, y, radius: 7 }) },
    { minDensity: 0.35, name: 'bead', pathData: createCircle({ x, y, radius: 22 - Math.abs(y) / 28 }) },
  ],
}));

/** Returns a full moon with a patterned rim, centred on the origin. It keeps its regions down to scale 0.85. */
export function createFullMoon(random: Random): SceneElement {
  return {
    accessibilityLabel: 'Moon',
    paletteSlot: 'gold',
    pathData: createCircle({ radius: FULL_MOON_RADIUS }),
    parts: [
      ...random.pickItem([laceRim, beadedRim]),
      { paletteSlot: 'cream', pathData: createCircle({ x: 50, radius: 164 }), parts: [craterField] },
    ],
  };
}

/** Of one region, so that something intricate stands out against it. Centred on the origin. */
export const plainFullMoon: SceneElement = {
  accessibilityLabel: 'Moon',
  paletteSlot: 'gold',
  pathData: createCircle({ radius: FULL_MOON_RADIUS }),
  detailPathData: [
    { x: 122, y: -76, radius: 22 },
    { x: 158, y: -20, radius: 12 },
    { x: -156, y: -28, radius: 15 },
  ].map((crater) => createArc({ ...crater, startAngle: 20, endAngle: 300 })),
  solidPathData: createDots(
    [
      { x: 104, y: -124 },
      { x: 122, y: -117 },
      { x: 163, y: 17 },
      { x: -166, y: 10 },
      { x: -153, y: 26 },
    ],
    2.8,
  ),
};
