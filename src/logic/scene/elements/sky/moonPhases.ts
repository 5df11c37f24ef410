import { createDots, getRadialPlacements } from '../../kit/patterns';
import { createArc, createCircle } from '../../kit/shapes';
import { placeElement, type SceneElement } from '../../sceneElement';

const RADIUS = 44;
const DOT_SPACING_ANGLE = 20;

/** The unlit limb is a row of `dotCount` dots. */
function createWaxingMoon(accessibilityLabel: string, litShape: string, dotCount: number): SceneElement {
  const halfSpan = ((dotCount - 1) * DOT_SPACING_ANGLE) / 2;
  const limb = getRadialPlacements({
    count: dotCount,
    radius: RADIUS,
    startAngle: 180 - halfSpan,
    endAngle: 180 + halfSpan,
  });
  return {
    accessibilityLabel,
    paletteSlot: 'gold',
    solidPathData: createDots(limb, 3),
    parts: [{ pathData: litShape }],
  };
}

const WAXING_MOONS = [
  createWaxingMoon('Crescent moon', 'M-18 -40A44 44 0 1 1 -18 40A43 43 0 0 0 -18 -40Z', 6),
  createWaxingMoon('Half moon', 'M0 -44A44 44 0 0 1 0 44Z', 8),
  createWaxingMoon('Gibbous moon', 'M0 -44A44 44 0 0 1 0 44A58 58 0 0 1 0 -44Z', 6),
];

const smallFullMoon: SceneElement = {
  accessibilityLabel: 'Full moon',
  paletteSlot: 'gold',
  pathData: createCircle({ radius: 48 }),
  detailPathData: createArc({ x: 20, y: -16, radius: 11, startAngle: 0, endAngle: 240 }),
  solidPathData: createDots(
    [
      { x: 30, y: 14 },
      { x: 17, y: 28 },
      { x: -6, y: -32 },
    ],
    3,
  ),
};

/** From crescent through full to crescent. Each is centred on the origin and keeps its region down to scale 0.9. */
export const MOON_PHASES: SceneElement[] = [
  ...WAXING_MOONS,
  smallFullMoon,
  ...WAXING_MOONS.map((moon) => placeElement(moon, { isMirrored: true })).reverse(),
];
