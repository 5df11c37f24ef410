import { range } from 'es-toolkit';

import type { Subpath } from '../../../geometry/pathData';
import { interpolateNumber } from '../../../geometry/point';
import { createRibbon, measurePath, spreadEvenly } from '../../kit/alongPath';
import { createLine, createSmoothPath, joinIntoShape, reversePath } from '../../kit/paths';
import { createDots } from '../../kit/patterns';
import { createCircle, createRectangle } from '../../kit/shapes';
import { placeElement, type PathSource, type SceneElement, type ScenePart } from '../../sceneElement';

interface SprigOptions {
  /** From the root to the tip. */
  stem: PathSource;
  leaf: SceneElement;
  /** Allow about 50 of stem for each. */
  leafCount: number;
  /** What the stem ends in; another leaf by default. */
  tip?: ScenePart;
  /** The scale of the lowest leaf. Leaves shrink by a sixth towards the tip. */
  leafScale?: number;
  /** Sets the leaves in opposite pairs instead of alternately. */
  isPaired?: boolean;
  /** The least fraction of the stem below the lowest leaf. */
  bareFraction?: number;
}

const LEAF_SPREAD_ANGLE = 54;
const MAX_STEM_LENGTH_PER_LEAF = 58;
const TIP_LEAF_SCALE = 5 / 6;

export function createSprig(options: SprigOptions): SceneElement {
  const { stem, leaf, leafCount, leafScale = 1, isPaired = false, bareFraction = 0.2 } = options;
  const { tip = placeElement(leaf, { scale: leafScale * TIP_LEAF_SCALE }) } = options;
  const { length, getPoint } = measurePath(stem);
  // A flower needs more bare stem below it than a leaf does.
  const lastFraction = 1 - (options.tip ? 135 : 50) / length;
  const nodeCount = isPaired ? Math.ceil(leafCount / 2) : leafCount;
  const maxLeafyLength = (nodeCount - 1) * (isPaired ? 2 : 1) * MAX_STEM_LENGTH_PER_LEAF * leafScale;
  const fractions = spreadEvenly(
    nodeCount,
    Math.max(bareFraction, lastFraction - maxLeafyLength / length),
    lastFraction,
  );

  const leaves = range(leafCount).map((index) => {
    const fraction = fractions[isPaired ? Math.floor(index / 2) : index];
    const { x, y, rotation } = getPoint(fraction);
    const isOnLeft = index % 2 === 0;
    return placeElement(leaf, {
      x,
      y,
      rotation: rotation + (isOnLeft ? -LEAF_SPREAD_ANGLE : LEAF_SPREAD_ANGLE),
      scale: leafScale * interpolateNumber(1, TIP_LEAF_SCALE, fraction),
      isMirrored: isOnLeft,
    });
  });
  return { accessibilityLabel: 'Sprig', linePathData: stem, parts: [...leaves, placeElement(tip, getPoint(1))] };
}

/** Returns a fern frond of one region around `spine`, which runs from the root to the tip. */
export function createFern({ spine, width = 150 }: { spine: PathSource; width?: number }): SceneElement {
  const { length, getPoint } = measurePath(spine);
  const notchFractions = spreadEvenly(Math.round(length / 40), 0.16, 0.9);
  const step = notchFractions[1] - notchFractions[0];
  // `along` is in lobes from `fraction`, and `across` is 1 at the tip of a lobe on the right.
  const getFrondPoint = (fraction: number, along: number, across: number) =>
    getPoint(fraction + along * step, across * (width / 2) * Math.sin(Math.PI * (0.24 + 0.74 * fraction)));

  const createSide = (side: number): Subpath => {
    const notches = notchFractions.map((fraction, index) =>
      index === 0 ? getPoint(0.1) : getFrondPoint(fraction, 0, side * 0.58),
    );
    const lobes = notchFractions.slice(0, -1).flatMap((fraction, index) => {
      const tip = getFrondPoint(fraction, 1.3, side);
      return [
        [notches[index], getFrondPoint(fraction, 0.4, side * 0.96), tip],
        [tip, getFrondPoint(fraction, 1.3, side * 0.76), notches[index + 1]],
      ];
    });
    return {
      curves: [...lobes, [notches[notches.length - 1], getPoint(0.95, side * 14), getPoint(1)]],
      isClosed: false,
    };
  };
  const midrib = createSmoothPath(spreadEvenly(8, 0.1, 0.84).map((fraction) => getPoint(fraction)));
  const lobeLines = notchFractions
    .slice(1, -1)
    .flatMap((fraction) =>
      [-1, 1].map((side) => createLine(getFrondPoint(fraction, 0, side * 0.58), getFrondPoint(fraction, -0.6, 0))),
    );
  return {
    accessibilityLabel: 'Fern',
    paletteSlot: 'pine',
    linePathData: createSmoothPath([0, 0.06, 0.12].map((fraction) => getPoint(fraction))),
    parts: [
      { pathData: joinIntoShape(createSide(-1), reversePath(createSide(1))), detailPathData: [midrib, lobeLines] },
    ],
  };
}

// The plants below stand on the origin.

/** 36 tall, with no region. */
export const grassTuft: SceneElement = {
  accessibilityLabel: 'Grass',
  detailPathData: 'M0 0Q-1 -20 5 -36M-11 0Q-13 -14 -23 -24M11 0Q14 -12 24 -19',
};

/** 60 tall, with no region. */
export const seedHeads: SceneElement = {
  accessibilityLabel: 'Seed heads',
  detailPathData: 'M0 0Q-2 -24 2 -44M-10 0Q-12 -16 -19 -27M10 0Q13 -14 21 -22',
  solidPathData: createDots(
    [
      { x: 4, y: -55 },
      { x: -25, y: -37 },
      { x: 29, y: -30 },
    ],
    5,
  ),
};

/** 330 tall, with 3 regions. */
export const bulrush: SceneElement = {
  accessibilityLabel: 'Bulrush',
  linePathData: 'M0 0V-330',
  parts: [
    {
      name: 'head',
      paletteSlot: 'coral',
      pathData: createRectangle({ left: -18, top: -300, right: 18, bottom: -190, cornerRadius: 17 }),
    },
    { name: 'leaf', paletteSlot: 'pine', pathData: createRibbon('M0 0C-24 -70 -40 -150 -92 -220', [8, 36, 32, 0]) },
    { name: 'leaf', paletteSlot: 'leaf', pathData: createRibbon('M0 0C26 -50 46 -110 98 -160', [8, 36, 32, 0]) },
  ],
};

/** 125 tall, with 3 regions. */
export const berries: SceneElement = {
  accessibilityLabel: 'Berry',
  paletteSlot: 'coral',
  linePathData: 'M0 0V-100M0 -26Q-10 -50 -34 -62M0 -26Q10 -50 34 -62',
  parts: [
    { x: 0, y: -108 },
    { x: -38, y: -66 },
    { x: 38, y: -66 },
  ].map((centre) => ({ pathData: createCircle({ ...centre, radius: 18 }) })),
};
