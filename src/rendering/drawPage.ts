import { PaintStyle, Skia, StrokeCap, StrokeJoin, type SkCanvas, type SkPaint } from '@shopify/react-native-skia';

import { pageColours, pageStrokeWidths } from '../theme/tokens';
import type { Fills } from '../types/drawing';
import { PAGE_SIZE } from '../types/lineArt';

import type { PagePaths } from './pagePaths';

// These functions draw in page units, for the canvas on the UI thread and for the share image on the JS thread.

/** The length of each contour that is visible just before `revealProgress` reaches 1, in page units. */
const REVEAL_LENGTH = 2400;
const REVEAL_GAP_LENGTH = 100_000;

export interface LineStyle {
  /** In page units. Detail lines keep their proportion to it. */
  outlineWidth: number;
  /** From 0 (no lines) to 1 (complete). */
  revealProgress: number;
}

export function createFillPaint(colour: string): SkPaint {
  'worklet';
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(colour));
  return paint;
}

function createLinePaint(width: number): SkPaint {
  'worklet';
  const paint = createFillPaint(pageColours.outlineColour);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  paint.setStrokeWidth(width);
  return paint;
}

export function drawFills(canvas: SkCanvas, paths: PagePaths, fills: Fills): void {
  'worklet';
  const paint = createFillPaint(pageColours.canvasBackground);
  canvas.drawRect(Skia.XYWHRect(0, 0, PAGE_SIZE, PAGE_SIZE), paint);
  paths.regionPaths.forEach((path, regionIndex) => {
    const fill = fills[regionIndex];
    if (fill) {
      paint.setColor(Skia.Color(fill));
      canvas.drawPath(path, paint);
    }
  });
  paint.dispose();
}

export function drawLines(canvas: SkCanvas, paths: PagePaths, { outlineWidth, revealProgress }: LineStyle): void {
  'worklet';
  if (revealProgress === 0) {
    return;
  }

  const linePaint = createLinePaint(outlineWidth);
  if (revealProgress < 1) {
    linePaint.setPathEffect(Skia.PathEffect.MakeDash([revealProgress * REVEAL_LENGTH, REVEAL_GAP_LENGTH], 0));
  }
  paths.regionPaths.forEach((path) => canvas.drawPath(path, linePaint));
  linePaint.setStrokeWidth((outlineWidth * pageStrokeWidths.detail) / pageStrokeWidths.outline);
  canvas.drawPath(paths.detailPath, linePaint);
  linePaint.dispose();

  const solidPaint = createFillPaint(pageColours.outlineColour);
  solidPaint.setAlphaf(revealProgress);
  canvas.drawPath(paths.solidPath, solidPaint);
  solidPaint.dispose();
}

/** Draws the complete page with its lines at their standard width. */
export function drawPage(canvas: SkCanvas, paths: PagePaths, fills: Fills): void {
  'worklet';
  drawFills(canvas, paths, fills);
  drawLines(canvas, paths, { outlineWidth: pageStrokeWidths.outline, revealProgress: 1 });
}
