import { createSqlJsDatabase } from '../../test/storage/sqlJsDatabase';
import { DiskFullError } from '../types/errors';

import { runTransaction } from './transaction';

describe('runTransaction', () => {
  it.each([
    ['an iOS statement', 'Error code 13: database or disk is full'],
    ['an Android statement', 'Error code \r: database or disk is full'],
    ['a script', 'database or disk is full'],
  ])('recognises the disk-full message of %s', async (_name, message) => {
    const database = await createSqlJsDatabase();

    await expect(runTransaction(database, () => Promise.reject(new Error(message)))).rejects.toThrow(DiskFullError);
  });

  it('passes any other error on unchanged', async () => {
    const database = await createSqlJsDatabase();
    const error = new Error('disk I/O error');

    await expect(runTransaction(database, () => Promise.reject(error))).rejects.toBe(error);
  });
});
