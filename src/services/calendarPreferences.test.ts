import { getCalendars, Weekday, type Calendar } from 'expo-localization';

import { getCalendarPreferences } from './calendarPreferences';

jest.mock('expo-localization');

function setCalendar(overrides: Partial<Calendar>): void {
  jest
    .mocked(getCalendars)
    .mockReturnValue([{ calendar: null, timeZone: null, firstWeekday: null, uses24hourClock: null, ...overrides }]);
}

it.each([
  ['Sunday', 0, Weekday.SUNDAY],
  ['Monday', 1, Weekday.MONDAY],
  ['Saturday', 6, Weekday.SATURDAY],
])('converts a week that starts on %s to day %i', (_dayName, expectedDay, firstWeekday) => {
  setCalendar({ firstWeekday });

  expect(getCalendarPreferences().weekStartsOn).toBe(expectedDay);
});

it('follows a 12-hour clock setting', () => {
  setCalendar({ uses24hourClock: false });

  expect(getCalendarPreferences().uses24HourClock).toBe(false);
});

it('defaults to Monday and a 24-hour clock', () => {
  setCalendar({});

  expect(getCalendarPreferences()).toEqual({ weekStartsOn: 1, uses24HourClock: true });
});
