import { createSymmetricShape } from '../../kit/paths';
import { createDots } from '../../kit/patterns';
import { createEllipse } from '../../kit/shapes';
import type { SceneElement } from '../../sceneElement';

// Each stands on the origin and keeps its regions down to scale 0.8.

/** 180 wide and 190 tall, with 2 or 3 regions. */
export const flyAgaric: SceneElement = {
  accessibilityLabel: 'Toadstool',
  parts: [
    {
      name: 'stalk',
      paletteSlot: 'cream',
      pathData: 'M-16 -110C-14 -70 -34 -30 -28 -8C-22 8 24 8 28 -8C32 -34 18 -70 22 -110Z',
      detailPathData: 'M-19 -68Q-6 -58 8 -64',
    },
    {
      name: 'cap',
      paletteSlot: 'coral',
      pathData: createSymmetricShape('M0 -190C-46 -190 -74 -156 -90 -116C-94 -98 -44 -92 0 -92'),
      solidPathData: [
        createEllipse({ x: -54, y: -126, radiusX: 9, radiusY: 6, rotation: -30 }),
        createEllipse({ x: -24, y: -160, radiusX: 9, radiusY: 6, rotation: -20 }),
        createEllipse({ x: 56, y: -124, radiusX: 8, radiusY: 6, rotation: 30 }),
        createDots(
          [
            { x: 10, y: -170 },
            { x: 38, y: -154 },
            { x: -24, y: -116 },
          ],
          5,
        ),
      ],
    },
  ],
};

/** 100 wide and 200 tall, with 2 regions. */
export const bonnetToadstool: SceneElement = {
  accessibilityLabel: 'Toadstool',
  parts: [
    {
      name: 'stalk',
      paletteSlot: 'cream',
      pathData: 'M-10 -120C-6 -80 -24 -40 -21 -8C-18 6 18 6 20 -8C18 -44 20 -80 14 -120Z',
    },
    {
      name: 'cap',
      paletteSlot: 'gold',
      pathData: createSymmetricShape('M0 -204C-36 -204 -38 -150 -56 -112Q-44 -100 -30 -108Q-16 -96 0 -104'),
      detailPathData: 'M-30 -108Q-24 -128 -21 -148M0 -104V-144M30 -108Q24 -128 21 -148',
    },
  ],
};
