import { getDistanceFromSubject, type SceneContext } from '../../composition';
import { mountain } from '../../elements/land/landforms';
import { cottage } from '../../elements/structures/cottages';
import { fir, poplar } from '../../elements/trees/smallTrees';
import { PAGE_CENTRE } from '../../engine/page';
import { hasAnyArea } from '../../framing';
import { createDashes } from '../../kit/alongPath';
import { closeBelow } from '../../kit/contours';
import { placePath } from '../../kit/paths';
import { placeElement, type SceneElement, type ScenePart } from '../../sceneElement';

const RIDGE = 'M-780 -20C-600 -10 -500 -80 -360 -70C-220 -60 -140 0 0 0C140 0 220 -70 360 -76C480 -80 560 -20 780 -30';

/** Two hills that meet at the origin. */
const valley: SceneElement = {
  accessibilityLabel: 'Hill',
  paletteSlot: 'leaf',
  pathData: closeBelow(RIDGE),
  detailPathData: createDashes(placePath(RIDGE, { y: 26 }), { dashLength: 18, gapLength: 22 }),
};

/** Each stands on the origin. */
const LANDMARKS: ScenePart[] = [
  placeElement(mountain, { x: -10, y: 70, scale: 0.8 }),
  placeElement(fir, { y: 22, scale: 0.85 }),
  { parts: [placeElement(poplar, { x: -42, scale: 0.8 }), placeElement(poplar, { x: 36, scale: 0.6 })] },
  placeElement(cottage, { y: 14, scale: 0.8 }),
];

/** From the middle of the valley to the top of either hill. */
const HILLTOP_OFFSET = { x: 396, y: -66 };
const LANDMARK_CLEARANCE = 90;

/** Returns a valley whose floor is at `y`, with a landmark on each hill that the subject and ornaments leave in view. */
export function createWindowView(context: SceneContext, y: number): ScenePart[] {
  const { random, focus } = context;
  const landmarks = random.shuffleItems(LANDMARKS);
  const hilltops = [-1, 1]
    .map((side) => ({ x: PAGE_CENTRE + side * HILLTOP_OFFSET.x, y: y + HILLTOP_OFFSET.y, isMirrored: side > 0 }))
    .filter(
      ({ x }) =>
        !hasAnyArea(context, 'hands', 'chest') && getDistanceFromSubject({ x, y: focus.y }, focus) > LANDMARK_CLEARANCE,
    );
  return [
    ...hilltops.map((hilltop, index) => placeElement({ ...landmarks[index], isOptional: true }, hilltop)),
    placeElement(valley, { x: PAGE_CENTRE, y }),
  ];
}
