import { buildCheckIn } from '../../test/builders';
import { createInMemoryDrawingStore } from '../../test/fakes/inMemoryDrawingStore';
import type { LocalDate } from '../types/checkIn';

import { readProfileOverview } from './readOverviews';

async function readProfileWithCheckIn(localDate: LocalDate) {
  const store = createInMemoryDrawingStore();
  await store.saveCheckIn(buildCheckIn({ localDate, feelings: ['tired'] }));
  return readProfileOverview(store, '2027-01-08', 1);
}

it.each([
  ['2026-12-04', 0],
  ['2026-12-05', 1],
  ['2027-01-08', 1],
  ['2027-01-09', 0],
])(
  'summarises only the 35 days up to today: a check-in on %s gives frequency %i',
  async (localDate, relativeFrequency) => {
    const { kindFrequencies } = await readProfileWithCheckIn(localDate);

    expect(kindFrequencies).toContainEqual({ kind: 'tired', relativeFrequency });
  },
);

it.each(['2026-12-07', '2027-01-10'])('counts a check-in on %s, at an end of the grid', async (localDate) => {
  const { activityDays } = await readProfileWithCheckIn(localDate);

  expect(activityDays).toContainEqual({ localDate, checkInCount: 1, latestKind: 'tired' });
});
