import { createSymmetricShape } from '../../kit/paths';
import { createDividers } from '../../kit/patterns';
import { placeElement, type SceneElement, type ScenePart } from '../../sceneElement';

const leafBlade: ScenePart = {
  parts: [
    {
      name: 'inside',
      paletteSlot: 'pine',
      pathData:
        'M-132 -78C-140 -116 -104 -124 -78 -134C-52 -158 -22 -146 2 -150C30 -158 58 -152 78 -134C106 -128 140 -114 132 -78L0 -40Z',
      detailPathData:
        'M0 -84V-130M-30 -76Q-40 -104 -56 -122M30 -76Q40 -104 56 -122M-66 -72Q-80 -94 -102 -104M66 -72Q80 -94 102 -104',
    },
    {
      name: 'underside',
      paletteSlot: 'leaf',
      pathData: createSymmetricShape('M0 -84C-24 -84 -34 -68 -58 -70C-84 -72 -104 -92 -132 -78C-110 -30 -40 -16 0 10'),
      parts: [createDividers('M0 10Q-40 -36 -62 -72M0 10V-86M0 10Q40 -36 62 -72', 0.6)],
    },
  ],
};

const bud: ScenePart = {
  name: 'petal',
  paletteSlot: 'rose',
  pathData: createSymmetricShape('M0 -136C-14 -108 -48 -84 -48 -44C-48 -14 -22 2 0 2'),
  parts: [createDividers('M-32 -96C4 -70 22 -36 8 3M32 -96Q12 -84 0 -66', 0.3)],
};

// Both stand on the origin, are about 500 tall and lean to the right. Hide the foot of the stem.

export const standingLotusLeaf: SceneElement = {
  accessibilityLabel: 'Lotus leaf',
  linePathData: 'M0 0C-40 -130 -34 -260 0 -364',
  parts: [placeElement(leafBlade, { x: 2, y: -370, rotation: 12, scale: 0.9 })],
};

export const standingLotusBud: SceneElement = {
  accessibilityLabel: 'Lotus bud',
  linePathData: 'M0 0C-44 -130 -40 -260 0 -372',
  parts: [placeElement(bud, { y: -370, rotation: 18 })],
};
