import { getFeeling } from '../../data/feelings';
import { NEED_LABELS } from '../../data/needs';
import { KIND_TEMPLATES, PAIR_TEMPLATES } from '../../data/sentenceTemplates';
import type { CheckInAnswers } from '../../types/checkIn';

export function createSentence({ feelings, need }: Pick<CheckInAnswers, 'feelings' | 'need'>, seed: number): string {
  const firstFeeling = getFeeling(feelings[0]);
  const templates = [...KIND_TEMPLATES[firstFeeling.kind], PAIR_TEMPLATES[need][firstFeeling.kind]];

  return templates[Math.abs(seed) % templates.length]
    .replace('{need}', NEED_LABELS[need].toLowerCase())
    .replace('{feeling}', firstFeeling.label.toLowerCase());
}
