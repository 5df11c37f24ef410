import { createCircle } from '../kit/shapes';
import type { SceneElement } from '../sceneElement';

/** Glides to the right, centred on the origin. 200 wide, with 1 region. */
export const glidingGull: SceneElement = {
  accessibilityLabel: 'Gull',
  paletteSlot: 'cream',
  pathData:
    'M70 16L52 9Q42 -2 26 4C30 -20 60 -26 96 -52C66 -48 40 -48 22 -38Q6 -26 2 -6C-4 -26 -14 -42 -30 -46C-52 -50 -80 -44 -108 -40C-70 -28 -30 -24 -26 14Q-44 22 -66 22L-58 42C-20 34 24 48 52 22Z',
  solidPathData: createCircle({ x: 40, y: 15, radius: 2.8 }),
};
