import type { Random } from '../../../random';
import { createDots } from '../../kit/patterns';
import { createArc, createCircle } from '../../kit/shapes';
import { placeElement, type SceneElement, type ScenePart } from '../../sceneElement';

export const FULL_MOON_RADIUS = 200;

/** They follow the limb, because a few in the middle would read as a face. */
const CRATERS = [
  { x: 98, y: -84, radius: 42, minDensity: 0 },
  { x: 150, y: 6, radius: 23, minDensity: 0.2 },
  { x: 12, y: -146, radius: 25, minDensity: 0.2 },
  { x: -122, y: 62, radius: 32, minDensity: 0.3 },
  { x: -154, y: -18, radius: 19, minDensity: 0.5 },
  { x: -64, y: 134, radius: 21, minDensity: 0.6 },
  { x: -66, y: -140, radius: 19, minDensity: 0.8 },
  { x: 88, y: 2, radius: 12, minDensity: Infinity },
  { x: 16, y: -80, radius: 13, minDensity: Infinity },
];

const CRATER_DUST = createDots(
  [
    { x: 66, y: -156 },
    { x: 166, y: -50 },
    { x: 50, y: -30 },
    { x: -28, y: -98 },
    { x: 116, y: 46 },
    { x: 160, y: 58 },
    { x: -104, y: 4 },
    { x: -62, y: 80 },
    { x: -112, y: 124 },
    { x: -18, y: 160 },
  ],
  3.5,
);

const craterField: ScenePart = {
  solidPathData: CRATER_DUST,
  parts: CRATERS.flatMap(({ minDensity, ...crater }): ScenePart[] => [
    { maxDensity: minDensity, detailPathData: createArc({ ...crater, startAngle: 30, endAngle: 290 }) },
    { minDensity, name: 'crater', paletteSlot: 'cream', pathData: createCircle(crater) },
  ]),
};

/** Returns a full moon with craters, centred on the origin. It keeps its regions down to scale 0.85. */
export function createFullMoon(random: Random): SceneElement {
  return {
    accessibilityLabel: 'Moon',
    paletteSlot: 'gold',
    pathData: createCircle({ radius: FULL_MOON_RADIUS }),
    parts: [placeElement(craterField, { rotation: random.getNumber(-28, -12) })],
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
