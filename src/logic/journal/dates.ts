import { differenceInCalendarDays, format, isSameYear, parseISO } from 'date-fns';

import type { IsoDateTime, LocalDate, LocalMonth } from '../../types/checkIn';

const MORNING_START_HOUR = 5;
const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 17;

/** Indexed by the number of days before today. */
const RELATIVE_DAY_LABELS = ['Today', 'Yesterday'];

export function toLocalDate(date: Date): LocalDate {
  return format(date, 'yyyy-MM-dd');
}

export function toLocalMonth(localDate: LocalDate): LocalMonth {
  return localDate.slice(0, 'YYYY-MM'.length);
}

export function createTimestamp(now: Date): { createdAt: IsoDateTime; localDate: LocalDate } {
  return { createdAt: now.toISOString(), localDate: toLocalDate(now) };
}

export function getDayPeriod(now: Date): 'morning' | 'afternoon' | 'evening' {
  const hour = now.getHours();
  if (hour < MORNING_START_HOUR || hour >= EVENING_START_HOUR) {
    return 'evening';
  }
  return hour < AFTERNOON_START_HOUR ? 'morning' : 'afternoon';
}

/** Returns, for example, "Friday 8 January", followed by the year when it differs from that of `today`. */
export function formatFullDate(localDate: LocalDate, today: LocalDate): string {
  const date = parseISO(localDate);
  return format(date, isSameYear(date, parseISO(today)) ? 'EEEE d MMMM' : 'EEEE d MMMM yyyy');
}

/** Returns "Today" or "Yesterday", and any other date in the date-fns `pattern`. */
function formatRelativeDate(localDate: LocalDate, today: LocalDate, pattern: string): string {
  const date = parseISO(localDate);
  return RELATIVE_DAY_LABELS[differenceInCalendarDays(parseISO(today), date)] ?? format(date, pattern);
}

/** Returns, for example, "Yesterday" or "6 Jan". */
export function formatShortDate(localDate: LocalDate, today: LocalDate): string {
  return formatRelativeDate(localDate, today, 'd MMM');
}

/** Returns, for example, "Yesterday" or "Wednesday 6". */
export function formatDayInMonth(localDate: LocalDate, today: LocalDate): string {
  return formatRelativeDate(localDate, today, 'EEEE d');
}

export function formatDayNumber(localDate: LocalDate): string {
  return format(parseISO(localDate), 'd');
}

export function formatWeekdayInitial(localDate: LocalDate): string {
  return format(parseISO(localDate), 'EEEEE');
}

export function formatTime(dateTime: IsoDateTime, uses24HourClock: boolean): string {
  return format(parseISO(dateTime), uses24HourClock ? 'HH:mm' : 'h:mm aaa');
}

export function formatFullMonth(month: LocalMonth): string {
  return format(parseISO(month), 'MMMM yyyy');
}

export function formatShortMonth(month: LocalMonth, today: LocalDate): string {
  const date = parseISO(month);
  return format(date, isSameYear(date, parseISO(today)) ? 'MMMM' : 'MMM yyyy');
}
