import { createSymmetricShape } from '../kit/paths';
import type { SceneElement } from '../sceneElement';

/** Stands on the origin, 70 tall, with no region. */
export const firSilhouette: SceneElement = {
  accessibilityLabel: 'Distant fir',
  paletteSlot: 'ink',
  pathData: createSymmetricShape('M0 -72L-7 -52L-2 -54L-12 -34L-4 -37L-16 -17L-1 -20V2H0'),
};
