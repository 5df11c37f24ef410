import { munkres } from 'munkres';
import tinycolor from 'tinycolor2';

import { KIND_PALETTES, PALETTE_SLOTS, SLOT_SUBSTITUTION_COSTS, type PaletteSlot } from '../../data/kindPalettes';
import type { FeelingKind } from '../../types/checkIn';
import { PALETTE_SIZE, type HexColour } from '../../types/palette';

interface SlotRequest {
  area: number;
  paletteSlot: PaletteSlot | 'ink';
  isSubject: boolean;
}

/** A square unit of the subject counts as this many of anything else. */
const SUBJECT_WEIGHT = 6;

/** Returns the colour of `slot`, mixed in equal parts from the palettes of `kinds`. */
export function blendSlotColour(kinds: FeelingKind[], slot: PaletteSlot): HexColour {
  return kinds
    .map((kind) => tinycolor(KIND_PALETTES[kind][PALETTE_SLOTS.indexOf(slot)]))
    .reduce((mixture, colour, index) => tinycolor.mix(mixture, colour, 100 / (index + 1)))
    .toHexString()
    .toUpperCase();
}

/**
 * Returns the slot of each colour index. A region's index is fixed as its area rank modulo 8, so the order of the
 * swatches is the only freedom; this solves for the order that comes closest to the intended tones.
 */
export function orderSlots(requestsByArea: SlotRequest[]): PaletteSlot[] {
  const costs = PALETTE_SLOTS.map(() => PALETTE_SLOTS.map(() => 0));
  requestsByArea.forEach(({ area, paletteSlot, isSubject }, rank) => {
    if (paletteSlot === 'ink') {
      return;
    }
    const weight = Math.round(area) * (isSubject ? SUBJECT_WEIGHT : 1);
    SLOT_SUBSTITUTION_COSTS[paletteSlot].forEach((cost, slotIndex) => {
      costs[rank % PALETTE_SIZE][slotIndex] += cost * weight;
    });
  });
  return munkres(costs)
    .sort(([firstColourIndex], [secondColourIndex]) => firstColourIndex - secondColourIndex)
    .map(([, slotIndex]) => PALETTE_SLOTS[slotIndex]);
}
