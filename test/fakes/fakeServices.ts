import { readFileSync } from 'node:fs';

import { Skia, type SkTypeface } from '@shopify/react-native-skia';
import { once } from 'es-toolkit';

import type { CalendarPreferences, FlagKey, FlagStorage, Services } from '../../src/services/Services';

import { createFakeImageFiles, type FakeImageFiles } from './fakeImageFiles';
import { createFakePhotoLibrary, type FakePhotoLibrary } from './fakePhotoLibrary';
import { createInMemoryFileStorage, type InMemoryFileStorage } from './inMemoryFileStorage';

const TYPEFACE_PATH = `${__dirname}/../../node_modules/@expo-google-fonts/nunito/800ExtraBold/Nunito_800ExtraBold.ttf`;

export interface FakeServices extends Services {
  cacheFiles: InMemoryFileStorage;
  imageFiles: FakeImageFiles;
  photoLibrary: FakePhotoLibrary;
  calendarPreferences: CalendarPreferences;
  playedHaptics: ('selection' | 'lightImpact')[];
  /** The PNG bytes passed to each `shareImage` call. */
  sharedImages: Uint8Array[];
  systemSettingsOpenCount: number;
}

function createInMemoryFlagStorage(): FlagStorage {
  const valuesByKey = new Map<FlagKey, string>();
  return {
    getFlag: (key) => Promise.resolve(valuesByKey.get(key) ?? null),

    setFlag(key, value) {
      valuesByKey.set(key, value);
      return Promise.resolve();
    },

    clearFlags() {
      valuesByKey.clear();
      return Promise.resolve();
    },
  };
}

const readTypeface = once((): SkTypeface => {
  const data = Skia.Data.fromBytes(new Uint8Array(readFileSync(TYPEFACE_PATH)));
  const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(data);
  if (!typeface) {
    throw new Error(`Skia could not parse the typeface at ${TYPEFACE_PATH}`);
  }
  return typeface;
});

/** Ids count up from 1 in each instance, so a test that restarts the app must keep its instance. */
export function createFakeServices(): FakeServices {
  const imageFiles = createFakeImageFiles();
  let idCount = 0;

  const services: FakeServices = {
    calendarPreferences: { weekStartsOn: 1, uses24HourClock: true },
    playedHaptics: [],
    sharedImages: [],
    systemSettingsOpenCount: 0,

    cacheFiles: createInMemoryFileStorage(),
    flags: createInMemoryFlagStorage(),
    haptics: {
      playSelection: () => services.playedHaptics.push('selection'),
      playLightImpact: () => services.playedHaptics.push('lightImpact'),
    },
    imageFiles,
    photoLibrary: createFakePhotoLibrary(imageFiles),
    getCalendarPreferences: () => services.calendarPreferences,
    loadTypeface: () => Promise.resolve(readTypeface()),

    createId() {
      idCount += 1;
      return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
    },

    openSystemSettings() {
      services.systemSettingsOpenCount += 1;
      return Promise.resolve();
    },

    shareImage(cachePath) {
      const bytes = services.cacheFiles.readBytes(cachePath);
      if (!bytes) {
        return Promise.reject(new Error(`No file exists at cachePath ${cachePath}`));
      }
      services.sharedImages.push(bytes);
      return Promise.resolve();
    },
  };
  return services;
}
