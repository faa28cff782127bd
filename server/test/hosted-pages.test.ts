import { describe, expect, it } from 'vitest';
import { createTestContext } from './support/test-context.js';

const ASSET_PATH_PATTERN = /\/assets\/[^"#]+/g;

describe.each(['sign-up', 'sign-in', 'recover'])('/auth/%s', (formName) => {
  it('serves a form that carries the authorization request', async () => {
    const { auth } = await createTestContext();

    const response = await auth.openForm(formName);

    expect(response.text).toContain(`<form method="post" action="/auth/${formName}"`);
    expect(response.text).toContain('name="state" value="test-state"');
  });

  it('rejects a submission with an unlisted redirect_uri', async () => {
    const { auth } = await createTestContext();

    const response = await auth.submitForm(formName, { redirect_uri: 'other://auth' });

    expect(response.status).toBe(400);
    expect(response.text).toContain('This link doesn’t work');
  });
});

describe('hosted pages', () => {
  it.each([
    ['a redirect_uri that only starts with a listed one', { redirect_uri: 'sayso://auth.example.com' }],
    ['a missing state', { state: undefined }],
    ['a code_challenge that is not S256', { code_challenge: 'plain' }],
  ])('show the invalid link page for %s', async (_title, query) => {
    const { auth } = await createTestContext();

    const response = await auth.openForm('sign-in', query);

    expect(response.status).toBe(400);
    expect(response.text).toContain('This link doesn’t work');
  });

  it('keep the email after an error', async () => {
    const { auth } = await createTestContext();

    const response = await auth.submitForm('sign-up', { password: 'short' });

    expect(response.text).toContain('value="zofia@example.com"');
  });

  it('never contain the password', async () => {
    const { auth } = await createTestContext();

    const response = await auth.submitForm('sign-in', { password: 'secret-password' });

    expect(response.text).not.toContain('secret-password');
  });

  it.each(['email', 'recovery_code', 'state'])('escape markup in %s', async (fieldName) => {
    const { auth } = await createTestContext();

    const response = await auth.submitForm('recover', { [fieldName]: '"><b>text' });

    expect(response.text).toContain('&quot;&gt;&lt;b&gt;text');
    expect(response.text).not.toContain('<b>');
  });

  it('explain an oversized form', async () => {
    const { auth } = await createTestContext();

    const response = await auth.submitForm('sign-up', { password: 'x'.repeat(20_000) });

    expect(response.status).toBe(413);
    expect(response.text).toContain('One of the fields is too long.');
  });

  it('show a database failure above the form', async () => {
    const { auth, database } = await createTestContext();
    database.pragma('query_only = ON');

    const response = await auth.submitForm('sign-up');

    expect(response.status).toBe(500);
    expect(response.text).toMatch(/<form.*Something went wrong/s);
  });

  it('set no cookie', async () => {
    const { auth } = await createTestContext();

    expect((await auth.submitForm('sign-up')).headers).not.toHaveProperty('set-cookie');
  });

  it('forbid caching of the recovery code', async () => {
    const { auth } = await createTestContext();

    expect((await auth.submitForm('sign-up')).headers['cache-control']).toBe('no-store');
  });

  it('allow each redirect target in form-action', async () => {
    const { auth } = await createTestContext({
      AUTH_REDIRECT_URIS: 'sayso://auth, https://example.com/auth',
    });

    const { headers } = await auth.openForm('sign-in');

    expect(headers['content-security-policy']).toContain("form-action 'self' sayso: https://example.com");
  });

  it('reference only assets that the server has', async () => {
    const { auth } = await createTestContext();
    const assetPaths = (await auth.openForm('sign-in')).text.match(ASSET_PATH_PATTERN);

    const responses = await Promise.all(assetPaths.map((path) => auth.http.get(path)));

    expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([200]));
  });
});
