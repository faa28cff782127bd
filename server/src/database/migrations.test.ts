import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { describe, expect, it } from 'vitest';
import { createTemporaryDirectory } from '../../test/support/resources.js';
import { applyMigrations } from './migrations.js';

function writeMigrations(...scripts) {
  const directory = createTemporaryDirectory();
  scripts.forEach((sql, index) => writeFileSync(join(directory, `000${index + 1}_test.sql`), sql));
  return directory;
}

function getTableNames(database) {
  return database.prepare('SELECT name FROM sqlite_schema ORDER BY name').pluck().all();
}

describe('applyMigrations', () => {
  it('applies only the pending migrations', () => {
    const database = new Sqlite(':memory:');
    applyMigrations(database, writeMigrations('CREATE TABLE a (id)'));

    applyMigrations(database, writeMigrations('CREATE TABLE a (id)', 'CREATE TABLE b (id)'));

    expect(getTableNames(database)).toEqual(['a', 'b']);
  });

  it('rolls back a migration that fails', () => {
    const database = new Sqlite(':memory:');
    const directory = writeMigrations('CREATE TABLE a (id)', 'CREATE TABLE b (id); INVALID SQL');

    expect(() => applyMigrations(database, directory)).toThrow('syntax error');

    expect(getTableNames(database)).toEqual(['a']);
  });

  it('rejects a database that a newer server migrated', () => {
    const database = new Sqlite(':memory:');
    database.pragma('user_version = 2');

    expect(() => applyMigrations(database, writeMigrations('CREATE TABLE a (id)'))).toThrow('user_version 2');
  });
});
