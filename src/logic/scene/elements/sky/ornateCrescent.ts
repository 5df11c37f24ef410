import type { Subpath } from '../../../geometry/pathData';
import type { Random } from '../../../random';
import { repeatPath } from '../../kit/paths';
import { createDividers, createDots, createPetalDividers, getRadialPlacements } from '../../kit/patterns';
import { createCircle, createRosette } from '../../kit/shapes';
import { placeElement, type SceneElement, type ScenePart } from '../../sceneElement';
import { wildRose } from '../plants/flowers';
import { bayLeaf } from '../plants/leaves';

/** The circle that is cut out of the disc. The patterns radiate from it. */
const HOLLOW = { x: 100, y: 0, radius: 186 };
const CRESCENT_OUTLINE = 'M165 -174A240 240 0 1 0 165 174A186 186 0 1 1 165 -174Z';

/** Leaves out the lines in the horns, where they would cut off slivers. */
function keepWideSection(lines: Subpath[]): Subpath[] {
  return lines.filter(({ curves }) => curves[0][0].x < 0 && curves[0][0].y < 160);
}

const rim: ScenePart = {
  name: 'rim',
  paletteSlot: 'cream',
  pathData: createCircle({ ...HOLLOW, x: HOLLOW.x - 12, radius: HOLLOW.radius + 22 }),
};

const lacePattern: ScenePart[] = [
  { solidPathData: createDots(getRadialPlacements({ count: 11, radius: 218, startAngle: 118, endAngle: 242 }), 4.5) },
  {
    name: 'lace',
    paletteSlot: 'rose',
    pathData: createRosette({ x: 70, count: 22, innerRadius: 226, outerRadius: 256 }),
    parts: [createDividers(keepWideSection(createPetalDividers({ x: 70, count: 22, radius: 226 })), 0.35)],
  },
  rim,
];

const lotusPattern: ScenePart[] = [
  { solidPathData: createDots(getRadialPlacements({ x: 60, count: 14, radius: 262, startAngle: 0 }), 6) },
  {
    name: 'petal',
    paletteSlot: 'cream',
    pathData: createRosette({ x: 60, count: 14, innerRadius: 196, outerRadius: 270, petalShape: 'pointed' }),
    detailPathData: repeatPath(
      'M0 0V-44M-14 2Q-16 -12 -22 -24M14 2Q16 -12 22 -24',
      getRadialPlacements({ x: 60, count: 14, radius: 176 }),
    ),
    parts: [createDividers(keepWideSection(createPetalDividers({ x: 60, count: 14, radius: 196 })), 0.2)],
  },
];

const vine: ScenePart = {
  detailPathData: 'M-84 -158C-60 -190 -26 -206 10 -210M-58 -184C-52 -200 -62 -210 -72 -204',
  solidPathData: createDots([
    { x: 30, y: -211 },
    { x: 52, y: -209 },
    { x: 74, y: -206 },
  ]),
  parts: [placeElement(bayLeaf, { x: -152, y: -66, rotation: 34, scale: 0.9 })],
};

const floralPattern: ScenePart[] = [
  vine,
  placeElement(vine, { scaleY: -1 }),
  placeElement(wildRose, { x: -161, rotation: -90, scale: 0.82 }),
];

/** Returns a patterned crescent that is 240 in radius, centred on the origin and open to the right. */
export function createOrnateCrescent(random: Random): SceneElement {
  return {
    accessibilityLabel: 'Moon',
    paletteSlot: 'gold',
    pathData: CRESCENT_OUTLINE,
    parts: random.pickItem([lacePattern, lotusPattern, floralPattern]),
  };
}
