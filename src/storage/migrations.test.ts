import { createSqlJsDatabase, type SqlJsDatabase } from '../../test/storage/sqlJsDatabase';

import { migrateDatabase } from './migrations';

const CREATE_TABLE = `CREATE TABLE items (name TEXT); INSERT INTO items VALUES ('first')`;
const ADD_COLUMN = 'ALTER TABLE items ADD COLUMN size INTEGER DEFAULT 1';

let database: SqlJsDatabase;

beforeEach(async () => {
  database = await createSqlJsDatabase();
  await migrateDatabase(database, [CREATE_TABLE]);
});

describe('migrateDatabase', () => {
  it('applies only the pending scripts', async () => {
    await migrateDatabase(database, [CREATE_TABLE, ADD_COLUMN]);

    expect(await database.queryRows('SELECT * FROM items')).toEqual([{ name: 'first', size: 1 }]);
  });

  it('records the new version', async () => {
    await migrateDatabase(database, [CREATE_TABLE, ADD_COLUMN]);

    expect(await database.queryRows('PRAGMA user_version')).toEqual([{ user_version: 2 }]);
  });

  it('applies no script when a later one fails', async () => {
    await expect(migrateDatabase(database, [CREATE_TABLE, ADD_COLUMN, 'INVALID'])).rejects.toThrow('syntax error');

    expect(await database.queryRows('SELECT * FROM items, pragma_user_version')).toEqual([
      { name: 'first', user_version: 1 },
    ]);
  });

  it('needs no write access when the database is up to date', async () => {
    await database.runScript('PRAGMA query_only = ON');

    await expect(migrateDatabase(database, [CREATE_TABLE])).resolves.toBeUndefined();
  });
});
