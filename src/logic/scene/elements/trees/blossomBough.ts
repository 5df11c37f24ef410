import type { Random } from '../../../random';
import { createSymmetricShape, joinIntoShape, repeatPath } from '../../kit/paths';
import { createDividers, createDots, createPetalDividers, getRadialPlacements } from '../../kit/patterns';
import { createCircle } from '../../kit/shapes';
import { placeElement, type SceneElement, type ScenePart } from '../../sceneElement';
import { smallBlossom } from '../plants/flowers';
import { bayLeaf, willowLeaf } from '../plants/leaves';

const PETAL_COUNT = 5;
/** A notched cherry petal and a round plum petal, each spanning a fifth of a turn. */
const PETAL_OUTLINES = [
  'M-21 -29C-34 -46 -26 -64 -10 -72L0 -64L10 -72C26 -64 34 -46 21 -29',
  'M-21 -29C-48 -82 48 -82 21 -29',
];

const wood: ScenePart = {
  paletteSlot: 'pine',
  pathData:
    'M-760 -60C-600 -60 -520 0 -420 -2C-330 -4 -290 50 -200 56C-110 62 -50 24 40 12C110 2 140 0 176 -14L230 -44L246 -14L190 18C150 36 120 46 44 60C-50 76 -110 108 -204 102C-300 96 -340 48 -424 52C-530 56 -610 6 -760 10Z',
  detailPathData: 'M-470 22Q-440 26 -400 24M-250 74Q-200 84 -150 76M126 20Q150 14 172 4',
};

/** 56 long, with one region. */
export const fallingPetal: SceneElement = {
  accessibilityLabel: 'Falling petal',
  paletteSlot: 'rose',
  pathData: createSymmetricShape('M0 28C-26 10 -24 -18 -8 -28L0 -20'),
};

function createBlossom(petalOutline: string, dividedDensity: number): SceneElement {
  return {
    accessibilityLabel: 'Blossom',
    parts: [
      {
        name: 'petal',
        paletteSlot: 'rose',
        pathData: joinIntoShape(repeatPath(petalOutline, getRadialPlacements({ count: PETAL_COUNT, radius: 0 }))),
        parts: [createDividers(createPetalDividers({ count: PETAL_COUNT, radius: 38 }), dividedDensity)],
      },
      { name: 'centre', paletteSlot: 'gold', pathData: createCircle({ radius: 17 }), minDensity: dividedDensity },
      {
        maxDensity: dividedDensity,
        solidPathData: createDots([{ x: 0, y: 0 }, ...getRadialPlacements({ count: PETAL_COUNT, radius: 26 })]),
      },
    ],
  };
}

/** Grows in from 760 to the left of the origin and ends 310 to its right. A bird can perch at 56, 24. */
export function createBlossomBough(random: Random): SceneElement {
  const leaf = placeElement(random.pickItem([bayLeaf, willowLeaf]), { scale: 0.9 });
  const petalOutline = random.pickItem(PETAL_OUTLINES);
  const tipSpray: ScenePart = {
    parts: [
      placeElement({ ...leaf, isOptional: true }, { x: 256, y: -76, rotation: 18 }),
      placeElement({ ...leaf, isOptional: true, minDensity: 0.2 }, { x: 250, y: 0, rotation: 152 }),
      placeElement(createBlossom(petalOutline, 0.2), { x: 240, y: -34, rotation: 20, scale: 0.9 }),
    ],
  };
  const risingSpray: ScenePart = {
    linePathData: 'M-236 60C-230 -30 -190 -80 -180 -130S-150 -210 -116 -230',
    parts: [
      placeElement({ ...leaf, isOptional: true, minDensity: 0.3 }, { x: -204, y: -140, rotation: -36 }),
      placeElement({ ...leaf, isOptional: true }, { x: -220, y: -108, rotation: -80 }),
      placeElement(smallBlossom, { x: -108, y: -234, scale: 0.9 }),
      placeElement(createBlossom(petalOutline, 0.5), { x: -184, y: -112, rotation: -14 }),
    ],
  };
  const hangingSpray: ScenePart = {
    isOptional: true,
    parts: [
      placeElement({ ...leaf, minDensity: 0.5 }, { x: -326, y: 76, rotation: 214 }),
      placeElement(createBlossom(petalOutline, 0.8), { x: -306, y: 48, rotation: 16, scale: 0.94 }),
    ],
  };
  return { accessibilityLabel: 'Bough', parts: [risingSpray, wood, tipSpray, hangingSpray] };
}
