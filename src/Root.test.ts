import { act, screen } from '@testing-library/react-native';
import { minutesToMilliseconds } from 'date-fns';
import { AppState } from 'react-native';

import { openRoute, pressControl } from '../test/app/actions';
import { advanceTime, flushUpdates, launchApp, renderRoot, restartApp } from '../test/app/launchApp';
import { drawBlankPhoto } from '../test/app/testPhotos';
import { buildDrawing } from '../test/builders';
import { createFakeServices } from '../test/fakes/fakeServices';
import { createInMemoryDrawingStore } from '../test/fakes/inMemoryDrawingStore';

describe('launching', () => {
  it('restores the last-opened tab', async () => {
    const app = await launchApp();
    await pressControl('Profile');

    await restartApp(await restartApp(app));

    expect(screen.getByRole('button', { name: 'Profile' })).toBeSelected();
  });

  it('deletes photo copies left by the previous run', async () => {
    const services = createFakeServices();
    services.imageFiles.addImage(drawBlankPhoto());

    await launchApp([], services);

    expect(services.imageFiles.listImageUris()).toEqual([]);
  });

  it('deletes images exported by the previous run', async () => {
    const services = createFakeServices();
    await services.cacheFiles.writeFile('exports/shared.png', 'PNG');

    await launchApp([], services);

    expect(services.cacheFiles.listAllFiles()).toEqual([]);
  });

  it('resumes with a photo picked while Android had destroyed the activity', async () => {
    const services = createFakeServices();
    services.photoLibrary.pendingPhoto = drawBlankPhoto();

    await launchApp([], services);

    expect(screen.getByText('Frame your photo.')).toBeOnTheScreen();
  });

  it('opens on Retry after the database failed to open', async () => {
    const openStore = jest
      .fn()
      .mockRejectedValueOnce(new Error('Injected failure'))
      .mockResolvedValue(createInMemoryDrawingStore());
    await renderRoot(createFakeServices(), openStore);

    await pressControl('Retry');

    expect(screen.getByText('Good evening.')).toBeOnTheScreen();
  });

  it('recovers on Retry after a screen throws while rendering', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const services = createFakeServices();
    const getPreferences = jest.spyOn(services, 'getCalendarPreferences').mockImplementation(() => {
      throw new Error('Injected failure');
    });
    await launchApp([], services);
    getPreferences.mockRestore();
    consoleError.mockRestore();

    await pressControl('Retry');

    expect(screen.getByText('Good evening.')).toBeOnTheScreen();
  });
});

it.each([
  ['/unknown', "This page isn't here"],
  ['/detail/unknown', "This piece isn't here"],
])('shows a not-found screen for %s', async (route, expectedTitle) => {
  await launchApp();

  await openRoute(route);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

describe('a streak that ended yesterday', () => {
  beforeEach(async () => {
    await launchApp([buildDrawing({ localDate: '2027-01-07' })]);
    await pressControl('Profile');
  });

  it('ends when midnight passes while the app is open', async () => {
    jest.setSystemTime(new Date(2027, 0, 8, 23, 45, 1));

    await advanceTime(minutesToMilliseconds(15));
    await flushUpdates();

    expect(screen.getByLabelText('Current streak, 0 days')).toBeOnTheScreen();
  });

  it('ends when midnight has passed in the background', async () => {
    jest.setSystemTime(new Date(2027, 0, 9, 8));

    const listenerCalls = jest.spyOn(AppState, 'addEventListener').mock.calls;
    act(() => listenerCalls.forEach(([, listener]) => listener('active')));
    await flushUpdates();

    expect(screen.getByLabelText('Current streak, 0 days')).toBeOnTheScreen();
  });
});
