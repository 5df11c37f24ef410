import { Skia } from '@shopify/react-native-skia';
import { delay } from 'es-toolkit';
import { Asset } from 'expo-asset';
import { selectionAsync } from 'expo-haptics';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';

import { DiskFullError } from '../types/errors';

import { createPhoneServices } from './phoneServices';
import { reportError } from './reportError';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-haptics');
jest.mock('expo-image-picker');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('./reportError');

const services = createPhoneServices();

it('shares a cache file by its file URI and MIME type', async () => {
  await services.shareImage('exports/piece.png');

  expect(shareAsync).toHaveBeenCalledWith('file:///mock/cache/exports/piece.png', { mimeType: 'image/png' });
});

it('reports a full disk when the picker cannot copy the photo', async () => {
  jest.mocked(launchImageLibraryAsync).mockRejectedValue(new Error('write failed: ENOSPC'));

  await expect(services.photoLibrary.pickPhoto()).rejects.toThrow(DiskFullError);
});

it('logs a failed haptic', async () => {
  jest.mocked(selectionAsync).mockRejectedValue(new Error('Haptics are unavailable'));

  services.haptics.playSelection();
  await delay(0);

  expect(reportError).toHaveBeenCalledWith(new Error('Haptics are unavailable'));
});

it('reads a stored flag', async () => {
  await services.flags.setFlag('lastOpenedTab', 'gallery');

  expect(await services.flags.getFlag('lastOpenedTab')).toBe('gallery');
});

it('clears stored flags', async () => {
  await services.flags.setFlag('lastOpenedTab', 'gallery');

  await services.flags.clearFlags();

  expect(await services.flags.getFlag('lastOpenedTab')).toBeNull();
});

it('rejects a typeface that Skia cannot parse', async () => {
  jest.spyOn(Asset, 'loadAsync').mockResolvedValue([{ localUri: 'file:///nunito.ttf' } as Asset]);
  jest.spyOn(Skia.Data, 'fromURI').mockResolvedValue(Skia.Data.fromBytes(new Uint8Array(4)));

  await expect(services.loadTypeface()).rejects.toThrow('could not parse the typeface at uri file:///nunito.ttf');
});
