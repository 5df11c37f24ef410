import { addMirrorImage, createSymmetricShape } from '../kit/paths';
import { createDividers } from '../kit/patterns';
import type { SceneElement } from '../sceneElement';

/** Stands on the origin. 230 wide and 300 tall; keeps its regions down to scale 0.85. */
export const stoneLantern: SceneElement = {
  accessibilityLabel: 'Stone lantern',
  paletteSlot: 'cream',
  parts: [
    { name: 'legs', pathData: createSymmetricShape('M0 -96H-44C-70 -74 -82 -36 -86 0H-46C-42 -34 -26 -54 0 -54') },
    {
      name: 'light box',
      pathData: 'M-54 -200H54V-110H-54Z',
      parts: [{ name: 'light', paletteSlot: 'gold', pathData: 'M-22 -110V-146A22 22 0 0 1 22 -146V-110Z' }],
    },
    { name: 'shelf', paletteSlot: 'deep', pathData: createSymmetricShape('M0 -124H-80Q-80 -98 -60 -88H0') },
    {
      name: 'finial',
      paletteSlot: 'gold',
      pathData: createSymmetricShape('M0 -308C-6 -294 -24 -290 -24 -274Q-24 -258 -8 -250'),
    },
    {
      name: 'roof',
      paletteSlot: 'deep',
      pathData: createSymmetricShape('M0 -256H-22C-44 -226 -84 -208 -122 -216C-112 -192 -90 -186 -60 -186H0'),
      parts: [createDividers(addMirrorImage('M-10 -258Q-20 -212 -44 -184'), 0.5)],
    },
  ],
};
