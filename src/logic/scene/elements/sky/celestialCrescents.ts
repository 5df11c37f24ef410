import { createDividers, createDots, createRays, getRadialPlacements } from '../../kit/patterns';
import { createArc, createCircle } from '../../kit/shapes';
import { placeElement, type SceneElement } from '../../sceneElement';

import { createLaceTrim } from './laceTrim';
import { compassStar, sparkle, twinkle } from './stars';

// Each is centred on the origin and open to the right.

export const CRESCENT_RADIUS = 240;

const OUTER_LIMB = 'M165 174A240 240 0 1 1 165 -174';
const PLAIN_OUTLINE = `${OUTER_LIMB}A186 186 0 1 0 165 174Z`;

/** A sleeping face in profile. It keeps its regions down to scale 0.95. */
export const sleepingCrescent: SceneElement = {
  accessibilityLabel: 'Moon',
  name: 'rim',
  paletteSlot: 'rose',
  pathData:
    `${OUTER_LIMB}C80 -204 -14 -160 -32 -84C-35 -70 -44 -56 -42 -42C-38 -20 -22 0 -10 18C-5 30 -20 35 -32 38` +
    'Q-30 50 -20 58Q-22 65 -30 68Q-18 70 -18 78Q-18 85 -24 89C-16 160 80 204 165 174Z',
  parts: [
    { solidPathData: createDots(getRadialPlacements({ count: 9, radius: 220, startAngle: 125, endAngle: 235 }), 3.5) },
    createLaceTrim({ x: 44, radius: 228, startAngle: 120, endAngle: 240, count: 10 }),
    {
      name: 'face',
      paletteSlot: 'gold',
      pathData: createCircle({ x: 52, radius: 214 }),
      solidPathData: 'M-122 -30Q-96 -8 -66 -26C-80 2 -110 0 -122 -30Z',
      detailPathData: [
        'M-124 -58Q-96 -78 -64 -60',
        'M-30 68Q-48 70 -62 58',
        'M-114 -4L-120 6M-97 3L-99 15M-80 0L-76 11',
      ],
    },
  ],
};

/** Set with stars. It keeps its regions down to scale 0.95. */
export const starryCrescent: SceneElement = {
  accessibilityLabel: 'Moon',
  paletteSlot: 'gold',
  pathData: PLAIN_OUTLINE,
  parts: [
    createDividers(createRays({ count: 11, innerRadius: 196, outerRadius: 246, startAngle: 108, endAngle: 252 }), 0.35),
    {
      pathData: createCircle({ radius: 202 }),
      parts: [
        placeElement(compassStar, { x: -144, scale: 0.86 }),
        ...[-1, 1].flatMap((side) => [
          placeElement(sparkle, { x: -118, y: side * 92, scale: 0.68, rotation: side * -30 }),
          placeElement(twinkle, { x: -62, y: side * 152 }),
        ]),
      ],
    },
  ],
};

/** Has one region, so it suits any scale from 0.45. */
export const filigreeCrescent: SceneElement = {
  accessibilityLabel: 'Moon',
  paletteSlot: 'gold',
  pathData: PLAIN_OUTLINE,
  solidPathData: createDots(getRadialPlacements({ count: 11, radius: 208, startAngle: 100, endAngle: 260 }), 7),
  detailPathData: [createArc({ x: 70, radius: 186, startAngle: 126, endAngle: 234 })],
};
