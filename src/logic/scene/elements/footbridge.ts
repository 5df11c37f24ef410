import type { Random } from '../../random';
import { getPointsAlong } from '../kit/alongPath';
import { addMirrorImage, createSymmetricShape, repeatPath } from '../kit/paths';
import { createDividers } from '../kit/patterns';
import { placeElement, type SceneElement, type ScenePart } from '../sceneElement';

const post: ScenePart = {
  name: 'post',
  paletteSlot: 'gold',
  pathData: createSymmetricShape('M0 4H-21V-134L-12 -140C-32 -156 -14 -176 0 -188'),
  detailPathData: 'M-10 -118H10',
};

const RAILING_PATTERNS = [
  addMirrorImage('M28 -210V-120M84 -210V-100M140 -190V-60'),
  addMirrorImage('M0 -210V-120M70 -200L46 -110M136 -176L90 -90'),
];
const ARCH_JOINTS = repeatPath('M-44 0H44', getPointsAlong('M-170 -36C-100 -136 100 -136 170 -36', { spacing: 64 }));

/** Returns a bridge that spans 470 with its feet level with the origin, and is 230 tall. */
export function createFootbridge(random: Random): SceneElement {
  return {
    accessibilityLabel: 'Footbridge',
    paletteSlot: 'coral',
    parts: [
      {
        name: 'handrail',
        pathData: 'M-214 -10V-84C-120 -268 120 -268 214 -84V-10C120 -160 -120 -160 -214 -10Z',
        parts: [
          {
            name: 'railing',
            paletteSlot: 'cream',
            pathData: 'M-222 20V-26C-120 -238 120 -238 222 -26V20Z',
            parts: [createDividers(random.pickItem(RAILING_PATTERNS), 0.2)],
          },
        ],
      },
      {
        name: 'arch',
        pathData: 'M-214 0C-130 -180 130 -180 214 0H140C96 -116 -96 -116 -140 0Z',
        parts: [createDividers(ARCH_JOINTS, 0.5)],
      },
      placeElement(post, { x: -214 }),
      placeElement(post, { x: 214 }),
    ],
  };
}
