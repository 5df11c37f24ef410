import type { FeelingKind } from '../types/checkIn';

export const lightColours = {
  background: '#FFF3F8',
  gradientEnd: '#EFE4FC',
  gradientGlow: '#FFEFC9',
  surface: '#FFFFFF',
  surfaceTint: '#FFE1F1',
  border: '#F3CFE2',
  controlBorder: '#A07A92',
  text: '#2B2230',
  textMuted: '#6F5A6B',
  accent: '#C2187F',
  onAccent: '#FFFFFF',
  accentShadow: '#8E0F5C',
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
  border: '#4A4048',
  controlBorder: '#8A7885',
  text: '#FAF2F7',
  textMuted: '#C2B3BE',
  accent: '#FF9AD5',
  onAccent: '#2B2230',
  accentShadow: '#C2609C',
  danger: '#FF9C94',
  backdrop: '#0E0B0DB8',
  shadow: '#00000066',
};

/** Colours of a drawing's page, identical in both themes. */
export const pageColours = {
  canvasBackground: '#FFFDF9',
  outlineColour: '#2B2230',
};

/** Stroke widths of a drawing in page units. `outline` equals 2 pt on a page 364 pt wide. */
export const pageStrokeWidths = {
  outline: 5.5,
  detail: 3.6,
};

export const feelingKindColours: Record<FeelingKind, string> = {
  calm: '#9ED9C3',
  joyful: '#FFD966',
  sad: '#A5C8F0',
  anxious: '#C9B3F0',
  angry: '#FF9E8A',
  tired: '#B9BFD3',
  mixed: '#F7B2D9',
};

/** Colours of the mascot and the body map, identical in both themes. */
export const illustrationColours = {
  body: '#FF9AD5',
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
  chip: { fontFamily: fontFamilies.bold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.bold, fontSize: 13, lineHeight: 18 },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32 };

export const radii = { iconButton: 14, card: 20, sheet: 28, pill: 999 };

export const sizes = {
  touchTarget: 44,
  buttonHeight: 52,
  buttonEdge: 4,
  borderWidth: 2,
  maxContentWidth: 560,
};

export const opacities = { pressed: 0.7, disabled: 0.4 };

export const durationsMs = { fade: 180, slide: 280, fill: 250, breath: 2400 };
