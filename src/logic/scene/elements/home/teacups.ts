import type { Random } from '../../../random';
import { createRibbon, createScallops, getPointsAlong } from '../../kit/alongPath';
import { addMirrorImage, createSymmetricShape, joinIntoShape, placePath } from '../../kit/paths';
import { createDividers, createDots, createRays } from '../../kit/patterns';
import { createEllipse } from '../../kit/shapes';
import { placeElement, type SceneElement, type ScenePart } from '../../sceneElement';
import { camellia, wildRose } from '../plants/flowers';
import { bayLeaf } from '../plants/leaves';

const laceBorder: ScenePart = {
  name: 'border',
  paletteSlot: 'gold',
  pathData: joinIntoShape(
    createScallops('M-190 -188C-120 -122 120 -122 190 -188', { width: 50, height: -14 }),
    'M190 -230H-190',
  ),
  solidPathData: createDots(getPointsAlong('M-186 -196C-118 -132 118 -132 186 -196', { spacing: 50 })),
};

const PETAL_SHAPE = createSymmetricShape('M0 10C-56 -40 -54 -104 0 -146');

function createFluting(): ScenePart[] {
  const flutes = addMirrorImage('M-25 -140Q-24 -60 -10 -10M-74 -146Q-70 -60 -36 -10M-122 -156Q-114 -70 -66 -14');
  return [createDividers(flutes, 0.2), laceBorder];
}

function createPetalRelief(): ScenePart[] {
  const petal: ScenePart = {
    name: 'petal',
    paletteSlot: 'cream',
    pathData: PETAL_SHAPE,
    detailPathData: 'M0 -20V-100',
  };
  return [
    { solidPathData: createDots(getPointsAlong('M-170 -186C-110 -142 110 -142 170 -186', { spacing: 26 })) },
    ...[-2, 2, -1, 1, 0].map((step) =>
      placeElement(petal, { x: step * 36, y: -4 - 9 * step ** 2, rotation: step * 17, scale: 0.92 }),
    ),
  ];
}

function createPosy(random: Random): ScenePart[] {
  return [
    { detailPathData: addMirrorImage('M-66 -120C-84 -146 -120 -160 -138 -146C-150 -134 -134 -120 -124 -131') },
    ...[-1, 1].map((side) => placeElement(bayLeaf, { x: side * 36, y: -78, rotation: side * 76, scale: 0.78 })),
    placeElement(random.pickItem([wildRose, camellia]), { y: -94, scale: 0.8 }),
  ];
}

const saucer: SceneElement = {
  accessibilityLabel: 'Saucer',
  paletteSlot: 'cream',
  pathData: createEllipse({ y: -10, radiusX: 226, radiusY: 68 }),
  solidPathData: createDots(getPointsAlong(createEllipse({ y: -8, radiusX: 192, radiusY: 52 }), { spacing: 26 }), 3),
  parts: [
    {
      minDensity: 0.8,
      linePathData: placePath(createRays({ count: 14, innerRadius: 40, outerRadius: 240 }), { y: -10, scaleY: 0.3 }),
    },
    { maxDensity: 0.8, detailPathData: 'M-118 -34C-170 -4 -100 30 0 30C100 30 170 -4 118 -34' },
  ],
};

/** Returns a china cup on a saucer that is centred on the origin. It is 500 wide and 260 tall. */
export function createTeacup(random: Random): SceneElement {
  const createDecoration = random.pickItem([createFluting, createPetalRelief, createPosy]);
  return {
    accessibilityLabel: 'Teacup',
    paletteSlot: 'rose',
    parts: [
      saucer,
      {
        name: 'handle',
        paletteSlot: 'gold',
        pathData: createRibbon('M150 -146C200 -212 274 -208 266 -154C260 -110 190 -92 120 -88', [30, 36, 30]),
      },
      {
        name: 'foot',
        paletteSlot: 'gold',
        pathData: createSymmetricShape('M0 18C-40 18 -76 12 -84 -2Q-58 -14 -54 -50'),
      },
      {
        name: 'bowl',
        pathData: createSymmetricShape('M0 -20C-80 -20 -142 -56 -158 -126C-164 -160 -170 -190 -188 -212'),
        parts: createDecoration(random),
      },
      {
        name: 'rim',
        paletteSlot: 'cream',
        pathData: createEllipse({ y: -216, radiusX: 189, radiusY: 46 }),
        parts: [
          {
            name: 'tea',
            paletteSlot: 'coral',
            pathData: createEllipse({ y: -186, radiusX: 160, radiusY: 42 }),
            detailPathData: 'M-84 -200Q-40 -214 10 -211',
          },
        ],
      },
    ],
  };
}
