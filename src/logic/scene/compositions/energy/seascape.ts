import type { PaletteSlot } from '../../../../data/kindPalettes';
import type { Subpath } from '../../../geometry/pathData';
import type { SceneContext } from '../../composition';
import { distantBird } from '../../elements/birds';
import { glidingGull } from '../../elements/gull';
import { hasAnyArea } from '../../framing';
import { closeBelow } from '../../kit/contours';
import type { SceneElement } from '../../sceneElement';

/** Returns true when no ornament lies above the subject. */
export function isSkyOpen(context: SceneContext): boolean {
  return !hasAnyArea(context, 'head', 'throat', 'chest', 'whole_body');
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
