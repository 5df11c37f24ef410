import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

/** Counts grapheme clusters, so an emoji of several code points is one character. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

/**
 * Returns `editedText` cut to `maxLength` characters. An insertion into text that is already at the limit is
 * refused, because cutting it would remove the end of what was typed earlier.
 */
export function limitEdit(previousText: string, editedText: string, maxLength: number): string {
  const characters = [...splitGraphemes(editedText)];
  if (characters.length > maxLength && countCharacters(previousText) >= maxLength) {
    return previousText;
  }
  return characters.slice(0, maxLength).join('');
}
