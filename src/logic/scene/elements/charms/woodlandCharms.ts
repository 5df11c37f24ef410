import { addMirrorImage, createSymmetricShape } from '../../kit/paths';
import type { SceneElement } from '../../sceneElement';

// Each is centred on the origin and about 50 in radius.

export const acorn: SceneElement = {
  accessibilityLabel: 'Acorn',
  linePathData: 'M0 -40V-56',
  parts: [
    {
      name: 'nut',
      paletteSlot: 'gold',
      pathData: createSymmetricShape('M0 -20H-31C-42 20 -26 44 0 58'),
      detailPathData: 'M21 8Q20 22 13 32',
    },
    {
      name: 'cup',
      paletteSlot: 'coral',
      pathData: 'M-43 -8C-44 -58 44 -58 43 -8Q34 4 22 -5Q11 7 0 -3Q-11 7 -22 -5Q-34 4 -43 -8Z',
      detailPathData: addMirrorImage('M22 -5Q24 -18 19 -29'),
    },
  ],
};

export const carvedHeart: SceneElement = {
  accessibilityLabel: 'Heart',
  paletteSlot: 'rose',
  pathData: createSymmetricShape('M0 -41C-14 -68 -56 -60 -53 -22C-50 8 -16 22 0 48'),
  detailPathData: addMirrorImage('M-22 -40C-38 -42 -42 -24 -32 -10'),
};
