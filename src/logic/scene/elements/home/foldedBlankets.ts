import type { PaletteSlot } from '../../../../data/kindPalettes';
import { createDashes } from '../../kit/alongPath';
import type { SceneElement, ScenePart } from '../../sceneElement';

import { createBlanket, type BlanketPattern } from './blankets';

/** The doubled layers that show at the end of a folded blanket. */
const foldedEnd: ScenePart = {
  name: 'fold',
  pathData:
    'M160 -38C220 -54 256 -80 298 -116C336 -142 362 -86 322 -56C364 -72 376 -18 338 2C290 28 246 76 176 86C96 100 86 -18 160 -38Z',
  linePathData: 'M322 -56C270 -20 230 14 168 22',
  detailPathData: createDashes('M316 -92C270 -52 226 -22 164 -8C122 6 130 62 176 54C236 44 284 0 336 -30', {
    dashLength: 10,
  }),
};

/** The upper face of a folded blanket, for the top of a stack. */
export const foldedBlanketTop: SceneElement = {
  accessibilityLabel: 'Blanket',
  name: 'top',
  paletteSlot: 'coral',
  pathData: 'M-326 -26C-300 -90 -220 -150 -120 -154C20 -160 200 -156 320 -124L170 20Z',
  detailPathData: 'M-262 -72Q-240 -92 -214 -102',
};

/** Returns the front and end of a folded blanket, centred on the origin. It is 690 wide and 125 thick. */
export function createFoldedBlanket(pattern: BlanketPattern, paletteSlot: PaletteSlot): SceneElement {
  const cloth = createBlanket({
    creases: ['M-330 60Q-90 100 190 92', 'M-330 -66Q-90 -40 190 -36'],
    sags: [-0.2],
    columnCount: 2,
    pattern,
  });
  const outline =
    'M-280 -56C-200 -54 -140 -32 -50 -32C30 -32 100 -36 170 -30V87C90 86 20 82 -50 82C-140 84 -220 70 -280 62C-352 50 -352 -58 -280 -56Z';
  return {
    accessibilityLabel: 'Blanket',
    paletteSlot,
    parts: [{ pathData: outline, parts: [{ ...cloth, paletteSlot }] }, foldedEnd],
  };
}
