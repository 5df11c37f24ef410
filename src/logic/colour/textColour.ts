import tinycolor from 'tinycolor2';

import { pageColours } from '../../theme/tokens';
import type { HexColour } from '../../types/palette';

/** Returns the outline colour where it has a 4.5:1 contrast with `background`, and otherwise white or black. */
export function getLegibleTextColour(background: HexColour): string {
  return tinycolor.mostReadable(background, [pageColours.outlineColour], { includeFallbackColors: true }).toHexString();
}
