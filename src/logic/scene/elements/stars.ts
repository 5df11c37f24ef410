import { createCircle, createRosette, createStar } from '../kit/shapes';
import type { SceneElement } from '../sceneElement';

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

export const smallSun: SceneElement = {
  accessibilityLabel: 'Little sun',
  paletteSlot: 'gold',
  pathData: createRosette({ count: 10, innerRadius: 33, outerRadius: 52, petalShape: 'flame' }),
  detailPathData: 'M-20 4A20 20 0 0 1 4 -20',
};
