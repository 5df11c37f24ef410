import { repeatPath } from '../../kit/paths';
import { createRays, getRadialPlacements } from '../../kit/patterns';
import { createArc } from '../../kit/shapes';
import { placeElement, type SceneElement } from '../../sceneElement';

import { billowCloud, scrollCloud } from './clouds';
import { sparkle, twinkle } from './stars';

// All are centred on the origin.

export const raindrop: SceneElement = {
  accessibilityLabel: 'Raindrop',
  paletteSlot: 'sky',
  pathData: 'M0 -42C8 -22 26 -6 26 14C26 48 -26 48 -26 14C-26 -6 -8 -22 0 -42Z',
};

export const rainStreaks: SceneElement = {
  accessibilityLabel: 'Rain',
  detailPathData: 'M-4 -22L-10 4M12 -6L6 20',
};

export const rainCloud: SceneElement = {
  accessibilityLabel: 'Rain cloud',
  parts: [placeElement({ ...billowCloud, accessibilityLabel: 'Rain cloud' }, { y: -26 })],
  detailPathData: repeatPath('M0 0L-7 28', [
    ...[-76, -26, 24, 74].map((x) => ({ x, y: 28 })),
    ...[-58, -8, 42].map((x) => ({ x, y: 58 })),
  ]),
};

export const snowflake: SceneElement = {
  accessibilityLabel: 'Snowflake',
  paletteSlot: 'cream',
  parts: [{ pathData: 'M0 -21L18 -10.5V10.5L0 21L-18 10.5V-10.5Z' }],
  detailPathData: repeatPath('M0 0V-36M-11 -28L0 -17L11 -28', getRadialPlacements({ count: 6, radius: 21 })),
};

export const snowSpeck: SceneElement = {
  accessibilityLabel: 'Snow',
  detailPathData: createRays({ count: 6, innerRadius: 8, outerRadius: 15 }),
};

export const windCurl: SceneElement = {
  accessibilityLabel: 'Breeze',
  detailPathData: 'M-66 4C-36 -6 -6 10 28 4C58 -2 54 -36 32 -34C18 -32 18 -16 30 -15M-44 22C-16 16 10 28 46 21',
};

export const windCloud: SceneElement = {
  accessibilityLabel: 'Cloud',
  parts: [placeElement(scrollCloud, { y: -16 })],
  detailPathData: 'M-120 44C-70 58 -20 50 24 46C62 42 70 74 50 78C40 80 34 70 42 64M-76 70Q-36 74 4 67',
};

export const glimmer: SceneElement = {
  accessibilityLabel: 'Glimmer',
  parts: [sparkle, placeElement(twinkle, { x: 36, y: -38 }), placeElement(twinkle, { x: -34, y: 36, scale: 0.8 })],
};

export const dandelionSeed: SceneElement = {
  accessibilityLabel: 'Dandelion seed',
  detailPathData: [
    'M0 2Q0 16 -5 26',
    createRays({ count: 5, innerRadius: 12, outerRadius: 24, startAngle: -170, endAngle: -10 }),
  ],
};

const rainbowPuff: SceneElement = {
  accessibilityLabel: 'Cloud',
  paletteSlot: 'cream',
  pathData: 'M-42 24C-70 24 -70 -12 -42 -12C-38 -38 -4 -40 6 -20C20 -34 46 -26 44 -8C70 -8 68 24 44 24Z',
};

/** 290 wide, with 4 regions down to scale 0.7. */
export const rainbow: SceneElement = {
  accessibilityLabel: 'Rainbow',
  parts: [
    {
      paletteSlot: 'rose',
      pathData: 'M-122 44A122 122 0 0 1 122 44H44A44 44 0 0 0 -44 44Z',
      linePathData: createArc({ y: 44, radius: 83, startAngle: 175, endAngle: 365 }),
    },
    placeElement(rainbowPuff, { x: -84, y: 48 }),
    placeElement(rainbowPuff, { x: 84, y: 48, isMirrored: true }),
  ],
};
