/** An opaque colour formatted `#RRGGBB`. Always upper case, so that `===` compares colours. */
export type HexColour = string;

export const PALETTE_SIZE = 8;

export interface Palette {
  id: string;
  name: string;
  /** Exactly `PALETTE_SIZE` colours. */
  colours: HexColour[];
  isSuggested: boolean;
}
