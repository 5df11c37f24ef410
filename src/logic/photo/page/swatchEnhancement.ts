import { getChroma, type Lab } from '../../colour/lab';
import { scoreCue } from '../cues';

const MAX_CHROMA_GAIN = 0.2;
/** A colour that is already vivid gains nothing. */
const MUTED_CHROMA = { worst: 50, best: 20 };
const MID_TONE_LIFT = 1.5;
/** Outlines, of lightness 15, vanish on a fill between these two values. */
const MAX_BLACK_LIGHTNESS = 12;
const MIN_LEGIBLE_LIGHTNESS = 23;

export function scaleChroma({ lightness, a, b }: Lab, factor: number): Lab {
  return { lightness, a: a * factor, b: b * factor };
}

/**
 * Restores some of the liveliness that averaging takes from a colour, and lifts it clear of the outline's lightness
 * unless it is almost black.
 */
export function enhanceSwatch(colour: Lab): Lab {
  if (colour.lightness < MAX_BLACK_LIGHTNESS) {
    return colour;
  }
  const lift = MID_TONE_LIFT * Math.sin((Math.PI * colour.lightness) / 100);
  const lightness = Math.max(colour.lightness + lift, MIN_LEGIBLE_LIGHTNESS);
  return scaleChroma({ ...colour, lightness }, 1 + MAX_CHROMA_GAIN * scoreCue(getChroma(colour), MUTED_CHROMA));
}
