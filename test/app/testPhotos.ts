import { Skia } from '@shopify/react-native-skia';

import { drawFills } from '../../src/rendering/drawPage';
import { createPagePaths } from '../../src/rendering/pagePaths';
import { PAGE_SIZE } from '../../src/types/lineArt';
import { buildGridLineArt, TEST_COLOURS } from '../builders';
import { drawPng, type EncodedImage } from '../fakes/drawPng';

export function drawHighContrastPhoto(): EncodedImage {
  const lineArt = buildGridLineArt();
  const fills = lineArt.regions.map((region) => TEST_COLOURS[region.suggestedColourIndex]);
  return drawPng({ width: PAGE_SIZE, height: PAGE_SIZE }, (canvas) =>
    drawFills(canvas, createPagePaths(lineArt), fills),
  );
}

export function drawBlankPhoto(sidePx = 400): EncodedImage {
  return drawPng({ width: sidePx, height: sidePx }, (canvas) => canvas.clear(Skia.Color('#C9C2B8')));
}
