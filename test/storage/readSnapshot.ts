import type { SqlJsBackend } from './openSqlJsStore';

/** Returns everything that is stored: the rows of each table by its name, and the text of each file by its path. */
export async function readSnapshot({ database, files }: SqlJsBackend): Promise<Record<string, unknown>> {
  const snapshot: Record<string, unknown> = {};
  for (const { name } of await database.queryRows<{ name: string }>(
    `SELECT name FROM sqlite_schema WHERE type = 'table'`,
  )) {
    snapshot[name] = await database.queryRows(`SELECT * FROM ${name}`);
  }
  for (const path of files.listAllFiles()) {
    snapshot[path] = await files.readText(path);
  }
  return snapshot;
}
