import { addMirrorImage, createSymmetricShape, placePath } from '../../kit/paths';
import { createDots, getRadialPlacements } from '../../kit/patterns';
import { createRosette } from '../../kit/shapes';
import type { SceneElement } from '../../sceneElement';

// These are centred on the origin and about 50 in radius.

const HEART_SHAPE = createSymmetricShape('M0 46C-22 26 -52 6 -52 -20C-52 -50 -14 -56 0 -28');

export const stitchedHeart: SceneElement = {
  accessibilityLabel: 'Heart',
  paletteSlot: 'coral',
  pathData: HEART_SHAPE,
  detailPathData: addMirrorImage('M-20 -29Q-30 -33 -35 -25M-35 -11L-30 -2M-20 9L-11 17'),
};

export const biscuit: SceneElement = {
  accessibilityLabel: 'Biscuit',
  paletteSlot: 'gold',
  pathData: createRosette({ count: 12, innerRadius: 43, outerRadius: 50 }),
  solidPathData: createDots(getRadialPlacements({ count: 6, radius: 26 }), 3.5),
};

export const jamBiscuit: SceneElement = {
  accessibilityLabel: 'Biscuit',
  paletteSlot: 'gold',
  pathData: createRosette({ count: 12, innerRadius: 56, outerRadius: 64 }),
  parts: [{ name: 'jam', paletteSlot: 'coral', pathData: placePath(HEART_SHAPE, { y: 2, scale: 0.54 }) }],
};

export const mitten: SceneElement = {
  accessibilityLabel: 'Mitten',
  parts: [
    {
      paletteSlot: 'coral',
      pathData: 'M-25 -14C-36 20 -38 68 -2 68C20 68 28 52 29 36C50 44 62 22 25 -14Z',
      detailPathData: 'M-20 40L-11 48L-2 40L7 48L15 40',
    },
    { name: 'cuff', paletteSlot: 'cream', pathData: 'M-24 -44H24Q32 -44 32 -25T24 -6H-24Q-32 -6 -32 -25T-24 -44Z' },
  ],
};
