import { describe, expect, it } from 'vitest';
import { getContinueUrl } from './support/clients.js';
import { createTestContext } from './support/test-context.js';

const NEW_PASSWORD = 'a different password';

async function createSignedUpContext() {
  const { auth } = await createTestContext();
  const user = await auth.completeForm('sign-up');
  return { auth, user, recoverFields: { recovery_code: user.recoveryCode, password: NEW_PASSWORD } };
}

describe('POST /auth/sign-in', () => {
  it('redirects to redirect_uri with a code', async () => {
    const { auth } = await createSignedUpContext();

    const response = await auth.submitForm('sign-in');

    expect(response.status).toBe(303);
    expect(response.headers.location).toMatch(/^sayso:\/\/auth\?code=/);
  });

  it('returns a state with reserved characters unchanged', async () => {
    const { auth } = await createSignedUpContext();

    const response = await auth.submitForm('sign-in', { state: 'a&code=b#c' });

    expect(getContinueUrl(response).searchParams.get('state')).toBe('a&code=b#c');
  });

  it('signs in to the account that signed up', async () => {
    const { auth, user } = await createSignedUpContext();

    const secondSession = await auth.completeForm('sign-in');

    expect(await secondSession.getAccount()).toEqual(await user.getAccount());
  });

  it('accepts a password whose accents are decomposed', async () => {
    const { auth } = await createTestContext();
    await auth.submitForm('sign-up', { password: 'zażółć gęślą' });

    const response = await auth.submitForm('sign-in', { password: 'zażółć gęślą'.normalize('NFD') });

    expect(response.status).toBe(303);
  });

  it.each([
    ['email', { email: 'unknown@example.com' }],
    ['password', { password: 'wrong password' }],
  ])('does not reveal that the %s was the wrong field', async (_title, fields) => {
    const { auth } = await createSignedUpContext();

    const response = await auth.submitForm('sign-in', fields);

    expect(response.status).toBe(401);
    expect(response.text).toContain('That email and password don’t match.');
  });
});

describe('POST /auth/recover', () => {
  it('replaces the password', async () => {
    const { auth, recoverFields } = await createSignedUpContext();

    await auth.submitForm('recover', recoverFields);

    expect((await auth.submitForm('sign-in')).status).toBe(401);
    expect((await auth.submitForm('sign-in', { password: NEW_PASSWORD })).status).toBe(303);
  });

  it('ends existing sessions', async () => {
    const { auth, user, recoverFields } = await createSignedUpContext();

    await auth.submitForm('recover', recoverFields);

    expect((await user.http.get('/me')).status).toBe(401);
  });

  it('revokes an authorization code that was not exchanged yet', async () => {
    const { auth, recoverFields } = await createSignedUpContext();
    const signInResponse = await auth.submitForm('sign-in');

    await auth.submitForm('recover', recoverFields);

    expect((await auth.exchangeCode(signInResponse)).status).toBe(400);
  });

  it('issues a new recovery code that works', async () => {
    const { auth, recoverFields } = await createSignedUpContext();

    const { recoveryCode } = await auth.completeForm('recover', recoverFields);

    expect((await auth.submitForm('recover', { recovery_code: recoveryCode })).status).toBe(200);
  });

  it('accepts a recovery code only once, even in parallel', async () => {
    const { auth, recoverFields } = await createSignedUpContext();

    const responses = await Promise.all([1, 2].map(() => auth.submitForm('recover', recoverFields)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401]);
  });

  it.each([
    ['email', { email: 'unknown@example.com' }],
    ['recovery code', { recovery_code: 'AAAA-AAAA-AAAA-AAAA-AAAA' }],
  ])('rejects a wrong %s', async (_title, fields) => {
    const { auth, recoverFields } = await createSignedUpContext();

    const response = await auth.submitForm('recover', { ...recoverFields, ...fields });

    expect(response.status).toBe(401);
    expect(response.text).toContain('That email and recovery code don’t match.');
  });
});
