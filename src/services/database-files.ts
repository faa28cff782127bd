import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseFiles } from '@/persistence/database';

export const databaseFiles: DatabaseFiles = {
  openFile: (fileName) => openDatabaseAsync(fileName),
  deleteFile: (fileName) => deleteDatabaseAsync(fileName),
};
