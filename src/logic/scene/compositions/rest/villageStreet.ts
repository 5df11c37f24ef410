import { getDistance } from '../../../geometry/point';
import type { SceneContext } from '../../composition';
import { cottage, tower, townHouse } from '../../elements/structures/cottages';
import { domedTower, timberedHouse } from '../../elements/structures/gabledHouses';
import { fir, poplar, roundTree } from '../../elements/trees/smallTrees';
import { getContourPoint } from '../../kit/contours';
import { placeElement, type PathSource, type ScenePart } from '../../sceneElement';

import type { Disc } from './openSky';

interface StreetOptions {
  ridge: PathSource;
  startX: number;
  /** May lie on either side of `startX`. */
  endX: number;
  moon: Disc;
}

const MOON_CLEARANCE = 28;

// A plot is narrower than its roof, so that neighbours stand wall to wall.
const TOWER_PLOTS = [
  { element: tower, width: 78, height: 290 },
  { element: domedTower, width: 78, height: 270 },
];
const HOUSE_PLOTS = [
  { element: townHouse, width: 92, height: 215 },
  { element: timberedHouse, width: 92, height: 200 },
  { element: placeElement(cottage, { scale: 0.92 }), width: 168, height: 165 },
];
const TREE_PLOTS = [
  { element: placeElement(fir, { scale: 0.62 }), width: 146, height: 150 },
  { element: placeElement(poplar, { scale: 0.66 }), width: 116, height: 155 },
  { element: placeElement(roundTree, { scale: 0.6 }), width: 150, height: 135 },
];

/** Returns buildings and trees along `ridge` in random order, leaving out any that would pass `endX` or reach `moon`. */
export function createStreet({ random }: SceneContext, { ridge, startX, endX, moon }: StreetOptions): ScenePart[] {
  const direction = Math.sign(endX - startX);
  const plots = [
    ...random.shuffleItems([random.pickItem(TOWER_PLOTS), ...HOUSE_PLOTS]),
    ...random.shuffleItems(TREE_PLOTS),
  ];

  const street: ScenePart[] = [];
  let builtLength = 0;
  for (const { element, width, height } of plots) {
    const { x, y } = getContourPoint(ridge, startX + direction * (builtLength + width / 2));
    const isClearOfMoon = getDistance({ x, y: y - height }, moon) > moon.radius + MOON_CLEARANCE;
    if (isClearOfMoon && builtLength + width <= Math.abs(endX - startX)) {
      street.push(placeElement(element, { x, y, isMirrored: direction > 0 }));
      builtLength += width;
    }
  }
  return street;
}
