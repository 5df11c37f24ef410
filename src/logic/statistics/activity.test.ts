import { buildCheckIn } from '../../../test/builders';

import { buildActivityDays, listWeekDates } from './activity';

describe('listWeekDates', () => {
  it.each([
    { weekStartsOn: 1, expected: ['2026-12-07', '2027-01-10'] },
    { weekStartsOn: 0, expected: ['2026-12-06', '2027-01-09'] },
  ] as const)('spans whole weeks that start on weekday $weekStartsOn', ({ weekStartsOn, expected }) => {
    const dates = listWeekDates('2027-01-08', 5, weekStartsOn);

    expect([dates[0], dates.at(-1)]).toEqual(expected);
  });

  it.each(['2027-03-20', '2027-11-12'])('has 35 distinct dates across the clock change before %s', (today) => {
    expect(new Set(listWeekDates(today, 5, 1)).size).toBe(35);
  });
});

describe('buildActivityDays', () => {
  const checkIns = [buildCheckIn({ feelings: ['sad'] }), buildCheckIn({ feelings: ['hopeful', 'tired'] })];
  const days = buildActivityDays(['2027-01-07', '2027-01-08'], checkIns);

  it('counts the check-ins of each day', () => {
    expect(days.map((day) => day.checkInCount)).toEqual([0, 2]);
  });

  it('takes the kind from the first feeling of the last check-in', () => {
    expect(days.map((day) => day.latestKind)).toEqual([null, 'joyful']);
  });
});
