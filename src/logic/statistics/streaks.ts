import { millisecondsInDay } from 'date-fns/constants';

import type { LocalDate } from '../../types/checkIn';

/** A date-only string parses as UTC, so the result is independent of the time zone and daylight saving. */
function toEpochDay(localDate: LocalDate): number {
  return Date.parse(localDate) / millisecondsInDay;
}

function countDaysEndingOn(epochDays: Set<number>, lastDay: number): number {
  let dayCount = 0;
  while (epochDays.has(lastDay - dayCount)) {
    dayCount += 1;
  }
  return dayCount;
}

/** Counts the consecutive dates that end today or yesterday. */
export function getCurrentStreak(localDates: LocalDate[], today: LocalDate): number {
  const epochDays = new Set(localDates.map(toEpochDay));
  const currentDay = toEpochDay(today);
  return countDaysEndingOn(epochDays, epochDays.has(currentDay) ? currentDay : currentDay - 1);
}

export function getLongestStreak(localDates: LocalDate[]): number {
  const epochDays = new Set(localDates.map(toEpochDay));
  const lastDays = [...epochDays].filter((day) => !epochDays.has(day + 1));
  return Math.max(0, ...lastDays.map((lastDay) => countDaysEndingOn(epochDays, lastDay)));
}
