import type { CheckIn, IsoDateTime, LocalDate } from './checkIn';
import type { HexColour, Palette } from './palette';

/** Fill colour by region index. An uncoloured region has no entry. */
export type Fills = Partial<Record<number, HexColour>>;

export interface FillOp {
  region: number;
  from: HexColour | null;
  /** Null for the eraser. */
  to: HexColour | null;
}

export interface FillState {
  fills: Fills;
  history: FillOp[];
  /** The number of operations in `history` that are applied; the remainder can be redone. */
  cursor: number;
}

/** Everything that colouring can change. It is saved as a whole, in one transaction. */
export interface DrawingProgress {
  fillState: FillState;
  /** The id of the active palette: the drawing's suggested palette or `customPalette`. */
  paletteId: string;
  /** The drawing's own copy, independent of any saved palette. */
  customPalette: Palette | null;
  numberedMode: boolean;
  finishedAt: IsoDateTime | null;
}

export type DrawingSource = 'checkin' | 'photo';
export type DrawingStatus = 'in_progress' | 'finished';

interface DrawingIdentity {
  id: string;
  source: DrawingSource;
  createdAt: IsoDateTime;
  localDate: LocalDate;
  /** Null when `source` is `'photo'`. */
  checkIn: CheckIn | null;
}

export interface Drawing extends DrawingIdentity {
  seed: number;
  /** Null when `source` is `'photo'`. */
  sentence: string | null;
  suggestedPalette: Palette;
  progress: DrawingProgress;
}

/** The fields of a drawing that a list needs. */
export interface DrawingSummary extends DrawingIdentity {
  status: DrawingStatus;
  fills: Fills;
  /** True when stored values failed validation; `fills` is then empty and `checkIn` may be null. */
  isDamaged: boolean;
}
