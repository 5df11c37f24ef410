import { addMirrorImage, createSymmetricShape } from '../../kit/paths';
import type { SceneElement } from '../../sceneElement';

/** Centred on the origin, 52 in radius, with 2 regions. */
export const lunaMoth: SceneElement = {
  accessibilityLabel: 'Moth',
  paletteSlot: 'leaf',
  linePathData: 'M0 -42V-20',
  parts: [
    {
      name: 'wing',
      pathData: createSymmetricShape(
        'M0 -20C-16 -36 -42 -40 -58 -32C-56 -12 -48 0 -36 6C-40 24 -26 36 -30 58C-14 44 -6 30 0 14',
      ),
      detailPathData: addMirrorImage('M-36 6L-18 6'),
    },
    { paletteSlot: 'ink', pathData: createSymmetricShape('M0 -26Q-6 -10 0 20') },
  ],
};
