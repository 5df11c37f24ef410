import { fireEvent, screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit';

import { pressControl, pressControls } from '../../test/app/actions';
import { advanceTime, launchApp, type TestApp } from '../../test/app/launchApp';
import { drawBlankPhoto, drawHighContrastPhoto } from '../../test/app/testPhotos';
import type { EncodedImage } from '../../test/fakes/drawPng';
import { listDrawingIds } from '../../test/storage/storeHelpers';

const REFUSAL = "This photo didn't give clear shapes — try another";

let app: TestApp;

async function pickPhoto(photo: EncodedImage | null) {
  app.services.photoLibrary.chosenPhoto = photo;
  await pressControl('From a photo');
}

beforeEach(async () => {
  app = await launchApp();
  await pressControl('Gallery');
});

describe('picking', () => {
  it('stays on the Gallery when the picker is cancelled', async () => {
    await pickPhoto(null);

    expect(screen.getByText('Your pieces will appear here')).toBeOnTheScreen();
  });

  it('opens the system settings from the permission message', async () => {
    app.services.photoLibrary.isPermissionGranted = false;

    await pressControls('From a photo', 'Open Settings');

    expect(app.services.systemSettingsOpenCount).toBe(1);
  });

  it('refuses a photo over the pixel limit', async () => {
    await pickPhoto({ ...drawBlankPhoto(), width: 12000, height: 9000 });

    expect(screen.getByText('This photo is too large')).toBeOnTheScreen();
  });

  it('does not decode a photo over the pixel limit', async () => {
    const transformImage = jest.spyOn(app.services.imageFiles, 'transformImage');

    await pickPhoto({ ...drawBlankPhoto(), width: 12000, height: 9000 });

    expect(transformImage).not.toHaveBeenCalled();
  });

  it('accepts a photo of 50 megapixels', async () => {
    await pickPhoto({ ...drawBlankPhoto(), width: 8192, height: 6144 });

    expect(screen.getByText('Frame your photo.')).toBeOnTheScreen();
  });

  it('reports a file that cannot be decoded', async () => {
    await pickPhoto({ bytes: new Uint8Array(120), width: 800, height: 600 });

    expect(screen.getByText("Couldn't read this photo")).toBeOnTheScreen();
  });

  it('refuses a photo that is too small', async () => {
    await pickPhoto(drawBlankPhoto(100));

    expect(screen.getByText(REFUSAL)).toBeOnTheScreen();
  });

  it('opens the same photo on Retry after a full disk', async () => {
    app.services.imageFiles.isDiskFull = true;
    await pickPhoto(drawBlankPhoto());
    app.services.imageFiles.isDiskFull = false;

    await pressControl('Retry');

    expect(screen.getByText('Frame your photo.')).toBeOnTheScreen();
  });
});

describe('converting', () => {
  it('refuses a photo without contrast', async () => {
    await pickPhoto(drawBlankPhoto());

    await pressControl('Convert');

    expect(screen.getByText(REFUSAL)).toBeOnTheScreen();
  });

  it('stores nothing when cancelled', async () => {
    await pickPhoto(drawHighContrastPhoto());

    fireEvent.press(screen.getByLabelText('Convert'));
    await pressControl('Cancel');

    expect(await listDrawingIds(app.store)).toEqual([]);
  });

  it('stores the drawing on Retry after a full disk', async () => {
    await pickPhoto(drawHighContrastPhoto());
    app.store.setDiskFull(true);
    await pressControl('Convert');
    app.store.setDiskFull(false);

    await pressControl('Retry');

    expect(await listDrawingIds(app.store)).toHaveLength(1);
  });
});

describe('temporary copies of the photo', () => {
  it.each([
    { outcome: 'a conversion', drawPhoto: drawHighContrastPhoto, labels: ['Convert'] },
    { outcome: 'a refused conversion', drawPhoto: drawBlankPhoto, labels: ['Convert', 'Close'] },
    { outcome: 'a refused photo', drawPhoto: () => drawBlankPhoto(100), labels: [] },
    { outcome: 'closing the crop', drawPhoto: drawBlankPhoto, labels: ['Close'] },
    { outcome: 'choosing another and closing', drawPhoto: drawBlankPhoto, labels: ['Choose another', 'Close'] },
  ])('are deleted after $outcome', async ({ drawPhoto, labels }) => {
    await pickPhoto(drawPhoto());

    await pressControls(...labels);

    expect(app.services.imageFiles.listImageUris()).toEqual([]);
  });

  it('are deleted when the picker returns after the screen has closed', async () => {
    const { imageFiles, photoLibrary } = app.services;
    await pickPhoto(drawBlankPhoto());
    jest
      .spyOn(photoLibrary, 'pickPhoto')
      .mockImplementation(() => delay(1000).then(() => imageFiles.addImage(drawBlankPhoto())));

    await pressControls('Choose another', 'Close');
    await advanceTime(1000);

    expect(imageFiles.listImageUris()).toEqual([]);
  });

  it('are deleted after closing a failure that could be retried', async () => {
    app.services.imageFiles.isDiskFull = true;
    await pickPhoto(drawBlankPhoto());

    await pressControl('Close');

    expect(app.services.imageFiles.listImageUris()).toEqual([]);
  });
});
