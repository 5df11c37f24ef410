import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  PermissionStatus,
  requestMediaLibraryPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

import { photoLibrary } from './photoLibrary';

jest.mock('expo-image-picker');

const SELECTION: ImagePickerResult = {
  canceled: false,
  assets: [{ uri: 'file:///photo.heic', width: 3024, height: 4032, fileName: 'IMG_0001.heic' }],
};

describe('requestPermission', () => {
  it.each([
    { accessPrivileges: 'all', status: PermissionStatus.GRANTED, expected: true },
    { accessPrivileges: 'limited', status: PermissionStatus.GRANTED, expected: true },
    { accessPrivileges: 'none', status: PermissionStatus.DENIED, expected: false },
  ] as const)('returns $expected for $accessPrivileges access', async ({ accessPrivileges, status, expected }) => {
    jest.mocked(requestMediaLibraryPermissionsAsync).mockResolvedValue({
      accessPrivileges,
      status,
      granted: status === PermissionStatus.GRANTED,
      canAskAgain: false,
      expires: 'never',
    });

    expect(await photoLibrary.requestPermission()).toBe(expected);
  });
});

describe('pickPhoto', () => {
  it('returns the copy with its reported dimensions', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue(SELECTION);

    expect(await photoLibrary.pickPhoto()).toEqual({ uri: 'file:///photo.heic', width: 3024, height: 4032 });
  });

  it('requests the original file, which the picker does not decode', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue(SELECTION);

    await photoLibrary.pickPhoto();

    expect(launchImageLibraryAsync).toHaveBeenLastCalledWith({
      mediaTypes: ['images'],
      quality: 1,
      preferredAssetRepresentationMode: 'current',
    });
  });

  it('returns null when the picker is cancelled', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await photoLibrary.pickPhoto()).toBeNull();
  });
});

describe('getPendingPhoto', () => {
  it('returns a selection made while the activity was destroyed', async () => {
    jest.mocked(getPendingResultAsync).mockResolvedValue(SELECTION);

    expect(await photoLibrary.getPendingPhoto()).toEqual({ uri: 'file:///photo.heic', width: 3024, height: 4032 });
  });

  it('returns null when no selection is pending', async () => {
    jest.mocked(getPendingResultAsync).mockResolvedValue(null);

    expect(await photoLibrary.getPendingPhoto()).toBeNull();
  });

  it('rejects when the pending selection failed', async () => {
    jest.mocked(getPendingResultAsync).mockResolvedValue({ code: 'ERR_READ', message: 'Failed to read a file' });

    await expect(photoLibrary.getPendingPhoto()).rejects.toThrow('code ERR_READ: Failed to read a file');
  });
});
