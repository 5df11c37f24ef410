import { Skia, TextAlign, type SkImage, type SkParagraph, type SkTypeface } from '@shopify/react-native-skia';

import { pageColours } from '../theme/tokens';
import type { Fills } from '../types/drawing';
import { PAGE_SIZE } from '../types/lineArt';

import { drawPage } from './drawPage';
import type { PagePaths } from './pagePaths';

export const SHARE_IMAGE_WIDTH_PX = 2048;

// The layout is in page units, so a preview at any width wraps exactly like the export.
const MARGIN = 44;
const CARD_WIDTH = PAGE_SIZE + 2 * MARGIN;
const SENTENCE_WIDTH = 880;
const SENTENCE_FONT_SIZE = 52;
const SENTENCE_FONT_FAMILY = 'Sentence';

export interface ShareImageContent {
  paths: PagePaths;
  fills: Fills;
  /** Null gives a square image without text. */
  sentence: string | null;
  typeface: SkTypeface;
}

function layOutSentence(sentence: string, typeface: SkTypeface): SkParagraph {
  const fontProvider = Skia.TypefaceFontProvider.Make();
  fontProvider.registerFont(typeface, SENTENCE_FONT_FAMILY);
  const paragraph = Skia.ParagraphBuilder.Make({ textAlign: TextAlign.Center }, fontProvider)
    .pushStyle({
      color: Skia.Color(pageColours.outlineColour),
      fontFamilies: [SENTENCE_FONT_FAMILY],
      fontSize: SENTENCE_FONT_SIZE,
    })
    .addText(sentence)
    .build();
  paragraph.layout(SENTENCE_WIDTH);
  return paragraph;
}

/** The caller disposes of the returned image. */
export function renderShareImage({ paths, fills, sentence, typeface }: ShareImageContent, widthPx: number): SkImage {
  const paragraph = sentence === null ? null : layOutSentence(sentence, typeface);
  const cardHeight = CARD_WIDTH + (paragraph ? paragraph.getHeight() + MARGIN : 0);
  const pixelsPerUnit = widthPx / CARD_WIDTH;
  const heightPx = Math.round(cardHeight * pixelsPerUnit);

  // A CPU surface: an offscreen GPU surface belongs to the thread that owns its context.
  const surface = Skia.Surface.Make(widthPx, heightPx);
  if (surface === null) {
    throw new Error(`Skia.Surface.Make returned null for ${widthPx} × ${heightPx} px`);
  }
  try {
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color(pageColours.canvasBackground));
    canvas.scale(pixelsPerUnit, pixelsPerUnit);
    canvas.translate(MARGIN, MARGIN);
    drawPage(canvas, paths, fills);
    paragraph?.paint(canvas, (PAGE_SIZE - SENTENCE_WIDTH) / 2, PAGE_SIZE + MARGIN);
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}
