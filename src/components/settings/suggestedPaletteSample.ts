import { SUGGESTED_PALETTE_NAME } from '../../logic/drawing/palettes';
import { feelingKindColours } from '../../theme/tokens';

/** Represents the suggested palette in the settings. Its real colours differ for each drawing. */
export const SUGGESTED_PALETTE_SAMPLE = { name: SUGGESTED_PALETTE_NAME, colours: Object.values(feelingKindColours) };
