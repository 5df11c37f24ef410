import { range } from 'es-toolkit';

import { PAGE_SIZE } from '../../../../types/lineArt';
import { getCountForDensity, type SceneContext } from '../../composition';
import { grassTuft, seedHeads } from '../../elements/plants/foliage';
import { crocus, primrose, tulipPlant } from '../../elements/plants/meadowFlowers';
import { PAGE_CENTRE } from '../../engine/page';
import { closeBelow, getContourPoint } from '../../kit/contours';
import { mirrorAcrossPage } from '../../kit/mirroring';
import { createDividers } from '../../kit/patterns';
import type { PathSource, SceneElement, ScenePart } from '../../sceneElement';

/** A pair of trees stands as low as it can, and spreads over the zones of the side ornaments before it shrinks. */
export const TREE_PAIR = {
  maxScale: 1,
  minScale: 0.64,
  minScaleForWidth: 0.8,
  target: { x: PAGE_CENTRE, y: PAGE_SIZE },
};

/** In page units. */
const FURROW_SPACING = 66;
const FURROWED_WIDTH = 420;
const DIVIDED_FURROW_DENSITY = 0.5;

/** Returns the grass below `ridge`, with more flowers on denser pages. */
export function createMeadow(ridge: PathSource, { random, density }: SceneContext): SceneElement {
  const smallFlowers = random.shuffleItems([crocus, primrose]);
  return {
    accessibilityLabel: 'Meadow',
    paletteSlot: 'leaf',
    pathData: closeBelow(ridge),
    scatters: [
      { elements: [tulipPlant], count: getCountForDensity(density, 0, 3), maxRotation: 6, clearance: 9 },
      { elements: smallFlowers, count: getCountForDensity(density, 1, 7), maxRotation: 10, clearance: 9 },
      { elements: [grassTuft, seedHeads], count: 8 },
    ],
  };
}

/** Returns two furrowed hills that fall by about `height` from the sides of the page to `floorY` at its middle. */
export function createValleySides(
  { random }: SceneContext,
  { floorY, height }: { floorY: number; height: number },
): ScenePart[] {
  const createHill = (): SceneElement => {
    const topY = floorY - height * random.getNumber(0.85, 1.05);
    const ridge = `M-40 ${topY}C160 ${topY - 30} 380 ${topY + 40} 520 ${floorY + 50}`;
    const furrows = range(FURROW_SPACING, FURROWED_WIDTH, FURROW_SPACING).map(
      (x) => `M${x + 4} ${getContourPoint(ridge, x).y - 4}q-100 80 -130 280`,
    );
    return {
      accessibilityLabel: 'Hill',
      paletteSlot: 'pine',
      pathData: closeBelow(ridge),
      parts: [createDividers(furrows, DIVIDED_FURROW_DENSITY)],
    };
  };
  return [createHill(), mirrorAcrossPage(createHill())];
}
