import tinycolor from 'tinycolor2';

/** Each name applies to hues below its `endDegrees`. */
const HUE_RANGES = [
  { endDegrees: 14, light: 'blush pink', medium: 'red', dark: 'dark red' },
  { endDegrees: 34, light: 'peach', medium: 'orange', dark: 'brown' },
  { endDegrees: 62, light: 'cream', medium: 'yellow', dark: 'olive' },
  { endDegrees: 155, light: 'pale green', medium: 'green', dark: 'dark green' },
  { endDegrees: 190, light: 'mint', medium: 'teal', dark: 'dark teal' },
  { endDegrees: 245, light: 'pale blue', medium: 'blue', dark: 'dark blue' },
  { endDegrees: 300, light: 'lilac', medium: 'purple', dark: 'dark purple' },
  { endDegrees: 350, light: 'pale pink', medium: 'pink', dark: 'plum' },
];
const GREY_NAMES = { light: 'pale grey', medium: 'grey', dark: 'dark grey' };

const MAX_GREY_SATURATION = 0.1;
const MAX_BLACK_LIGHTNESS = 0.1;
const MAX_DARK_LIGHTNESS = 0.48;
const MIN_LIGHT_LIGHTNESS = 0.75;
const MIN_WHITE_LIGHTNESS = 0.97;

/** Returns an everyday lower-case name, for screen readers. */
export function getColourName(colour: string): string {
  const { h: hue, s: saturation, l: lightness } = tinycolor(colour).toHsl();
  if (lightness <= MAX_BLACK_LIGHTNESS) {
    return 'black';
  }
  if (lightness >= MIN_WHITE_LIGHTNESS) {
    return 'white';
  }

  const hueNames = HUE_RANGES.find(({ endDegrees }) => hue < endDegrees) ?? HUE_RANGES[0];
  const names = saturation <= MAX_GREY_SATURATION ? GREY_NAMES : hueNames;
  if (lightness <= MAX_DARK_LIGHTNESS) {
    return names.dark;
  }
  return lightness >= MIN_LIGHT_LIGHTNESS ? names.light : names.medium;
}
