import { createLine } from '../kit/paths';
import { createDots } from '../kit/patterns';
import type { SceneElement } from '../sceneElement';

const PLOUGH_STARS = [
  { x: -78, y: -14 },
  { x: -44, y: -28 },
  { x: -14, y: -14 },
  { x: 18, y: -4 },
  { x: 30, y: 30 },
  { x: 72, y: 28 },
  { x: 80, y: -12 },
];

/** Centred on the origin, 170 wide, with no region. */
export const constellation: SceneElement = {
  accessibilityLabel: 'Constellation',
  solidPathData: createDots(PLOUGH_STARS, 5),
  detailPathData: PLOUGH_STARS.slice(1).map((end, index) => createLine(PLOUGH_STARS[index], end)),
};
