import type { Random } from '../../../random';
import { createScallops } from '../../kit/alongPath';
import { addMirroredCopy } from '../../kit/mirroring';
import { addMirrorImage, createSymmetricShape } from '../../kit/paths';
import { createDividers, createDots, getGridPoints, getRadialPlacements } from '../../kit/patterns';
import { createEllipse } from '../../kit/shapes';
import type { SceneElement, ScenePart } from '../../sceneElement';

/** Returns `petal` and its mirror image. From `splitDensity`, `midrib` divides each in two. */
function createPetalPair({
  midrib,
  splitDensity,
  ...petal
}: ScenePart & { midrib: string; splitDensity: number }): ScenePart[] {
  const veinedPetal = { ...petal, parts: [createDividers(midrib, splitDensity)] };
  return addMirroredCopy(veinedPetal);
}

const BACK_PETALS: ScenePart[] = [
  {
    paletteSlot: 'rose',
    pathData: createSymmetricShape('M0 -266C-22 -232 -76 -210 -76 -100'),
    parts: [createDividers('M0 -266V-140', 0.8)],
  },
  ...createPetalPair({
    paletteSlot: 'coral',
    pathData: 'M0 100C-40 -60 0 -180 104 -226C112 -174 186 -60 60 100Z',
    midrib: 'M104 -226C70 -160 64 -100 44 -20',
    splitDensity: 0.8,
  }),
  ...createPetalPair({
    paletteSlot: 'coral',
    pathData: 'M20 110C60 -40 150 -104 262 -108C244 -64 262 80 60 130Z',
    midrib: 'M262 -108C220 -70 200 -30 170 30',
    splitDensity: 0.8,
  }),
];

const FRONT_PETALS: ScenePart[] = [
  ...createPetalPair({
    paletteSlot: 'cream',
    pathData: 'M10 130C70 20 190 -14 300 30C264 56 220 184 10 146Z',
    detailPathData: 'M240 28Q210 28 186 38M222 86Q190 122 140 134',
    midrib: 'M300 30C240 40 200 80 120 110',
    splitDensity: 0.6,
  }),
  ...createPetalPair({
    paletteSlot: 'rose',
    pathData: 'M0 144C-10 0 60 -110 182 -146C168 -90 230 110 0 144Z',
    detailPathData: 'M128 -100Q102 -72 96 -44M162 -40Q162 20 136 62',
    midrib: 'M182 -146C130 -80 146 10 76 100',
    splitDensity: 0.4,
  }),
];

const CLOSED_HEART: ScenePart[] = [
  ...FRONT_PETALS,
  {
    paletteSlot: 'cream',
    pathData: createSymmetricShape('M0 -150C-24 -104 -92 -60 -92 30C-92 100 -46 150 0 154'),
    solidPathData: addMirrorImage(
      createDots([
        { x: 22, y: -72 },
        { x: 42, y: -46 },
        { x: 58, y: -18 },
        { x: 68, y: 12 },
        { x: 70, y: 44 },
        { x: 64, y: 76 },
      ]),
    ),
    parts: [
      {
        paletteSlot: 'gold',
        pathData: createSymmetricShape('M0 -60C-14 -30 -48 0 -48 54C-48 100 -24 136 0 154'),
        detailPathData: ['M0 154V40', addMirrorImage('M0 116Q-20 96 -26 66')],
      },
    ],
  },
];

const OPEN_HEART: ScenePart[] = [
  {
    name: 'stamens',
    paletteSlot: 'gold',
    pathData: createScallops(createEllipse({ y: -50, radiusX: 108, radiusY: 100 }), { width: 34, height: 10 }),
    solidPathData: createDots(getRadialPlacements({ y: -44, count: 7, radius: 90, startAngle: -140, endAngle: -40 })),
  },
  {
    name: 'seed pod',
    paletteSlot: 'leaf',
    pathData: createSymmetricShape('M0 -112C-34 -112 -62 -102 -62 -84C-60 -50 -40 -10 -20 30'),
    detailPathData: 'M-62 -84C-56 -54 56 -54 62 -84',
    solidPathData: createDots(
      getGridPoints({ left: -26, top: -94, right: 26, bottom: -76 }, { spacingX: 26, spacingY: 17, isStaggered: true }),
    ),
  },
  ...FRONT_PETALS,
  {
    paletteSlot: 'cream',
    pathData: createSymmetricShape('M0 -30C-30 -4 -98 6 -98 68C-98 120 -46 152 0 154'),
    detailPathData: ['M0 154V70', addMirrorImage('M-62 116C-80 96 -82 66 -68 44')],
    parts: [createDividers(addMirrorImage('M0 154C-60 116 -60 40 0 -30'), 0.4)],
  },
];

/** Returns a lotus seen from the side, 600 wide. It reaches from y -266 to its base at y 154. */
export function createOpenLotus(random: Random): SceneElement {
  return {
    accessibilityLabel: 'Lotus',
    name: 'petal',
    parts: [...BACK_PETALS, ...random.pickItem([CLOSED_HEART, OPEN_HEART])],
  };
}
