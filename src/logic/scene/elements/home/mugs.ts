import type { Random } from '../../../random';
import { createRibbon, createScallops, getPointsAlong } from '../../kit/alongPath';
import { addMirrorImage, createSymmetricShape, placePath, repeatPath, warpPath } from '../../kit/paths';
import { createDividers, createDots, createScales } from '../../kit/patterns';
import { createEllipse, createSpiral } from '../../kit/shapes';
import { placeElement, type SceneElement, type ScenePart } from '../../sceneElement';
import { stitchedHeart } from '../charms/teatime';
import { dahlia, daisy, wildRose } from '../plants/flowers';
import { bayLeaf } from '../plants/leaves';

import { FLOWER_STITCH } from './knitStitches';

const SMALL_MUG_GLAZES: ScenePart[] = [
  {
    linePathData: createScallops('M-82 -88Q0 -62 82 -88', { width: 34, height: -10 }),
    solidPathData: createDots(getPointsAlong('M-60 -42Q0 -22 60 -42', { spacing: 26 })),
  },
  placeElement({ name: 'heart', paletteSlot: 'coral', pathData: stitchedHeart.pathData }, { y: -52, scale: 0.68 }),
  {
    linePathData: 'M-82 -44Q0 -16 82 -44',
    solidPathData: repeatPath(FLOWER_STITCH, getPointsAlong('M-66 -82Q0 -62 66 -82', { spacing: 44 })),
  },
];

/** Returns a mug that stands on the origin. It is 220 wide with its handle and 160 tall, and needs a scale of 0.9. */
export function createSmallMug(random: Random): SceneElement {
  return {
    accessibilityLabel: 'Mug',
    paletteSlot: 'rose',
    parts: [
      {
        name: 'handle',
        pathData:
          'M60 -112C100 -140 148 -118 144 -74C140 -36 100 -14 50 -14V-44C90 -44 110 -56 111 -76C112 -98 84 -102 60 -80Z',
      },
      {
        pathData: createSymmetricShape('M0 6C-30 6 -50 4 -58 -8C-78 -40 -76 -90 -72 -134'),
        parts: [random.pickItem(SMALL_MUG_GLAZES)],
      },
      { name: 'tea', paletteSlot: 'gold', pathData: createEllipse({ y: -134, radiusX: 72, radiusY: 21 }) },
    ],
  };
}

function createFolkFlower(random: Random): ScenePart[] {
  return [
    ...[-1, 1].map((side) => placeElement(bayLeaf, { x: side * 44, y: 14, rotation: side * 74, scale: 0.86 })),
    placeElement(random.pickItem([dahlia, daisy, wildRose]), { y: 12, scale: 0.86 }),
  ];
}

function createScrolledHeart(): ScenePart[] {
  return [
    {
      detailPathData: addMirrorImage('M-40 56C-90 66 -150 36 -144 -10C-140 -44 -92 -44 -90 -12C-90 8 -116 12 -119 -6'),
    },
    placeElement(stitchedHeart, { y: 14, scale: 1.35 }),
  ];
}

function createScaleGlaze(): ScenePart[] {
  const scales = createScales({ left: -190, top: -70, right: 150, bottom: 60 }, { width: 76, depth: 44 });
  return [
    createDividers(
      warpPath(scales, ({ x, y }) => ({ x, y: y - (x / 30) ** 2 })),
      0.5,
    ),
  ];
}

/** Sits in the mouth of the large mug, whose origin it shares. */
export const whippedCream: SceneElement = {
  accessibilityLabel: 'Whipped cream',
  paletteSlot: 'cream',
  pathData:
    'M-166 -158C-176 -196 -142 -214 -110 -214C-108 -244 -78 -260 -46 -264C-14 -268 4 -282 0 -306C36 -298 60 -278 58 -256C92 -254 112 -234 110 -214C146 -212 176 -192 166 -158A168 50 0 0 1 -166 -158Z',
  detailPathData:
    'M110 -214C76 -172 -30 -154 -134 -166M58 -256C30 -220 -30 -204 -94 -200M146 -192C120 -160 70 -142 16 -138M24 -276C14 -256 -10 -244 -48 -238',
};

/** Returns a stoneware mug of cocoa, centred on the origin. Its body is 350 wide and 420 tall. */
export function createLargeMug(random: Random): SceneElement {
  const createDecoration = random.pickItem([createFolkFlower, createScrolledHeart, createScaleGlaze]);
  const band: ScenePart = {
    name: 'band',
    paletteSlot: 'cream',
    pathData: 'M-190 -118C-120 -50 120 -50 190 -118V-180H-190Z',
    solidPathData: createDots(getPointsAlong('M-160 -124C-100 -80 100 -80 160 -124', { spacing: 48 }), 5),
    parts: [{ minDensity: 0.6, linePathData: addMirrorImage('M-24 -130V-60M-71 -130V-60M-117 -140V-70') }],
  };
  const cocoa: ScenePart = {
    name: 'cocoa',
    paletteSlot: 'coral',
    pathData: createEllipse({ y: -136, radiusX: 146, radiusY: 46 }),
    detailPathData: placePath(createSpiral({ radius: 84, turnCount: 1.2, startAngle: 170 }), { y: -148, scaleY: 0.28 }),
  };
  return {
    accessibilityLabel: 'Mug',
    paletteSlot: 'gold',
    parts: [
      { name: 'handle', pathData: createRibbon('M150 -74C230 -140 300 -70 268 6C250 48 200 76 140 84', [46, 40, 40]) },
      {
        pathData: createSymmetricShape('M0 220C-120 220 -176 170 -178 40C-178 -40 -170 -100 -168 -166'),
        parts: [...createDecoration(random), band],
      },
      {
        name: 'rim',
        paletteSlot: 'cream',
        pathData: createEllipse({ y: -166, radiusX: 168, radiusY: 50 }),
        parts: [cocoa],
      },
    ],
  };
}
