import { buildCheckIn } from '../../../test/builders';
import type { FeelingId } from '../../types/checkIn';

import { summariseFeelings } from './feelingSummary';

function summariseCheckIns(...feelingLists: FeelingId[][]) {
  return summariseFeelings(feelingLists.map((feelings) => buildCheckIn({ feelings })));
}

it('lists the kinds alphabetically whatever their frequency', () => {
  const kinds = summariseCheckIns(['tired']).map(({ kind }) => kind);

  expect(kinds).toEqual(['angry', 'anxious', 'calm', 'joyful', 'mixed', 'sad', 'tired']);
});

it('scales each kind to the most frequent one', () => {
  expect(summariseCheckIns(['tired'], ['tired'], ['calm'])).toContainEqual({ kind: 'calm', relativeFrequency: 0.5 });
});

it('counts a kind once for each check-in', () => {
  expect(summariseCheckIns(['sad', 'lonely', 'low'], ['calm'])).toContainEqual({ kind: 'calm', relativeFrequency: 1 });
});

it('gives every kind a frequency of 0 without check-ins', () => {
  expect(summariseCheckIns().map(({ relativeFrequency }) => relativeFrequency)).toEqual([0, 0, 0, 0, 0, 0, 0]);
});
