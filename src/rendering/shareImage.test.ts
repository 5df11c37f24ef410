import { buildGridLineArt } from '../../test/builders';
import { createFakeServices } from '../../test/fakes/fakeServices';
import { listColours } from '../../test/pixels';

import { createPagePaths } from './pagePaths';
import { renderShareImage } from './shareImage';

const SHORT_SENTENCE = 'Still water.';

async function renderImage(sentence: string | null) {
  const typeface = await createFakeServices().loadTypeface();
  return renderShareImage(
    { paths: createPagePaths(buildGridLineArt()), fills: { 12: '#FF0000' }, sentence, typeface },
    2048,
  );
}

it('is square without a sentence', async () => {
  const image = await renderImage(null);

  expect([image.width(), image.height()]).toEqual([2048, 2048]);
});

it('shows the fills', async () => {
  expect(listColours(await renderImage(null), { x: 900, y: 900, width: 250, height: 250 })).toEqual(['#FF0000']);
});

it('draws the sentence beneath the picture', async () => {
  const image = await renderImage(SHORT_SENTENCE);

  expect(listColours(image, { x: 0, y: 2048, width: 2048, height: image.height() - 2048 })).toContain('#2B2230');
});

it('wraps a long sentence onto more lines', async () => {
  const wrappedImage = await renderImage('Even the tallest wave meets the shore softly in the end.');

  expect(wrappedImage.height()).toBeGreaterThan((await renderImage(SHORT_SENTENCE)).height());
});
