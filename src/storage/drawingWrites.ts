import type { Database, SqlParameters } from '../services/database';
import type { Drawing, DrawingProgress, FillState } from '../types/drawing';

import { deletePendingCheckInRow } from './checkInQueries';
import type { DrawingFilePaths } from './drawingQueries';
import { fillsSchema, historySchema, paletteSchema, stringifyJson, validateCursor } from './validation';

interface DrawingRecord {
  drawing: Drawing;
  filePaths: DrawingFilePaths;
  regionCount: number;
}

/** Orders unfinished drawings by their last save. Unlike a timestamp, a counter is unaffected by clock changes. */
const NEXT_SAVE_SEQUENCE = `(SELECT coalesce(max(save_sequence), 0) + 1 FROM drawings WHERE status = 'in_progress')`;

export async function insertDrawingRows(database: Database, record: DrawingRecord): Promise<void> {
  const { drawing, filePaths, regionCount } = record;
  await database.runStatement(
    `INSERT INTO drawings (
       id, source, check_in_id, created_at, local_date, seed, sentence, regions_svg_path, thumbnail_path,
       region_count, suggested_palette, custom_palette, palette_id, numbered_mode, finished_at, save_sequence
     ) VALUES (
       $id, $source, $checkInId, $createdAt, $localDate, $seed, $sentence, $regionsSvgPath, $thumbnailPath,
       $regionCount, $suggestedPalette, $customPalette, $paletteId, $numberedMode, $finishedAt, ${NEXT_SAVE_SEQUENCE}
     )`,
    {
      $id: drawing.id,
      $source: drawing.source,
      $checkInId: drawing.checkIn?.id ?? null,
      $createdAt: drawing.createdAt,
      $localDate: drawing.localDate,
      $seed: drawing.seed,
      $sentence: drawing.sentence,
      $regionsSvgPath: filePaths.regionsSvgPath,
      $thumbnailPath: filePaths.thumbnailPath,
      $regionCount: regionCount,
      $suggestedPalette: stringifyJson(paletteSchema, drawing.suggestedPalette),
      ...getProgressParameters(drawing.progress),
    },
  );
  await database.runStatement(
    'INSERT INTO fill_states (drawing_id, fills, cursor, history) VALUES ($id, $fills, $cursor, $history)',
    { $id: drawing.id, ...getFillStateParameters(drawing.progress.fillState) },
  );
}

export async function saveProgress(database: Database, drawingId: string, progress: DrawingProgress): Promise<void> {
  await database.runStatement(
    `UPDATE drawings SET
       custom_palette = $customPalette, palette_id = $paletteId, numbered_mode = $numberedMode,
       finished_at = $finishedAt, save_sequence = ${NEXT_SAVE_SEQUENCE}
     WHERE id = $id`,
    { $id: drawingId, ...getProgressParameters(progress) },
  );
  await database.runStatement(
    'UPDATE fill_states SET fills = $fills, cursor = $cursor, history = $history WHERE drawing_id = $id',
    { $id: drawingId, ...getFillStateParameters(progress.fillState) },
  );
}

/** The fill state is removed by its foreign key. */
export async function deleteDrawingRows(database: Database, drawingId: string): Promise<void> {
  const parameters = { $id: drawingId };
  const [row] = await database.queryRows<{ check_in_id: string | null }>(
    'SELECT check_in_id FROM drawings WHERE id = $id',
    parameters,
  );
  await database.runStatement('DELETE FROM drawings WHERE id = $id', parameters);
  if (row?.check_in_id) {
    await deletePendingCheckInRow(database, row.check_in_id);
  }
}

function getProgressParameters({ customPalette, paletteId, numberedMode, finishedAt }: DrawingProgress): SqlParameters {
  return {
    $customPalette: customPalette === null ? null : stringifyJson(paletteSchema, customPalette),
    $paletteId: paletteId,
    $numberedMode: Number(numberedMode),
    $finishedAt: finishedAt,
  };
}

function getFillStateParameters({ fills, history, cursor }: FillState): SqlParameters {
  return {
    $fills: stringifyJson(fillsSchema, fills),
    $cursor: validateCursor(cursor, history.length),
    $history: stringifyJson(historySchema, history),
  };
}
