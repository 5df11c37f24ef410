import { range } from 'es-toolkit';

import type { Point } from '../../../../types/geometry';
import { PAGE_SIZE } from '../../../../types/lineArt';
import type { Random } from '../../../random';
import { PAGE_CENTRE } from '../../engine/page';
import { spreadEvenly } from '../../kit/alongPath';
import { closeBelow, getContourPoint } from '../../kit/contours';
import { createSmoothPath } from '../../kit/paths';
import { createDots } from '../../kit/patterns';
import type { PathSource, SceneElement, ScenePart } from '../../sceneElement';

interface FieldOptions {
  random: Random;
  fieldCount: number;
  /** How far the furrows run to the right for each unit down, at the middle of the page. */
  slant: number;
}

const FURROW_SPACING = 34;
const FURROW_DEPTHS = [-6, 80, 220];
const CROP_DEPTHS = [22, 46, 70];
/** The furrows converge on a point this far above the ridge. */
const VANISHING_DISTANCE = 520;

/** Returns a hill below `ridge`, divided into fields that are ploughed, fallow and planted in turn. */
export function createPatchworkHill(ridge: PathSource, { random, fieldCount, slant }: FieldOptions): SceneElement {
  const getFurrowPoints = (x: number, depths: number[]): Point[] => {
    const { y } = getContourPoint(ridge, x);
    const slope = slant + (x - PAGE_CENTRE) / VANISHING_DISTANCE;
    return depths.map((depth) => ({ x: x + slope * depth * (1 - depth / VANISHING_DISTANCE), y: y + depth }));
  };
  const createFurrow = (x: number) => createSmoothPath(getFurrowPoints(x, FURROW_DEPTHS));

  const fieldWidth = PAGE_SIZE / fieldCount;
  const firstPatternIndex = random.getInteger(0, 2);
  const fields = range(fieldCount).map((index): ScenePart => {
    const rowCount = Math.round(fieldWidth / FURROW_SPACING) + 1;
    const rowPositions = spreadEvenly(rowCount, index * fieldWidth, (index + 1) * fieldWidth).slice(1, -1);
    switch ((firstPatternIndex + index) % 3) {
      case 0:
        return { detailPathData: rowPositions.map(createFurrow) };
      case 1:
        return {
          solidPathData: createDots(
            rowPositions.flatMap((x) => getFurrowPoints(x, CROP_DEPTHS)),
            3.5,
          ),
        };
      default:
        return {};
    }
  });
  return {
    accessibilityLabel: 'Field',
    paletteSlot: 'leaf',
    pathData: closeBelow(ridge),
    linePathData: range(1, fieldCount).map((index) => createFurrow(index * fieldWidth)),
    parts: fields,
  };
}
