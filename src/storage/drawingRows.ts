import type { CheckIn } from '../types/checkIn';
import type { Drawing, DrawingSource, DrawingStatus, DrawingSummary, FillState } from '../types/drawing';
import { DamagedDrawingError } from '../types/errors';

import { CHECK_IN_COLUMNS, parseCheckInRow, type CheckInRow } from './checkInQueries';
import { fillsSchema, historySchema, paletteSchema, parseJson, parseOrNull, validateCursor } from './validation';

const SUMMARY_COLUMNS = `
  drawings.id AS id, source, drawings.created_at AS created_at, drawings.local_date AS local_date, status, fills,
  ${CHECK_IN_COLUMNS}`;

const JOINED_TABLES = `
  drawings
  LEFT JOIN fill_states ON fill_states.drawing_id = drawings.id
  LEFT JOIN check_ins ON check_ins.id = drawings.check_in_id`;

export const SELECT_SUMMARY_ROWS = `SELECT ${SUMMARY_COLUMNS} FROM ${JOINED_TABLES}`;

export const SELECT_DRAWING_ROWS = `
  SELECT ${SUMMARY_COLUMNS},
    seed, sentence, suggested_palette, custom_palette, palette_id, numbered_mode, finished_at, cursor, history
  FROM ${JOINED_TABLES}`;

export type SummaryRow = (CheckInRow | { check_in_id: null }) & {
  id: string;
  source: DrawingSource;
  created_at: string;
  local_date: string;
  status: DrawingStatus;
  fills: string | null;
};

export type DrawingRow = SummaryRow & {
  seed: number;
  sentence: string | null;
  suggested_palette: string;
  custom_palette: string | null;
  palette_id: string;
  numbered_mode: number;
  finished_at: string | null;
  cursor: number | null;
  history: string | null;
};

/** Never throws: an invalid value sets `isDamaged`. */
export function parseSummaryRow(row: SummaryRow): DrawingSummary {
  const content = parseOrNull(() => ({ checkIn: parseJoinedCheckIn(row), fills: parseJson(fillsSchema, row.fills) }));
  return {
    ...getIdentity(row),
    status: row.status,
    checkIn: content?.checkIn ?? null,
    fills: content?.fills ?? {},
    isDamaged: content === null,
  };
}

/** Throws `DamagedDrawingError` when a value is invalid. */
export function parseDrawingRow(row: DrawingRow): Drawing {
  try {
    return {
      ...getIdentity(row),
      checkIn: parseJoinedCheckIn(row),
      seed: row.seed,
      sentence: row.sentence,
      suggestedPalette: parseJson(paletteSchema, row.suggested_palette),
      progress: {
        fillState: parseFillState(row),
        paletteId: row.palette_id,
        customPalette: row.custom_palette === null ? null : parseJson(paletteSchema, row.custom_palette),
        numberedMode: Boolean(row.numbered_mode),
        finishedAt: row.finished_at,
      },
    };
  } catch (error) {
    throw new DamagedDrawingError(row.id, { cause: error });
  }
}

function getIdentity(row: SummaryRow) {
  return { id: row.id, source: row.source, createdAt: row.created_at, localDate: row.local_date };
}

function parseJoinedCheckIn(row: SummaryRow): CheckIn | null {
  return row.check_in_id === null ? null : parseCheckInRow(row);
}

function parseFillState(row: DrawingRow): FillState {
  const history = parseJson(historySchema, row.history);
  return { fills: parseJson(fillsSchema, row.fills), history, cursor: validateCursor(row.cursor, history.length) };
}
