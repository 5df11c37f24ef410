import { expect, test, type Locator, type Page } from '@playwright/test';

import type { Point } from '../src/types/geometry';

import {
  getCanvas,
  getColouredRegions,
  getControl,
  getRegions,
  getSwatch,
  pickPhoto,
  setFaults,
  tapButton,
} from './support/actions';
import { getBounds, getCentre, readPixel, readSwatchColour } from './support/pixels';
import { createFlowerPhoto } from './support/samplePhotos';
import { dragRight, pinchOpen } from './support/touch';

async function findNearestRegion(page: Page, point: Point): Promise<Locator> {
  const regions = await getRegions(page).all();
  const centres = await Promise.all(regions.map(getCentre));
  const distances = centres.map(({ x, y }) => Math.hypot(x - point.x, y - point.y));
  return regions[distances.indexOf(Math.min(...distances))];
}

test.describe('the canvas', () => {
  test.beforeEach(async ({ page }) => {
    // A photo gives the same page on every run, whereas a check-in's scene is random.
    await page.goto('/gallery');
    await pickPhoto(page, await createFlowerPhoto());
    await tapButton(page, 'Convert');
    await getCanvas(page).waitFor();
  });

  test('zooms on a pinch', async ({ page }) => {
    const initialBounds = await getBounds(getRegions(page).first());

    await pinchOpen(page, await getCentre(getCanvas(page)));

    await expect
      .poll(async () => (await getBounds(getRegions(page).first())).width)
      .toBeGreaterThan(2 * initialBounds.width);
  });

  for (const fingerCount of [1, 2]) {
    test(`pans on a ${fingerCount}-finger drag while zoomed`, async ({ page }) => {
      const centre = await getCentre(getCanvas(page));
      await pinchOpen(page, centre);
      const region = await findNearestRegion(page, centre);
      const initialX = (await getCentre(region)).x;

      await dragRight(page, centre, fingerCount);

      await expect.poll(async () => (await getCentre(region)).x - initialX).toBeGreaterThan(60);
    });
  }

  test('fills nothing on a pinch or a drag', async ({ page }) => {
    const centre = await getCentre(getCanvas(page));

    await dragRight(page, centre, 1);
    await pinchOpen(page, centre);
    await getControl(page, 'button', 'Fit').waitFor();

    await expect(getColouredRegions(page)).toHaveCount(0);
  });

  test('fills the pixel under a tap after a pinch and a pan', async ({ page }) => {
    const centre = await getCentre(getCanvas(page));
    await pinchOpen(page, centre);
    await dragRight(page, centre, 2);
    const point = await getCentre(await findNearestRegion(page, centre));

    await page.touchscreen.tap(point.x, point.y);

    await expect.poll(() => readPixel(page, point)).toBe(await readSwatchColour(getSwatch(page, 1)));
  });

  test('drops none of 20 rapid taps', async ({ page }) => {
    const points = await Promise.all((await getRegions(page).all()).slice(0, 20).map(getCentre));

    for (const { x, y } of points) {
      await page.touchscreen.tap(x, y);
    }

    await expect(getColouredRegions(page)).toHaveCount(20);
  });

  test('returns to the whole page on Fit', async ({ page }) => {
    const initialBounds = await getBounds(getRegions(page).first());
    await pinchOpen(page, await getCentre(getCanvas(page)));

    await tapButton(page, 'Fit');

    await expect.poll(() => getBounds(getRegions(page).first())).toEqual(initialBounds);
  });

  test('takes a swatch from the colour picker', async ({ page }) => {
    await tapButton(page, 'Palette');
    await getControl(page, 'radio', 'Custom').tap();
    const shadePanel = page.getByLabel('Shade');

    await shadePanel.tap({ position: { x: 40, y: (await getBounds(shadePanel)).height - 2 } });

    await expect(getSwatch(page, 1)).toHaveAccessibleName('Colour 1, black');
  });
});

test('keeps the crop after a failed conversion', async ({ page }) => {
  await page.goto('/gallery');
  await pickPhoto(page, await createFlowerPhoto());
  const frame = getControl(page, 'img', 'Your photo, cropped to a square');
  await pinchOpen(page, await getCentre(frame));
  await expect.poll(async () => (await getBounds(frame.locator('img'))).height).toBeGreaterThan(700);
  const zoomedBounds = await getBounds(frame.locator('img'));

  await setFaults(page, ['disk-full']);
  await tapButton(page, 'Convert');
  await tapButton(page, 'Frame it again');

  await expect.poll(() => getBounds(frame.locator('img'))).toEqual(zoomedBounds);
});
