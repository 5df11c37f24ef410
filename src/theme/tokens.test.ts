import tinycolor from 'tinycolor2';

import { darkColours, feelingKindColours, lightColours, pageColours, type ThemeColourName } from './tokens';

const MIN_TEXT_CONTRAST = 4.5;

const TEXT_COLOURS: ThemeColourName[] = ['text', 'textMuted', 'accent', 'danger'];
const BACKGROUND_COLOURS: ThemeColourName[] = ['background', 'gradientEnd', 'gradientGlow', 'surface', 'surfaceTint'];
const COLOUR_PAIRS = [
  ...TEXT_COLOURS.flatMap((text) => BACKGROUND_COLOURS.map((background) => ({ text, background }))),
  { text: 'onAccent', background: 'accent' } as const,
];

describe.each([
  ['light', lightColours],
  ['dark', darkColours],
])('%s theme', (_themeName, colours) => {
  it.each(COLOUR_PAIRS)('has a 4.5:1 contrast for $text on $background', ({ text, background }) => {
    expect(tinycolor.readability(colours[text], colours[background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

it.each(Object.entries(feelingKindColours))('has a 4.5:1 contrast for text on the %s colour', (_kind, colour) => {
  expect(tinycolor.readability(pageColours.outlineColour, colour)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
