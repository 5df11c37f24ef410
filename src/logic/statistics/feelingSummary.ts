import { getFeeling } from '../../data/feelings';
import { FEELING_KINDS, type CheckIn, type FeelingKind } from '../../types/checkIn';

export interface KindFrequency {
  kind: FeelingKind;
  /** From 0 to 1, relative to the most frequent kind. */
  relativeFrequency: number;
}

const ALPHABETICAL_KINDS = [...FEELING_KINDS].sort();

/** Returns every kind in alphabetical order. A kind counts once for each check-in that includes it. */
export function summariseFeelings(checkIns: CheckIn[]): KindFrequency[] {
  const checkInCounts = ALPHABETICAL_KINDS.map(
    (kind) => checkIns.filter(({ feelings }) => feelings.some((id) => getFeeling(id).kind === kind)).length,
  );
  const maxCount = Math.max(1, ...checkInCounts);
  return ALPHABETICAL_KINDS.map((kind, index) => ({ kind, relativeFrequency: checkInCounts[index] / maxCount }));
}
