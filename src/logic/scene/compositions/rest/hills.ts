import type { Point } from '../../../../types/geometry';
import type { SceneContext } from '../../composition';
import {
  createBandedKnoll,
  createFurrowedKnoll,
  createKnollRidge,
  createStitchedKnoll,
} from '../../elements/land/knoll';
import { firSilhouette } from '../../elements/trees/silhouettes';
import { getContourPoint } from '../../kit/contours';
import { placePath } from '../../kit/paths';
import { placeElement, type PathSource, type ScenePart } from '../../sceneElement';

interface HillOptions {
  /** From back to front. */
  summits: Point[];
  width: number;
  height: number;
  /** Leaves out the fields, for hills that lie behind something intricate. */
  isPlain?: boolean;
}

interface HillRange {
  hills: ScenePart[];
  /** The skyline of each hill, for standing things on. */
  ridges: PathSource[];
}

const COPSE_TREES = [
  { offset: -48, scale: 0.8 },
  { offset: 0, scale: 1.1 },
  { offset: 50, scale: 0.9 },
];

/** Returns three distant firs on `ridge`, around `x`. */
export function createCopse(ridge: PathSource, x: number): ScenePart {
  return {
    isOptional: true,
    parts: COPSE_TREES.map(({ offset, scale }) =>
      placeElement(firSilhouette, { ...getContourPoint(ridge, x + offset), scale }),
    ),
  };
}

/** Returns hills that are alternately banded and furrowed, with the sharpness of the feelings' curves. */
export function createHillRange({ random, curveStyle }: SceneContext, options: HillOptions): HillRange {
  const { summits, width, height, isPlain = false } = options;
  const shape = { width, height, sharpness: curveStyle.sharpness };
  const knolls = isPlain
    ? [createStitchedKnoll(shape)]
    : random.shuffleItems([createFurrowedKnoll(shape), createBandedKnoll(shape, random)]);
  return {
    hills: summits.map((summit, index) => placeElement(knolls[index % knolls.length], summit)),
    ridges: summits.map((summit) => placePath(createKnollRidge(shape), summit)),
  };
}
