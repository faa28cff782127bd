import { buildWrittenReply } from '../../test/support/builders';
import { FakeDatabaseFiles } from '../../test/support/fake-database-files';
import { openDatabase } from './database';
import { listReplySummaries, REPLY_PAGE_SIZE, upsertReply } from './reply-repository';

describe('listReplySummaries', () => {
  it('puts the oldest replies on the last page, newest first', async () => {
    const database = await openDatabase(new FakeDatabaseFiles(), 'user-1');
    for (let index = 0; index < REPLY_PAGE_SIZE + 2; index++) {
      const reply = buildWrittenReply('Yes.', {
        id: `reply-${index}`,
        createdAt: new Date(index).toISOString(),
      });
      await database.runTransaction((connection) => upsertReply(connection, reply));
    }

    const secondPage = await database.runQuery((connection) => listReplySummaries(connection, 1));

    expect(secondPage.map(({ id }) => id)).toEqual(['reply-1', 'reply-0']);
  });
});
