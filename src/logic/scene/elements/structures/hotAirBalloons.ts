import type { Random } from '../../../random';
import { createScallops } from '../../kit/alongPath';
import { addMirrorImage, createSymmetricShape, joinIntoShape } from '../../kit/paths';
import { createDividers, createDots } from '../../kit/patterns';
import type { SceneElement, ScenePart } from '../../sceneElement';

import { createBalloonEnvelope } from './balloonEnvelope';

const BASKETS: ScenePart[] = [
  {
    name: 'basket',
    paletteSlot: 'gold',
    pathData: createSymmetricShape('M0 236H58Q66 244 56 252L48 296Q46 304 38 304H0'),
    detailPathData: ['M-56 252H56', addMirrorImage('M54 268H24M50 285H24')],
  },
  {
    name: 'basket',
    paletteSlot: 'gold',
    pathData: createSymmetricShape('M0 236H62Q70 244 60 252C62 290 36 304 0 304'),
    detailPathData: ['M-60 252H60', addMirrorImage('M17 304Q20 284 20 258M33 298Q41 282 41 258')],
  },
];

const rigging: ScenePart = {
  linePathData: addMirrorImage('M62 170L44 256'),
  parts: [{ detailPathData: addMirrorImage('M14 256L17 176') }],
};

/** 456 wide and 590 tall, centred on the origin. */
export function createOrnateBalloon(random: Random): SceneElement {
  return {
    accessibilityLabel: 'Balloon',
    parts: [
      rigging,
      random.pickItem(BASKETS),
      createBalloonEnvelope(random),
      {
        name: 'skirt',
        paletteSlot: 'gold',
        pathData: joinIntoShape(
          'M-94 130Q0 150 94 130',
          createScallops('M84 166Q0 184 -84 166', { width: 34, height: 11 }),
        ),
        solidPathData: addMirrorImage(
          createDots([
            { x: 34, y: 162 },
            { x: 67, y: 157 },
          ]),
        ),
      },
    ],
  };
}

/** 106 wide and 120 tall, with 1 region, or 3 from density 0.3. */
export const smallBalloon: SceneElement = {
  accessibilityLabel: 'Small balloon',
  parts: [
    { paletteSlot: 'ink', pathData: 'M-7 55H7L5 62H-5Z' },
    {
      paletteSlot: 'coral',
      pathData: createSymmetricShape('M0 -56C32 -56 53 -36 53 -12C53 12 28 26 13 42'),
      parts: [createDividers(addMirrorImage('M6 -60C28 -34 22 10 2 46'), 0.3)],
    },
  ],
  linePathData: 'M0 42V56',
};
