import { noop } from 'es-toolkit';
import { File, Paths } from 'expo-file-system';

import { drawPng } from '../../test/fakes/drawPng';
import { DiskFullError, UnreadableImageError } from '../types/errors';

import { deviceImageFiles } from './deviceImageFiles';

const PHOTO_URI = 'file:///photo.heic';

const mockImage = { saveAsync: jest.fn(), release: jest.fn() };
const mockContext = { crop: jest.fn(), resize: jest.fn(), renderAsync: jest.fn(), release: jest.fn() };

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { PNG: 'png' },
}));

function writeCacheFile(path: string, content: string | Uint8Array = ''): File {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

describe('transformImage', () => {
  const resizePhoto = () => deviceImageFiles.transformImage(PHOTO_URI, { width: 768 });
  const cropPhoto = () =>
    deviceImageFiles.transformImage(PHOTO_URI, { crop: { x: 10, y: 20, width: 900, height: 800 }, width: 768 });

  beforeEach(() => {
    jest.restoreAllMocks();
    jest.clearAllMocks();
    mockContext.renderAsync.mockResolvedValue(mockImage);
    mockImage.saveAsync.mockResolvedValue({ uri: 'file:///output.png', width: 768, height: 512 });
  });

  it('returns the saved file', async () => {
    expect(await resizePhoto()).toEqual({ uri: 'file:///output.png', width: 768, height: 512 });
  });

  it('saves a PNG, which keeps transparency', async () => {
    await resizePhoto();

    expect(mockImage.saveAsync).toHaveBeenCalledWith({ format: 'png' });
  });

  it('passes the crop rectangle to the manipulator', async () => {
    await cropPhoto();

    expect(mockContext.crop).toHaveBeenCalledWith({ originX: 10, originY: 20, width: 900, height: 800 });
  });

  it('crops before it resizes', async () => {
    await cropPhoto();

    expect(mockContext.crop.mock.invocationCallOrder[0]).toBeLessThan(mockContext.resize.mock.invocationCallOrder[0]);
  });

  it('reports a rendering failure as an unreadable image, even on a full disk', async () => {
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(0);
    mockContext.renderAsync.mockRejectedValue(new Error('Could not load the image'));

    await expect(resizePhoto()).rejects.toThrow(UnreadableImageError);
  });

  it('reports a failure to save on a full disk', async () => {
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(0);
    mockImage.saveAsync.mockRejectedValue(new Error('Writing image data to the file has failed'));

    await expect(resizePhoto()).rejects.toThrow(DiskFullError);
  });

  it('releases the context when rendering fails', async () => {
    mockContext.renderAsync.mockRejectedValue(new Error('Could not load the image'));

    await Promise.allSettled([resizePhoto()]);

    expect(mockContext.release).toHaveBeenCalledTimes(1);
  });

  it('releases the image when saving fails', async () => {
    mockImage.saveAsync.mockRejectedValue(new Error('Writing image data to the file has failed'));

    await Promise.allSettled([resizePhoto()]);

    expect(mockImage.release).toHaveBeenCalledTimes(1);
  });
});

describe('decodeImage', () => {
  it('decodes a PNG file', async () => {
    const { uri } = writeCacheFile('ImageManipulator/a.png', drawPng({ width: 3, height: 2 }, noop).bytes);

    const image = await deviceImageFiles.decodeImage(uri);

    expect([image.width(), image.height()]).toEqual([3, 2]);
  });

  it('rejects a file that is not an image', async () => {
    const { uri } = writeCacheFile('ImageManipulator/a.png', 'plain text');

    await expect(deviceImageFiles.decodeImage(uri)).rejects.toThrow(UnreadableImageError);
  });
});

describe('deleteImage', () => {
  it('deletes the file', async () => {
    const file = writeCacheFile('ImagePicker/a.jpeg');

    await deviceImageFiles.deleteImage(file.uri);

    expect(file.exists).toBe(false);
  });
});

describe('deleteAllImages', () => {
  it.each(['ImagePicker/a.jpeg', 'ImageManipulator/a.png'])('deletes %s', async (path) => {
    const file = writeCacheFile(path);

    await deviceImageFiles.deleteAllImages();

    expect(file.exists).toBe(false);
  });

  it('keeps other cache files', async () => {
    const file = writeCacheFile('exports/piece.png');

    await deviceImageFiles.deleteAllImages();

    expect(file.exists).toBe(true);
  });
});
