import { Skia, type SkImage } from '@shopify/react-native-skia';
import { range } from 'es-toolkit';

import { drawPng } from '../../../test/fakes/drawPng';

import { CONVERSION_SIZE_PX, convertPhoto } from './convertPhoto';

/** Blue discs on a transparent background. */
function drawDiscImage(discCount = 12): SkImage {
  const { bytes } = drawPng({ width: CONVERSION_SIZE_PX, height: CONVERSION_SIZE_PX }, (canvas) => {
    const paint = Skia.Paint();
    paint.setColor(Skia.Color('#1B6CA8'));
    range(discCount).forEach((index) =>
      canvas.drawCircle(114 + 180 * (index % 4), 174 + 210 * (index >> 2), 60, paint),
    );
  });
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
  if (!image) {
    throw new Error(`MakeImageFromEncoded returned null for ${bytes.length} bytes`);
  }
  return image;
}

it('converts an image to a page', async () => {
  expect((await convertPhoto(drawDiscImage())).lineArt.regions).toHaveLength(13);
});

it('composites transparency over white', async () => {
  const { lineArt, colours } = await convertPhoto(drawDiscImage());

  const largeRegions = lineArt.regions.filter(({ name }) => name.startsWith('Large'));

  expect(largeRegions.map((region) => colours[region.suggestedColourIndex])).toEqual(['#FFFFFF']);
});

it('refuses a blank image', async () => {
  await expect(convertPhoto(drawDiscImage(0))).rejects.toMatchObject({ reason: 'low_contrast' });
});

it('reports rising progress from 0 to 1', async () => {
  const fractions: number[] = [];

  await convertPhoto(drawDiscImage(), { onProgress: (fraction) => fractions.push(fraction) });

  expect(fractions).toEqual([0, 0.35, 0.6, 0.75, 0.9, 1]);
});

it('stops at the next stage when it is aborted from the event loop', async () => {
  const controller = new AbortController();
  const onProgress = jest.fn((fraction: number) => {
    if (fraction > 0) {
      setTimeout(() => controller.abort(), 0);
    }
  });

  await expect(convertPhoto(drawDiscImage(), { signal: controller.signal, onProgress })).rejects.toThrow('aborted');
  expect(onProgress).toHaveBeenLastCalledWith(0.35);
});
