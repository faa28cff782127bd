import { buildWrittenReply } from '../../test/support/builders';
import { FakeDatabaseFiles } from '../../test/support/fake-database-files';
import { openDatabase } from './database';
import { MIGRATIONS } from './migrations';
import { findReply, upsertReply } from './reply-repository';

const reply = buildWrittenReply("It's 100%; DROP TABLE replies; -- 😀 مرحبا");

let files;
let database;

beforeEach(async () => {
  files = new FakeDatabaseFiles();
  database = await openDatabase(files, 'user-1');
});

const storeReply = () => database.runTransaction((connection) => upsertReply(connection, reply));
const readReply = (id = reply.id) => database.runQuery((connection) => findReply(connection, id));

function runFailingTransaction() {
  return database.runTransaction(async (connection) => {
    await upsertReply(connection, { ...reply, id: 'rolled-back' });
    throw new Error('Task failed');
  });
}

describe('openDatabase', () => {
  it('returns a stored reply unchanged after reopening', async () => {
    await storeReply();
    await database.closeConnection();

    database = await openDatabase(files, 'user-1');

    expect(await readReply()).toEqual(reply);
  });

  it('applies only the new migration to an existing file', async () => {
    await storeReply();
    MIGRATIONS.push("ALTER TABLE replies ADD COLUMN label TEXT DEFAULT 'none'");

    database = await openDatabase(files, 'user-1').finally(() => MIGRATIONS.pop());

    expect(await readReply()).toEqual({ ...reply, label: 'none' });
  });
});

describe('runTransaction', () => {
  it('rolls back a task that throws', async () => {
    await expect(runFailingTransaction()).rejects.toThrow('Task failed');

    expect(await readReply('rolled-back')).toBeNull();
  });

  it('keeps a concurrent write when another transaction rolls back', async () => {
    await Promise.allSettled([runFailingTransaction(), storeReply()]);

    expect(await readReply()).toEqual(reply);
  });
});
