import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { openDeviceDatabase, type Database } from './database';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const statement = { executeAsync: jest.fn(), finalizeAsync: jest.fn() };
const connection = { prepareAsync: jest.fn(), execAsync: jest.fn(), closeAsync: jest.fn() };
let database: Database;

beforeEach(async () => {
  jest.resetAllMocks();
  jest.mocked(openDatabaseAsync).mockResolvedValue(connection as unknown as SQLiteDatabase);
  connection.prepareAsync.mockResolvedValue(statement);
  statement.executeAsync.mockResolvedValue({ getAllAsync: () => Promise.resolve([{ id: 'first' }, { id: 'second' }]) });
  database = await openDeviceDatabase();
});

describe('openDeviceDatabase', () => {
  it('opens the file that holds existing journals', () => {
    expect(openDatabaseAsync).toHaveBeenCalledWith('tinge.db');
  });

  it('runs a script without preparing it', async () => {
    await database.runScript('BEGIN; COMMIT;');

    expect(connection.execAsync).toHaveBeenCalledWith('BEGIN; COMMIT;');
  });

  it('returns every row of a query', async () => {
    expect(await database.queryRows('SELECT id FROM drawings')).toEqual([{ id: 'first' }, { id: 'second' }]);
  });

  it('closes the connection', async () => {
    await database.close();

    expect(connection.closeAsync).toHaveBeenCalledTimes(1);
  });

  describe.each(['runStatement', 'queryRows'] as const)('%s', (methodName) => {
    const executeSql = () => database[methodName]('SELECT $note', { $note: `It's late` });

    it('binds parameters instead of interpolating them', async () => {
      await executeSql();

      expect(connection.prepareAsync).toHaveBeenCalledWith('SELECT $note');
      expect(statement.executeAsync).toHaveBeenCalledWith({ $note: `It's late` });
    });

    it('finalises a successful statement', async () => {
      await executeSql();

      expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
    });

    it('finalises a failed statement', async () => {
      statement.executeAsync.mockRejectedValue(new Error('constraint failed'));

      await expect(executeSql()).rejects.toThrow();

      expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
    });

    it('keeps a disk-full error when finalising fails too', async () => {
      statement.executeAsync.mockRejectedValue(new Error('database or disk is full'));
      statement.finalizeAsync.mockRejectedValue(new Error('Error finalizing statement'));

      await expect(executeSql()).rejects.toThrow('database or disk is full');
    });

    it('rejects when only finalising fails', async () => {
      statement.finalizeAsync.mockRejectedValue(new Error('Error finalizing statement'));

      await expect(executeSql()).rejects.toThrow('Error finalizing statement');
    });
  });
});
