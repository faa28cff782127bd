import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../src/utils/time.js';
import { advanceClock } from './support/resources.js';
import { createTestContext } from './support/test-context.js';

const ONE_PER_MINUTE = { RATE_LIMIT_PER_MINUTE: '1' };

describe('the per-account limit', () => {
  it.each(['postReply', 'postAudio'])('answers %s with a JSON 429 and Retry-After', async (clientMethod) => {
    const { client } = await createTestContext(ONE_PER_MINUTE);
    await client[clientMethod]().expect(200);

    const response = await client[clientMethod]().expect(429);

    expect(response.body.error.code).toBe('rate_limited');
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it('does not affect another account', async () => {
    const { auth, client } = await createTestContext({ RATE_LIMIT_PER_MINUTE: '2' });
    const otherUser = await auth.completeForm('sign-up');

    await Promise.all([client.postReply(), client.postReply()]);

    expect((await otherUser.postReply()).status).toBe(200);
  });

  it('resets after a minute', async () => {
    const { client } = await createTestContext(ONE_PER_MINUTE);
    await client.postReply();

    advanceClock(MINUTE_MS);

    expect((await client.postReply()).status).toBe(200);
  });
});

describe('the per-IP-address limit', () => {
  it('shows a message on the hosted page', async () => {
    const { auth } = await createTestContext(ONE_PER_MINUTE);
    await auth.openForm('sign-up');

    const response = await auth.submitForm('sign-up').expect(429);

    expect(response.text).toContain('Too many attempts. Try again in a minute.');
  });

  it('covers POST /auth/token', async () => {
    const { auth } = await createTestContext(ONE_PER_MINUTE);

    const response = await auth.exchangeCode(await auth.submitForm('sign-up'));

    expect(response.body.error.code).toBe('rate_limited');
  });

  it.each([
    ['ignores', '0', 429],
    ['uses', '1', 200],
  ])('%s X-Forwarded-For when TRUSTED_PROXY_COUNT is %s', async (_title, proxyCount, expectedStatus) => {
    const { auth } = await createTestContext({ ...ONE_PER_MINUTE, TRUSTED_PROXY_COUNT: proxyCount });
    await auth.openForm('sign-in').set('X-Forwarded-For', '192.0.2.1');

    const response = await auth.openForm('sign-in').set('X-Forwarded-For', '192.0.2.2');

    expect(response.status).toBe(expectedStatus);
  });
});

describe('the per-email failure limit', () => {
  async function createContextAfterFailures(failureCount) {
    const { auth } = await createTestContext();
    const { recoveryCode } = await auth.completeForm('sign-up');
    const failures = await Promise.all(
      Array.from({ length: failureCount }, () => auth.submitForm('sign-in', { password: 'wrong password' })),
    );
    return { auth, recoveryCode, failures };
  }

  it('rejects the right password after 10 failures, however the email is spelled', async () => {
    const { auth } = await createContextAfterFailures(10);

    const response = await auth.submitForm('sign-in', { email: ' ZOFIA@example.com' }).expect(429);

    expect(response.text).toContain('Too many attempts. Try again in 15 minutes.');
  });

  it('verifies at most 10 of 15 parallel attempts', async () => {
    const { failures } = await createContextAfterFailures(15);

    expect(failures.filter(({ status }) => status === 401)).toHaveLength(10);
  });

  it('does not count a successful sign-in', async () => {
    const { auth } = await createContextAfterFailures(9);

    await auth.submitForm('sign-in');

    expect((await auth.submitForm('sign-in')).status).toBe(303);
  });

  it('does not affect another email', async () => {
    const { auth } = await createContextAfterFailures(10);

    expect((await auth.submitForm('sign-in', { email: 'other@example.com' })).status).toBe(401);
  });

  it('still allows recovery', async () => {
    const { auth, recoveryCode } = await createContextAfterFailures(10);

    expect((await auth.submitForm('recover', { recovery_code: recoveryCode })).status).toBe(200);
  });

  it('resets after 15 minutes', async () => {
    const { auth } = await createContextAfterFailures(10);

    advanceClock(15 * MINUTE_MS);

    expect((await auth.submitForm('sign-in')).status).toBe(303);
  });
});
