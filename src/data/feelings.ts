import { FEELING_IDS, type Feeling, type FeelingId, type FeelingKind } from '../types/checkIn';

const FEELING_DETAILS: Record<FeelingId, Omit<Feeling, 'id'>> = {
  calm: { label: 'Calm', kind: 'calm' },
  content: { label: 'Content', kind: 'calm' },
  at_ease: { label: 'At ease', kind: 'calm' },
  joyful: { label: 'Joyful', kind: 'joyful' },
  grateful: { label: 'Grateful', kind: 'joyful' },
  hopeful: { label: 'Hopeful', kind: 'joyful' },
  sad: { label: 'Sad', kind: 'sad' },
  lonely: { label: 'Lonely', kind: 'sad' },
  low: { label: 'Low', kind: 'sad' },
  anxious: { label: 'Anxious', kind: 'anxious' },
  worried: { label: 'Worried', kind: 'anxious' },
  tense: { label: 'Tense', kind: 'anxious' },
  angry: { label: 'Angry', kind: 'angry' },
  irritated: { label: 'Irritated', kind: 'angry' },
  hurt: { label: 'Hurt', kind: 'angry' },
  tired: { label: 'Tired', kind: 'tired' },
  drained: { label: 'Drained', kind: 'tired' },
  foggy: { label: 'Foggy', kind: 'tired' },
  mixed: { label: 'Mixed', kind: 'mixed' },
  unsure: { label: 'Unsure', kind: 'mixed' },
  numb: { label: 'Numb', kind: 'mixed' },
};

export const FEELING_KIND_LABELS: Record<FeelingKind, string> = {
  calm: 'Calm',
  joyful: 'Joyful',
  sad: 'Sad',
  anxious: 'Anxious',
  angry: 'Angry',
  tired: 'Tired',
  mixed: 'Mixed',
};

export function getFeeling(id: FeelingId): Feeling {
  return { id, ...FEELING_DETAILS[id] };
}

export const FEELINGS: Feeling[] = FEELING_IDS.map(getFeeling);
