import { createCircle } from '../../kit/shapes';
import type { SceneElement } from '../../sceneElement';

// All are centred on the origin and about 50 in radius.

export const cloudCharm: SceneElement = {
  accessibilityLabel: 'Little cloud',
  paletteSlot: 'cream',
  pathData: 'M-32 22C-62 22 -62 -18 -30 -16C-28 -54 28 -54 30 -16C62 -18 62 22 32 22Q18 36 0 25Q-18 36 -32 22Z',
  detailPathData: 'M30 -16C30 0 18 6 10 0',
};

export const birdCharm: SceneElement = {
  accessibilityLabel: 'Little bird',
  paletteSlot: 'coral',
  pathData:
    'M58 -6L46 -12C40 -28 22 -26 16 -12C14 -34 0 -50 -28 -56C-28 -36 -22 -16 -14 -2Q-34 4 -56 -4Q-52 10 -42 16Q-48 22 -50 34Q-34 26 -20 28C14 42 44 28 47 2Z',
  solidPathData: createCircle({ x: 32, y: -6, radius: 3.2 }),
};
