import { addMirrorImage, createSymmetricShape, joinIntoShape, repeatPath } from '../../kit/paths';
import { createDots, getRadialPlacements } from '../../kit/patterns';
import type { SceneElement } from '../../sceneElement';

// The shells and the starfish are centred on the origin and about 50 in radius.

export const scallopShell: SceneElement = {
  accessibilityLabel: 'Scallop shell',
  paletteSlot: 'rose',
  pathData: createSymmetricShape('M0 -44H-22L-18 -28L-48 -4Q-60 14 -44 22Q-42 42 -24 39Q-14 54 0 45'),
  detailPathData: ['M0 45V14', addMirrorImage('M-44 22L-22 0M-24 39L-12 11')],
};

export const starfish: SceneElement = {
  accessibilityLabel: 'Starfish',
  paletteSlot: 'coral',
  pathData: joinIntoShape(
    repeatPath(
      'M-14.695 -20.225C-8 -25 -8 -42 -4 -54Q0 -62 4 -54C8 -42 8 -25 14.695 -20.225',
      getRadialPlacements({ count: 5, radius: 0 }),
    ),
  ),
  solidPathData: createDots(getRadialPlacements({ count: 5, radius: 23 }), 3),
};

export const snailShell: SceneElement = {
  accessibilityLabel: 'Sea snail shell',
  paletteSlot: 'gold',
  pathData: 'M52 26C58 -16 30 -44 -4 -44C-32 -44 -50 -22 -50 2C-50 26 -28 42 -2 36C10 52 42 48 52 26Z',
  detailPathData:
    'M-2 36C20 26 20 -14 -8 -16C-28 -16 -32 10 -16 13Q-7 13 -7 4M26 -35L18 -24M-4 -44V-31M-34 -32L-27 -24',
};

/** Points up from the origin, 135 long. */
export const kelpBlade: SceneElement = {
  accessibilityLabel: 'Kelp',
  paletteSlot: 'pine',
  pathData: 'M0 0C-16 -18 -40 -40 -30 -74C-22 -102 4 -108 -2 -142C30 -122 36 -98 30 -72C26 -52 32 -26 0 0Z',
  detailPathData: 'M0 0C3 -22 -8 -38 -5 -60',
};
