import { range } from 'es-toolkit';

import type { Random } from '../../../random';
import { createDashes, createScallops, getPointsAlong } from '../../kit/alongPath';
import { closeBelow } from '../../kit/contours';
import { placePath, repeatPath } from '../../kit/paths';
import { createDots } from '../../kit/patterns';
import type { PathSource, SceneElement, ScenePart } from '../../sceneElement';

/** Each draws a row of crops along the middle of a terrace. */
const CROP_PATTERNS: ((row: PathSource) => ScenePart)[] = [
  (row) => ({ detailPathData: createDashes(row, { dashLength: 20, gapLength: 18 }) }),
  (row) => ({ solidPathData: createDots(getPointsAlong(row, { spacing: 36 })) }),
  (row) => ({ detailPathData: createScallops(row, { width: 40, height: 10 }) }),
  (row) => ({ detailPathData: repeatPath('M-8 -8L0 4L8 -8', getPointsAlong(row, { spacing: 38 })) }),
];

interface TerraceOptions {
  random: Random;
  terraceCount: number;
  terraceHeight: number;
}

/** Returns a hill below `ridge`, in `terraceCount` bands that follow it. Every other band has a row of crops. */
export function createTerracedHill(
  ridge: PathSource,
  { random, terraceCount, terraceHeight }: TerraceOptions,
): SceneElement {
  const getRow = (depth: number) => placePath(ridge, { y: depth * terraceHeight });
  const patterns = random.shuffleItems(CROP_PATTERNS);
  return {
    accessibilityLabel: 'Hill',
    paletteSlot: 'leaf',
    pathData: closeBelow(ridge),
    linePathData: range(1, terraceCount).map(getRow),
    parts: range(0, terraceCount, 2).map((depth, index) => patterns[index % patterns.length](getRow(depth + 0.5))),
  };
}

/** Stands on the origin. 560 wide and 290 tall, with 2 regions, or 3 from density 0.5. Hide its foot behind a hill. */
export const mountain: SceneElement = {
  accessibilityLabel: 'Mountain',
  paletteSlot: 'deep',
  pathData:
    'M-280 0C-210 -60 -160 -120 -118 -176L-88 -160C-56 -200 -28 -246 0 -290C40 -232 72 -190 112 -150L134 -158C180 -96 226 -46 280 0Z',
  detailPathData: 'M-118 -176Q-116 -130 -140 -88M134 -158Q130 -116 152 -78',
  parts: [
    {
      name: 'snow',
      paletteSlot: 'cream',
      pathData: 'M-84 -206L-40 -176L-20 -194L6 -156L30 -190L56 -172L96 -204L0 -330Z',
    },
    { minDensity: 0.5, linePathData: 'M6 -156C-14 -110 34 -70 14 4' },
  ],
};

/** Rests on the origin. 130 wide and 64 tall. */
export const stone: SceneElement = {
  accessibilityLabel: 'Stone',
  paletteSlot: 'sky',
  pathData: 'M-64 -16C-62 -46 -26 -66 10 -63C44 -60 68 -38 66 -16C64 4 30 4 0 4C-34 4 -66 4 -64 -16Z',
  detailPathData: 'M22 -47Q42 -41 49 -25',
};

/** A volcanic cone with its summit on the origin. 760 wide and 320 tall, with 2 regions. */
export const snowyPeak: SceneElement = {
  accessibilityLabel: 'Mountain',
  paletteSlot: 'deep',
  pathData: 'M-380 320C-220 250 -100 120 -40 2Q-26 10 -12 2Q10 12 36 0C100 120 220 250 380 320Z',
  detailPathData:
    'M-74 122Q-110 220 -190 330M-4 130Q-6 230 -20 330M68 124Q100 220 170 330M-40 140Q-48 176 -62 208M32 144Q36 180 46 212',
  parts: [
    {
      name: 'snow',
      paletteSlot: 'cream',
      pathData:
        'M-130 110Q-84 96 -62 70Q-62 100 -74 122Q-40 104 -28 76Q-20 108 -4 130Q14 104 20 74Q36 106 68 124Q56 96 56 70Q84 98 130 108V-20H-130Z',
    },
  ],
};
