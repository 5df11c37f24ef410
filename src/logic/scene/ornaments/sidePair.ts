import { sumBy } from 'es-toolkit';

import type { Point } from '../../../types/geometry';
import { PAGE_SIZE } from '../../../types/lineArt';
import { getCountForDensity } from '../composition';
import { createSprig } from '../elements/plants/foliage';
import { bayLeaf, willowLeaf } from '../elements/plants/leaves';
import { hasAnyArea, isPageCrowded } from '../framing';
import { mirrorAcrossPage } from '../kit/mirroring';
import { createRosette } from '../kit/shapes';
import { placeElement, type SceneElement, type ScenePart } from '../sceneElement';

import { findLeastObstructed } from './obstacles';
import type { OrnamentContext } from './ornament';

/** The leaves of a sprig lie within `SPRIG_REACH` of these points. */
const SPRIG_CENTRES = [
  { x: 130, y: 500 },
  { x: 174, y: 570 },
  { x: 120, y: 640 },
];
const SPRIG_REACH = 76;
/** Lets the sprigs cross a horizon or a hill, but not meet the subject on both sides. */
const MAX_SPRIG_OBSTACLE_COUNT = 9;

/** From the outermost inwards, so that each leaf lies behind its inner neighbour. */
const PALMETTE_LEAVES = [
  { y: -22, rotation: 27, scale: 1.06 },
  { y: 22, rotation: 153, scale: 1.06, isMirrored: true },
  { y: -10, rotation: 59, scale: 1.08 },
  { y: 10, rotation: 121, scale: 1.08, isMirrored: true },
  { rotation: 90, scale: 1.1 },
];
/** Above the bottom of the frame, in order of preference. */
const PALMETTE_HEIGHTS = [370, 410, 330, 290, 250];
const PALMETTE_REACH = 86;
const CROWDED_PALMETTE_SCALE = 0.8;

const palmetteBase: SceneElement = {
  accessibilityLabel: 'Rosette',
  paletteSlot: 'coral',
  pathData: createRosette({ count: 10, innerRadius: 46, outerRadius: 57 }),
};

function countObstaclesOnBothSides({ countObstaclesNear }: OrnamentContext, { x, y }: Point, reach: number): number {
  return countObstaclesNear({ x, y }, reach) + countObstaclesNear({ x: PAGE_SIZE - x, y }, reach);
}

function hasRoomForSprigs(context: OrnamentContext): boolean {
  const obstacleCount = sumBy(SPRIG_CENTRES, (centre) => countObstaclesOnBothSides(context, centre, SPRIG_REACH));
  return (
    obstacleCount <= MAX_SPRIG_OBSTACLE_COUNT &&
    !isPageCrowded(context) &&
    !hasAnyArea(context, 'throat', 'chest', 'whole_body')
  );
}

/** The stem leaves the side of the page before its first leaf, so that no leaf cuts off a scrap of sky. */
function createRisingSprig({ random, density, motifs }: OrnamentContext): ScenePart {
  const hasBloom = random.getBoolean();
  return createSprig({
    stem: `M-10 830C110 800 128 700 120 ${hasBloom ? 460 : 510}`,
    leaf: random.pickItem(motifs.leaves),
    leafCount: hasBloom ? 4 : getCountForDensity(density, 4, 5),
    bareFraction: 0.3,
    leafScale: 0.98,
    tip: hasBloom ? placeElement(random.pickItem(motifs.blooms), { scale: 0.86 }) : undefined,
  });
}

/** Five leaves that spread like fingers, at the level where they cover least. */
function createPalmette(context: OrnamentContext): ScenePart {
  const { random, frame } = context;
  // A broad or stalked leaf would make the palmette read as half a flower.
  const leaf = placeElement(random.pickItem([bayLeaf, willowLeaf]), { y: -14 });
  const { y } = findLeastObstructed(
    PALMETTE_HEIGHTS.map((height) => frame.bottom - height).map((level) => ({
      y: level,
      obstacleCount: countObstaclesOnBothSides(context, { x: frame.left + PALMETTE_REACH, y: level }, PALMETTE_REACH),
    })),
  );
  const leaves = PALMETTE_LEAVES.map((placement) => placeElement(leaf, placement));
  return placeElement(
    { parts: [...leaves, palmetteBase] },
    { x: frame.left + 2, y, scale: isPageCrowded(context) ? CROWDED_PALMETTE_SCALE : 1 },
  );
}

/** The ornament of the hands: foliage that reaches in from both sides. Open pages get sprigs, and full ones palmettes. */
export function createSidePair(context: OrnamentContext): ScenePart[] {
  const foliage = hasRoomForSprigs(context) ? createRisingSprig(context) : createPalmette(context);
  return [foliage, mirrorAcrossPage(foliage)];
}
