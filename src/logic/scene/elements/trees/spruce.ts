import { addMirrorImage, createSymmetricShape } from '../../kit/paths';
import { createDividers } from '../../kit/patterns';
import { placeElement, type PathSource, type SceneElement, type ScenePart } from '../../sceneElement';

// The tips of each tier's boughs hang level with its origin.

const wideTier: ScenePart = {
  pathData: createSymmetricShape(
    'M0 -190C-30 -110 -100 -56 -180 -44Q-146 -14 -102 -28Q-102 -12 -110 4Q-62 4 -36 -20Q-22 4 0 16',
  ),
  parts: [
    createDividers(addMirrorImage('M-36 -20Q-20 -80 -2 -170'), 0.35),
    createDividers(addMirrorImage('M-102 -28C-66 -50 -36 -100 -6 -170'), 0.8),
    { detailPathData: 'M0 16V-14' },
  ],
};

const narrowTier: ScenePart = {
  pathData: createSymmetricShape('M0 -116C-12 -74 -40 -36 -76 -20Q-48 -2 -22 -18Q-14 2 0 12'),
  detailPathData: addMirrorImage('M-22 -18Q-16 -28 -13 -40'),
};

/** Returns a spruce, 380 wide and 580 tall, that stands on the origin and is one shape with `roots`. */
export function createSpruce(roots: PathSource): SceneElement {
  return {
    accessibilityLabel: 'Spruce',
    name: 'bough',
    paletteSlot: 'pine',
    parts: [
      {
        name: 'trunk and roots',
        paletteSlot: 'gold',
        isSubject: true,
        pathData: ['M-36 10C-30 -40 -26 -100 -24 -170H24C26 -100 32 -60 35 -20L20 30Z', roots],
        detailPathData: 'M-20 30Q-8 -30 -7 -90M14 10Q10 -20 10 -56',
      },
      placeElement(wideTier, { y: -136, scale: 1.04 }),
      placeElement(wideTier, { y: -228, scale: 0.9 }),
      placeElement(wideTier, { y: -312, scale: 0.74 }),
      placeElement(narrowTier, { y: -390, scale: 1.3 }),
      placeElement(narrowTier, { y: -464 }),
    ],
  };
}
