import { EMPTY_FILL_STATE } from '../logic/drawing/fillHistory';
import { applyCustomColours, findDefaultPalette, SUGGESTED_PALETTE_NAME } from '../logic/drawing/palettes';
import type { Drawing, DrawingProgress } from '../types/drawing';
import type { ColouringPage } from '../types/lineArt';

import type { Runtime } from './runtime';

type DrawingOrigin = Omit<Drawing, 'id' | 'suggestedPalette' | 'progress'>;

/** Stores `page` as an uncoloured drawing with the person's default settings, and returns its id. */
export async function saveNewDrawing(
  { store, services }: Runtime,
  page: ColouringPage,
  origin: DrawingOrigin,
): Promise<string> {
  const [settings, savedPalettes] = await Promise.all([store.getSettings(), store.listPalettes()]);
  const defaultPalette = findDefaultPalette(settings, savedPalettes);

  const paletteId = services.createId();
  const suggestedPalette = { id: paletteId, name: SUGGESTED_PALETTE_NAME, colours: page.colours, isSuggested: true };
  let progress: DrawingProgress = {
    fillState: EMPTY_FILL_STATE,
    paletteId,
    customPalette: null,
    numberedMode: settings.numberedDefault,
    finishedAt: null,
  };
  // The numbers of a photo drawing refer to the photo's colours, so it always starts on its own palette.
  if (defaultPalette && origin.source === 'checkin') {
    progress = applyCustomColours(progress, defaultPalette.colours, () => services.createId());
  }

  const id = services.createId();
  await store.createDrawing({ ...origin, id, suggestedPalette, progress }, page.lineArt);
  return id;
}
