import { getPointsAlong, measurePath } from '../../kit/alongPath';
import { placeElement, type SceneElement, type ScenePart } from '../../sceneElement';

const LEAF_SPREAD_ANGLE = 34;

const STEMS = ['M56 -10C80 80 84 180 72 280', 'M176 -10C196 40 204 90 202 130', 'M300 -10Q316 16 322 48'];

const leaf: ScenePart = { name: 'leaf', pathData: 'M0 0C-26 -26 -22 -66 2 -96C20 -66 26 -26 0 0Z' };

function createStrand(stem: string): ScenePart {
  const leaves = getPointsAlong(stem, { spacing: 58 }).map((point, index) =>
    placeElement(leaf, { ...point, rotation: point.rotation + (index % 2 === 0 ? 1 : -1) * LEAF_SPREAD_ANGLE }),
  );
  return { linePathData: stem, parts: [...leaves, placeElement(leaf, measurePath(stem).getPoint(1))] };
}

/** Returns up to 3 strands that hang from a top edge, to the right of the origin. The longest is 380. */
export function createWillowStrands(count: number): SceneElement {
  return { accessibilityLabel: 'Willow', paletteSlot: 'pine', parts: STEMS.slice(0, count).map(createStrand) };
}
