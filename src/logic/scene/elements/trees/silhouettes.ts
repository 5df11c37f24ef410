import { createSymmetricShape, repeatPath } from '../../kit/paths';
import type { SceneElement } from '../../sceneElement';

const TREE_PLACEMENTS = [
  { x: -32, scale: 0.8 },
  { x: 0, scale: 1.05 },
  { x: 31, scale: 0.68 },
];

/** Three silhouettes on the origin, 80 wide and 56 tall, with no region. Hide their trunks behind a ridge. */
export const distantPoplars: SceneElement = {
  accessibilityLabel: 'Distant poplars',
  paletteSlot: 'ink',
  pathData: repeatPath(createSymmetricShape('M0 -52C6 -38 11 -18 1 -12V24'), TREE_PLACEMENTS),
};

/** Stands on the origin, 70 tall, with no region. */
export const firSilhouette: SceneElement = {
  accessibilityLabel: 'Distant fir',
  paletteSlot: 'ink',
  pathData: createSymmetricShape('M0 -72L-7 -52L-2 -54L-12 -34L-4 -37L-16 -17L-1 -20V2H0'),
};
