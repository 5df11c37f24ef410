import type { Database } from '../services/database';
import type { LocalMonth } from '../types/checkIn';
import type { Drawing, DrawingSummary } from '../types/drawing';

import {
  parseDrawingRow,
  parseSummaryRow,
  SELECT_DRAWING_ROWS,
  SELECT_SUMMARY_ROWS,
  type DrawingRow,
  type SummaryRow,
} from './drawingRows';
import type { DrawingQuery } from './DrawingStore';
import { parseOrNull } from './validation';

/** Paths relative to the root of the store's `FileStorage`. */
export interface DrawingFilePaths {
  regionsSvgPath: string;
  thumbnailPath: string;
}

const SELECT_FILE_PATHS = 'SELECT regions_svg_path AS regionsSvgPath, thumbnail_path AS thumbnailPath FROM drawings';

export async function getDrawing(database: Database, drawingId: string): Promise<Drawing | null> {
  const [row] = await database.queryRows<DrawingRow>(`${SELECT_DRAWING_ROWS} WHERE drawings.id = $id`, {
    $id: drawingId,
  });
  return row ? parseDrawingRow(row) : null;
}

export async function listDrawings(
  database: Database,
  { month, offset, limit }: DrawingQuery,
): Promise<DrawingSummary[]> {
  // The subquery pages through the index alone, so skipped drawings are not joined.
  const rows = await database.queryRows<SummaryRow>(
    `${SELECT_SUMMARY_ROWS}
     WHERE drawings.id IN (
       SELECT id FROM drawings WHERE local_date GLOB $datePattern
       ORDER BY local_date DESC, created_at DESC, id DESC LIMIT $limit OFFSET $offset
     )
     ORDER BY local_date DESC, created_at DESC, id DESC`,
    { $datePattern: `${month ?? ''}*`, $limit: limit, $offset: offset },
  );
  return rows.map(parseSummaryRow);
}

export async function listDrawingMonths(database: Database): Promise<LocalMonth[]> {
  const rows = await database.queryRows<{ month: string }>(
    `SELECT DISTINCT substr(local_date, 1, length('YYYY-MM')) AS month FROM drawings ORDER BY local_date DESC`,
  );
  return rows.map((row) => row.month);
}

export async function getLastUnfinishedDrawing(database: Database): Promise<DrawingSummary | null> {
  for (let damagedCount = 0; ; damagedCount++) {
    const [row] = await database.queryRows<DrawingRow>(
      `${SELECT_DRAWING_ROWS} WHERE status = 'in_progress' ORDER BY save_sequence DESC LIMIT 1 OFFSET $offset`,
      { $offset: damagedCount },
    );
    if (!row) {
      return null;
    }
    if (parseOrNull(() => parseDrawingRow(row))) {
      return parseSummaryRow(row);
    }
  }
}

export async function getFilePaths(database: Database, drawingId: string): Promise<DrawingFilePaths | null> {
  const [paths] = await database.queryRows<DrawingFilePaths>(`${SELECT_FILE_PATHS} WHERE id = $id`, { $id: drawingId });
  return paths ?? null;
}

/** Returns the path of every file that a drawing refers to. */
export async function listReferencedFiles(database: Database): Promise<string[]> {
  const rows = await database.queryRows<DrawingFilePaths>(SELECT_FILE_PATHS);
  return rows.flatMap((paths) => [paths.regionsSvgPath, paths.thumbnailPath]);
}
