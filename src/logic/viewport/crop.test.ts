import fc from 'fast-check';

import { createCropLayout, getCropRectangle } from './crop';
import { INITIAL_VIEWPORT, panViewport } from './viewport';

it('starts on the centre square', () => {
  const image = { width: 2000, height: 1000 };

  expect(getCropRectangle(image, INITIAL_VIEWPORT, createCropLayout(image, 350))).toEqual({
    x: 500,
    y: 0,
    width: 1000,
    height: 1000,
  });
});

it('follows the zoom and the offset', () => {
  const image = { width: 2000, height: 1000 };
  const viewport = { zoom: 2, offsetX: 100, offsetY: -50 };

  expect(getCropRectangle(image, viewport, createCropLayout(image, 250))).toEqual({
    x: 550,
    y: 350,
    width: 500,
    height: 500,
  });
});

it('stops zooming at the smallest crop that converts', () => {
  expect(createCropLayout({ width: 256, height: 400 }, 350).maxZoom).toBe(2);
});

it('never overhangs the image', () => {
  const side = fc.integer({ min: 128, max: 4096 });
  const offset = fc.integer({ min: -9000, max: 9000 });
  const cropInputs = fc.record({
    image: fc.record({ width: side, height: side }),
    zoom: fc.double({ min: 1, max: 6, noNaN: true }),
    translation: fc.record({ x: offset, y: offset }),
  });

  fc.assert(
    fc.property(cropInputs, ({ image, zoom, translation }) => {
      const layout = createCropLayout(image, 347);
      const crop = getCropRectangle(image, panViewport({ ...INITIAL_VIEWPORT, zoom }, layout, translation), layout);
      const margins = [crop.x, crop.y, image.width - crop.x - crop.width, image.height - crop.y - crop.height];

      expect(Math.min(...margins)).toBeGreaterThanOrEqual(0);
    }),
    { seed: 1 },
  );
});
