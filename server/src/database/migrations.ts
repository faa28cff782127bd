import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Database } from 'better-sqlite3';

/** Applies the pending `.sql` files of `directory` in name order. `user_version` counts the applied ones. */
export function applyMigrations(database: Database, directory: string): void {
  const fileNames = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.sql'))
    .sort();
  const appliedCount = Number(database.pragma('user_version', { simple: true }));
  if (appliedCount > fileNames.length) {
    throw new Error(`Database user_version ${appliedCount} is newer than this server's ${fileNames.length}.`);
  }

  for (const [index, fileName] of fileNames.slice(appliedCount).entries()) {
    database.transaction(() => {
      database.exec(readFileSync(join(directory, fileName), 'utf8'));
      database.pragma(`user_version = ${appliedCount + index + 1}`);
    })();
  }
}
