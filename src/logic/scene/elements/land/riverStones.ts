import type { Point } from '../../../../types/geometry';
import type { Random } from '../../../random';
import { getPointsAlong } from '../../kit/alongPath';
import { createSmoothPath, placePath } from '../../kit/paths';
import { createDividers, createDots, getRadialPlacements } from '../../kit/patterns';
import { createSpiral } from '../../kit/shapes';
import { placeElement, type PathSource, type SceneElement, type ScenePart } from '../../sceneElement';

export interface StoneSize {
  radiusX: number;
  radiusY: number;
}

interface PebblePlacement extends Point, StoneSize, Pick<ScenePart, 'minDensity' | 'isOptional'> {
  rotation: number;
}

const UNIT_RADIUS = 100;
const STONE_SLOTS = ['cream', 'rose', 'gold', 'coral'] as const;

/** Stretches `source`, drawn for a stone of `UNIT_RADIUS`, to `size`. */
function fitToStone(source: PathSource, { radiusX, radiusY }: StoneSize): PathSource {
  return placePath(source, { scaleX: radiusX / UNIT_RADIUS, scaleY: radiusY / UNIT_RADIUS });
}

const PEBBLE_MARKINGS: ((size: StoneSize) => ScenePart)[] = [
  (size) => ({ detailPathData: fitToStone('M-68 -14C-62 -44 -36 -62 -4 -64M18 -62Q30 -60 40 -54', size) }),
  (size) => ({ detailPathData: fitToStone(createSpiral({ x: 4, radius: 68, turnCount: 1.6, startAngle: 150 }), size) }),
  (size) => ({
    solidPathData: createDots(getPointsAlong(fitToStone('M-68 10C-56 -66 40 -76 68 -16', size), { spacing: 20 }), 3.5),
  }),
  (size) => createDividers(fitToStone('M-10 -112C-10 -40 -50 10 -104 50M56 -100C50 -10 0 50 -60 100', size), 0.6),
];

/** Returns a slightly uneven oval around the origin. */
export function createStoneOutline(random: Random, size: StoneSize): PathSource {
  const points = getRadialPlacements({ count: 8, radius: UNIT_RADIUS }).map(({ x, y }, index) => {
    // Only the diagonals swell, so that the width and height stay as given.
    const swell = index % 2 === 0 ? 1 : random.getNumber(0.93, 1.14);
    return { x: x * swell, y: y * swell };
  });
  return fitToStone(createSmoothPath(points, { isClosed: true }), size);
}

/** Returns a pebble at each of `placements`, from back to front, with a random tone and marking. */
export function createPebbles(random: Random, placements: PebblePlacement[]): SceneElement {
  const markings = random.shuffleItems(PEBBLE_MARKINGS);
  const pebbles = placements.map(({ x, y, rotation, minDensity, isOptional, ...size }, index) => {
    const pebble: ScenePart = {
      minDensity,
      isOptional,
      paletteSlot: random.pickItem(STONE_SLOTS),
      pathData: createStoneOutline(random, size),
      parts: [markings[index % markings.length](size)],
    };
    return placeElement(pebble, { x, y, rotation });
  });
  return { accessibilityLabel: 'Pebble', parts: pebbles };
}

/** Centred on its flat top, 210 wide. Keeps its side as a region down to scale 0.85. */
export const steppingStone: SceneElement = {
  accessibilityLabel: 'Stepping stone',
  parts: [
    { detailPathData: 'M-128 30C-134 62 -84 86 -30 90M24 92C80 90 126 66 128 38' },
    {
      name: 'side',
      paletteSlot: 'coral',
      pathData: 'M-92 -8Q-108 10 -106 36C-96 56 -70 60 -48 68C-10 76 30 74 56 66C84 60 104 48 108 30Q106 4 92 -12Z',
      parts: [createDividers('M-48 70L-42 22M56 68Q60 46 52 22', 0.8)],
    },
    {
      name: 'top',
      paletteSlot: 'cream',
      pathData:
        'M-92 -8C-80 -24 -60 -26 -42 -36C-20 -46 20 -42 44 -36C66 -32 84 -24 92 -12C96 4 70 12 52 24C28 34 -20 30 -44 24C-70 20 -98 8 -92 -8Z',
      solidPathData: createDots(
        [
          { x: 34, y: -18 },
          { x: 54, y: -10 },
          { x: 36, y: 0 },
        ],
        3.5,
      ),
    },
  ],
};
