import { File, Paths } from 'expo-file-system';

import { DiskFullError } from '../types/errors';

import { createCacheFileStorage, createDocumentFileStorage } from './deviceFileStorage';

// jest-expo backs expo-file-system with the in-memory native module that the package ships.
const storage = createDocumentFileStorage();

function failWrites(error: Error, availableBytes: number | null): void {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(availableBytes as number);
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw error;
  });
}

afterEach(async () => {
  jest.restoreAllMocks();
  await storage.deleteDirectory('drawings');
});

describe('writeFile', () => {
  it('writes beneath the document directory, creating missing parents', async () => {
    await storage.writeFile('drawings/first/regions.svg', '<svg/>');

    expect(await new File(Paths.document, 'drawings/first/regions.svg').text()).toBe('<svg/>');
  });

  it('writes cache files beneath the cache directory', async () => {
    await createCacheFileStorage().writeFile('exports/piece.png', Uint8Array.of(1, 2, 3));

    expect([...(await new File(Paths.cache, 'exports/piece.png').bytes())]).toEqual([1, 2, 3]);
  });

  it('replaces existing content', async () => {
    await storage.writeFile('drawings/a.svg', 'first version');
    await storage.writeFile('drawings/a.svg', 'café 🌙');

    expect(await storage.readText('drawings/a.svg')).toBe('café 🌙');
  });

  it('reports a silently truncated write as a full disk', async () => {
    await storage.writeFile('drawings/a.png', Uint8Array.of(1));
    jest.spyOn(File.prototype, 'write').mockReturnValue();

    await expect(storage.writeFile('drawings/a.png', Uint8Array.of(1, 2, 3))).rejects.toThrow(DiskFullError);
  });

  it('reports ENOSPC as a full disk', async () => {
    failWrites(new Error('write failed: ENOSPC (No space left on device)'), 500_000_000);

    await expect(storage.writeFile('drawings/a.svg', '')).rejects.toThrow(DiskFullError);
  });

  it('reports a localised error as a full disk when little space is available', async () => {
    failWrites(new Error('Das Volume ist voll.'), 4096);

    await expect(storage.writeFile('drawings/a.svg', '')).rejects.toThrow(DiskFullError);
  });

  it.each([500_000_000, null])('keeps the original error when the available space is %s', async (availableBytes) => {
    failWrites(new Error('Permission denied'), availableBytes);

    await expect(storage.writeFile('drawings/a.svg', '')).rejects.toThrow('Permission denied');
  });
});

describe('readText', () => {
  it('returns null for a missing file', async () => {
    expect(await storage.readText('drawings/missing.svg')).toBeNull();
  });
});

describe('listFiles', () => {
  it('returns root-relative paths at every depth', async () => {
    await storage.writeFile('drawings/a.svg', '');
    await storage.writeFile('drawings/nested/b.svg', '');

    expect(await storage.listFiles('drawings')).toEqual(['drawings/a.svg', 'drawings/nested/b.svg']);
  });

  it('returns no paths for a missing directory', async () => {
    expect(await storage.listFiles('missing')).toEqual([]);
  });
});

describe('deleteFile', () => {
  it('deletes only the named file', async () => {
    await storage.writeFile('drawings/a.svg', '');
    await storage.writeFile('drawings/b.svg', '');

    await storage.deleteFile('drawings/a.svg');

    expect(await storage.listFiles('drawings')).toEqual(['drawings/b.svg']);
  });

  it('ignores a missing file', async () => {
    await expect(storage.deleteFile('drawings/missing.svg')).resolves.toBeUndefined();
  });
});

describe('deleteDirectory', () => {
  it('deletes nested files', async () => {
    await storage.writeFile('drawings/nested/a.svg', '');

    await storage.deleteDirectory('drawings');

    expect(await storage.readText('drawings/nested/a.svg')).toBeNull();
  });

  it('ignores a missing directory', async () => {
    await expect(storage.deleteDirectory('missing')).resolves.toBeUndefined();
  });
});
