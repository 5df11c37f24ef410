import { partition } from 'es-toolkit';

import { getCountForDensity, SUBJECT_RADIUS } from '../composition';
import { PAGE_CENTRE } from '../engine/page';
import { hasAnyArea } from '../framing';
import { createDots } from '../kit/patterns';
import { createCircle } from '../kit/shapes';
import { placeElement, type SceneElement, type ScenePart } from '../sceneElement';

import { getCanopyDepth } from './canopy';
import { SLIM_HALO_REACH } from './halo';
import { findLeastObstructed, selectUnobstructed } from './obstacles';
import type { OrnamentContext } from './ornament';

const CHARM_CLEARANCE = 62;
const STRING_SPACING = 118;
/** How far below the frame each string ends, from the outermost inwards. */
const STRING_LENGTHS = [370, 235, 150, 95];
const MIN_LENGTH = 70;
const MAX_Y_ABOVE_PALMETTE = 310;
/** How far a charm may rise to clear the scenery. */
const CHARM_LIFTS = [0, 40, 80, 120, 160, 200];
const CHARM_REACH = 56;
const MIN_PENDANT_COUNT_PER_SIDE = 2;

const BEAD_SHAPES = [createCircle({ radius: 16 }), 'M0 -26L19 0L0 26L-19 0Z'];

/** Returns the lowest level at which a charm at `x` is clear of the subject and its halo. */
function getLowestCharmY(x: number, context: OrnamentContext): number {
  const { focus } = context;
  const reach = SUBJECT_RADIUS * focus.scale + CHARM_CLEARANCE + (hasAnyArea(context, 'chest') ? SLIM_HALO_REACH : 0);
  const offset = Math.abs(x - focus.x);
  return offset < reach ? focus.y - Math.sqrt(reach ** 2 - offset ** 2) : Infinity;
}

/** Returns `charm` at the origin, on a beaded string that rises by `length`. */
function createPendant(charm: SceneElement, length: number, bead: ScenePart): ScenePart {
  const inkBeads = createDots(
    [
      { x: 0, y: -76 },
      { x: 0, y: -98 },
    ],
    5,
  );
  return {
    linePathData: `M0 ${-length - 10}V-40`,
    parts: [
      ...(length > 130 ? [{ paletteSlot: 'ink' as const, pathData: inkBeads }] : []),
      ...(length > 200 ? [placeElement(bead, { y: -146 })] : []),
      charm,
    ],
  };
}

/** Returns the least obstructed position of each charm that has room between the canopy and the subject. */
function planCharms(context: OrnamentContext) {
  const { random, density, frame, countObstaclesNear } = context;
  const hasCanopy = hasAnyArea(context, 'head');
  const minY = frame.top + (hasCanopy ? getCanopyDepth(context) : 0) + MIN_LENGTH;

  return STRING_LENGTHS.slice(0, getCountForDensity(density, 3, 4)).flatMap((preferredLength, index) =>
    [-1, 1].flatMap((side) => {
      const x = PAGE_CENTRE + side * (PAGE_CENTRE - frame.left - 72 - index * STRING_SPACING);
      const lowestY = Math.min(
        frame.top / 2 + preferredLength + (hasCanopy ? 40 * index : 0) + random.getNumber(-12, 12),
        getLowestCharmY(x, context),
        hasAnyArea(context, 'hands') ? MAX_Y_ABOVE_PALMETTE : Infinity,
      );
      const candidates = CHARM_LIFTS.map((lift) => lowestY - lift)
        .filter((y) => y >= minY)
        .map((y) => ({ x, y, index, obstacleCount: countObstaclesNear({ x, y }, CHARM_REACH) }));
      return candidates.length > 0 ? [findLeastObstructed(candidates)] : [];
    }),
  );
}

/** The ornament of the throat: charms on strings, on both sides of the upper third. */
export function createPendants(context: OrnamentContext): ScenePart[] {
  const { random, frame, motifs } = context;
  const charms = random.shuffleItems(motifs.charms);
  const bead: ScenePart = hasAnyArea(context, 'head')
    ? {}
    : { accessibilityLabel: 'Bead', paletteSlot: 'coral', minDensity: 0.3, pathData: random.pickItem(BEAD_SHAPES) };
  return partition(planCharms(context), ({ x }) => x < PAGE_CENTRE)
    .flatMap((sideCharms) => selectUnobstructed(sideCharms, MIN_PENDANT_COUNT_PER_SIDE))
    .map(({ x, y, index }) =>
      placeElement(createPendant(charms[index % charms.length], y - frame.top, bead), { x, y }),
    );
}
