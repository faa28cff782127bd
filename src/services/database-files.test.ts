import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { openDatabase } from '@/persistence/database';

import { databaseFiles } from './database-files';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));

const connection = {
  execAsync: jest.fn(),
  getAllAsync: async () => [{ user_version: 0 }],
  closeAsync: jest.fn(),
};

describe('a database on expo-sqlite', () => {
  let database;

  beforeEach(async () => {
    openDatabaseAsync.mockResolvedValue(connection);
    database = await openDatabase(databaseFiles, 'user-1');
  });

  it('is closed before its file is deleted', async () => {
    await database.deleteFile();

    expect(deleteDatabaseAsync).toHaveBeenCalledWith('sayso-user-1.db');
    expect(connection.closeAsync.mock.invocationCallOrder[0]).toBeLessThan(
      deleteDatabaseAsync.mock.invocationCallOrder[0],
    );
  });

  it('truncates the write-ahead log after a deletion', async () => {
    await database.runDeletion(async () => undefined);

    expect(connection.execAsync).toHaveBeenLastCalledWith('PRAGMA wal_checkpoint(TRUNCATE)');
  });
});
