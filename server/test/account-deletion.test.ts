import { describe, expect, it, vi } from 'vitest';
import { sendInBackground } from './support/clients.js';
import { respondWithReply, withholdResponse } from './support/mock-provider.js';
import { waitUntil } from './support/resources.js';
import { createTestContext, FIXED_USER_EMAIL, UNUSABLE_HASHES } from './support/test-context.js';

/** Each entitlement grows a row. Adding them out of order makes SQLite move rows between full pages. */
function createSubscribers(accountService, emails) {
  const userIds = emails.map((email) => accountService.createAccount(email, UNUSABLE_HASHES));
  const entitlement = { period: 'week', expiresAt: '2999-01-01T00:00:00Z' };
  userIds.forEach((_, index) =>
    accountService.setEntitlement(userIds[(index * 3) % userIds.length], entitlement),
  );
  return userIds;
}

describe('DELETE /me', () => {
  it('invalidates every token of the account', async () => {
    const { auth } = await createTestContext();
    const sessions = [await auth.completeForm('sign-up'), await auth.completeForm('sign-in')];

    await sessions[0].http.delete('/me').expect(204);

    const responses = await Promise.all(sessions.map(({ http }) => http.get('/me')));
    expect(responses.map(({ status }) => status)).toEqual([401, 401]);
  });

  it('keeps other accounts', async () => {
    const { auth, client } = await createTestContext();
    const otherUser = await auth.completeForm('sign-up');

    await client.http.delete('/me');

    expect(await otherUser.getCreditRemaining()).toBe(20);
  });

  it('leaves the email address in no server file', async () => {
    const { client, readServerFiles } = await createTestContext();
    await client.postReply();
    expect(readServerFiles().includes(FIXED_USER_EMAIL)).toBe(true);

    await client.http.delete('/me');

    expect(readServerFiles().includes(FIXED_USER_EMAIL)).toBe(false);
  });

  it('removes a copy of the email address that a B-tree rebalance left in unused space', async () => {
    const { database, services, readServerFiles } = await createTestContext();
    const emails = Array.from({ length: 500 }, (_, index) => `user-${index}@example.com`);
    const userIds = database.transaction(createSubscribers)(services.account, emails);
    database.pragma('wal_checkpoint(TRUNCATE)');
    const fileContents = readServerFiles();
    // The table and its unique index hold one copy each, so a third copy is stale.
    const staleIndex = emails.findIndex((email) => fileContents.split(email).length - 1 > 2);
    expect(staleIndex).not.toBe(-1);

    services.account.deleteAccount(userIds[staleIndex]);

    expect(readServerFiles().includes(emails[staleIndex])).toBe(false);
  });

  it('grants no free credit when the same email signs up again', async () => {
    const { auth, client } = await createTestContext();
    await client.http.delete('/me');

    const user = await auth.completeForm('sign-up', { email: FIXED_USER_EMAIL });

    expect(await user.getAccount()).toMatchObject({ creditRemaining: 0, freeCreditGranted: false });
  });

  it('erases nothing when the deletion fails', async () => {
    const { client, database } = await createTestContext();
    database.exec("CREATE TRIGGER fail AFTER DELETE ON accounts BEGIN SELECT RAISE(ABORT, 'injected'); END");

    await client.http.delete('/me').expect(500);

    expect((await client.getAccount()).email).toBe(FIXED_USER_EMAIL);
  });

  it('reports success and logs an error when only the purge fails', async () => {
    const { client, database, logEntries } = await createTestContext();
    vi.spyOn(database, 'exec').mockImplementation(() => {
      throw new Error('database or disk is full');
    });

    await client.http.delete('/me').expect(204);

    expect(logEntries[0].msg).toBe('Database purge failed');
  });

  it('ends a Write that is in progress with 401', async () => {
    const { client, provider } = await createTestContext();
    provider.generate.mockImplementation(withholdResponse);
    const pendingResponse = sendInBackground(client.postReply());
    const modelCall = await waitUntil(() => provider.calls[0]);

    await client.http.delete('/me');
    respondWithReply(modelCall.res);

    expect((await pendingResponse).status).toBe(401);
  });
});
