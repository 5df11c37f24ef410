import { range } from 'es-toolkit';

import { PAGE_SIZE } from '../../../../types/lineArt';
import type { Random } from '../../../random';
import { repeatPath } from '../../kit/paths';
import { createDividers, createDots, getRadialPlacements } from '../../kit/patterns';
import { createRectangle, createRosette, createStar } from '../../kit/shapes';
import type { SceneElement } from '../../sceneElement';

const TILE_COUNT = 8;
const TILE_WIDTH = PAGE_SIZE / TILE_COUNT;
const LEDGE_HEIGHT = 36;
const TILE_CENTRE_Y = 88;

const TILE_MOTIFS = [
  createRosette({ count: 4, innerRadius: 20, outerRadius: 36 }),
  createRosette({ count: 8, innerRadius: 25, outerRadius: 37, petalShape: 'pointed' }),
  createStar({ count: 8, innerRadius: 25, outerRadius: 36 }),
];

/** Sparser pages get a motif that adds no regions. */
const MIN_MOTIF_DENSITY = 0.3;
const DOT_ROSETTE = createDots([{ x: 0, y: 0 }, ...getRadialPlacements({ count: 6, radius: 20 })]);

/** Spans the page below y = 0. The ledge and its row of tiles are 140 tall. */
export function createTiledParapet(random: Random): SceneElement {
  const centres = range(TILE_COUNT).map((index) => ({ x: (index + 0.5) * TILE_WIDTH, y: TILE_CENTRE_Y }));
  const joints = range(1, TILE_COUNT).map((index) => `M${index * TILE_WIDTH} 0V200`);
  return {
    accessibilityLabel: 'Balcony',
    parts: [
      {
        name: 'tile',
        paletteSlot: 'pine',
        pathData: createRectangle({ left: -40, top: 10, right: 1040, bottom: 200 }),
        solidPathData: createDots(
          centres.flatMap((centre) => getRadialPlacements({ ...centre, count: 4, radius: 50, startAngle: 45 })),
        ),
        parts: [
          createDividers(joints, 0.5),
          { linePathData: repeatPath(random.pickItem(TILE_MOTIFS), centres), minDensity: MIN_MOTIF_DENSITY },
          { solidPathData: repeatPath(DOT_ROSETTE, centres), maxDensity: MIN_MOTIF_DENSITY },
        ],
      },
      {
        name: 'ledge',
        paletteSlot: 'cream',
        pathData: createRectangle({ left: -40, top: 0, right: 1040, bottom: LEDGE_HEIGHT }),
      },
    ],
  };
}
