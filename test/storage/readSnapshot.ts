import type { SqlJsBackend } from './openSqlJsStore';

/** Returns the rows of each table by its name, and the text of each drawing file by its path. */
export async function readSnapshot({ database, files }: SqlJsBackend): Promise<Record<string, unknown>> {
  const snapshot: Record<string, unknown> = {};
  for (const { name } of await database.queryRows<{ name: string }>(
    `SELECT name FROM sqlite_schema WHERE type = 'table'`,
  )) {
    snapshot[name] = await database.queryRows(`SELECT * FROM ${name}`);
  }
  for (const path of await files.listFiles('drawings')) {
    snapshot[path] = await files.readText(path);
  }
  return snapshot;
}
