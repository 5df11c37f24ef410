import { Skia, type SkCanvas, type SkFont, type SkTypeface } from '@shopify/react-native-skia';

import { getLegibleTextColour } from '../logic/colour/textColour';
import { getSwatchNumber } from '../logic/drawing/numberedMode';
import { getNumberSizePt } from '../logic/viewport/pageMetrics';
import { pageColours } from '../theme/tokens';
import type { Fills } from '../types/drawing';
import type { Region } from '../types/lineArt';

import { createFillPaint } from './drawPage';

const FONT_SIZE = 100;

// Metrics of Nunito's digits at FONT_SIZE. All ten have the same advance.
const DIGIT_WIDTH = 60;
const DIGIT_HEIGHT = 71;

export interface NumberLabel extends Pick<Region, 'labelPoint' | 'inscribedRadius'> {
  text: string;
  colour: string;
}

export function createNumberFont(typeface: SkTypeface): SkFont {
  return Skia.Font(typeface, FONT_SIZE);
}

export function createNumberLabels(regions: Region[], fills: Fills): NumberLabel[] {
  return regions.map(({ index, labelPoint, inscribedRadius, suggestedColourIndex }) => {
    const fill = fills[index];
    return {
      labelPoint,
      inscribedRadius,
      text: String(getSwatchNumber(suggestedColourIndex)),
      colour: fill ? getLegibleTextColour(fill) : pageColours.number,
    };
  });
}

export function drawNumbers(canvas: SkCanvas, labels: NumberLabel[], font: SkFont, pointsPerUnit: number): void {
  'worklet';
  const paint = createFillPaint(pageColours.number);
  labels.forEach(({ labelPoint, inscribedRadius, text, colour }) => {
    const scale = getNumberSizePt(inscribedRadius, pointsPerUnit) / pointsPerUnit / FONT_SIZE;
    paint.setColor(Skia.Color(colour));
    canvas.save();
    canvas.translate(labelPoint.x, labelPoint.y);
    canvas.scale(scale, scale);
    canvas.drawText(text, -DIGIT_WIDTH / 2, DIGIT_HEIGHT / 2, paint, font);
    canvas.restore();
  });
  paint.dispose();
}
