import { cloneDeep, orderBy, sortBy, uniq } from 'es-toolkit';

import { createThumbnail } from '../../src/logic/drawing/thumbnail';
import type { DrawingStore } from '../../src/storage/DrawingStore';
import type { CheckIn } from '../../src/types/checkIn';
import type { Drawing, DrawingSummary } from '../../src/types/drawing';
import { DamagedDrawingError, DiskFullError } from '../../src/types/errors';
import type { LineArt } from '../../src/types/lineArt';
import type { Palette } from '../../src/types/palette';
import type { Settings } from '../../src/types/settings';

export interface DrawingStoreControls {
  /** While full, saves reject with `DiskFullError`. Reads and deletions still work. */
  setDiskFull(isFull: boolean): void;
  /** Simulates an invalid row and missing files. */
  damageDrawing(drawingId: string): void;
}

export type InMemoryDrawingStore = DrawingStore & DrawingStoreControls;

interface DrawingRecord {
  drawing: Drawing;
  lineArt: LineArt;
  isDamaged: boolean;
}

const INITIAL_SETTINGS: Settings = { defaultPaletteId: null, numberedDefault: false };

export function createInMemoryDrawingStore(): InMemoryDrawingStore {
  const checkIns = new Map<string, CheckIn>();
  /** Ordered from least to most recently saved. */
  const records = new Map<string, DrawingRecord>();
  const palettes = new Map<string, Palette>();
  let settings = INITIAL_SETTINGS;
  let isDiskFull = false;

  function runSave(operationName: string, operation: () => void): Promise<void> {
    return runOperation(() => {
      if (isDiskFull) {
        throw new DiskFullError(operationName);
      }
      operation();
    });
  }

  function findDrawingByCheckIn(checkInId: string): Drawing | undefined {
    return [...records.values()].find(({ drawing }) => drawing.checkIn?.id === checkInId)?.drawing;
  }

  function isPending(checkInId: string): boolean {
    return checkIns.has(checkInId) && !findDrawingByCheckIn(checkInId);
  }

  function getUndamagedRecord(drawingId: string): DrawingRecord {
    const record = records.get(drawingId);
    if (!record || record.isDamaged) {
      throw new DamagedDrawingError(drawingId);
    }
    return record;
  }

  function listSummaries(): DrawingSummary[] {
    return orderBy([...records.values()].map(createSummary), ['localDate', 'createdAt', 'id'], ['desc']);
  }

  return {
    saveCheckIn: (checkIn) =>
      runSave('saveCheckIn', () => {
        checkIns.set(checkIn.id, cloneDeep(checkIn));
        const drawing = findDrawingByCheckIn(checkIn.id);
        if (drawing) {
          drawing.checkIn = cloneDeep(checkIn);
        }
      }),
    getPendingCheckIn: () =>
      runOperation(() => sortBy([...checkIns.values()], ['createdAt']).findLast(({ id }) => isPending(id)) ?? null),
    deletePendingCheckIn: (checkInId) =>
      runOperation(() => {
        if (isPending(checkInId)) {
          checkIns.delete(checkInId);
        }
      }),
    listCheckIns: (startDate, endDate) =>
      runOperation(() =>
        sortBy([...checkIns.values()], ['localDate', 'createdAt']).filter(
          ({ localDate }) => localDate >= startDate && localDate <= endDate,
        ),
      ),
    listCheckInDates: () => runOperation(() => uniq([...checkIns.values()].map(({ localDate }) => localDate)).sort()),

    createDrawing: (drawing, lineArt) =>
      runSave('createDrawing', () => {
        if (records.has(drawing.id)) {
          throw new Error(`drawing.id ${drawing.id} already exists`);
        }
        if (drawing.checkIn && !isPending(drawing.checkIn.id)) {
          throw new Error(`drawing.checkIn must be pending, received id ${drawing.checkIn.id}`);
        }
        records.set(drawing.id, cloneDeep({ drawing, lineArt, isDamaged: false }));
      }),
    getDrawing: (drawingId) =>
      runOperation(() => (records.has(drawingId) ? getUndamagedRecord(drawingId).drawing : null)),
    readLineArt: (drawingId) => runOperation(() => getUndamagedRecord(drawingId).lineArt),
    readThumbnail: (drawingId) => runOperation(() => createThumbnail(getUndamagedRecord(drawingId).lineArt)),
    saveProgress: (drawingId, progress) =>
      runSave('saveProgress', () => {
        const record = records.get(drawingId);
        if (record) {
          record.drawing.progress = cloneDeep(progress);
          records.delete(drawingId);
          records.set(drawingId, record);
        }
      }),
    listDrawings: ({ month, offset, limit }) =>
      runOperation(() =>
        listSummaries()
          .filter(({ localDate }) => month === null || localDate.startsWith(month))
          .slice(offset, offset + limit),
      ),
    listDrawingMonths: () =>
      runOperation(() => uniq(listSummaries().map(({ localDate }) => localDate.slice(0, 'YYYY-MM'.length)))),
    getLastUnfinishedDrawing: () =>
      runOperation(() => {
        const summaries = [...records.values()].map(createSummary);
        return summaries.findLast(({ status, isDamaged }) => status === 'in_progress' && !isDamaged) ?? null;
      }),
    deleteDrawing: (drawingId) =>
      runOperation(() => {
        const checkIn = records.get(drawingId)?.drawing.checkIn;
        if (checkIn) {
          checkIns.delete(checkIn.id);
        }
        records.delete(drawingId);
      }),

    listPalettes: () => runOperation(() => [...palettes.values()].reverse()),
    savePalette: (palette) => runSave('savePalette', () => palettes.set(palette.id, cloneDeep(palette))),
    deletePalette: (paletteId) =>
      runOperation(() => {
        palettes.delete(paletteId);
        if (settings.defaultPaletteId === paletteId) {
          settings = { ...settings, defaultPaletteId: null };
        }
      }),

    getSettings: () => runOperation(() => settings),
    updateSettings: (changes) =>
      runSave('updateSettings', () => {
        settings = { ...settings, ...changes };
      }),

    deleteAllData: () =>
      runOperation(() => {
        checkIns.clear();
        records.clear();
        palettes.clear();
        settings = INITIAL_SETTINGS;
      }),

    setDiskFull(isFull) {
      isDiskFull = isFull;
    },
    damageDrawing(drawingId) {
      getUndamagedRecord(drawingId).isDamaged = true;
    },
  };
}

/** Like real storage, returns a copy and reports an exception as a rejection. */
function runOperation<Result>(operation: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(cloneDeep(operation())));
}

function createSummary({ drawing, isDamaged }: DrawingRecord): DrawingSummary {
  const { id, source, createdAt, localDate, checkIn, progress } = drawing;
  const status = progress.finishedAt === null ? 'in_progress' : 'finished';
  const content = isDamaged ? { checkIn: null, fills: {} } : { checkIn, fills: progress.fillState.fills };
  return { id, source, createdAt, localDate, status, isDamaged, ...content };
}
