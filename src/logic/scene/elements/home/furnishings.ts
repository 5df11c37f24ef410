import { createDashes, createScallops, getPointsAlong } from '../../kit/alongPath';
import { addMirrorImage, createSymmetricShape, joinIntoShape, placePath, repeatPath } from '../../kit/paths';
import { createDividers } from '../../kit/patterns';
import { createCircle, createEllipse, createRectangle, createRosette } from '../../kit/shapes';
import type { SceneElement } from '../../sceneElement';

import { FLOWER_STITCH } from './knitStitches';

/** Stands on the origin. 200 wide and 250 tall, with 2 regions. */
export const pedestalTable: SceneElement = {
  accessibilityLabel: 'Table',
  paletteSlot: 'gold',
  parts: [
    {
      name: 'pedestal',
      pathData: createSymmetricShape(
        'M0 -30C-30 -30 -36 4 -76 0V-16C-46 -20 -50 -60 -13 -72C-10 -92 -30 -102 -28 -128C-26 -160 -6 -180 -22 -226',
      ),
    },
    { name: 'top', pathData: createRectangle({ left: -100, top: -250, right: 100, bottom: -215, cornerRadius: 16 }) },
  ],
};

/** Stands on the origin. 210 wide and 680 tall, with 2 regions, or 6 from density 0.5. */
export const floorLamp: SceneElement = {
  accessibilityLabel: 'Lamp',
  paletteSlot: 'gold',
  parts: [
    {
      paletteSlot: 'ink',
      pathData: ['M-2 -680H2V-20H-2Z', createCircle({ y: -682, radius: 8 }), createCircle({ y: -470, radius: 9 })],
    },
    { name: 'base', pathData: createSymmetricShape('M0 0H-58C-56 -30 -20 -26 -8 -52') },
    {
      name: 'shade',
      pathData: joinIntoShape(
        'M105 -536C70 -570 52 -620 46 -670H-46C-52 -620 -70 -570 -105 -536',
        createScallops('M-105 -536Q0 -516 105 -536', { width: 42, height: -14 }),
      ),
      parts: [createDividers(addMirrorImage('M-21 -526Q-12 -600 -9 -672M-63 -529Q-36 -590 -28 -672'), 0.5)],
    },
  ],
};

/** Centred on the origin. 220 square, with one region. */
export const cushion: SceneElement = {
  accessibilityLabel: 'Cushion',
  paletteSlot: 'rose',
  pathData: createSymmetricShape(
    'M0 -102C-50 -102 -80 -98 -112 -112C-100 -76 -108 -40 -108 0C-108 40 -100 76 -112 112C-80 98 -50 102 0 102',
  ),
  detailPathData: addMirrorImage('M-92 -90L-70 -68M-92 90L-70 68'),
};

/** Centred on the origin. 176 wide and 220 tall, with 2 regions. */
export const pressedFlowerPicture: SceneElement = {
  accessibilityLabel: 'Picture',
  paletteSlot: 'gold',
  parts: [
    {
      name: 'frame',
      pathData: placePath(createRosette({ count: 16, innerRadius: 80, outerRadius: 88 }), { scaleY: 1.25 }),
    },
    {
      paletteSlot: 'cream',
      pathData: createEllipse({ radiusX: 50, radiusY: 70 }),
      solidPathData: [
        placePath(FLOWER_STITCH, { y: -28, scale: 1.3 }),
        addMirrorImage('M-9 26Q-28 24 -32 4Q-12 6 -9 26Z'),
      ],
      detailPathData: 'M0 -4V30',
    },
  ],
};

/** Centred on the origin. 620 wide and 230 deep, with 2 regions. */
export const braidedRug: SceneElement = {
  accessibilityLabel: 'Rug',
  paletteSlot: 'rose',
  pathData: createEllipse({ radiusX: 310, radiusY: 115 }),
  detailPathData: repeatPath(
    'M-9 22C-16 0 16 0 9 -22',
    getPointsAlong(createEllipse({ radiusX: 278, radiusY: 91 }), { spacing: 32 }),
  ),
  parts: [
    {
      name: 'centre',
      paletteSlot: 'cream',
      pathData: createEllipse({ radiusX: 246, radiusY: 67 }),
      detailPathData: [
        createDashes(createEllipse({ radiusX: 196, radiusY: 45 })),
        createDashes(createEllipse({ radiusX: 120, radiusY: 24 })),
      ],
    },
  ],
};

/** Centred on the origin. 58 in radius, with one region. */
export const ballOfWool: SceneElement = {
  accessibilityLabel: 'Ball of wool',
  paletteSlot: 'coral',
  pathData: createCircle({ radius: 58 }),
  detailPathData:
    'M-40 -42Q14 -20 36 36M-22 -54Q28 -34 47 16M4 -58Q32 -44 44 -22M-56 -14Q-46 -24 -34 -26M-56 16Q-40 -6 -16 -14M-42 40Q-28 10 -1 -1M-20 54Q-10 26 11 15M4 58Q8 42 20 34',
};
