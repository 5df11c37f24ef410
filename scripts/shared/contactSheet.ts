import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { chunk, escape } from 'es-toolkit';
import sharp, { type OverlayOptions } from 'sharp';

import { lightColours } from '../../src/theme/tokens';
import type { ColouringPage } from '../../src/types/lineArt';

import { renderPage, type PageStyle } from './renderPage';

const SHEET_WIDTH_PX = 1500;
const GAP_PX = 12;
const CAPTION_HEIGHT_PX = 22;
const CAPTION_FONT_SIZE_PX = 14;

interface PageTile {
  caption: string;
  page: ColouringPage;
  style: PageStyle;
}

interface ImageTile {
  caption: string;
  /** The path or the encoded bytes of an image. It is turned upright and scaled to fit. */
  image: string | Uint8Array;
}

export type Tile = PageTile | ImageTile;

export interface ContactSheetOptions {
  outputDirectory: string;
  /** Sheets are named `NAME-1.png`, `NAME-2.png` and so on. */
  name: string;
  columnCount?: number;
  tilesPerSheet?: number;
}

function renderTile(tile: Tile, sizePx: number): Promise<Buffer> {
  if ('page' in tile) {
    return renderPage(tile.page, { style: tile.style, sizePx });
  }
  return sharp(tile.image)
    .autoOrient()
    .resize(sizePx, sizePx, { fit: 'contain', background: lightColours.surface })
    .png()
    .toBuffer();
}

function createCaptionSvg(caption: string, widthPx: number): Buffer {
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${widthPx}" height="${CAPTION_HEIGHT_PX}">
    <text y="75%" font-family="sans-serif" font-size="${CAPTION_FONT_SIZE_PX}" fill="${lightColours.text}">${escape(caption)}</text>
  </svg>`);
}

async function writeSheet(tiles: Tile[], columnCount: number, outputPath: string): Promise<void> {
  const columnWidth = Math.floor((SHEET_WIDTH_PX - GAP_PX) / columnCount);
  const rowHeight = columnWidth + CAPTION_HEIGHT_PX;
  const tileSize = columnWidth - GAP_PX;

  const overlays: OverlayOptions[] = [];
  for (const [index, tile] of tiles.entries()) {
    const left = GAP_PX + (index % columnCount) * columnWidth;
    const top = GAP_PX + Math.floor(index / columnCount) * rowHeight;
    overlays.push(
      { input: await renderTile(tile, tileSize), left, top },
      { input: createCaptionSvg(tile.caption, tileSize), left, top: top + tileSize },
    );
  }

  const height = GAP_PX + Math.ceil(tiles.length / columnCount) * rowHeight;
  await sharp({ create: { width: SHEET_WIDTH_PX, height, channels: 3, background: lightColours.surface } })
    .composite(overlays)
    .toFile(outputPath);
}

/**
 * Lays square, captioned tiles on a grid, and returns the paths of the PNG sheets.
 * For one large page, use `renderPage`.
 *
 * @example
 * await writeContactSheets(
 *   [{ caption: 'cat.jpg', image: photoPath }, { caption: '48 regions', page, style: 'outline' }],
 *   { outputDirectory, name: 'outlines' },
 * );
 */
export async function writeContactSheets(tiles: Tile[], options: ContactSheetOptions): Promise<string[]> {
  const { outputDirectory, name, columnCount = 4, tilesPerSheet = 12 } = options;
  await mkdir(outputDirectory, { recursive: true });

  return Promise.all(
    chunk(tiles, tilesPerSheet).map(async (sheetTiles, sheetIndex) => {
      const outputPath = path.join(outputDirectory, `${name}-${sheetIndex + 1}.png`);
      await writeSheet(sheetTiles, columnCount, outputPath);
      return outputPath;
    }),
  );
}
