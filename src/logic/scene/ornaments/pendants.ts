import { getCountForDensity, SUBJECT_RADIUS } from '../composition';
import { PAGE_CENTRE } from '../engine/page';
import { createDots } from '../kit/patterns';
import { createCircle } from '../kit/shapes';
import { placeElement, type SceneElement, type ScenePart } from '../sceneElement';

import { SLIM_HALO_REACH } from './halo';
import type { OrnamentContext } from './ornament';

const CHARM_CLEARANCE = 62;
const STRING_SPACING = 108;
/** How far below the frame each string ends, from the outermost inwards. */
const STRING_LENGTHS = [370, 235, 150, 95];
/** A canopy would hide a charm on a shorter string. */
const MIN_LENGTH_BELOW_CANOPY = 225;
const MIN_LENGTH = 70;

const BEAD_SHAPES = [createCircle({ radius: 16 }), 'M0 -26L19 0L0 26L-19 0Z'];

/** Returns the lowest level at which a charm at `x` is clear of the subject and its halo. */
function getLowestCharmY(x: number, { focus, bodyAreas }: OrnamentContext): number {
  const reach = SUBJECT_RADIUS * focus.scale + CHARM_CLEARANCE + (bodyAreas.includes('chest') ? SLIM_HALO_REACH : 0);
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

/** The ornament of the throat: charms on strings, on both sides of the upper third. */
export function createPendants(context: OrnamentContext): ScenePart[] {
  const { random, density, frame, motifs, bodyAreas } = context;
  const charms = random.shuffleItems(motifs.charms);
  const bead: SceneElement = {
    accessibilityLabel: 'Bead',
    paletteSlot: 'coral',
    minDensity: 0.3,
    pathData: random.pickItem(BEAD_SHAPES),
  };
  const hasCanopy = bodyAreas.includes('head');

  return STRING_LENGTHS.slice(0, getCountForDensity(density, 3, 4)).flatMap((preferredLength, index) =>
    [-1, 1].flatMap((side) => {
      const x = PAGE_CENTRE + side * (PAGE_CENTRE - frame.left - 72 - index * STRING_SPACING);
      const y = Math.min(
        frame.top / 2 + preferredLength + (hasCanopy ? 40 * index : 0) + random.getNumber(-12, 12),
        getLowestCharmY(x, context),
      );
      const length = y - frame.top;
      if (length < (hasCanopy ? MIN_LENGTH_BELOW_CANOPY : MIN_LENGTH)) {
        return [];
      }
      return placeElement(createPendant(charms[index % charms.length], length, hasCanopy ? {} : bead), { x, y });
    }),
  );
}
