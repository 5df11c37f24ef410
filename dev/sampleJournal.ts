import { memoize, range, round } from 'es-toolkit';

import { saveCheckIn } from '../src/storage/checkInQueries';
import { serialiseDrawingFiles, writeDrawingFiles } from '../src/storage/drawingFiles';
import { listDrawingMonths } from '../src/storage/drawingQueries';
import { insertDrawingRows } from '../src/storage/drawingWrites';
import type { StorageBackend } from '../src/storage/StorageBackend';
import { runTransaction } from '../src/storage/transaction';

import { createSampleDrawing, type SampleDrawing } from './sampleDrawings';

/** For each drawing of a journal, the number of days before today. */
const DAY_OFFSETS_BY_JOURNAL: Partial<Record<string, number[]>> = {
  weeks: [1, 1, 2, 3, 5, 6, 9, 10, 10, 11, 12, 13, 14, 15, 17, 20, 21, 21, 21, 22, 25, 29, 32, 41],
  decade: range(3650),
};

const getFileTexts = memoize(serialiseDrawingFiles);

async function insertSample(
  { database, files }: StorageBackend,
  { checkIn, drawing, lineArt }: SampleDrawing,
): Promise<void> {
  const [filePaths] = await Promise.all([
    writeDrawingFiles(files, drawing.id, getFileTexts(lineArt)),
    saveCheckIn(database, checkIn),
  ]);
  await insertDrawingRows(database, { drawing, filePaths, regionCount: lineArt.regions.length });
}

/** Adds a sample journal in one transaction, unless the journal already has a drawing. */
export async function loadSampleJournal(backend: StorageBackend, journalName: string): Promise<void> {
  const dayOffsets = DAY_OFFSETS_BY_JOURNAL[journalName];
  if (!dayOffsets) {
    throw new RangeError(`journalName must be "weeks" or "decade", received "${journalName}"`);
  }
  if ((await listDrawingMonths(backend.database)).length > 0) {
    return;
  }

  const progressBar = document.body.appendChild(document.createElement('progress'));
  progressBar.style.cssText = 'position: fixed; top: 50%; left: 20%; width: 60%';
  await runTransaction(backend.database, async () => {
    for (const [drawingIndex, dayOffset] of [...dayOffsets.entries()].reverse()) {
      progressBar.value = round(1 - drawingIndex / dayOffsets.length, 2);
      await insertSample(backend, createSampleDrawing(drawingIndex, dayOffset));
    }
  }).finally(() => progressBar.remove());
}
