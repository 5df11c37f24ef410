import { sumBy } from 'es-toolkit';

import { interpolateNumber } from '../../geometry/point';
import { createDashes, measurePath, spreadEvenly } from '../kit/alongPath';
import { placeElement, type ScenePart } from '../sceneElement';

import { findLeastObstructed, selectUnobstructed } from './obstacles';
import type { OrnamentContext } from './ornament';

/** Each rises through the side of the page that the subject has left free. The later ones need less sky. */
const TRAILS = [
  'M-10 700C130 690 200 610 160 520C110 420 60 340 120 230C170 140 290 130 420 80',
  'M-10 560C120 560 190 470 150 380C120 310 70 260 100 180C140 70 290 130 450 78',
  'M-10 420C90 410 110 340 96 270C80 180 110 100 210 96C310 92 380 110 540 72',
  'M-10 250C80 250 80 150 140 104C220 44 300 110 400 90C480 74 540 60 640 76',
];
const LEAF_COUNT = 5;
const LEAF_CENTRE_OFFSET = 62;
const LEAF_REACH = 54;
const DASH_REACH = 14;
/** How far a leaf may slide to find room, as fractions of the trail. */
const LEAF_SHIFTS = [0, 0.03, -0.03];
const MIN_LEAF_COUNT = 3;

function planTrail(trail: string, { countObstaclesNear }: OrnamentContext) {
  const { getPoint } = measurePath(trail);
  const leaves = spreadEvenly(LEAF_COUNT, 0.18, 1).map((fraction, index) =>
    findLeastObstructed(
      LEAF_SHIFTS.map((shift) => getPoint(fraction + shift)).map((point) => ({
        ...point,
        side: index % 2 === 0 ? 1 : -1,
        scale: interpolateNumber(1.02, 0.82, fraction),
        obstacleCount: countObstaclesNear(point, LEAF_REACH),
      })),
    ),
  );
  return { trail, leaves, obstacleCount: sumBy(leaves, (leaf) => leaf.obstacleCount) };
}

/** The ornament for "not sure": leaves that drift along a dashed trail, through the most open part of the sky. */
export function createDrift(context: OrnamentContext): ScenePart[] {
  const { random, motifs, countObstaclesNear } = context;
  const { trail, leaves } = findLeastObstructed(TRAILS.map((candidate) => planTrail(candidate, context)));
  const leaf = placeElement(random.pickItem(motifs.leaves), { y: LEAF_CENTRE_OFFSET });
  const dashes = createDashes(trail).filter(({ curves: [[start]] }) => countObstaclesNear(start, DASH_REACH) === 0);
  return [
    { detailPathData: dashes },
    ...selectUnobstructed(leaves, MIN_LEAF_COUNT).map(({ x, y, rotation, side, scale }) =>
      placeElement(leaf, { x, y, scale, rotation: rotation + side * random.getNumber(45, 70) }),
    ),
  ];
}
