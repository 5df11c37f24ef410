import { createScallops } from '../../kit/alongPath';
import { createSymmetricShape, joinIntoShape, repeatPath } from '../../kit/paths';
import { createPetalDividers, getRadialPlacements } from '../../kit/patterns';
import { createArc, createCircle, createRosette } from '../../kit/shapes';
import { placeElement, type SceneElement, type ScenePart } from '../../sceneElement';

interface LilyPadOptions {
  radius: number;
  /** The ratio of height to width: 1 from above, less in perspective. */
  aspectRatio?: number;
  /** From this density the veins divide the pad into regions; never by default. */
  splitDensity?: number;
}

const UNIT_RADIUS = 100;
const LOBE_COUNT = 7;
const LOBE_ANGLE = 48;
const RIM_START_ANGLE = 72;
const RIM_END_ANGLE = RIM_START_ANGLE + LOBE_COUNT * LOBE_ANGLE;

const PAD_OUTLINE = joinIntoShape(
  createScallops(createArc({ radius: 96, startAngle: RIM_START_ANGLE, endAngle: RIM_END_ANGLE }), {
    width: 80,
    height: 11,
  }),
  'M64 71Q24 44 0 0Q8 50 30 91',
);
const VEIN_PLACEMENTS = getRadialPlacements({
  count: LOBE_COUNT - 1,
  radius: 0,
  startAngle: RIM_START_ANGLE + LOBE_ANGLE,
  endAngle: RIM_END_ANGLE - LOBE_ANGLE,
});
const LOBE_PLACEMENTS = getRadialPlacements({
  count: LOBE_COUNT,
  radius: 0,
  startAngle: RIM_START_ANGLE + LOBE_ANGLE / 2,
  endAngle: RIM_END_ANGLE - LOBE_ANGLE / 2,
});

/** Returns a pad centred on the origin, with its notch at the lower right. */
export function createLilyPad({ radius, aspectRatio = 1, splitDensity = Infinity }: LilyPadOptions): SceneElement {
  const pad: SceneElement = {
    accessibilityLabel: 'Lily pad',
    paletteSlot: 'leaf',
    pathData: PAD_OUTLINE,
    parts: [
      { maxDensity: splitDensity, detailPathData: repeatPath('M0 -18Q5 -46 0 -76', VEIN_PLACEMENTS) },
      {
        minDensity: splitDensity,
        linePathData: repeatPath('M0 0Q8 -50 0 -98', VEIN_PLACEMENTS),
        detailPathData: repeatPath('M0 -104Q3 -90 3 -76', LOBE_PLACEMENTS),
      },
    ],
  };
  return placeElement(pad, { scale: radius / UNIT_RADIUS, scaleY: aspectRatio });
}

/** Seen from above, 86 in radius. */
export const waterLily: SceneElement = {
  accessibilityLabel: 'Water lily',
  parts: [
    {
      name: 'petals',
      paletteSlot: 'rose',
      pathData: createRosette({ count: 7, innerRadius: 46, outerRadius: 86, petalShape: 'pointed' }),
      detailPathData: createPetalDividers({ count: 7, radius: 46 }),
    },
    { name: 'centre', paletteSlot: 'gold', pathData: createCircle({ radius: 20 }) },
  ],
};

function createPetalRing({
  count,
  length,
  startAngle,
}: {
  count: number;
  length: number;
  startAngle: number;
}): ScenePart[] {
  const petal: ScenePart = {
    pathData: createSymmetricShape(`M0 0C-30 ${-length * 0.3} -44 ${-length * 0.62} 0 ${-length}`),
    detailPathData: 'M0 -20V-50',
  };
  return getRadialPlacements({ count, radius: 0, startAngle }).map((placement) => placeElement(petal, placement));
}

/** Seen from above, 120 in radius, with 7 regions, or 13 from density 0.3. */
export const starWaterLily: SceneElement = {
  accessibilityLabel: 'Water lily',
  parts: [
    {
      name: 'outer petal',
      paletteSlot: 'rose',
      minDensity: 0.3,
      parts: createPetalRing({ count: 6, length: 120, startAngle: 30 }),
    },
    {
      name: 'petal',
      paletteSlot: 'cream',
      parts: [0, 60].flatMap((startAngle) => createPetalRing({ count: 3, length: 112, startAngle })),
    },
    { name: 'centre', paletteSlot: 'gold', pathData: createRosette({ count: 12, innerRadius: 27, outerRadius: 32 }) },
  ],
};
