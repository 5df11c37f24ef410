import { createLine } from '../../kit/paths';
import { createDots } from '../../kit/patterns';
import { createCircle, createStar } from '../../kit/shapes';
import type { SceneElement } from '../../sceneElement';

// All are centred on the origin. Those with a region are about 48 in radius.

export const star: SceneElement = {
  accessibilityLabel: 'Star',
  paletteSlot: 'gold',
  pathData: createStar({ count: 5, innerRadius: 22, outerRadius: 46 }),
};

export const compassStar: SceneElement = {
  accessibilityLabel: 'Star',
  paletteSlot: 'cream',
  pathData: 'M0 -54L9 -21L27 -27L21 -9L48 0L21 9L27 27L9 21L0 54L-9 21L-27 27L-21 9L-48 0L-21 -9L-27 -27L-9 -21Z',
};

export const sparkle: SceneElement = {
  accessibilityLabel: 'Sparkle',
  paletteSlot: 'gold',
  pathData: 'M0 -54Q8 -10 42 0Q8 10 0 54Q-8 10 -42 0Q-8 -10 0 -54Z',
};

export const smallCrescent: SceneElement = {
  accessibilityLabel: 'Little moon',
  paletteSlot: 'cream',
  pathData: 'M8 -45A46 46 0 1 0 42 19A37 37 0 0 1 8 -45Z',
};

/** A solid mark, 14 in radius. */
export const twinkle: SceneElement = {
  accessibilityLabel: 'Twinkle',
  solidPathData: 'M0 -15Q2 -2 12 0Q2 2 0 15Q-2 2 -12 0Q-2 -2 0 -15Z',
};

/** A solid mark, 4 in radius. */
export const speck: SceneElement = {
  accessibilityLabel: 'Speck',
  solidPathData: createCircle({ radius: 4 }),
};

const PLOUGH_STARS = [
  { x: -78, y: -14 },
  { x: -44, y: -28 },
  { x: -14, y: -14 },
  { x: 18, y: -4 },
  { x: 30, y: 30 },
  { x: 72, y: 28 },
  { x: 80, y: -12 },
];

/** Centred on the origin, 170 wide, with no region. */
export const constellation: SceneElement = {
  accessibilityLabel: 'Constellation',
  solidPathData: createDots(PLOUGH_STARS, 5),
  detailPathData: PLOUGH_STARS.slice(1).map((end, index) => createLine(PLOUGH_STARS[index], end)),
};
