import type { Random } from '../../../random';
import { addMirrorImage, createSymmetricShape, placePath, repeatPath } from '../../kit/paths';
import { createDividers, createDots, createPetalDividers, getRadialPlacements } from '../../kit/patterns';
import { createCircle, createRosette, type PetalShape } from '../../kit/shapes';
import { placeElement, type SceneElement, type ScenePart } from '../../sceneElement';

const FOAM_HEART = createSymmetricShape('M0 92C-30 62 -90 40 -90 -16C-90 -76 -22 -90 0 -46');

const FOAM_PATTERNS: ScenePart[] = [
  {
    pathData: FOAM_HEART,
    linePathData: placePath(FOAM_HEART, { scale: 0.5, y: 2 }),
    detailPathData: addMirrorImage('M-14 -40C-34 -62 -70 -46 -69 -12C-68 14 -46 32 -24 48'),
  },
  {
    parts: [
      { pathData: createSymmetricShape('M0 104C-66 104 -116 50 -98 -16C-80 26 -44 44 0 50') },
      { pathData: createSymmetricShape('M0 62C-60 50 -90 -6 -66 -54C-56 -20 -32 -4 0 6') },
      { pathData: placePath(FOAM_HEART, { scale: 0.5, scaleY: 1.3, y: -40 }) },
    ],
  },
  {
    pathData: createSymmetricShape(
      'M0 98C-50 100 -104 60 -90 18Q-76 36 -54 42C-78 24 -84 -2 -72 -22Q-60 -2 -40 2C-58 -14 -62 -38 -50 -56Q-42 -38 -24 -34C-46 -70 -18 -104 0 -78',
    ),
    detailPathData: ['M0 98V-50', addMirrorImage('M-54 42Q-30 48 -14 66M-40 2Q-24 8 -13 24M-24 -34Q-16 -26 -12 -16')],
  },
];

const handle: ScenePart = {
  name: 'handle',
  pathData: 'M150 -56C186 -20 230 -30 274 -30C312 -30 312 30 274 30C230 30 186 20 150 56Z',
  detailPathData: 'M226 -10H276',
};

const SAUCER_PETAL_COUNT = 14;

function createSaucer(petalShape: PetalShape): SceneElement {
  const count = SAUCER_PETAL_COUNT;
  return {
    accessibilityLabel: 'Saucer',
    paletteSlot: 'sky',
    pathData: createCircle({ radius: 262 }),
    solidPathData: createDots(getRadialPlacements({ count, radius: 238, startAngle: -90 + 180 / count }), 5),
    parts: [
      {
        name: 'petal',
        paletteSlot: 'gold',
        pathData: createRosette({ count, petalShape, innerRadius: 204, outerRadius: 234 }),
        parts: [createDividers(createPetalDividers({ count, radius: 204 }), 0.5)],
        detailPathData: repeatPath('M0 0V-26', getRadialPlacements({ count, radius: 170 })),
      },
    ],
  };
}

/** Returns a cup of coffee on its saucer, seen from above. It is centred on the origin and 262 in radius. */
export function createLatte(random: Random): SceneElement {
  const foam: ScenePart = { ...random.pickItem(FOAM_PATTERNS), name: 'foam', paletteSlot: 'cream' };
  return {
    accessibilityLabel: 'Cup',
    paletteSlot: 'cream',
    parts: [
      createSaucer(random.pickItem(['round', 'pointed'])),
      placeElement(handle, { rotation: -360 / SAUCER_PETAL_COUNT }),
      { name: 'rim', pathData: createCircle({ radius: 172 }) },
      {
        name: 'coffee',
        paletteSlot: 'coral',
        pathData: createCircle({ radius: 135 }),
        parts: [placeElement(foam, { rotation: random.getNumber(-20, 20) })],
      },
    ],
  };
}
