import * as v from 'valibot';

import type { Database } from '../services/database';
import type { CheckIn, LocalDate } from '../types/checkIn';

import {
  bodyAreasSchema,
  feelingsSchema,
  needSchema,
  parseJson,
  parseUndamagedRows,
  stringifyJson,
} from './validation';

/** Aliased so that they can be selected together with the columns of `drawings`. */
export const CHECK_IN_COLUMNS = `
  check_ins.id AS check_in_id, check_ins.created_at AS check_in_created_at,
  check_ins.local_date AS check_in_local_date, feelings, note, body_areas, need`;

export interface CheckInRow {
  check_in_id: string;
  check_in_created_at: string;
  check_in_local_date: string;
  feelings: string;
  note: string | null;
  body_areas: string;
  need: string;
}

/** ORDER BY lets SQLite merge the two indexes in one pass. */
const IS_PENDING = 'id IN (SELECT id FROM check_ins EXCEPT SELECT check_in_id FROM drawings ORDER BY id)';

export function parseCheckInRow(row: CheckInRow): CheckIn {
  return {
    id: row.check_in_id,
    createdAt: row.check_in_created_at,
    localDate: row.check_in_local_date,
    feelings: parseJson(feelingsSchema, row.feelings),
    note: row.note,
    bodyAreas: parseJson(bodyAreasSchema, row.body_areas),
    need: v.parse(needSchema, row.need),
  };
}

export function saveCheckIn(database: Database, checkIn: CheckIn): Promise<void> {
  return database.runStatement(
    `INSERT INTO check_ins (id, created_at, local_date, feelings, note, body_areas, need)
     VALUES ($id, $createdAt, $localDate, $feelings, $note, $bodyAreas, $need)
     ON CONFLICT (id) DO UPDATE SET
       created_at = $createdAt, local_date = $localDate, feelings = $feelings,
       note = $note, body_areas = $bodyAreas, need = $need`,
    {
      $id: checkIn.id,
      $createdAt: checkIn.createdAt,
      $localDate: checkIn.localDate,
      $feelings: stringifyJson(feelingsSchema, checkIn.feelings),
      $note: checkIn.note,
      $bodyAreas: stringifyJson(bodyAreasSchema, checkIn.bodyAreas),
      $need: checkIn.need,
    },
  );
}

export async function getPendingCheckIn(database: Database): Promise<CheckIn | null> {
  const rows = await database.queryRows<CheckInRow>(
    `SELECT ${CHECK_IN_COLUMNS} FROM check_ins WHERE ${IS_PENDING} ORDER BY created_at DESC`,
  );
  return parseUndamagedRows(rows, parseCheckInRow)[0] ?? null;
}

export function deletePendingCheckInRow(database: Database, checkInId: string): Promise<void> {
  return database.runStatement(`DELETE FROM check_ins WHERE id = $id AND ${IS_PENDING}`, { $id: checkInId });
}

/**
 * secure_delete zeroes a deleted row, but not the stale copies that SQLite leaves when it moves rows between pages.
 * Emptying and refilling the table frees, and so zeroes, every page. Must run inside a transaction.
 */
export function rewriteCheckInTable(database: Database): Promise<void> {
  return database.runScript(`
    PRAGMA defer_foreign_keys = ON;
    CREATE TEMP TABLE kept_check_ins AS SELECT * FROM check_ins;
    DELETE FROM check_ins;
    INSERT INTO check_ins SELECT * FROM kept_check_ins;
    DROP TABLE kept_check_ins;`);
}

export async function listCheckIns(database: Database, startDate: LocalDate, endDate: LocalDate): Promise<CheckIn[]> {
  const rows = await database.queryRows<CheckInRow>(
    `SELECT ${CHECK_IN_COLUMNS} FROM check_ins
     WHERE local_date BETWEEN $startDate AND $endDate
     ORDER BY local_date, created_at`,
    { $startDate: startDate, $endDate: endDate },
  );
  return parseUndamagedRows(rows, parseCheckInRow);
}

export async function listCheckInDates(database: Database): Promise<LocalDate[]> {
  const rows = await database.queryRows<{ local_date: string }>(
    'SELECT DISTINCT local_date FROM check_ins ORDER BY local_date',
  );
  return rows.map((row) => row.local_date);
}
