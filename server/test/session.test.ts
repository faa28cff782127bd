import { describe, expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../src/utils/time.js';
import { createApiClient } from './support/clients.js';
import { advanceClock } from './support/resources.js';
import { createTestContext } from './support/test-context.js';

describe('POST /auth/token', () => {
  it('returns a token and its userId', async () => {
    const { auth, url } = await createTestContext();

    const { body } = await auth.exchangeCode(await auth.submitForm('sign-up'));

    expect((await createApiClient(url, body.token).getAccount()).userId).toBe(body.userId);
  });

  it('rejects a code that was already used', async () => {
    const { auth } = await createTestContext();
    const formResponse = await auth.submitForm('sign-up');
    await auth.exchangeCode(formResponse);

    expect((await auth.exchangeCode(formResponse)).status).toBe(400);
  });

  it('rejects a code after 10 minutes', async () => {
    const { auth } = await createTestContext();
    const formResponse = await auth.submitForm('sign-up');

    advanceClock(10 * MINUTE_MS);

    expect((await auth.exchangeCode(formResponse)).status).toBe(400);
  });

  it('rejects a codeVerifier that does not match the challenge', async () => {
    const { auth } = await createTestContext();

    const response = await auth.exchangeCode(await auth.submitForm('sign-up'), 'x'.repeat(43));

    expect(response.body.error.message).toBe('codeVerifier does not match code_challenge.');
  });
});

describe('sessions', () => {
  it.each([
    ['get', '/me'],
    ['delete', '/me'],
    ['post', '/reply'],
    ['post', '/transcribe'],
    ['post', '/auth/sign-out'],
  ])('are required for %s %s', async (method, path) => {
    const { auth } = await createTestContext();

    const response = await auth.http[method](path);

    expect(response.status).toBe(401);
    expect(response.body.error.code).toBe('unauthorized');
  });

  it('expire after 90 days without use', async () => {
    const { client } = await createTestContext();

    advanceClock(90 * DAY_MS);

    expect((await client.http.get('/me')).status).toBe(401);
  });

  it('are renewed by use', async () => {
    const { client } = await createTestContext();
    advanceClock(89 * DAY_MS);
    await client.getAccount();

    advanceClock(89 * DAY_MS);

    expect((await client.http.get('/me')).status).toBe(200);
  });

  it('are deleted at the next sign-in of any user once expired', async () => {
    const { auth, database } = await createTestContext();
    advanceClock(90 * DAY_MS);

    await auth.submitForm('sign-up');

    expect(database.prepare('SELECT * FROM sessions').all()).toEqual([]);
  });
});

describe('POST /auth/sign-out', () => {
  it('ends only the session that sent it', async () => {
    const { auth } = await createTestContext();
    const firstSession = await auth.completeForm('sign-up');
    const secondSession = await auth.completeForm('sign-in');

    await firstSession.http.post('/auth/sign-out').expect(204);

    expect((await firstSession.http.get('/me')).status).toBe(401);
    expect((await secondSession.http.get('/me')).status).toBe(200);
  });
});
