import type { Database } from '../services/database';

import { MIGRATION_SCRIPTS } from './migrationScripts';
import { runTransaction } from './transaction';

/** The database was written by a later release of the app. It has not been modified. */
export class NewerDatabaseError extends Error {
  override readonly name = 'NewerDatabaseError';

  constructor(storedVersion: number, latestVersion: number) {
    super(`user_version must be at most ${latestVersion}, received ${storedVersion}`);
  }
}

/** Applies the pending `scripts` in one transaction. Writes nothing when the database is up to date. */
export async function migrateDatabase(database: Database, scripts = MIGRATION_SCRIPTS): Promise<void> {
  const [{ user_version: storedVersion }] = await database.queryRows<{ user_version: number }>('PRAGMA user_version');
  if (storedVersion > scripts.length) {
    throw new NewerDatabaseError(storedVersion, scripts.length);
  }
  if (storedVersion < scripts.length) {
    await runTransaction(database, () => applyScripts(database, scripts, storedVersion));
  }
}

/** Drops every table and creates the schema of a fresh install. Must run inside a transaction. */
export async function recreateTables(database: Database): Promise<void> {
  // Newest first, so that a table is dropped before the tables that it references.
  const tables = await database.queryRows<{ name: string }>(
    `SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite_%' ORDER BY rowid DESC`,
  );
  await database.runScript(tables.map(({ name }) => `DROP TABLE "${name}";`).join('\n'));
  await applyScripts(database, MIGRATION_SCRIPTS, 0);
}

async function applyScripts(database: Database, scripts: readonly string[], startVersion: number): Promise<void> {
  for (const script of scripts.slice(startVersion)) {
    await database.runScript(script);
  }
  await database.runScript(`PRAGMA user_version = ${scripts.length}`);
}
