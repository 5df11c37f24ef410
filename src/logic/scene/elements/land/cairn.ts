import type { Random } from '../../../random';
import { createDashes, createScallops, getPointsAlong } from '../../kit/alongPath';
import { createLine, repeatPath } from '../../kit/paths';
import { createDividers, createDots } from '../../kit/patterns';
import { createSpiral } from '../../kit/shapes';
import { placeElement, type PathSource, type SceneElement, type ScenePart } from '../../sceneElement';
import { songbird } from '../animals/birds';
import { lotus } from '../plants/flowers';

import { createStoneOutline, type StoneSize } from './riverStones';

export const CAIRN_HEIGHT = 650;

/** From the base upwards. Each overlaps the one below it. */
const PATTERNED_STONES = [
  { y: -76, radiusX: 232, radiusY: 82, paletteSlot: 'coral' },
  { y: -206, radiusX: 188, radiusY: 72, paletteSlot: 'cream' },
  { y: -324, radiusX: 150, radiusY: 66, paletteSlot: 'rose' },
  { y: -432, radiusX: 112, radiusY: 58, paletteSlot: 'leaf' },
] as const;

/** Returns a line that wraps round the stone, `y` below its middle. */
function createGirdle({ radiusX }: StoneSize, y: number): PathSource {
  return `M${-radiusX - 8} ${y - 14}Q0 ${y + 34} ${radiusX + 8} ${y - 14}`;
}

function createScallopPattern(size: StoneSize): ScenePart[] {
  const scallops = (y: number) => createScallops(createGirdle(size, y), { width: 58, height: -36 });
  return [
    { linePathData: createGirdle(size, -18) },
    createDividers(scallops(-18), 0.3),
    { solidPathData: createDots(getPointsAlong(createGirdle(size, 36), { spacing: 29 })) },
  ];
}

function createZigzagPattern(size: StoneSize): ScenePart[] {
  const createZigzag = (amplitude: number) =>
    createLine(
      ...getPointsAlong(createGirdle(size, 0), { spacing: 36 }).map(({ x, y }, index) => ({
        x,
        y: y + (index % 2 === 0 ? amplitude : -amplitude),
      })),
    );
  return [
    createDividers([createGirdle(size, -25), createGirdle(size, 25)], 0.2),
    { maxDensity: 0.6, detailPathData: createZigzag(11) },
    { minDensity: 0.6, linePathData: createZigzag(25) },
  ];
}

function createWavePattern(size: StoneSize): ScenePart[] {
  const crests = getPointsAlong(createGirdle({ ...size, radiusX: size.radiusX - 34 }, -4), { spacing: 68 });
  return [
    { detailPathData: repeatPath('M22 44C22 14 -22 24 -22 -6C-22 -30 10 -32 10 -14C10 -4 -4 -2 -6 -11', crests) },
  ];
}

function createBeadPattern(size: StoneSize): ScenePart[] {
  const centres = getPointsAlong(createGirdle({ ...size, radiusX: size.radiusX - 30 }, -2), { spacing: 56 });
  return [
    { detailPathData: [-36, 32].map((y) => createDashes(createGirdle(size, y))) },
    { maxDensity: 0.4, detailPathData: repeatPath(createSpiral({ radius: 21, turnCount: 1.4 }), centres) },
    { minDensity: 0.4, name: 'spot', pathData: createDots(centres, 19) },
  ];
}

function createFrondPattern(size: StoneSize): ScenePart[] {
  const stem = createGirdle(size, -2);
  const nodes = getPointsAlong(stem, { spacing: 34 }).slice(1, -1);
  return [{ linePathData: stem, detailPathData: repeatPath('M0 12Q-22 6 -30 -16M0 12Q22 6 30 -16', nodes) }];
}

const STONE_PATTERNS = [
  createScallopPattern,
  createZigzagPattern,
  createWavePattern,
  createBeadPattern,
  createFrondPattern,
];

/** Returns six balanced stones that rest on the origin, each with another pattern. */
export function createCairn(random: Random): SceneElement {
  const patterns = random.shuffleItems(STONE_PATTERNS);
  const stones = PATTERNED_STONES.map(({ y, paletteSlot, ...size }, index) => {
    const lean = (index % 2 === 0 ? 1 : -1) * Math.min(index, 1) * random.getNumber(0.3, 1);
    const stone = { paletteSlot, pathData: createStoneOutline(random, size), parts: patterns[index](size) };
    return placeElement(stone, { x: 14 * lean, y, rotation: 4 * lean });
  });
  const dottedStone: ScenePart = {
    paletteSlot: 'coral',
    pathData: createStoneOutline(random, { radiusX: 74, radiusY: 40 }),
    solidPathData: createDots(getPointsAlong('M-56 0Q0 32 56 0', { spacing: 22 })),
  };
  const capstone: ScenePart = {
    paletteSlot: 'cream',
    pathData: createStoneOutline(random, { radiusX: 40, radiusY: 29 }),
  };
  const crown = random.pickItem([
    placeElement(capstone, { y: -574, rotation: -8 }),
    placeElement(lotus, { x: 4, y: -534, scale: 0.72 }),
    placeElement(songbird, { y: -526, scale: 0.9 }),
  ]);
  return {
    accessibilityLabel: 'Cairn',
    name: 'stone',
    parts: [...stones, placeElement(dottedStone, { x: 4, y: -516, rotation: 4 }), crown],
  };
}
