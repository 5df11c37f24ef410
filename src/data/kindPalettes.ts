import type { FeelingKind } from '../types/checkIn';
import type { HexColour } from '../types/palette';

/** Every kind's palette has these tones in this order, so blending two palettes mixes only related hues. */
export const PALETTE_SLOTS = ['cream', 'gold', 'rose', 'coral', 'leaf', 'pine', 'sky', 'deep'] as const;
export type PaletteSlot = (typeof PALETTE_SLOTS)[number];

export const KIND_PALETTES: Record<FeelingKind, HexColour[]> = {
  calm: ['#F7ECCF', '#EDCC82', '#F3C6B0', '#E0A07F', '#C2D6AE', '#7DAE98', '#B4DAD6', '#56939B'],
  joyful: ['#FFEFC6', '#FACB5C', '#FBC0A6', '#F08A66', '#B9DFB4', '#5DB8A2', '#A5DCE2', '#3F98AE'],
  sad: ['#F3E8D4', '#EACB92', '#E9C5C9', '#CE9499', '#B3D0D0', '#74A0B2', '#BFD0EE', '#6A82B6'],
  anxious: ['#F6ECD2', '#EDCF8C', '#EFCAD3', '#D89CAC', '#BBDECB', '#72B0A8', '#BCD8EA', '#6394B4'],
  angry: ['#FAE8C9', '#EFB964', '#F3BFA2', '#D87C5E', '#CCCD9C', '#8FA27C', '#B9D0C4', '#5C8886'],
  tired: ['#F8E9D0', '#F0C888', '#EFC1BA', '#D4949A', '#B9C8D6', '#8496BA', '#CDBFE3', '#8172A8'],
  mixed: ['#FBEBCE', '#F4C97A', '#F6C4BC', '#E58E80', '#B4D6C6', '#68A5A8', '#BFCBEC', '#7C80BA'],
};

/** How wrong a shape drawn for one slot looks in each of `PALETTE_SLOTS`, from 0 (as intended) to 9. */
export const SLOT_SUBSTITUTION_COSTS: Record<PaletteSlot, number[]> = {
  cream: [0, 2, 2, 5, 5, 8, 3, 8],
  gold: [2, 0, 3, 3, 7, 9, 7, 9],
  rose: [2, 2, 0, 2, 6, 8, 3, 6],
  coral: [4, 2, 2, 0, 6, 6, 6, 5],
  leaf: [4, 3, 5, 6, 0, 1, 4, 5],
  pine: [6, 5, 6, 5, 1, 0, 4, 2],
  sky: [3, 5, 3, 7, 4, 4, 0, 2],
  deep: [7, 7, 6, 5, 6, 2, 2, 0],
};
