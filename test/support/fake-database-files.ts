import initSqlJs from 'sql.js';

import type { DatabaseFiles } from '@/persistence/database';

// WebAssembly compiles in real time, which fake timers cannot advance. Later calls return the cached module.
beforeAll(() => initSqlJs());

/** Real SQLite in memory. A file keeps its content after its connection closes. */
export class FakeDatabaseFiles implements DatabaseFiles {
  databases = new Map();
  isDiskFull = false;

  async openFile(fileName) {
    const { Database } = await initSqlJs();
    const database = this.databases.get(fileName) ?? new Database();
    this.databases.set(fileName, database);

    return {
      execAsync: async (sql) => void database.exec(sql),
      runAsync: async (sql, parameters) => {
        if (this.isDiskFull) throw new Error('SQLITE_FULL');
        database.run(sql, parameters);
      },
      getAllAsync: async (sql, parameters) => {
        const statement = database.prepare(sql, parameters);
        const rows = [];
        while (statement.step()) rows.push(statement.getAsObject());
        statement.free();
        return rows;
      },
      closeAsync: async () => undefined,
    };
  }

  async deleteFile(fileName) {
    this.databases.delete(fileName);
  }

  /** Searches the raw bytes of every file, including free pages. */
  containsText(text) {
    return [...this.databases.values()].some((database) => Buffer.from(database.export()).includes(text));
  }
}
