import { eachDayOfInterval, endOfWeek, parseISO, startOfWeek, subWeeks, type Day } from 'date-fns';

import { getFeeling } from '../../data/feelings';
import type { CheckIn, FeelingKind, LocalDate } from '../../types/checkIn';
import { toLocalDate } from '../journal/dates';

export const PROFILE_WEEK_COUNT = 5;

export interface ActivityDay {
  localDate: LocalDate;
  checkInCount: number;
  /** The kind of the first feeling in the day's last check-in. */
  latestKind: FeelingKind | null;
}

/** Returns every date of the `weekCount` calendar weeks that end with the week of `today`. */
export function listWeekDates(today: LocalDate, weekCount: number, weekStartsOn: Day): LocalDate[] {
  const date = parseISO(today);
  return eachDayOfInterval({
    start: startOfWeek(subWeeks(date, weekCount - 1), { weekStartsOn }),
    end: endOfWeek(date, { weekStartsOn }),
  }).map(toLocalDate);
}

/** `checkIns` must be ordered oldest first. */
export function buildActivityDays(localDates: LocalDate[], checkIns: CheckIn[]): ActivityDay[] {
  return localDates.map((localDate) => {
    const dayCheckIns = checkIns.filter((checkIn) => checkIn.localDate === localDate);
    const latestCheckIn = dayCheckIns.at(-1);
    return {
      localDate,
      checkInCount: dayCheckIns.length,
      latestKind: latestCheckIn ? getFeeling(latestCheckIn.feelings[0]).kind : null,
    };
  });
}
