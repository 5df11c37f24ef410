import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';
import tinycolor from 'tinycolor2';

import type { Point, Rectangle } from '../../src/types/geometry';
import type { HexColour } from '../../src/types/palette';

export async function getBounds(locator: Locator): Promise<Rectangle> {
  const bounds = await locator.boundingBox();
  if (bounds === null) {
    throw new Error(`locator ${locator.toString()} is not visible`);
  }
  return bounds;
}

export async function getCentre(locator: Locator): Promise<Point> {
  const { x, y, width, height } = await getBounds(locator);
  return { x: x + width / 2, y: y + height / 2 };
}

export async function readPixel(page: Page, { x, y }: Point): Promise<HexColour> {
  const bytes = await sharp(await page.screenshot({ scale: 'css' }))
    .extract({ left: Math.floor(x), top: Math.floor(y), width: 1, height: 1 })
    .removeAlpha()
    .raw()
    .toBuffer();
  return `#${bytes.toString('hex').toUpperCase()}`;
}

export async function readSwatchColour(swatch: Locator): Promise<HexColour> {
  const disc = swatch.locator('> div').last();
  const cssColour = await disc.evaluate((element) => getComputedStyle(element).backgroundColor);
  return tinycolor(cssColour).toHexString().toUpperCase();
}
