import { createSymmetricShape } from '../kit/paths';
import type { SceneElement } from '../sceneElement';

/** Hangs from the origin. 70 wide and 100 tall, with one region. */
export const campLantern: SceneElement = {
  accessibilityLabel: 'Lantern',
  parts: [
    {
      paletteSlot: 'gold',
      pathData: createSymmetricShape('M0 16H-14C-32 34 -32 62 -16 80H0'),
      solidPathData: 'M0 50Q10 66 0 70Q-10 66 0 50Z',
    },
    { paletteSlot: 'ink', pathData: ['M0 0Q8 12 19 16H-19Q-8 12 0 0Z', 'M-18 80H18V84H-18Z'] },
  ],
};
