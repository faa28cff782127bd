import { Mutex } from 'async-mutex';

import { MIGRATIONS } from './migrations';

type SqlValue = string | number | boolean | null;

/** The subset of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export interface DatabaseFiles {
  openFile(fileName: string): Promise<SqlConnection>;
  deleteFile(fileName: string): Promise<void>;
}

type Task<Result> = (connection: SqlConnection) => Promise<Result>;

/** One user's database. Tasks run one at a time in call order, so a query sees every earlier write. */
export interface Database {
  runQuery<Result>(task: Task<Result>): Promise<Result>;
  runTransaction<Result>(task: Task<Result>): Promise<Result>;
  /** Runs a transaction, then `truncateLog`. */
  runDeletion<Result>(task: Task<Result>): Promise<Result>;
  /** Empties the write-ahead log, which holds deleted text until then. */
  truncateLog(): Promise<void>;
  closeConnection(): Promise<void>;
  deleteFile(): Promise<void>;
}

export async function openDatabase(files: DatabaseFiles, userId: string): Promise<Database> {
  const fileName = `sayso-${userId}.db`;
  const connection = await files.openFile(fileName);
  // expo-sqlite interleaves concurrent calls on a connection, including calls inside a transaction.
  const mutex = new Mutex();
  let closePromise: Promise<void> | undefined;

  const database: Database = {
    runQuery: (task) => mutex.runExclusive(() => task(connection)),
    runTransaction: (task) => mutex.runExclusive(() => runInTransaction(connection, task)),
    runDeletion: (task) => database.runTransaction(task).finally(database.truncateLog),
    truncateLog: () => mutex.runExclusive(() => connection.execAsync('PRAGMA wal_checkpoint(TRUNCATE)')),
    closeConnection: () => (closePromise ??= mutex.runExclusive(() => connection.closeAsync())),
    deleteFile: async () => {
      await database.closeConnection();
      await files.deleteFile(fileName);
    },
  };

  try {
    await connection.execAsync(
      'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON',
    );
    await database.runTransaction(applyMigrations);
  } catch (error) {
    await database.closeConnection();
    throw error;
  }
  return database;
}

/** Runs a query that always returns one row. */
export async function getSingleRow<Row>(
  connection: SqlConnection,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<Row> {
  const [row] = await connection.getAllAsync<Row>(sql, parameters);
  if (row === undefined) throw new Error(`Query returned no row: ${sql}`);
  return row;
}

async function runInTransaction<Result>(connection: SqlConnection, task: Task<Result>): Promise<Result> {
  await connection.execAsync('BEGIN');
  try {
    const result = await task(connection);
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    await connection.execAsync('ROLLBACK');
    throw error;
  }
}

async function applyMigrations(connection: SqlConnection): Promise<void> {
  const row = await getSingleRow<{ user_version: number }>(connection, 'PRAGMA user_version');
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < row.user_version) continue;
    await connection.execAsync(migration);
    await connection.execAsync(`PRAGMA user_version = ${index + 1}`);
  }
}
