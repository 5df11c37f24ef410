import { countCharacters, limitEdit } from './textLength';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

it('counts an emoji of several code points as one character', () => {
  expect(countCharacters(`a${FAMILY_EMOJI}🇬🇧`)).toBe(3);
});

it('cuts pasted text after a whole emoji', () => {
  expect(limitEdit('', `ab${FAMILY_EMOJI}${FAMILY_EMOJI}`, 3)).toBe(`ab${FAMILY_EMOJI}`);
});

it('refuses an insertion into text that is at the limit', () => {
  expect(limitEdit('abc', 'aXbc', 3)).toBe('abc');
});

it('accepts a deletion from text that is at the limit', () => {
  expect(limitEdit('abc', 'ac', 3)).toBe('ac');
});
