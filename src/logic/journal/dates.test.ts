import { formatDayInMonth, formatFullDate, formatShortMonth, formatTime, getDayPeriod, toLocalDate } from './dates';

const TODAY = '2027-01-08';

it('takes the date from the local time zone rather than UTC', () => {
  expect(toLocalDate(new Date('2027-01-09T03:30:00Z'))).toBe('2027-01-08');
});

it.each([
  [2, 'evening'],
  [5, 'morning'],
  [12, 'afternoon'],
  [17, 'evening'],
])('classifies hour %i as %s', (hour, expected) => {
  expect(getDayPeriod(new Date(2027, 0, 8, hour))).toBe(expected);
});

it.each([
  ['2027-01-09', 'Saturday 9'],
  ['2027-01-08', 'Today'],
  ['2027-01-07', 'Yesterday'],
  ['2027-01-06', 'Wednesday 6'],
])('labels the day %s as %s', (localDate, expected) => {
  expect(formatDayInMonth(localDate, TODAY)).toBe(expected);
});

it('adds the year to a date in another year', () => {
  expect(formatFullDate('2026-12-31', TODAY)).toBe('Thursday 31 December 2026');
});

it.each([
  ['2027-01', 'January'],
  ['2026-12', 'Dec 2026'],
])('labels the month %s as %s', (month, expected) => {
  expect(formatShortMonth(month, TODAY)).toBe(expected);
});

it.each([
  [true, '21:12'],
  [false, '9:12 pm'],
])('formats the time with uses24HourClock %s as %s', (uses24HourClock, expected) => {
  expect(formatTime(new Date(2027, 0, 8, 21, 12).toISOString(), uses24HourClock)).toBe(expected);
});
