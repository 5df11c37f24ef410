import { attemptAsync } from 'es-toolkit';
import { openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';

/** Values by parameter name, as the name is written in the SQL. */
export type SqlParameters = Record<`$${string}`, string | number | null>;

/** One connection to an SQLite database. */
export interface Database {
  /** Runs one or more statements that have no parameters. */
  runScript(sql: string): Promise<void>;
  runStatement(sql: string, parameters: SqlParameters): Promise<void>;
  queryRows<Row>(sql: string, parameters?: SqlParameters): Promise<Row[]>;
  close(): Promise<void>;
}

const DATABASE_FILE_NAME = 'tinge.db';

export async function openDeviceDatabase(): Promise<Database> {
  const connection = await openDatabaseAsync(DATABASE_FILE_NAME);
  return {
    runScript: (sql) => connection.execAsync(sql),
    async runStatement(sql, parameters) {
      await runWithStatement(connection, sql, (statement) => statement.executeAsync(parameters));
    },
    queryRows<Row>(sql: string, parameters: SqlParameters = {}) {
      return runWithStatement(connection, sql, async (statement) => {
        const result = await statement.executeAsync<Row>(parameters);
        return result.getAllAsync();
      });
    },
    close: () => connection.closeAsync(),
  };
}

/**
 * Finalising a failed statement fails too. expo-sqlite's shorthand methods, such as `runAsync`, throw that second
 * error, which can hide a full disk; this function throws the first.
 */
async function runWithStatement<Result>(
  connection: SQLiteDatabase,
  sql: string,
  operation: (statement: SQLiteStatement) => Promise<Result>,
): Promise<Result> {
  const statement = await connection.prepareAsync(sql);
  const result = await operation(statement).catch(async (error: unknown) => {
    await attemptAsync(() => statement.finalizeAsync());
    throw error;
  });
  await statement.finalizeAsync();
  return result;
}
