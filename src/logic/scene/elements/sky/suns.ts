import { getPointsAlong } from '../../kit/alongPath';
import { repeatAlongPath } from '../../kit/flowLines';
import { joinIntoShape, repeatPath } from '../../kit/paths';
import { createDividers, createDots, createPetalDividers, createRays, getRadialPlacements } from '../../kit/patterns';
import { createArc, createCircle, createRosette, createSpiral, UP_ANGLE } from '../../kit/shapes';
import { placeElement, type SceneElement, type ScenePart } from '../../sceneElement';

// Every sun is centred on the origin.

const POINTED_RAY_DENSITY = 0.8;

function createDottedDisc(radius: number): ScenePart {
  return {
    paletteSlot: 'gold',
    isSubject: true,
    pathData: createCircle({ radius }),
    solidPathData: createDots(getPointsAlong(createCircle({ radius: radius - 21 }), { spacing: 34 })),
  };
}

function createWoodblockSun(pattern: ScenePart): SceneElement {
  const count = 16;
  return {
    accessibilityLabel: 'Sun',
    paletteSlot: 'gold',
    parts: [
      {
        maxDensity: POINTED_RAY_DENSITY,
        detailPathData: [
          createRays({ count, innerRadius: 130, outerRadius: 174 }),
          createRays({ count, startAngle: UP_ANGLE + 180 / count, innerRadius: 130, outerRadius: 152 }),
        ],
      },
      {
        minDensity: POINTED_RAY_DENSITY,
        name: 'ray',
        pathData: createRosette({ count, petalShape: 'pointed', innerRadius: 108, outerRadius: 158 }),
      },
      { pathData: createCircle({ radius: 114 }), ...pattern },
    ],
  };
}

/** A disc of radius 114 with thin rays that reach 174. */
export const WOODBLOCK_SUNS = [
  createWoodblockSun({ detailPathData: createSpiral({ y: -14, radius: 70, turnCount: 1.75, startAngle: 180 }) }),
  createWoodblockSun({
    solidPathData: createDots(getRadialPlacements({ count: 16, radius: 95 }), 4.5),
    linePathData: createCircle({ radius: 76 }),
  }),
  createWoodblockSun({ detailPathData: 'M-114 -22H-30M-114 2H10M-114 26H-50M114 26H20M114 48H-20M114 2H60' }),
];

/** 190 in radius, with a scalloped corona. */
export const scallopedSun: SceneElement = {
  accessibilityLabel: 'Sun',
  paletteSlot: 'gold',
  parts: [
    {
      name: 'corona',
      paletteSlot: 'coral',
      pathData: createRosette({ count: 18, innerRadius: 136, outerRadius: 154 }),
      parts: [createDividers(createPetalDividers({ count: 18, radius: 137 }), 0.5)],
    },
    createDottedDisc(104),
  ],
  detailPathData: createRays({ count: 18, startAngle: UP_ANGLE + 10, innerRadius: 160, outerRadius: 190 }),
};

interface RadiantSunOptions {
  raySpacingAngle: number;
  startAngle: number;
  endAngle: number;
}

const thinRay: ScenePart = { detailPathData: 'M0 -124V-324' };
const kiteRay: ScenePart = { name: 'ray', pathData: 'M0 -122L-21 -226L0 -300L21 -226Z' };

/** A disc of radius 110 with detached rays that reach 330, spread from `startAngle` to `endAngle`. */
export function createRadiantSun({ raySpacingAngle, ...angles }: RadiantSunOptions): SceneElement {
  const rayCount = Math.round((angles.endAngle - angles.startAngle) / raySpacingAngle);
  return {
    accessibilityLabel: 'Sun',
    paletteSlot: 'gold',
    parts: [
      ...getRadialPlacements({ ...angles, count: 2 * rayCount + 1, radius: 6 }).map((placement, index) =>
        placeElement(index % 2 === 0 ? thinRay : kiteRay, placement),
      ),
      createDottedDisc(110),
    ],
  };
}

const PARTIAL_CORONA_ANGLES = { startAngle: -232, endAngle: -8 };
const swirlingRay: ScenePart = { pathData: 'M-28 8C-46 -50 22 -56 20 -100C52 -66 18 -40 30 8Z' };

const swirlingCorona: ScenePart = {
  detailPathData: repeatPath(
    'M8 -62C30 -84 18 -100 30 -122',
    getRadialPlacements({ count: 10, radius: 148, startAngle: -221, endAngle: -19 }),
  ),
  parts: getRadialPlacements({ ...PARTIAL_CORONA_ANGLES, count: 11, radius: 148 }).map((placement) =>
    placeElement(swirlingRay, placement),
  ),
};

const pointedCorona: ScenePart = {
  detailPathData: createRays({ startAngle: -216, endAngle: -24, count: 13, innerRadius: 208, outerRadius: 256 }),
  parts: [
    {
      pathData: joinIntoShape(
        repeatAlongPath('M0 0Q36 -20 50 -96Q64 -20 100 0', {
          guide: createArc({ ...PARTIAL_CORONA_ANGLES, radius: 182 }),
          width: 51,
        }),
        'M140 0H0',
      ),
      parts: [
        {
          minDensity: 0.5,
          linePathData: createRays({ startAngle: -216, endAngle: -24, count: 13, innerRadius: 140, outerRadius: 184 }),
        },
      ],
    },
  ],
};

/** 275 in radius. They have no rays at the lower right, which the subject must cover. */
export const PARTLY_HIDDEN_SUNS = [swirlingCorona, pointedCorona].map((corona): SceneElement => ({
  accessibilityLabel: 'Sun',
  parts: [{ ...corona, name: 'ray', paletteSlot: 'coral' }, createDottedDisc(150)],
}));

/** Fills the chest halo, whose petals serve as its rays. */
export const haloSun: SceneElement = { accessibilityLabel: 'Sun', ...createDottedDisc(240) };
