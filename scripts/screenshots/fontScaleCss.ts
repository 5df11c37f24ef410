import { maxFontScales, typography, type TextVariant } from '../../src/theme/tokens';

/** A browser has no system text size. These rules imitate it by matching each text variant's inline style. */
export function createFontScaleCss(fontScale: number): string {
  const rules = Object.entries(typography).map(([variant, { fontSize, lineHeight }]) => {
    const scale = Math.min(fontScale, maxFontScales[variant as TextVariant]);
    const textSelector = `[style*="Nunito"][style*="font-size: ${fontSize}px"]`;
    const selector = variant === 'input' ? 'input, textarea' : textSelector;
    return `${selector} { font-size: ${fontSize * scale}px !important; line-height: ${lineHeight * scale}px !important; }`;
  });
  return rules.join('\n');
}
