import type { PaletteSlot } from '../../../../data/kindPalettes';
import type { SceneContext } from '../../composition';
import { distantBird, glidingGull } from '../../elements/animals/birds';
import { hasAnyArea } from '../../framing';
import type { SceneElement } from '../../sceneElement';

/** Returns true when no ornament lies above the subject. */
export function isSkyOpen(context: SceneContext): boolean {
  return !hasAnyArea(context, 'head', 'throat', 'chest', 'whole_body');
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
