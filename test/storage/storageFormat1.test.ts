import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { createInMemoryFileStorage } from '../fakes/inMemoryFileStorage';

import { openSqlJsStore, type SqlJsStore } from './openSqlJsStore';
import { createSqlJsDatabase } from './sqlJsDatabase';
import { addDrawing, listDrawingIds } from './storeHelpers';

/** A journal as format 1 stored it. Never regenerate it: every later release must open these bytes. */
const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/storage-format-1');

const COLOURS = ['#FF0000', '#00FF00', '#0000FF', '#FFFF00', '#FF00FF', '#00FFFF', '#FF8000', '#800080'];

let store: SqlJsStore;

beforeEach(async () => {
  const files = createInMemoryFileStorage();
  for (const fileName of await readdir(path.join(FIXTURE_DIRECTORY, 'drawings'))) {
    await files.writeFile(`drawings/${fileName}`, await readFile(path.join(FIXTURE_DIRECTORY, 'drawings', fileName)));
  }
  const database = await createSqlJsDatabase(await readFile(path.join(FIXTURE_DIRECTORY, 'SQLite/tinge.db')));
  store = await openSqlJsStore({ database, files });
});

describe('a journal in storage format 1', () => {
  it('restores an unfinished check-in drawing', async () => {
    expect(await store.getDrawing('scene')).toEqual({
      id: 'scene',
      source: 'checkin',
      createdAt: '2027-01-05T12:00:00.000Z',
      localDate: '2027-01-05',
      checkIn: {
        id: 'scene-check-in',
        createdAt: '2027-01-05T12:00:00.000Z',
        localDate: '2027-01-05',
        feelings: ['tired', 'hopeful'],
        note: `It's "late" 🌙`,
        bodyAreas: ['head', 'hands'],
        need: 'rest',
      },
      seed: 3_000_000_000,
      sentence: 'A little rest is a fine thing to ask for.',
      suggestedPalette: { id: 'scene-palette', name: 'Suggested', colours: COLOURS, isSuggested: true },
      progress: {
        fillState: {
          fills: { 0: '#FF0000' },
          history: [
            { region: 0, from: null, to: '#FF0000' },
            { region: 0, from: '#FF0000', to: null },
          ],
          cursor: 1,
        },
        paletteId: 'custom',
        customPalette: { id: 'custom', name: 'Mine', colours: COLOURS, isSuggested: false },
        numberedMode: true,
        finishedAt: null,
      },
    });
  });

  it('restores a finished photo drawing', async () => {
    expect(await store.getDrawing('photo')).toMatchObject({
      source: 'photo',
      checkIn: null,
      sentence: null,
      progress: { finishedAt: '2027-01-06T13:00:00.000Z' },
    });
  });

  it('restores line art', async () => {
    expect(await store.readLineArt('scene')).toEqual({
      regions: [
        {
          index: 0,
          pathD: 'M0 0h500v1000h-500z',
          suggestedColourIndex: 0,
          labelPoint: { x: 250, y: 500 },
          inscribedRadius: 250,
          name: 'Cell 0',
        },
        {
          index: 1,
          pathD: 'M500 0h500v1000h-500z',
          suggestedColourIndex: 1,
          labelPoint: { x: 750, y: 500 },
          inscribedRadius: 250,
          name: 'Cell 1',
        },
      ],
      detailPathD: 'M100 100l50.5 0',
      solidPathD: 'M600 600l20 0l0 20z',
    });
  });

  it('restores a thumbnail', async () => {
    expect(await store.readThumbnail('scene')).toEqual({
      regionPaths: ['M0 0l500 0l0 1000l-500 0z', 'M500 0l500 0l0 1000l-500 0z'],
      detailPathD: 'M100 100l51 0',
      solidPathD: 'M600 600l20 0l0 20z',
    });
  });

  it('restores the pending check-in', async () => {
    expect(await store.getPendingCheckIn()).toMatchObject({ id: 'pending', localDate: '2027-01-07' });
  });

  it('restores the saved palette', async () => {
    expect(await store.listPalettes()).toEqual([{ id: 'dusk', name: 'Dusk', colours: COLOURS, isSuggested: false }]);
  });

  it('restores the settings', async () => {
    expect(await store.getSettings()).toEqual({ defaultPaletteId: 'dusk', numberedDefault: true });
  });

  it('accepts a new drawing', async () => {
    await addDrawing(store);

    expect(await listDrawingIds(store)).toEqual(['drawing-1', 'photo', 'scene']);
  });
});
