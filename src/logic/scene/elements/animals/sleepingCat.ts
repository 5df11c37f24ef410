import type { Random } from '../../../random';
import { getPointsAlong } from '../../kit/alongPath';
import { addMirrorImage, createSymmetricShape, joinIntoShape, repeatPath } from '../../kit/paths';
import { createDividers, createDots } from '../../kit/patterns';
import { placeElement, type SceneElement, type ScenePart } from '../../sceneElement';
import { wildRose } from '../plants/flowers';
import { bayLeaf } from '../plants/leaves';

const SPINE = 'M-60 -76C-26 -146 36 -178 100 -170C180 -158 236 -90 240 -14';

const head: ScenePart = {
  name: 'face',
  pathData: createSymmetricShape(
    'M0 -70C-14 -70 -26 -69 -38 -65C-52 -88 -72 -106 -94 -116C-104 -90 -104 -56 -95 -30C-102 -14 -104 4 -110 22C-96 60 -44 86 0 86',
  ),
  linePathData: addMirrorImage('M-72 4C-60 22 -40 25 -25 18'),
  detailPathData: [
    addMirrorImage(
      'M-58 -58Q-68 -78 -85 -90Q-88 -66 -80 -44M0 52Q-6 66 -22 60M-40 46L-78 42M-40 57L-62 60M-20 -50Q-18 -34 -13 -22',
    ),
    'M0 -54V-14',
  ],
  parts: [{ paletteSlot: 'ink', pathData: 'M-9 38Q0 35 9 38L0 48Z' }],
};

const tabbyCoat: ScenePart[] = [
  createDividers(
    repeatPath('M-14 -22C20 -26 56 -14 84 12C50 8 20 18 -14 22', getPointsAlong(SPINE, { spacing: 80 })),
    0.2,
  ),
  { detailPathData: 'M52 76C18 30 40 -44 116 -42' },
];

const calicoCoat: ScenePart[] = [
  {
    name: 'patch',
    paletteSlot: 'coral',
    pathData:
      'M-30 -160C-24 -100 10 -80 40 -100C62 -114 90 -100 106 -128Q116 -150 110 -190ZM200 -140C150 -110 170 -76 146 -50C124 -20 160 20 250 -10Z',
  },
  { detailPathData: 'M52 76C14 24 36 -58 112 -68M76 0q8 10 8 22M98 8q6 10 5 22M-10 -60q10 8 12 20' },
];

const folkCoat: ScenePart[] = [
  { solidPathData: createDots(getPointsAlong(SPINE, { spacing: 28, offset: 20 }), 4.5) },
  ...[-96, 96].map((rotation) =>
    placeElement(
      { parts: [placeElement(bayLeaf, { y: -28, scale: 0.74 })] },
      { x: 100, y: -44, rotation: rotation - 24 },
    ),
  ),
  placeElement(wildRose, { x: 100, y: -44, scale: 0.8 }),
];

const tail: ScenePart = {
  name: 'tail',
  pathData:
    'M240 -14C246 80 176 140 60 142C20 143 -16 140 -44 130C-76 118 -68 78 -34 80C30 86 92 86 140 68C190 50 226 24 240 -14Z',
  parts: [
    createDividers(
      'M4 76Q-12 110 2 148M56 78Q46 112 60 150M106 70Q104 108 122 142M150 56Q156 92 180 118M188 34Q200 62 226 76',
      0.3,
    ),
  ],
};

/** Returns a cat that is curled around the origin with its head to the left. It is 490 wide and 320 tall. */
export function createSleepingCat(random: Random): SceneElement {
  return {
    accessibilityLabel: 'Cat',
    paletteSlot: 'gold',
    parts: [
      {
        name: 'body',
        pathData: joinIntoShape(SPINE, 'M240 -14C230 60 160 110 60 110L-130 96'),
        parts: random.pickItem([tabbyCoat, calicoCoat, folkCoat]),
      },
      {
        name: 'paw',
        paletteSlot: 'cream',
        pathData: 'M-90 50C-130 50 -170 64 -206 80C-240 96 -232 134 -196 134C-150 134 -90 126 -40 116V90Z',
        detailPathData: 'M-222 122Q-214 110 -200 107M-200 134Q-194 124 -182 121',
      },
      tail,
      placeElement(head, { x: -128, y: 8, rotation: -14 }),
    ],
  };
}
