import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { toLocalDate } from '../logic/journal/dates';
import type { LocalDate } from '../types/checkIn';

/** Every time zone's offset is a multiple of 15 minutes, so each local hour starts on this interval. */
const UPDATE_INTERVAL_MS = 15 * 60 * 1000;

/** Updates each quarter of an hour, and on each return to the foreground because timers stop in the background. */
export function useCurrentTime(): Date {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const updateNow = () => setNow(new Date());
    const timer = setTimeout(updateNow, UPDATE_INTERVAL_MS - (now.getTime() % UPDATE_INTERVAL_MS));
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [now]);

  return now;
}

export function useToday(): LocalDate {
  return toLocalDate(useCurrentTime());
}
