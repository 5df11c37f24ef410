import path from 'node:path';

import sharp from 'sharp';

const ICON_DIRECTORY = path.join(__dirname, '../assets/generated');

/** Returns the diameter of the centred circle that holds every visible pixel, as a fraction of the image's side. */
async function measureContentDiameter(fileName: string): Promise<number> {
  const { data, info } = await sharp(path.join(ICON_DIRECTORY, fileName))
    .extractChannel('alpha')
    .raw()
    .toBuffer({ resolveWithObject: true });

  const centre = info.width / 2;
  let radius = 0;
  data.forEach((alpha, index) => {
    if (alpha > 0) {
      radius = Math.max(radius, Math.hypot((index % info.width) - centre, Math.floor(index / info.width) - centre));
    }
  });
  return radius / centre;
}

it('gives the App Store icon no alpha channel', async () => {
  const metadata = await sharp(path.join(ICON_DIRECTORY, 'icon.png')).metadata();

  expect(metadata.hasAlpha).toBe(false);
});

it.each(['adaptive-foreground.png', 'adaptive-monochrome.png'])('keeps %s inside the safe zone', async (fileName) => {
  expect(await measureContentDiameter(fileName)).toBeLessThan(66 / 108);
});
