import { range } from 'es-toolkit';

import { PAGE_SIZE } from '../../../../types/lineArt';
import type { Subpath } from '../../../geometry/pathData';
import { RADIANS_PER_DEGREE } from '../../../geometry/point';
import type { Random } from '../../../random';
import { closeBelow } from '../../kit/contours';
import { repeatPath } from '../../kit/paths';
import { createArc, UP_ANGLE } from '../../kit/shapes';
import type { PathSource, SceneElement, ScenePart } from '../../sceneElement';

const WAVE_WIDTH = 200;
const WAVE_RADIUS = 116;
const WAVE_HALF_ANGLE = Math.asin(WAVE_WIDTH / 2 / WAVE_RADIUS) / RADIANS_PER_DEGREE;
/** From this density the rows are close enough to make each wave a region. */
const DIVIDED_DENSITY = 0.35;
const SPARSE_ROW_LEVELS = [0, 84];
const DENSE_ROW_LEVELS = [0, 54, 108];

function createWaveArc(radius: number): Subpath {
  return createArc({
    y: WAVE_RADIUS,
    radius,
    startAngle: UP_ANGLE - WAVE_HALF_ANGLE,
    endAngle: UP_ANGLE + WAVE_HALF_ANGLE,
  });
}

const WAVE_PATTERNS: PathSource[] = [
  [createWaveArc(WAVE_RADIUS - 20), createWaveArc(WAVE_RADIUS - 40)],
  'M-76 58C-56 30 -24 17 4 19C34 21 36 52 14 54C0 55 -4 40 8 37',
];

function createRow(pattern: PathSource, y: number, rowIndex: number): ScenePart {
  const firstX = rowIndex % 2 === 0 ? 0 : -WAVE_WIDTH / 2;
  const crests = range(firstX, PAGE_SIZE + WAVE_WIDTH, WAVE_WIDTH).map((x) => ({ x, y }));
  const curves = repeatPath(createWaveArc(WAVE_RADIUS), crests).flatMap((arc) => arc.curves);
  return {
    name: 'wave',
    pathData: closeBelow({ curves, isClosed: false }),
    detailPathData: repeatPath(pattern, crests),
  };
}

/** Returns staggered rows of arched waves across the page, from y = 0 to 150. */
export function createScallopedSea(random: Random, density: number): SceneElement {
  const pattern = random.pickItem(WAVE_PATTERNS);
  const rowLevels = density < DIVIDED_DENSITY ? SPARSE_ROW_LEVELS : DENSE_ROW_LEVELS;
  return {
    accessibilityLabel: 'Sea',
    paletteSlot: 'deep',
    parts: rowLevels.map((y, index) => createRow(pattern, y, index)),
  };
}
