import { range } from 'es-toolkit';

import { PAGE_SIZE } from '../../../../types/lineArt';
import type { SceneContext } from '../../composition';
import { getPointsAlong } from '../../kit/alongPath';
import { closeBelow, createContour } from '../../kit/contours';
import { placePath, repeatPath } from '../../kit/paths';
import { getRadialPlacements } from '../../kit/patterns';
import { createArc, createEllipse } from '../../kit/shapes';
import type { SceneElement, ScenePart } from '../../sceneElement';

const RING_ASPECT_RATIO = 0.26;
const RING_SPACING = { x: 84, y: 36 };
/** Perspective lowers the centre of each larger ring by this much. */
const RING_DROP = 6;
const RING_STAGGER_ANGLE = 22;
/** How much of a broken ring is drawn, in degrees. */
const RING_INKED_ANGLE = 270;
const GLINT_ANGLES = [
  { startAngle: -14, endAngle: 40 },
  { startAngle: 140, endAngle: 194 },
];

/** 110 wide, with no region. */
export const waterGlint: SceneElement = { accessibilityLabel: 'Glint', detailPathData: 'M-54 -7H22M-16 7H54' };

/** 110 wide, with no region. */
export const ripple: SceneElement = {
  accessibilityLabel: 'Ripple',
  detailPathData: 'M-54 -4Q-36 8 -18 -6Q0 8 18 -6Q36 8 54 -4',
};

/** Returns rings that spread from the origin across water that is seen at a low angle. */
export function createRippleRings({ innerRadius, count }: { innerRadius: number; count: number }): SceneElement {
  const getSize = (index: number) => ({
    radiusX: innerRadius + index * RING_SPACING.x,
    radiusY: innerRadius * RING_ASPECT_RATIO + index * RING_SPACING.y,
  });
  const createGlints = (index: number) => {
    const { radiusX, radiusY } = getSize(index);
    const arcs = GLINT_ANGLES.map((angles) => createArc({ radius: 1, ...angles }));
    return placePath(arcs, { y: index * RING_DROP, scaleX: radiusX, scaleY: radiusY });
  };
  const rings = range(count).map((index): ScenePart => ({
    paletteSlot: index % 2 === 0 ? 'sky' : 'pine',
    pathData: createEllipse({ y: index * RING_DROP, ...getSize(index) }),
    detailPathData: createGlints(index - 0.5),
  }));
  return { accessibilityLabel: 'Ripple', parts: [{ detailPathData: createGlints(count - 0.5) }, ...rings.reverse()] };
}

/** Returns ripples seen from above, with no region: a ring of `arcCount` arcs at each of `radii`. */
export function createBrokenRings(radii: number[], arcCount: number): SceneElement {
  const arcs = radii.map((radius, index) => {
    const startAngle = index * RING_STAGGER_ANGLE;
    return createArc({ radius, startAngle, endAngle: startAngle + RING_INKED_ANGLE / arcCount });
  });
  return {
    accessibilityLabel: 'Ripple',
    detailPathData: repeatPath(arcs, getRadialPlacements({ count: arcCount, radius: 0 })),
  };
}

const CURRENT_HEIGHT = 64;
const WAVELET_PATH_DATA = 'M-4 60Q14 40 -6 20Q14 0 -6 -20Q14 -40 -4 -60';
const EDDY_PATH_DATA = 'M10 70C16 30 -14 14 -14 -16C-14 -44 14 -46 14 -24C14 -12 2 -10 -1 -20';

/** Returns bands of flowing water across the page, with the first surface at `top`. */
export function createCurrents(context: SceneContext, { top, bottom }: { top: number; bottom: number }): SceneElement {
  const crestX = context.random.getNumber(0, PAGE_SIZE);
  const bands = range(top, bottom - CURRENT_HEIGHT / 2, CURRENT_HEIGHT).map((y, index): ScenePart => {
    const surface = createContour(context, { y, amplitude: 13, wavelength: 400, crestX: crestX + 40 * index });
    const midline = placePath(surface, { y: CURRENT_HEIGHT / 2 });
    const hasEddies = index % 2 === 0;
    return {
      paletteSlot: hasEddies ? 'sky' : 'deep',
      pathData: closeBelow(surface),
      detailPathData: hasEddies
        ? repeatPath(EDDY_PATH_DATA, getPointsAlong(midline, { spacing: 150 }))
        : repeatPath(WAVELET_PATH_DATA, getPointsAlong(midline, { spacing: 190 })),
    };
  });
  return { accessibilityLabel: 'Stream', parts: bands };
}
