import { getCanvas, pickPhoto, setFaults, tapButton, waitForText } from '../support/actions';
import { createBlankPhoto, createFlowerPhoto } from '../support/samplePhotos';

import type { Scenario } from './Scenario';

export const runPhotoScenario: Scenario = async (page, visitState) => {
  await page.goto('/gallery?fault=photo-denied');
  await tapButton(page, 'From a photo');
  await visitState('photo-permission-dialog');
  await tapButton(page, 'Not now');

  await setFaults(page, ['write-hang']);
  await pickPhoto(page, await createFlowerPhoto());
  await waitForText(page, 'Opening your photo.');
  await visitState('photo-opening');
  await tapButton(page, 'Close');
  await setFaults(page, []);

  await pickPhoto(page, { name: 'damaged.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a JPEG') });
  await waitForText(page, "Couldn't read this photo");
  await visitState('photo-unreadable');
  await tapButton(page, 'Close');
  await pickPhoto(page, await createBlankPhoto(8200));
  await waitForText(page, 'This photo is too large');
  await visitState('photo-too-large');
  await tapButton(page, 'Close');
  await pickPhoto(page, await createBlankPhoto(800));
  await tapButton(page, 'Convert');
  await waitForText(page, "This photo didn't give clear shapes — try another");
  await visitState('photo-refused');
  await tapButton(page, 'Close');

  await pickPhoto(page, await createFlowerPhoto());
  await waitForText(page, 'Frame your photo.');
  await visitState('photo-crop');
  await setFaults(page, ['write-hang']);
  await tapButton(page, 'Convert');
  await visitState('photo-converting');
  await tapButton(page, 'Cancel');
  await setFaults(page, ['disk-full']);
  await tapButton(page, 'Convert');
  await visitState('photo-disk-full');
  await setFaults(page, ['write-error']);
  await tapButton(page, 'Retry');
  await visitState('photo-error');
  await setFaults(page, []);
  await tapButton(page, 'Retry');
  await getCanvas(page).waitFor();
  await visitState('colouring-photo');
  await tapButton(page, 'Done');
  await visitState('finished-photo');
  await tapButton(page, 'Gallery');
  await tapButton(page, /^From a photo, /);
  await visitState('detail-photo');
};
