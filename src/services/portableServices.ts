import { randomUUID } from 'expo-crypto';

import { getCalendarPreferences } from './calendarPreferences';
import { flagStorage } from './flagStorage';
import { haptics } from './haptics';
import type { Services } from './Services';
import { loadTypeface } from './typeface';

/** The services that depend on neither the device's file system nor its system screens. */
export const portableServices = {
  flags: flagStorage,
  haptics,
  createId: randomUUID,
  getCalendarPreferences,
  loadTypeface,
} satisfies Partial<Services>;
