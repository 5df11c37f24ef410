import { BUILT_IN_PALETTES } from '../../data/builtInPalettes';
import type { Drawing, DrawingProgress } from '../../types/drawing';
import type { HexColour, Palette } from '../../types/palette';
import type { Settings } from '../../types/settings';

export const MAX_PALETTE_NAME_LENGTH = 30;
export const SUGGESTED_PALETTE_NAME = 'Suggested';
export const CUSTOM_PALETTE_NAME = 'Custom';

export function getActivePalette({ suggestedPalette, progress }: Drawing): Palette {
  return progress.customPalette?.id === progress.paletteId ? progress.customPalette : suggestedPalette;
}

/** Returns undefined when new drawings start on their suggested palette. */
export function findDefaultPalette({ defaultPaletteId }: Settings, savedPalettes: Palette[]): Palette | undefined {
  return [...savedPalettes, ...BUILT_IN_PALETTES].find(({ id }) => id === defaultPaletteId);
}

/** Makes `colours` the drawing's own custom palette and activates it. Fills are unaffected. */
export function applyCustomColours(
  progress: DrawingProgress,
  colours: HexColour[],
  createId: () => string,
): DrawingProgress {
  const id = progress.customPalette?.id ?? createId();
  return { ...progress, paletteId: id, customPalette: { id, name: CUSTOM_PALETTE_NAME, colours, isSuggested: false } };
}
