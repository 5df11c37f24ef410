import type { Placement } from '../../../geometry/transform';
import type { Random } from '../../../random';
import { createRibbon, getPointsAlong } from '../../kit/alongPath';
import { addMirrorImage, createSymmetricShape, placePath, repeatPath } from '../../kit/paths';
import { placeElement, type SceneElement, type ScenePart } from '../../sceneElement';

/** Points up from the origin and is 125 long. */
export const birchLeaf: SceneElement = {
  accessibilityLabel: 'Birch leaf',
  paletteSlot: 'gold',
  linePathData: 'M0 0V-24',
  parts: [
    {
      pathData: createSymmetricShape('M0 -18C-20 -24 -38 -38 -35 -60C-32 -88 -10 -102 0 -130'),
      detailPathData: ['M0 -18V-66', addMirrorImage('M0 -34L-17 -50')],
    },
  ],
};

const LEAF_SCALE = 0.7;
/** The longer stalk keeps the blade clear of its branch. */
const longStalkedLeaf: ScenePart = { parts: [placeElement({ ...birchLeaf, linePathData: 'M0 22V-24' }, { y: -22 })] };

function placeLeaves(leaves: (Placement & { minDensity?: number })[]): ScenePart[] {
  return leaves.map(({ minDensity, ...placement }) =>
    placeElement({ ...longStalkedLeaf, minDensity }, { ...placement, scale: LEAF_SCALE }),
  );
}

function createBranch(spine: string, width: number): ScenePart {
  return { paletteSlot: 'ink', pathData: createRibbon(spine, [width, 1]) };
}

// Each branch grows to the right from the middle of a trunk at the origin.

/** 320 long and 200 high. */
export const risingBirchBough: SceneElement = {
  accessibilityLabel: 'Birch',
  linePathData: ['M150 -112Q186 -119 219 -114', 'M82 -78Q116 -40 110 41'],
  parts: [
    ...placeLeaves([
      { x: 218, y: -114, rotation: 100 },
      { x: 186, y: -117, rotation: 38, minDensity: 0.35 },
      { x: 166, y: -115, rotation: 140 },
      { x: 122, y: -102, rotation: 10 },
      { x: 110, y: 40, rotation: 182 },
      { x: 105, y: -22, rotation: 132, minDensity: 0.2 },
    ]),
    createBranch('M0 0C40 -56 84 -98 156 -113', 20),
  ],
};

/** 200 long and 110 high. */
export const birchTwig: SceneElement = {
  accessibilityLabel: 'Birch',
  parts: [
    ...placeLeaves([
      { x: 122, y: -30, rotation: 92 },
      { x: 90, y: -28, rotation: 40 },
      { x: 82, y: -27, rotation: 146 },
    ]),
    createBranch('M0 0Q60 -30 124 -30', 10),
  ],
};

/** Rises 60 to a level stretch, and ends 350 to the right in drooping leaves. */
export const birchPerch: SceneElement = {
  accessibilityLabel: 'Birch',
  linePathData: 'M340 -48Q386 -32 394 14',
  parts: [
    ...placeLeaves([
      { x: 394, y: 13, rotation: 174 },
      { x: 378, y: -23, rotation: 116, minDensity: 0.2 },
    ]),
    createBranch('M0 0C100 -50 250 -78 346 -46', 22),
  ],
};

const MARKED_BARK_SPINE = 'M4 -130C12 -320 -20 -540 2 -1040';
const TRUNK_OUTLINE =
  'M-84 6C-56 -20 -50 -70 -48 -130C-44 -340 -60 -580 -40 -1040H46C30 -600 56 -340 56 -130C56 -70 60 -20 88 6Q40 12 16 0Q-30 16 -84 6Z';
const SCARS = [
  'M0 -10Q30 -4 66 0Q36 8 0 8Z',
  'M0 -14Q24 -8 44 -8L26 -1Q50 4 72 3Q36 14 0 10Z',
  'M0 -6Q24 -1 50 0Q26 7 0 6Z',
];
const ROOT_CREASES = 'M16 0Q6 -30 6 -70M-34 -16Q-24 -36 -22 -56';
const LENTICELS = 'M-8 42Q20 50 46 48M-8 58Q10 63 28 63';

/** Returns a trunk about 100 wide that stands on the origin and is taller than the page. */
export function createBirchTrunk(random: Random): SceneElement {
  const markings = getPointsAlong(MARKED_BARK_SPINE, { spacing: 84 }).map(({ x, y }, index) => {
    const isMirrored = index % 2 === 0;
    const edgeOffset = random.getNumber(54, 64);
    return { x: x + (isMirrored ? edgeOffset : -edgeOffset), y: y + random.getNumber(-44, -20), isMirrored };
  });
  return {
    accessibilityLabel: 'Birch',
    name: 'trunk',
    paletteSlot: 'cream',
    pathData: TRUNK_OUTLINE,
    detailPathData: [repeatPath(LENTICELS, markings), ROOT_CREASES],
    parts: [
      { paletteSlot: 'ink', pathData: markings.map((placement) => placePath(random.pickItem(SCARS), placement)) },
    ],
  };
}
