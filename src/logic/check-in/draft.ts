import { xor } from 'es-toolkit';

import type { BodyArea, CheckInAnswers, FeelingId, Need } from '../../types/checkIn';

const MAX_FEELING_COUNT = 3;
export const MAX_NOTE_LENGTH = 140;

export interface CheckInDraft {
  feelings: FeelingId[];
  note: string;
  bodyAreas: BodyArea[];
  need: Need | null;
}

export const EMPTY_DRAFT: CheckInDraft = { feelings: [], note: '', bodyAreas: [], need: null };

/** Returns `feelings` unchanged when adding `feeling` would exceed `MAX_FEELING_COUNT`. */
export function toggleFeeling(feelings: FeelingId[], feeling: FeelingId): FeelingId[] {
  const toggledFeelings = xor(feelings, [feeling]);
  return toggledFeelings.length > MAX_FEELING_COUNT ? feelings : toggledFeelings;
}

/** `'not_sure'` and the specific areas exclude each other. */
export function toggleBodyArea(bodyAreas: BodyArea[], bodyArea: BodyArea): BodyArea[] {
  if (bodyArea === 'not_sure') {
    return bodyAreas.includes('not_sure') ? [] : ['not_sure'];
  }
  return xor(bodyAreas, [bodyArea]).filter((area) => area !== 'not_sure');
}

export function isDraftEmpty({ feelings, note, bodyAreas, need }: CheckInDraft): boolean {
  return feelings.length === 0 && note.trim() === '' && bodyAreas.length === 0 && need === null;
}

/** Returns null until every step has a selection. */
export function getCompleteAnswers({ feelings, note, bodyAreas, need }: CheckInDraft): CheckInAnswers | null {
  if (feelings.length === 0 || bodyAreas.length === 0 || need === null) {
    return null;
  }
  return { feelings, note: note.trim() || null, bodyAreas, need };
}
