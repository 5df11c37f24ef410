import type { Random } from '../../../random';
import { createSymmetricShape } from '../../kit/paths';
import { createDividers, createDots, createPetalDividers, createRays, getRadialPlacements } from '../../kit/patterns';
import { createCircle, createRosette, createSpiral, type PetalShape } from '../../kit/shapes';
import { placeElement, type SceneElement, type ScenePart } from '../../sceneElement';

const DISC_RADIUS = 244;
export const MANDALA_RAY_RADIUS = 480;
const PETAL_COUNT = 16;
const SPEAR_RAY_DENSITY = 0.3;
const WIDE_RAY_FAN = { count: 15, startAngle: -184, endAngle: 4 };
const NARROW_RAY_FAN = { count: 11, startAngle: -157, endAngle: -23 };

// A ray points up from the rim of the disc at its origin.

const flameRay: ScenePart = {
  pathData: 'M-30 20C-66 -40 -30 -84 -14 -122C0 -156 -14 -184 -8 -226C8 -186 40 -160 34 -112C30 -72 58 -36 32 20Z',
  parts: [createDividers('M-12 10C-30 -34 -4 -64 8 -102C6 -60 30 -34 16 10', 0.8)],
};

const lanceRay: ScenePart = {
  pathData: createSymmetricShape('M0 -226C-6 -140 -60 -84 -32 20'),
  parts: [createDividers(createSymmetricShape('M0 -104C-6 -76 -28 -50 -12 10'), 0.8)],
};

const spearRay: ScenePart = {
  pathData: 'M-72 10L0 -236L72 10Z',
  solidPathData: createDots([-96, -120, -144].map((y) => ({ x: 0, y }))),
};

const beadedRay: ScenePart = {
  detailPathData: 'M0 -70V-180',
  solidPathData: createDots(
    [-200, -222].map((y) => ({ x: 0, y })),
    5,
  ),
};

const CORE_PATTERNS: ScenePart[] = [
  {
    detailPathData: [
      createSpiral({ radius: 60, turnCount: 1.75, startAngle: 180 }),
      createRays({ count: 24, innerRadius: 90, outerRadius: 120 }),
    ],
  },
  { solidPathData: createDots(getRadialPlacements({ count: 24, radius: 116 }), 4.5) },
  { detailPathData: createRosette({ count: PETAL_COUNT, innerRadius: 104, outerRadius: 118 }) },
];

/** Centred on the origin, 244 in radius, without rays. */
export function createMandalaDisc(random: Random): SceneElement {
  const count = PETAL_COUNT;
  const petalShape = random.pickItem<PetalShape>(['round', 'pointed']);
  return {
    accessibilityLabel: 'Sun',
    name: 'rim',
    paletteSlot: 'coral',
    pathData: createCircle({ radius: DISC_RADIUS }),
    solidPathData: createDots(getRadialPlacements({ count, radius: 223 }), 5),
    parts: [
      {
        name: 'petal',
        paletteSlot: 'cream',
        pathData: createRosette({ count, petalShape, innerRadius: 172, outerRadius: 204 }),
        detailPathData: createRays({ count, innerRadius: 138, outerRadius: 158 }),
        linePathData: createPetalDividers({ count, radius: 173 }),
      },
      {
        name: 'centre',
        paletteSlot: 'gold',
        pathData: createCircle({ radius: 138 }),
        ...random.pickItem(CORE_PATTERNS),
      },
    ],
  };
}

/** The upper rays of `createMandalaDisc`. `isNarrow` omits the lowest on each side. */
export function createMandalaRays(random: Random, { isNarrow }: { isNarrow: boolean }): SceneElement {
  const frontRay = placeElement(random.pickItem([flameRay, flameRay, lanceRay]), { scaleX: 1.25 });
  const backRay = {
    parts: [
      { ...beadedRay, maxDensity: SPEAR_RAY_DENSITY },
      { ...spearRay, minDensity: SPEAR_RAY_DENSITY },
    ],
  };
  const placements = getRadialPlacements({ ...(isNarrow ? NARROW_RAY_FAN : WIDE_RAY_FAN), radius: DISC_RADIUS });
  const placeRays = (ray: ScenePart, parity: number) =>
    placements.filter((_placement, index) => index % 2 === parity).map((placement) => placeElement(ray, placement));
  return {
    accessibilityLabel: 'Sun',
    name: 'ray',
    paletteSlot: 'gold',
    parts: [...placeRays(backRay, 0), ...placeRays(frontRay, 1)],
  };
}
