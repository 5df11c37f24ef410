import { expect, test } from '@playwright/test';
import sharp from 'sharp';

import { pageColours } from '../src/theme/tokens';

import {
  getColouredRegions,
  getControl,
  getRegions,
  getSwatch,
  pickPhoto,
  startDrawing,
  tapButton,
  waitForText,
} from './support/actions';
import { getCentre, readPixel, readSwatchColour } from './support/pixels';
import { createFlowerPhoto } from './support/samplePhotos';
import { dragRight } from './support/touch';

test('shows two fills with redo available after three fills, two undos, one redo and a reload', async ({ page }) => {
  await page.goto('/');
  await startDrawing(page);
  const colour = await readSwatchColour(getSwatch(page, 1));
  const points = await Promise.all([9, 12, 15].map((index) => getCentre(getRegions(page).nth(index))));
  for (const { x, y } of points) {
    await page.touchscreen.tap(x, y);
  }
  await tapButton(page, 'Undo');
  await tapButton(page, 'Undo');
  await tapButton(page, 'Redo');
  await expect(getColouredRegions(page)).toHaveCount(2);
  await waitForText(page, 'Saved');

  await page.reload();
  await tapButton(page, 'Continue');

  await expect(getControl(page, 'button', 'Redo')).toBeEnabled();
  await expect
    .poll(() => Promise.all(points.map((point) => readPixel(page, point))))
    .toEqual([colour, colour, pageColours.canvasBackground]);
});

test('picks, crops, converts and colours a photo with the network off', async ({ page, context }) => {
  await page.goto('/');
  await getControl(page, 'tab', 'Gallery').tap();
  await context.setOffline(true);

  await pickPhoto(page, await createFlowerPhoto());
  await dragRight(page, await getCentre(getControl(page, 'img', 'Your photo, cropped to a square')), 1);
  await tapButton(page, 'Convert');
  const point = await getCentre(getRegions(page).nth(3));
  await page.touchscreen.tap(point.x, point.y);

  await expect.poll(() => readPixel(page, point)).toBe(await readSwatchColour(getSwatch(page, 1)));
});

test('shares a PNG that is 2048 px wide', async ({ page }) => {
  await page.goto('/');
  await startDrawing(page);
  await tapButton(page, 'Done');
  await tapButton(page, 'Share');
  await waitForText(page, 'Share this piece');

  const [download] = await Promise.all([page.waitForEvent('download'), tapButton(page, 'Share')]);

  expect(await sharp(await download.path()).metadata()).toMatchObject({ format: 'png', width: 2048 });
});
