import type { Point } from '../../../../types/geometry';
import { getAngle, getPolarPoint } from '../../../geometry/point';
import { createScallops, spreadEvenly } from '../../kit/alongPath';
import { createLine, createSmoothPath, joinIntoShape, reversePath } from '../../kit/paths';
import { createCircle } from '../../kit/shapes';
import { placeElement, type ScenePart } from '../../sceneElement';

import type { Fold } from './blankets';

const FRINGE_LENGTH = 48;
const STRAND_WIDTH = 20;
/** The distance from the hem at which the lines between strands end. */
const STRAND_ROOT_LENGTH = 12;

const tassel: ScenePart = {
  name: 'tassel',
  parts: [
    {
      paletteSlot: 'gold',
      pathData: 'M0 8C-22 16 -20 50 -24 82Q0 92 24 82C20 50 22 16 0 8Z',
      detailPathData: 'M-8 86L-7 54M8 86L7 54',
    },
    { paletteSlot: 'ink', pathData: createCircle({ y: 7, radius: 6 }) },
  ],
};

/** Returns the direction in which the cloth runs where it meets the hem. */
function getHemAngle({ getPoint }: Fold, across: number): number {
  return getAngle(getPoint(across, 0.96), getPoint(across, 1));
}

function getPointBeyondHem(fold: Fold, across: number, distance: number): Point {
  return getPolarPoint(fold.getPoint(across, 1), getHemAngle(fold, across), distance);
}

/** Returns thick strands of wool along the whole hem, as one region. */
export function createFringe(folds: Fold[]): ScenePart {
  const createEdge = (fold: Fold, distance: number) =>
    createSmoothPath(spreadEvenly(5, 0, 1).map((across) => getPointBeyondHem(fold, across, distance)));
  const tips = folds.map((fold) =>
    createScallops(createEdge(fold, FRINGE_LENGTH), { width: STRAND_WIDTH, height: -9 }),
  );
  const strands = folds.map((fold) =>
    tips[fold.index].curves.map(([notch], index, curves) =>
      createLine(
        notch,
        getPolarPoint(notch, getHemAngle(fold, index / curves.length), STRAND_ROOT_LENGTH - FRINGE_LENGTH),
      ),
    ),
  );
  const hiddenEdge = reversePath(folds.map((fold) => createEdge(fold, -STRAND_ROOT_LENGTH))).reverse();
  return {
    name: 'fringe',
    paletteSlot: 'cream',
    pathData: joinIntoShape(tips, hiddenEdge),
    detailPathData: strands.flat().slice(1),
  };
}

/** Returns a tassel at the end of every crease. */
export function createTassels(folds: Fold[]): ScenePart {
  const placeTassel = (fold: Fold, across: number) =>
    placeElement(tassel, { ...fold.getPoint(across, 1), rotation: getHemAngle(fold, across) - 90 });
  return { parts: [placeTassel(folds[0], 0), ...folds.map((fold) => placeTassel(fold, 1))] };
}
