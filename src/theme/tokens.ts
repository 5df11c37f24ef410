import type { FeelingKind } from '../types/checkIn';

export const lightColours = {
  background: '#FFF3F8',
  gradientEnd: '#EFE4FC',
  gradientGlow: '#FFEFC9',
  surface: '#FFFFFF',
  surfaceTint: '#FFE1F1',
  translucentSurface: '#FFFFFF80',
  border: '#F3CFE2',
  controlBorder: '#A07A92',
  swatchBorder: '#2B22301F',
  text: '#2B2230',
  textMuted: '#6F5A6B',
  accent: '#C2187F',
  onAccent: '#FFFFFF',
  onPastel: '#2B2230',
  accentShadow: '#8E0F5C',
  activityLow: '#FDC9E6',
  activityMedium: '#F583C3',
  danger: '#B3261E',
  backdrop: '#231F22A6',
  shadow: '#8E0F5C29',
};

export type ThemeColours = typeof lightColours;
export type ThemeColourName = keyof ThemeColours;

export const darkColours: ThemeColours = {
  background: '#231F22',
  gradientEnd: '#2E2540',
  gradientGlow: '#43303A',
  surface: '#312B30',
  surfaceTint: '#45303F',
  translucentSurface: '#FFFFFF12',
  border: '#4A4048',
  controlBorder: '#8A7885',
  swatchBorder: '#FFFFFF33',
  text: '#FAF2F7',
  textMuted: '#C2B3BE',
  accent: '#FF9AD5',
  onAccent: '#2B2230',
  onPastel: '#2B2230',
  accentShadow: '#C2609C',
  activityLow: '#6B3A59',
  activityMedium: '#A3427B',
  danger: '#FF9C94',
  backdrop: '#0E0B0DB8',
  shadow: '#00000066',
};

/** Colours of a drawing's page, identical in both themes. */
export const pageColours = {
  canvasBackground: '#FFFDF9',
  outlineColour: '#2B2230',
  number: '#6F5A6B',
  numberHighlight: '#E6E3E3',
};

/** Stroke widths of a drawing in page units. `outline` equals 2 pt on a page 364 pt wide. */
export const pageStrokeWidths = {
  outline: 5.5,
  detail: 3.6,
};

/** A framed page is cropped by this many page units on each side, because the frame draws its own rounded outline. */
export const framedPageInset = pageStrokeWidths.outline;

export const feelingKindColours: Record<FeelingKind, string> = {
  calm: '#9ED9C3',
  joyful: '#FFD966',
  sad: '#A5C8F0',
  anxious: '#C9B3F0',
  angry: '#FF9E8A',
  tired: '#B9BFD3',
  mixed: '#F7B2D9',
};

export const badgeColours = { inProgress: '#FFD966', finished: '#9ED9C3', damaged: '#FF9E8A' };

/** `matte` shows through the transparent parts of a photo. */
export const photoColours = { matte: '#FFFFFF', guide: '#FFFFFF99' };

/** Colours of the mascot and the body map, identical in both themes. */
export const illustrationColours = {
  body: '#FF9AD5',
  bodyTint: '#FDC9E6',
  limb: '#F27BC0',
  cheek: '#F26BB4',
  highlight: '#FFFFFF',
  halo: '#FF9AD555',
  guide: '#A07A92',
  groundShadow: '#00000018',
};

/** One family per weight: Android ignores `fontWeight` on fonts loaded at run time. */
export const fontFamilies = {
  semiBold: 'Nunito_600SemiBold',
  bold: 'Nunito_700Bold',
  extraBold: 'Nunito_800ExtraBold',
};

export const typography = {
  title: { fontFamily: fontFamilies.extraBold, fontSize: 30, lineHeight: 36 },
  heading: { fontFamily: fontFamilies.extraBold, fontSize: 21, lineHeight: 27 },
  label: { fontFamily: fontFamilies.extraBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 22 },
  chip: { fontFamily: fontFamilies.bold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.bold, fontSize: 13, lineHeight: 18 },
  compact: { fontFamily: fontFamilies.extraBold, fontSize: 12, lineHeight: 16 },
  numeral: { fontFamily: fontFamilies.extraBold, fontSize: 17, lineHeight: 23 },
};

export type TextVariant = keyof typeof typography;

/** Limits on the system text scale. `compact` labels cells of a fixed grid, such as tabs and calendar days. */
export const maxFontScales: Record<TextVariant, number> = {
  title: 1.4,
  heading: 1.7,
  label: 2,
  body: 2,
  input: 1.4,
  chip: 2,
  caption: 2,
  compact: 1.2,
  numeral: 1.2,
};

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32 };

export const radii = { cell: 10, iconButton: 14, page: 14, card: 20, sheet: 28, pill: 999 };

export const sizes = {
  touchTarget: 44,
  buttonHeight: 52,
  buttonEdge: 4,
  borderWidth: 2,
  thinBorderWidth: 1.5,
  /** Eight touch targets side by side. */
  minRegularWidth: 352,
  maxContentWidth: 560,
};

export const opacities = { pressed: 0.7, disabled: 0.4 };

export const durationsMs = { fade: 180, slide: 280, fill: 250, breath: 2400 };
