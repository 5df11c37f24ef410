import type { CheckIn, LocalDate, LocalMonth } from '../types/checkIn';
import type { Drawing, DrawingProgress, DrawingSummary } from '../types/drawing';
import type { LineArt, Thumbnail } from '../types/lineArt';
import type { Palette } from '../types/palette';
import type { Settings } from '../types/settings';

export interface DrawingQuery {
  /** Null lists every month. */
  month: LocalMonth | null;
  offset: number;
  limit: number;
}

/**
 * The journal's persistent storage. Operations run one at a time in call order, and each write is atomic.
 * A write rejects with `DiskFullError` when the device has no space.
 */
export interface DrawingStore {
  /** Saving an id again replaces the earlier record, so a retry is safe. */
  saveCheckIn(checkIn: CheckIn): Promise<void>;
  /** Returns the newest check-in that has no drawing. */
  getPendingCheckIn(): Promise<CheckIn | null>;
  /** Does nothing when the check-in is absent or has a drawing. */
  deletePendingCheckIn(checkInId: string): Promise<void>;
  /** Returns the check-ins from `startDate` to `endDate` inclusive, oldest first. */
  listCheckIns(startDate: LocalDate, endDate: LocalDate): Promise<CheckIn[]>;
  /** Returns each date that has a check-in once, in ascending order. */
  listCheckInDates(): Promise<LocalDate[]>;

  /** `drawing.checkIn` must be null, or a saved check-in that has no drawing. */
  createDrawing(drawing: Drawing, lineArt: LineArt): Promise<void>;
  /** Returns null for an unknown id. Rejects with `DamagedDrawingError` when stored values are invalid. */
  getDrawing(drawingId: string): Promise<Drawing | null>;
  /** Rejects with `DamagedDrawingError` when the file is missing or invalid. */
  readLineArt(drawingId: string): Promise<LineArt>;
  /** Rejects with `DamagedDrawingError` when the file is missing or invalid. */
  readThumbnail(drawingId: string): Promise<Thumbnail>;
  /** Does nothing when the drawing has been deleted. */
  saveProgress(drawingId: string, progress: DrawingProgress): Promise<void>;
  /** Orders by `localDate`, then `createdAt`, newest first. Reads no files. */
  listDrawings(query: DrawingQuery): Promise<DrawingSummary[]>;
  /** Returns each month that has a drawing once, newest first. */
  listDrawingMonths(): Promise<LocalMonth[]>;
  /** Returns the undamaged, unfinished drawing that was created or saved most recently. */
  getLastUnfinishedDrawing(): Promise<DrawingSummary | null>;
  /** Removes the drawing with its files, fill state, palettes and check-in. Also works on a damaged drawing. */
  deleteDrawing(drawingId: string): Promise<void>;

  /** Returns the palettes that the person saved by name, newest first. */
  listPalettes(): Promise<Palette[]>;
  /** Inserts `palette`, or updates the saved palette with the same id. */
  savePalette(palette: Palette): Promise<void>;
  /** Also resets `Settings.defaultPaletteId` when it equals `paletteId`. */
  deletePalette(paletteId: string): Promise<void>;

  getSettings(): Promise<Settings>;
  updateSettings(changes: Partial<Settings>): Promise<void>;

  /** Returns the store to the state of a fresh install. */
  deleteAllData(): Promise<void>;
}
