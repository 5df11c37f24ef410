import { createRibbon } from '../../kit/alongPath';
import { addMirrorImage, createSymmetricShape } from '../../kit/paths';
import { placeElement, type SceneElement, type ScenePart } from '../../sceneElement';

const flower: ScenePart = {
  name: 'petal',
  paletteSlot: 'rose',
  parts: [
    { minDensity: 0.3, pathData: addMirrorImage('M4 0C6 -40 30 -66 62 -68C70 -36 50 -6 4 0Z') },
    { paletteSlot: 'cream', pathData: createSymmetricShape('M0 4C-34 -26 -32 -72 0 -102') },
    {
      pathData: addMirrorImage('M2 0C40 -28 96 -10 90 56C52 58 26 36 2 0Z'),
      detailPathData: addMirrorImage('M2 0Q26 0 42 8'),
    },
    { paletteSlot: 'coral', pathData: createSymmetricShape('M0 -4C-40 20 -40 62 0 92'), detailPathData: 'M0 -4V26' },
  ],
};

/** Stands on the origin, 430 tall, with 6 to 9 regions. Hide its foot. */
export const iris: SceneElement = {
  accessibilityLabel: 'Iris',
  linePathData: 'M0 0C-4 -100 0 -200 6 -300',
  parts: [
    { name: 'leaf', paletteSlot: 'pine', pathData: createRibbon('M-8 0C-24 -90 -44 -180 -100 -256', [26, 40, 32, 0]) },
    { name: 'leaf', paletteSlot: 'leaf', pathData: createRibbon('M8 0C24 -80 50 -160 112 -216', [26, 40, 32, 0]) },
    placeElement(flower, { x: 8, y: -330, rotation: 4 }),
  ],
};
