import { addDays, parseISO, subWeeks, type Day } from 'date-fns';

import { toLocalDate } from '../logic/journal/dates';
import { buildActivityDays, listWeekDates, PROFILE_WEEK_COUNT, type ActivityDay } from '../logic/statistics/activity';
import { summariseFeelings, type KindFrequency } from '../logic/statistics/feelingSummary';
import { getCurrentStreak, getLongestStreak } from '../logic/statistics/streaks';
import type { DrawingStore } from '../storage/DrawingStore';
import type { LocalDate } from '../types/checkIn';
import type { DrawingSummary } from '../types/drawing';

export const RECENT_DRAWING_COUNT = 3;

export interface HomeOverview {
  unfinishedDrawing: DrawingSummary | null;
  /** The newest drawings other than `unfinishedDrawing`. */
  recentDrawings: DrawingSummary[];
  weekDays: ActivityDay[];
}

export interface ProfileOverview {
  currentStreak: number;
  longestStreak: number;
  activityDays: ActivityDay[];
  kindFrequencies: KindFrequency[];
}

export async function readHomeOverview(
  store: DrawingStore,
  today: LocalDate,
  weekStartsOn: Day,
): Promise<HomeOverview> {
  const weekDates = listWeekDates(today, 1, weekStartsOn);
  const [newestDrawings, unfinishedDrawing, checkIns] = await Promise.all([
    store.listDrawings({ month: null, offset: 0, limit: RECENT_DRAWING_COUNT + 1 }),
    store.getLastUnfinishedDrawing(),
    store.listCheckIns(weekDates[0], weekDates[weekDates.length - 1]),
  ]);
  const recentDrawings = newestDrawings.filter(({ id }) => id !== unfinishedDrawing?.id).slice(0, RECENT_DRAWING_COUNT);
  return { unfinishedDrawing, recentDrawings, weekDays: buildActivityDays(weekDates, checkIns) };
}

export async function readProfileOverview(
  store: DrawingStore,
  today: LocalDate,
  weekStartsOn: Day,
): Promise<ProfileOverview> {
  // The grid shows calendar weeks, of which the last is incomplete; the summary always covers 35 days,
  // so it never starts later than the grid.
  const summaryStartDate = toLocalDate(addDays(subWeeks(parseISO(today), PROFILE_WEEK_COUNT), 1));
  const gridDates = listWeekDates(today, PROFILE_WEEK_COUNT, weekStartsOn);
  const [checkInDates, checkIns] = await Promise.all([
    store.listCheckInDates(),
    store.listCheckIns(summaryStartDate, gridDates[gridDates.length - 1]),
  ]);
  return {
    currentStreak: getCurrentStreak(checkInDates, today),
    longestStreak: getLongestStreak(checkInDates),
    activityDays: buildActivityDays(gridDates, checkIns),
    kindFrequencies: summariseFeelings(checkIns.filter(({ localDate }) => localDate <= today)),
  };
}
