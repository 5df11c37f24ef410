import { range } from 'es-toolkit';

import type { PaletteSlot } from '../../../../data/kindPalettes';
import { PAGE_SIZE } from '../../../../types/lineArt';
import type { Subpath } from '../../../geometry/pathData';
import { distantBird } from '../../elements/birds';
import { glidingGull } from '../../elements/gull';
import { closeBelow } from '../../kit/contours';
import { placeElement, type SceneElement, type ScenePart } from '../../sceneElement';

interface WaveRowOptions {
  /** The origin of one wave in the back row. */
  x: number;
  y: number;
  /** The limit for the origins of the front row. */
  maxY: number;
  spacingX: number;
  spacingY: number;
  scale: number;
}

/** Returns staggered rows across the page, from back to front. The rows use `waves` in turn. */
export function createWaveRows(waves: ScenePart[], options: WaveRowOptions): ScenePart[] {
  const { x, y, maxY, spacingX, spacingY, scale } = options;
  return range(y, maxY, spacingY).flatMap((rowY, rowIndex) => {
    const firstX = ((x + ((rowIndex + 1) * spacingX) / 2) % spacingX) - spacingX / 2;
    return range(firstX, PAGE_SIZE + spacingX / 2, spacingX).map((waveX) =>
      placeElement(waves[rowIndex % waves.length], { x: waveX, y: rowY, scale }),
    );
  });
}

/** Returns the shape below a level horizon. */
export function createFlatSea(horizonY: number): Subpath {
  return closeBelow(`M-40 ${horizonY}H1040`);
}

export function createSeaSky(paletteSlot: PaletteSlot): SceneElement {
  return {
    accessibilityLabel: 'Sky',
    paletteSlot,
    hasWeather: true,
    scatters: [
      { elements: [glidingGull], count: 1, minScale: 0.85, maxScale: 1, maxRotation: 14 },
      { elements: [distantBird], count: 3 },
    ],
  };
}
