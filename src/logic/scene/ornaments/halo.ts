import { SUBJECT_RADIUS } from '../composition';
import { repeatPath } from '../kit/paths';
import { createDots, createRays, getRadialPlacements } from '../kit/patterns';
import { createCircle, createRosette, UP_ANGLE, type PetalShape } from '../kit/shapes';
import { placeElement, type ScenePart } from '../sceneElement';

import type { OrnamentContext } from './ornament';

/** Heights are measured outwards from the inner disc. */
const HALO_STYLES: { petalShape: PetalShape; count: number; notchHeight: number; tipHeight: number }[] = [
  { petalShape: 'round', count: 20, notchHeight: 34, tipHeight: 66 },
  { petalShape: 'pointed', count: 16, notchHeight: 22, tipHeight: 82 },
  { petalShape: 'flame', count: 18, notchHeight: 40, tipHeight: 82 },
];

/** From this density each petal is a region. */
const DIVIDED_DENSITY = 0.6;

/** The ornament of the chest: a mandala behind the subject. */
export function createHalo({ random, focus }: OrnamentContext): ScenePart[] {
  const { petalShape, count, notchHeight, tipHeight } = random.pickItem(HALO_STYLES);
  const radius = SUBJECT_RADIUS * focus.scale + 12;
  const notchRadius = radius + notchHeight;
  const dividers = createRays({
    count,
    startAngle: UP_ANGLE + 180 / count,
    innerRadius: notchRadius + 1,
    outerRadius: radius - 1,
  });
  const petalMarks = random.getBoolean()
    ? { solidPathData: createDots(getRadialPlacements({ count, radius: radius + 44 }), 5) }
    : { detailPathData: repeatPath('M0 0V-24', getRadialPlacements({ count, radius })) };

  const halo: ScenePart = {
    accessibilityLabel: 'Halo',
    parts: [
      {
        name: 'petal',
        paletteSlot: 'rose',
        pathData: createRosette({ count, petalShape, innerRadius: notchRadius, outerRadius: radius + tipHeight }),
        ...petalMarks,
        parts: [
          { minDensity: DIVIDED_DENSITY, linePathData: dividers },
          { maxDensity: DIVIDED_DENSITY, detailPathData: dividers },
        ],
      },
      { paletteSlot: 'sky', pathData: createCircle({ radius }) },
    ],
  };
  return [placeElement(halo, { x: focus.x, y: focus.y })];
}
