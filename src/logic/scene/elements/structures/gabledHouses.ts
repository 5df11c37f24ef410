import { addMirrorImage, createSymmetricShape } from '../../kit/paths';
import { createDividers } from '../../kit/patterns';
import { createCircle } from '../../kit/shapes';
import type { SceneElement } from '../../sceneElement';

// Each stands on the origin and keeps its regions down to scale 0.9. Sink its foot behind a hill.

/** 130 wide and 200 tall, with 2 to 4 regions. */
export const timberedHouse: SceneElement = {
  accessibilityLabel: 'House',
  parts: [
    {
      name: 'wall',
      paletteSlot: 'cream',
      pathData: 'M-48 40V-110H48V40Z',
      solidPathData: addMirrorImage('M-32 -84H-18V-66H-32Z'),
      parts: [createDividers('M-17 40V-36A17 17 0 0 1 17 -36V40', 0.2)],
    },
    {
      name: 'gable',
      paletteSlot: 'coral',
      pathData: createSymmetricShape('M0 -204Q-24 -146 -64 -102H0'),
      parts: [createDividers('M0 -102V-204', 0.6), { detailPathData: addMirrorImage('M0 -150L-14 -160') }],
    },
  ],
};

/** 110 wide and 270 tall, with 2 or 3 regions. */
export const domedTower: SceneElement = {
  accessibilityLabel: 'Tower',
  parts: [
    {
      name: 'wall',
      paletteSlot: 'rose',
      pathData: 'M-42 40L-38 -170H38L42 40Z',
      solidPathData: [addMirrorImage('M-22 -54V-72A6 6 0 0 1 -10 -72V-54Z')],
      parts: [createDividers(createCircle({ y: -124, radius: 18 }), 0.2)],
    },
    {
      name: 'dome',
      paletteSlot: 'gold',
      pathData: createSymmetricShape('M0 -272C-6 -236 -52 -232 -52 -196Q-52 -176 -40 -164H0'),
      detailPathData: addMirrorImage('M-18 -164Q-32 -192 -18 -214'),
    },
  ],
};
