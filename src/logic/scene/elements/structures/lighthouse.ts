import type { Random } from '../../../random';
import { createDashes } from '../../kit/alongPath';
import { createSymmetricShape } from '../../kit/paths';
import { createDividers, createRays } from '../../kit/patterns';
import { createCircle } from '../../kit/shapes';
import type { SceneElement, ScenePart } from '../../sceneElement';

export const LANTERN_Y = -176;

const lantern: ScenePart[] = [
  { paletteSlot: 'ink', pathData: ['M-1 -280H1V-256H-1Z', createCircle({ y: -269, radius: 4 })] },
  {
    name: 'lantern',
    paletteSlot: 'gold',
    pathData: 'M-52 -212H52V-130H-52Z',
    parts: [createDividers('M-17.5 -220V-120M17.5 -220V-120', 0.2)],
  },
  {
    name: 'dome',
    paletteSlot: 'coral',
    pathData: createSymmetricShape('M0 -260C-30 -258 -48 -244 -52 -222Q-56 -212 -68 -206'),
    detailPathData: 'M-26 -206Q-26 -228 -18 -242M26 -206Q26 -228 18 -242',
  },
  {
    name: 'gallery',
    paletteSlot: 'coral',
    pathData: createSymmetricShape('M0 -146H-76V-116Q-58 -112 -52 -94'),
    detailPathData: 'M-57 -146v20M-38 -146v20M-19 -146v20M0 -146v14M19 -146v20M38 -146v20M57 -146v20',
  },
];

const TOWER_PATTERNS: ScenePart[] = [
  {
    linePathData: 'M-90 -56Q0 -28 90 -56M-90 -6Q0 22 90 -6M-90 46Q0 74 90 46M-100 96Q0 124 100 96',
    solidPathData: 'M-8 -54v-20a8 8 0 0 1 16 0v20ZM-8 48v-20a8 8 0 0 1 16 0v20Z',
    detailPathData: 'M-62 132h22M-68 154h16M-58 176h20M44 138h20M38 160h16',
  },
  {
    linePathData:
      'M-70 -30Q10 -36 70 -92M-80 28Q10 20 80 -44M-90 88Q10 78 90 4M-100 146Q-10 124 100 54M-20 190Q40 166 100 116',
    solidPathData: 'M-8 -4v-18a8 8 0 0 1 16 0v18Z',
  },
  {
    linePathData: 'M-90 -76L0 -36L90 -76M-90 -26L0 14L90 -26M-90 24L0 64L90 24M-90 74L0 114L90 74',
    solidPathData: 'M-7 -56v-18a7 7 0 0 1 14 0v18Z',
    parts: [{ minDensity: 0.5, linePathData: 'M0 -36V114' }],
  },
];

/** Stands 200 below the origin and reaches 280 above it. */
export function createLighthouse(random: Random): SceneElement {
  return {
    accessibilityLabel: 'Lighthouse',
    parts: [
      {
        name: 'stripe',
        paletteSlot: 'cream',
        pathData: createSymmetricShape('M0 -110H-50C-54 0 -68 120 -94 230'),
        parts: [
          random.pickItem(TOWER_PATTERNS),
          { name: 'door', paletteSlot: 'deep', pathData: 'M-22 230V156a22 22 0 0 1 44 0V230Z' },
        ],
      },
      ...lantern,
    ],
  };
}

/** Spreads 400 to the right from a lantern at the origin. It has no region, so the sky stays whole. */
export const lighthouseBeam: SceneElement = {
  accessibilityLabel: 'Beam of light',
  detailPathData: [
    createRays({ count: 3, startAngle: -16, endAngle: 10, innerRadius: 84, outerRadius: 400 }),
    createRays({ count: 2, startAngle: -9.5, endAngle: 3.5, innerRadius: 130, outerRadius: 360 }).map((ray) =>
      createDashes(ray, { dashLength: 22, gapLength: 16 }),
    ),
  ],
};
