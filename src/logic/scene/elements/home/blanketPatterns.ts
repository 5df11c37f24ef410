import { range } from 'es-toolkit';

import type { Subpath } from '../../../geometry/pathData';
import { getAngle } from '../../../geometry/point';
import { spreadEvenly } from '../../kit/alongPath';
import { createSmoothPath, placePath } from '../../kit/paths';
import { createDividers } from '../../kit/patterns';
import type { ScenePart } from '../../sceneElement';

import type { Fold } from './blankets';
import {
  createCableStitch,
  createFlowerStitch,
  createStockingStitch,
  createZigzagStitch,
  FLOWER_STITCH,
  HEART_STITCH,
  type Band,
  type BandStitch,
} from './knitStitches';

const ROW_HEIGHT = 70;
const PATCH_SIZE = 100;
/** The distance between the points that a seam is fitted through. */
const SEAM_POINT_SPACING = 70;

/** Returns bands that run to the hem. */
function getColumns(fold: Fold): Band[] {
  const count = fold.columnCount;
  return range(count).map((index) => ({
    length: fold.length,
    getPoint: (fraction, side) => fold.getPoint((index + 0.5 + side / 2) / count, fraction),
  }));
}

/** Returns bands of about `height` that run from crease to crease. */
function getRows(fold: Fold, height: number): Band[] {
  const count = Math.round(fold.length / height);
  return range(count).map((index) => ({
    length: fold.width,
    getPoint: (fraction, side) => fold.getPoint(fraction, (index + 0.5 + side / 2) / count),
  }));
}

function createSeams(bands: Band[]): Subpath[] {
  return bands.slice(1).map(({ length, getPoint }) => {
    const fractions = spreadEvenly(3 + Math.round(length / SEAM_POINT_SPACING), -0.02, 1.02);
    return createSmoothPath(fractions.map((fraction) => getPoint(fraction, -1)));
  });
}

function createKnittedColumns(fold: Fold, stitches: BandStitch[]): ScenePart[] {
  const columns = getColumns(fold);
  return [
    createDividers(createSeams(columns), 0.2),
    ...columns.map((column, index) => stitches[(fold.index * columns.length + index) % stitches.length](column)),
  ];
}

export function createCableKnit(fold: Fold): ScenePart {
  return { name: 'cable', parts: createKnittedColumns(fold, [createCableStitch, createStockingStitch]) };
}

export function createNordicKnit(fold: Fold): ScenePart {
  return { name: 'stripe', parts: createKnittedColumns(fold, [createZigzagStitch, createFlowerStitch]) };
}

export function createFairIsle(fold: Fold): ScenePart {
  const rows = getRows(fold, ROW_HEIGHT);
  const stitches = [createStockingStitch, createZigzagStitch, createFlowerStitch];
  return {
    name: 'stripe',
    parts: [
      createDividers(createSeams(rows), 0.2),
      ...rows.map((row, index) => stitches[index % stitches.length](row)),
    ],
  };
}

/** Returns square patches, every other one embroidered. */
export function createQuilting(fold: Fold): ScenePart {
  const rows = getRows(fold, PATCH_SIZE);
  const embroidery = rows
    .filter((_row, index) => (fold.index + index) % 2 === 0)
    .map(({ getPoint }) =>
      placePath(fold.index % 2 === 0 ? FLOWER_STITCH : HEART_STITCH, {
        ...getPoint(0.5, 0),
        scale: 1.2,
        rotation: getAngle(getPoint(0, 0), getPoint(1, 0)),
      }),
    );
  return { name: 'patch', parts: [createDividers(createSeams(rows), 0.2)], solidPathData: embroidery };
}
