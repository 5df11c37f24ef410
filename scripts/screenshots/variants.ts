import type { Size } from '../../src/types/geometry';

export interface Variant {
  viewport: Size;
  insets: { top: number; bottom: number };
  colorScheme: 'light' | 'dark';
  fontScale: number;
}

const PHONE: Variant = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
  colorScheme: 'light',
  fontScale: 1,
};

export const VARIANTS: Record<string, Variant> = {
  light: PHONE,
  dark: { ...PHONE, colorScheme: 'dark' },
  small: { ...PHONE, viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  tablet: { ...PHONE, viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
  'large-text': { ...PHONE, fontScale: 2 },
};
