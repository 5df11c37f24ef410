import type { Random } from '../../../random';
import { createScallops, getPointsAlong, measurePath, spreadEvenly } from '../../kit/alongPath';
import { joinIntoShape, repeatPath } from '../../kit/paths';
import { createDividers, getGridPoints } from '../../kit/patterns';
import { placeElement, type ScenePart } from '../../sceneElement';

import { barnOwlHead, earedOwlHead } from './owlHeads';

interface FeatherRowOptions {
  /** The line through the notches between the feathers, from left to right. */
  hem: string;
  featherCount: number;
  /** From this density each feather is a region. */
  minDensity: number;
  /** The detail lines of one feather, around the middle of its hem. */
  marking: string;
}

function createFeatherRow({ hem, featherCount, minDensity, marking }: FeatherRowOptions): ScenePart {
  const { length, getPoint } = measurePath(hem);
  const width = length / featherCount;
  const notches = spreadEvenly(featherCount + 1, 0, 1).map((fraction) => getPoint(fraction));
  return {
    pathData: joinIntoShape(createScallops(hem, { width, height: -24 }), 'M130 -10H-130'),
    detailPathData: repeatPath(
      marking,
      getPointsAlong(hem, { spacing: width }).map(({ x, y }) => ({ x, y })),
    ),
    parts: [
      createDividers(
        notches.slice(1, -1).map(({ x, y }) => `M${x} ${y}v-96`),
        minDensity,
      ),
    ],
  };
}

/** Hangs from the shoulder at the origin. */
const wing: ScenePart = {
  name: 'wing feather',
  paletteSlot: 'coral',
  pathData:
    'M0 0C-70 0 -102 60 -100 140C-99 220 -84 306 -42 326C-36 352 -22 374 0 382C8 404 22 420 42 428C78 344 104 230 100 130C97 60 60 0 0 0Z',
  parts: [
    createDividers('M-42 326Q-52 280 -52 220M0 382Q-10 310 -4 230M58 388Q38 330 46 230', 0.2),
    createFeatherRow({ hem: 'M-98 208Q0 250 98 214', featherCount: 4, minDensity: 0.2, marking: 'M0 -34V0' }),
    createFeatherRow({ hem: 'M-104 134Q0 166 104 134', featherCount: 5, minDensity: 0.45, marking: 'M0 -30V-14' }),
    createFeatherRow({ hem: 'M-96 76Q0 104 96 76', featherCount: 4, minDensity: 0.8, marking: 'M0 -8V6' }),
  ],
};

const tail: ScenePart = {
  name: 'tail feather',
  paletteSlot: 'rose',
  pathData:
    'M-40 160L-42 300Q-34 328 -14 336Q0 328 4 316Q14 342 34 348Q50 336 52 314Q66 330 84 328Q98 312 94 290L60 160Z',
  parts: [createDividers('M4 316L-4 180M52 314L30 180', 0.45)],
};

const BREAST_FLECKS = getGridPoints(
  { left: -142, top: -22, right: -30, bottom: 130 },
  { spacingX: 42, spacingY: 30, isStaggered: true },
).map(({ x, y }) => ({ x: x + (y / 21) ** 2, y, rotation: -y / 6 }));

const BREAST_HEMS = [
  'M-182 -22Q-110 4 -54 -4',
  'M-182 28Q-110 52 -44 42',
  'M-168 80Q-96 100 -20 84',
  'M-140 126Q-70 138 16 120',
];
const FLECK_SHAPES = ['M-10 -6Q-8 6 0 9Q8 6 10 -6', 'M-10 -4L0 6L10 -4', 'M0 -10V10'];
/** From this density the breast is in rows of feathers instead of flecks. */
const FEATHERED_BREAST_DENSITY = 0.65;

function createBreast(random: Random): ScenePart {
  return {
    name: 'breast',
    paletteSlot: 'cream',
    pathData: 'M-140 -100C-204 0 -172 130 -74 180C-20 204 60 200 100 170L60 -100Z',
    parts: [
      {
        maxDensity: FEATHERED_BREAST_DENSITY,
        detailPathData: repeatPath(random.pickItem(FLECK_SHAPES), BREAST_FLECKS),
      },
      {
        minDensity: FEATHERED_BREAST_DENSITY,
        linePathData: BREAST_HEMS.map((hem) => createScallops(hem, { width: 40, height: -15 })),
      },
    ],
  };
}

const talons: ScenePart = {
  paletteSlot: 'ink',
  pathData: repeatPath(
    'M0 0C-9 6 -9 22 -2 34C-2 22 6 8 0 0Z',
    [-92, -74, -56, -16, 2, 20].map((x) => ({ x, y: 172 })),
  ),
};

/** Returns a dozing barn owl or long-eared owl, 620 tall. The top of `perch` must pass through 0, 174. */
export function createPerchedOwl(random: Random, perch: ScenePart): ScenePart {
  const createOwlLayer = (parts: ScenePart[]) => ({ accessibilityLabel: 'Owl', isSubject: true, parts });
  return {
    parts: [
      createOwlLayer([tail, createBreast(random)]),
      perch,
      createOwlLayer([
        talons,
        placeElement(wing, { x: 22, y: -96, rotation: -19 }),
        placeElement(random.pickItem([barnOwlHead, earedOwlHead]), { x: -30, y: -156, rotation: -6 }),
      ]),
    ],
  };
}
