import type { SkImage, SkTypeface } from '@shopify/react-native-skia';
import type { Day } from 'date-fns';

import type { Rectangle, Size } from '../types/geometry';

import type { FileStorage } from './fileStorage';

export type FlagKey = 'lastOpenedTab' | 'hasSeenColouringHint';

export interface FlagStorage {
  getFlag(key: FlagKey): Promise<string | null>;
  setFlag(key: FlagKey, value: string): Promise<void>;
  clearFlags(): Promise<void>;
}

export interface Haptics {
  playSelection(): void;
  playLightImpact(): void;
}

/** A temporary image file. `width` and `height` are in pixels, after EXIF rotation. */
export interface ImageFile extends Size {
  uri: string;
}

export interface PhotoLibrary {
  /** Returns true for full or limited access. */
  requestPermission(): Promise<boolean>;
  /**
   * Returns a temporary copy of the chosen photo, or null when the picker is cancelled.
   * `width` and `height` are not positive for an unreadable file. Can reject with `DiskFullError`.
   */
  pickPhoto(): Promise<ImageFile | null>;
  /** Returns the selection made while Android had destroyed the app's activity, once. */
  getPendingPhoto(): Promise<ImageFile | null>;
}

export interface ImageTransform {
  /** Applied before resizing. Integer pixels, inside the image. */
  crop?: Rectangle;
  /** The output width in pixels; the height follows from the aspect ratio. */
  width: number;
}

export interface ImageFiles {
  /** Writes an upright temporary PNG. Rejects with `DiskFullError` or `UnreadableImageError`. */
  transformImage(uri: string, transform: ImageTransform): Promise<ImageFile>;
  /** Decodes an output of `transformImage`. The caller disposes of the result. */
  decodeImage(uri: string): Promise<SkImage>;
  deleteImage(uri: string): Promise<void>;
  /** Deletes every temporary file written by the picker and by `transformImage`. */
  deleteAllImages(): Promise<void>;
}

export interface CalendarPreferences {
  weekStartsOn: Day;
  uses24HourClock: boolean;
}

/** Every device capability that the app uses. Each entry point supplies its own implementation. */
export interface Services {
  cacheFiles: FileStorage;
  flags: FlagStorage;
  haptics: Haptics;
  imageFiles: ImageFiles;
  photoLibrary: PhotoLibrary;
  createId(): string;
  getCalendarPreferences(): CalendarPreferences;
  /** Loads the bundled typeface that Skia uses for numbers and the shared sentence. */
  loadTypeface(): Promise<SkTypeface>;
  openSystemSettings(): Promise<void>;
  /** Opens the system share sheet for a PNG in `cacheFiles`. Cancellation resolves like success. */
  shareImage(cachePath: string): Promise<void>;
}
