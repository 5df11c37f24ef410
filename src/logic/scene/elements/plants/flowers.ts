import { addMirrorImage, createSymmetricShape, repeatPath } from '../../kit/paths';
import { createDividers, createDots, createPetalDividers, getRadialPlacements } from '../../kit/patterns';
import { createCircle, createRosette } from '../../kit/shapes';
import { placeElement, type SceneElement, type ScenePart } from '../../sceneElement';

// Flowers seen from above are centred on the origin and about 75 in radius. Those seen from the side stand on it.

export const wildRose: SceneElement = {
  accessibilityLabel: 'Wild rose',
  parts: [
    {
      name: 'petal',
      paletteSlot: 'rose',
      pathData: createRosette({ count: 5, innerRadius: 50, outerRadius: 77 }),
      parts: [
        createDividers(createPetalDividers({ count: 5, radius: 50 }), 0.5),
        { detailPathData: repeatPath('M0 0V-15', getRadialPlacements({ count: 5, radius: 20 })) },
      ],
    },
    { name: 'centre', paletteSlot: 'gold', pathData: createCircle({ radius: 20 }) },
  ],
};

export const daisy: SceneElement = {
  accessibilityLabel: 'Daisy',
  parts: [
    {
      name: 'petals',
      paletteSlot: 'cream',
      pathData: createRosette({ count: 10, innerRadius: 56, outerRadius: 77 }),
      detailPathData: createPetalDividers({ count: 10, radius: 56 }),
    },
    { name: 'centre', paletteSlot: 'gold', pathData: createCircle({ radius: 21 }) },
  ],
};

export const dahlia: SceneElement = {
  accessibilityLabel: 'Dahlia',
  parts: [
    {
      name: 'outer petals',
      paletteSlot: 'coral',
      pathData: createRosette({ count: 8, innerRadius: 58, outerRadius: 84, petalShape: 'pointed' }),
    },
    placeElement(
      {
        name: 'inner petals',
        paletteSlot: 'gold',
        pathData: createRosette({ count: 8, innerRadius: 31, outerRadius: 42 }),
        detailPathData: repeatPath('M0 0V12', getRadialPlacements({ count: 8, radius: 31, startAngle: 22.5 })),
      },
      { rotation: 22.5 },
    ),
  ],
};

export const camellia: SceneElement = {
  accessibilityLabel: 'Camellia',
  parts: [
    {
      name: 'outer petals',
      paletteSlot: 'coral',
      pathData: createRosette({ count: 6, innerRadius: 60, outerRadius: 80 }),
      parts: [createDividers(createPetalDividers({ count: 6, radius: 60 }), 0.5)],
    },
    placeElement(
      {
        name: 'heart',
        paletteSlot: 'rose',
        pathData: createRosette({ count: 6, innerRadius: 35, outerRadius: 43 }),
        solidPathData: createDots(getRadialPlacements({ count: 6, radius: 23 }), 4),
      },
      { rotation: 30 },
    ),
  ],
};

/** 47 in radius, with one region. Its shallow petals leave room for its centre down to scale 0.8. */
export const smallBlossom: SceneElement = {
  accessibilityLabel: 'Blossom',
  paletteSlot: 'rose',
  pathData: createRosette({ count: 5, innerRadius: 29, outerRadius: 47 }),
  solidPathData: createCircle({ radius: 6 }),
};

/** 110 tall. */
export const tulip: SceneElement = {
  accessibilityLabel: 'Tulip',
  paletteSlot: 'coral',
  parts: [
    {
      name: 'back petal',
      paletteSlot: 'gold',
      pathData: createSymmetricShape('M0 -30L-30 -60C-28 -88 -14 -104 0 -116'),
    },
    { name: 'petal', pathData: 'M0 0C46 0 52 -48 44 -98C12 -84 -14 -50 0 0Z' },
    { name: 'petal', pathData: 'M4 0C-46 2 -52 -48 -44 -98C-10 -82 24 -44 4 0Z' },
  ],
};

const lotusPetal: ScenePart = {
  name: 'petal',
  pathData: createSymmetricShape('M0 0C-44 -26 -44 -84 0 -128'),
};

/** 230 wide and 130 tall, with 5 regions. */
export const lotus: SceneElement = {
  accessibilityLabel: 'Lotus',
  paletteSlot: 'rose',
  parts: [
    ...[-72, 72, -36, 36].map((rotation) => placeElement(lotusPetal, { rotation, scale: 0.96 })),
    { ...lotusPetal, paletteSlot: 'cream', detailPathData: ['M0 -18V-58', addMirrorImage('M-10 -28Q-15 -40 -15 -52')] },
  ],
};
