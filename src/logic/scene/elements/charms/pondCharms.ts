import { addMirrorImage, createSymmetricShape } from '../../kit/paths';
import type { SceneElement } from '../../sceneElement';

// Each is centred on the origin and about 50 in radius.

export const dewdrop: SceneElement = {
  accessibilityLabel: 'Dewdrop',
  paletteSlot: 'sky',
  pathData: createSymmetricShape('M0 -56C-10 -30 -40 -10 -40 18C-40 42 -20 56 0 56'),
  detailPathData: 'M-23 16Q-23 36 -2 40',
};

export const windBell: SceneElement = {
  accessibilityLabel: 'Wind bell',
  linePathData: 'M0 0V40',
  parts: [
    { paletteSlot: 'ink', pathData: createSymmetricShape('M0 36C-9 46 -8 56 0 56') },
    {
      paletteSlot: 'gold',
      pathData: createSymmetricShape('M0 -46C-40 -46 -30 -2 -48 20Q-30 28 -16 18Q-8 24 0 24'),
      detailPathData: 'M-36 -2Q0 6 36 -2',
    },
  ],
};

export const lotusCharm: SceneElement = {
  accessibilityLabel: 'Little lotus',
  paletteSlot: 'rose',
  pathData: createSymmetricShape('M0 -48Q-16 -34 -22 -14Q-36 -24 -52 -24C-54 16 -36 44 0 44'),
  detailPathData: addMirrorImage('M-22 -14Q-28 12 -12 30'),
};
