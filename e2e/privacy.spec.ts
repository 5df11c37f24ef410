import { expect, test } from '@playwright/test';

import { getCanvas, getRegions, pickPhoto, startDrawing, tapButton, waitForText } from './support/actions';
import { createFlowerPhoto } from './support/samplePhotos';

test("requests only the preview's own files during a whole journey", async ({ page, context, baseURL }) => {
  const requests: string[] = [];
  context.on('request', (request) => requests.push(`${request.method()} ${request.url()}`));

  await page.goto('/');
  await startDrawing(page);
  await getRegions(page).first().tap();
  await tapButton(page, 'Done');
  await tapButton(page, 'Share');
  await waitForText(page, 'Share this piece');
  await Promise.all([page.waitForEvent('download'), tapButton(page, 'Share')]);
  await tapButton(page, 'Close');
  await tapButton(page, 'Gallery');
  await pickPhoto(page, await createFlowerPhoto());
  await tapButton(page, 'Convert');
  await getCanvas(page).waitFor();

  const ownFileRequest = new RegExp(`^GET (blob:|data:|${baseURL}/(_expo/static|assets)/[^?]+$)`);
  expect(requests.filter((request) => !ownFileRequest.test(request))).toEqual([`GET ${baseURL}/`]);
});
