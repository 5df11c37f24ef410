import { placePath } from '../../kit/paths';
import type { SceneElement } from '../../sceneElement';

/** 200 wide and 40 tall, tapering to both ends. */
const GLEAM = 'M-100 4C-66 -2 -52 -21 -12 -21C30 -21 56 -2 100 -4C66 2 52 21 12 21C-30 21 -56 2 -100 4Z';
const GLEAM_SPACING = 58;
/** From the far shore forwards. Each width is a fraction of the moon's. */
const GLEAMS = [
  { x: 0, width: 1 },
  { x: 14, width: 0.8 },
  { x: -10, width: 0.6 },
  { x: 10, width: 0.42 },
];

/** Returns the path of light that a moon of `radius` lays on water, from the origin to at most `length` below it. */
export function createMoonReflection({ radius, length }: { radius: number; length: number }): SceneElement {
  return {
    accessibilityLabel: 'Reflection of the moon',
    paletteSlot: 'gold',
    pathData: GLEAMS.slice(0, Math.floor(length / GLEAM_SPACING)).map(({ x, width }, index) =>
      placePath(GLEAM, { x, y: (index + 0.75) * GLEAM_SPACING, scaleX: (width * radius) / 100 }),
    ),
  };
}
