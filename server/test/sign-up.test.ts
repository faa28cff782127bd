import { describe, expect, it } from 'vitest';
import { CREDENTIALS } from './support/builders.js';
import { getContinueUrl } from './support/clients.js';
import { createTestContext } from './support/test-context.js';

describe('POST /auth/sign-up', () => {
  it('creates an account with free credit', async () => {
    const { auth } = await createTestContext();

    const user = await auth.completeForm('sign-up');

    expect(await user.getAccount()).toEqual({
      userId: expect.any(String),
      email: CREDENTIALS.email,
      creditRemaining: 20,
      freeCreditGranted: true,
      entitlement: { active: false, period: null, expiresAt: null },
    });
  });

  it('shows a recovery code', async () => {
    const { auth } = await createTestContext();

    const { recoveryCode } = await auth.completeForm('sign-up');

    expect(recoveryCode).toMatch(/^\w{4}(-\w{4}){4}$/);
  });

  it('links to redirect_uri with a code and the state', async () => {
    const { auth } = await createTestContext();

    const response = await auth.submitForm('sign-up');

    expect(getContinueUrl(response).href).toMatch(/^sayso:\/\/auth\?code=[\w-]{43}&state=test-state$/);
  });

  it('stores the email trimmed and in lower case', async () => {
    const { auth } = await createTestContext();

    const user = await auth.completeForm('sign-up', { email: '\u00A0Zofia@Example.com ' });

    expect((await user.getAccount()).email).toBe('zofia@example.com');
  });

  it('grants no free credit to a +tag variant of a known email', async () => {
    const { auth } = await createTestContext();
    await auth.submitForm('sign-up', { email: 'zofia@example.com' });

    const user = await auth.completeForm('sign-up', { email: 'zofia+second@example.com' });

    expect(await user.getAccount()).toMatchObject({ creditRemaining: 0, freeCreditGranted: false });
  });

  it('rejects an email that is taken', async () => {
    const { auth } = await createTestContext();
    await auth.submitForm('sign-up');

    const response = await auth.submitForm('sign-up', { email: CREDENTIALS.email.toUpperCase() });

    expect(response.status).toBe(400);
    expect(response.text).toContain('This email already has an account.');
  });

  it('creates one account from parallel submissions', async () => {
    const { auth } = await createTestContext();

    const responses = await Promise.all([auth.submitForm('sign-up'), auth.submitForm('sign-up')]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  it.each([
    ['an email without a domain', { email: 'zofia' }, 'Enter an email address'],
    ['a missing email', { email: undefined }, 'Enter an email address'],
    ['a repeated email field', { email: ['a@example.com', 'b@example.com'] }, 'Enter an email address'],
    ['a 9-character password', { password: 'x'.repeat(9) }, 'Use at least 10 characters.'],
    ['a 129-character password', { password: 'x'.repeat(129) }, 'Use at most 128 characters.'],
  ])('shows a field error for %s', async (_title, fields, expectedMessage) => {
    const { auth } = await createTestContext();

    const response = await auth.submitForm('sign-up', fields);

    expect(response.status).toBe(400);
    expect(response.text).toContain(expectedMessage);
  });
});
