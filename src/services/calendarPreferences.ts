import type { Day } from 'date-fns';
import { getCalendars, Weekday } from 'expo-localization';

import type { CalendarPreferences } from './Services';

export function getCalendarPreferences(): CalendarPreferences {
  const [{ firstWeekday, uses24hourClock }] = getCalendars();
  return {
    // Sunday is 1 in expo-localization and 0 in date-fns.
    weekStartsOn: ((firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY) as Day,
    uses24HourClock: uses24hourClock ?? true,
  };
}
