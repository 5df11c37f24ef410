import { zipObject } from 'es-toolkit';
import initSqlJs, { type Database as SqlJsConnection } from 'sql.js';

import type { Database, SqlParameters } from '../../src/services/database';

/** An SQLite file in memory. After `close` it can be used again, as a new connection to the same file. */
export interface SqlJsDatabase extends Database {
  /** While full, every INSERT and UPDATE fails with SQLite's own SQLITE_FULL. */
  setDiskFull(isFull: boolean): void;
  /** Returns every page of the file, free pages included. */
  readFileBytes(): Buffer;
}

/** SQLite raises a lower `max_page_count` to the current page count. */
const NO_GROWTH_PAGE_COUNT = 1;
const UNLIMITED_PAGE_COUNT = 2 ** 30;
const OVERSIZED_BLOB_BYTES = 100_000;

export async function createSqlJsDatabase(fileBytes: Uint8Array = new Uint8Array()): Promise<SqlJsDatabase> {
  const sqlJs = await initSqlJs();
  let connection = new sqlJs.Database(Uint8Array.from(fileBytes));
  let isDiskFull = false;

  /** Discards pragmas and any open transaction, as the end of a process does. */
  function replaceConnection(): void {
    // SAVEPOINT starts a transaction if none is open, so that ROLLBACK always has one to end.
    connection.exec('SAVEPOINT closing; ROLLBACK');
    const committedBytes = connection.export();
    connection.close();
    connection = new sqlJs.Database(committedBytes);
    if (isDiskFull) {
      addDiskLimit(connection);
    }
  }

  return {
    runScript: (sql) => runAsPromise(() => void connection.exec(sql)),
    runStatement: (sql, parameters) => runAsPromise(() => void connection.run(sql, parameters)),
    queryRows: (sql, parameters) => runAsPromise(() => queryRows(connection, sql, parameters)),
    close: () => runAsPromise(replaceConnection),
    readFileBytes: () => Buffer.from(connection.export()),
    setDiskFull(isFull) {
      isDiskFull = isFull;
      removeDiskLimit(connection);
      if (isFull) {
        addDiskLimit(connection);
      }
    },
  };
}

function runAsPromise<Result>(operation: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(operation()));
}

function queryRows<Row>(connection: SqlJsConnection, sql: string, parameters?: SqlParameters): Row[] {
  return connection
    .exec(sql, parameters)
    .flatMap(({ columns, values }) => values.map((rowValues) => zipObject(columns, rowValues) as Row));
}

/**
 * `max_page_count` alone lets a small write succeed when it fits into an existing page.
 * Temporary triggers make every write also need new pages, without changing the database file.
 */
function addDiskLimit(connection: SqlJsConnection): void {
  // The store sets the same temp_store; changing it later would drop the triggers.
  connection.exec('PRAGMA temp_store = MEMORY; CREATE TEMP TABLE IF NOT EXISTS padding (content BLOB)');
  const tables = queryRows<{ name: string }>(connection, `SELECT name FROM sqlite_schema WHERE type = 'table'`);
  for (const { name } of tables) {
    for (const event of ['INSERT', 'UPDATE']) {
      connection.exec(`
        CREATE TEMP TRIGGER pad_${name}_${event} AFTER ${event} ON ${name}
        BEGIN INSERT INTO padding VALUES (zeroblob(${OVERSIZED_BLOB_BYTES})); END`);
    }
  }
  setMaxPageCount(connection, NO_GROWTH_PAGE_COUNT);
}

function removeDiskLimit(connection: SqlJsConnection): void {
  setMaxPageCount(connection, UNLIMITED_PAGE_COUNT);
  const triggers = queryRows<{ name: string }>(
    connection,
    `SELECT name FROM temp.sqlite_schema WHERE type = 'trigger'`,
  );
  triggers.forEach(({ name }) => connection.exec(`DROP TRIGGER ${name}`));
}

function setMaxPageCount(connection: SqlJsConnection, pageCount: number): void {
  connection.exec(`PRAGMA main.max_page_count = ${pageCount}; PRAGMA temp.max_page_count = ${pageCount}`);
}
