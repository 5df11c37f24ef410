/** A calendar date in the time zone where it was recorded, formatted `YYYY-MM-DD`. */
export type LocalDate = string;

/** A calendar month, formatted `YYYY-MM`. */
export type LocalMonth = string;

/** An instant in ISO 8601 UTC form. */
export type IsoDateTime = string;

export const FEELING_KINDS = ['calm', 'joyful', 'sad', 'anxious', 'angry', 'tired', 'mixed'] as const;
export type FeelingKind = (typeof FEELING_KINDS)[number];

/** Stored in check-ins: an identifier must never be renamed or removed. */
export const FEELING_IDS = [
  'calm',
  'content',
  'at_ease',
  'joyful',
  'grateful',
  'hopeful',
  'sad',
  'lonely',
  'low',
  'anxious',
  'worried',
  'tense',
  'angry',
  'irritated',
  'hurt',
  'tired',
  'drained',
  'foggy',
  'mixed',
  'unsure',
  'numb',
] as const;
export type FeelingId = (typeof FEELING_IDS)[number];

export const BODY_AREAS = ['head', 'throat', 'chest', 'stomach', 'hands', 'whole_body', 'not_sure'] as const;
export type BodyArea = (typeof BODY_AREAS)[number];

export const NEEDS = ['rest', 'comfort', 'space', 'energy', 'connection', 'clarity'] as const;
export type Need = (typeof NEEDS)[number];

export interface Feeling {
  id: FeelingId;
  label: string;
  kind: FeelingKind;
}

export interface CheckInAnswers {
  /** 1 to 3 feelings, in the order of selection. */
  feelings: FeelingId[];
  note: string | null;
  bodyAreas: BodyArea[];
  need: Need;
}

export interface CheckIn extends CheckInAnswers {
  id: string;
  createdAt: IsoDateTime;
  localDate: LocalDate;
}
