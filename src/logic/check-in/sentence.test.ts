import { range } from 'es-toolkit';

import { KIND_TEMPLATES, PAIR_TEMPLATES } from '../../data/sentenceTemplates';
import { FEELING_IDS, NEEDS } from '../../types/checkIn';

import { createSentence } from './sentence';

it('inserts the need', () => {
  expect(createSentence({ feelings: ['tired'], need: 'rest' }, 0)).toBe('A little rest is a fine thing to ask for.');
});

it('inserts the first feeling', () => {
  expect(createSentence({ feelings: ['worried', 'calm'], need: 'rest' }, 0)).toBe(
    'You felt worried, and took it one shape at a time.',
  );
});

it('has at least 60 distinct templates', () => {
  const pairTemplates = Object.values(PAIR_TEMPLATES).flatMap((templatesByKind) => Object.values(templatesByKind));

  expect(new Set([...Object.values(KIND_TEMPLATES).flat(), ...pairTemplates]).size).toBeGreaterThanOrEqual(60);
});

it('produces one complete sentence for every feeling, need and template', () => {
  const sentences = FEELING_IDS.flatMap((feeling) =>
    NEEDS.flatMap((need) => range(8).map((seed) => createSentence({ feelings: [feeling], need }, seed))),
  );

  expect(sentences.filter((sentence) => !/^[A-Z][a-z ,]+\.$/.test(sentence))).toEqual([]);
});
