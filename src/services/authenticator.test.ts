import { createHash } from 'node:crypto';

import { addEventListener } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

import { createApiClient } from '@/api/api-client';

import { createAuthenticator } from './authenticator';

jest.mock('expo-linking', () => ({ addEventListener: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const SESSION = { token: 'token-1', userId: 'user-1' };

const api = { ...createApiClient('https://api.example.com'), exchangeCode: jest.fn(async () => SESSION) };
const authenticator = createAuthenticator(api, 'sayso://auth');
const getOpenedUrl = () => new URL(openAuthSessionAsync.mock.lastCall[0]);
const buildRedirectUrl = () => `sayso://auth?code=code-1&state=${getOpenedUrl().searchParams.get('state')}`;

beforeEach(() => {
  openAuthSessionAsync.mockImplementation(async () => ({
    type: 'success',
    url: buildRedirectUrl(),
  }));
});

describe('requestSession', () => {
  it('opens the requested page', async () => {
    await authenticator.requestSession('sign-up');

    expect(getOpenedUrl().pathname).toBe('/auth/sign-up');
  });

  it('returns the session that the code is exchanged for', async () => {
    expect(await authenticator.requestSession('sign-in')).toEqual(SESSION);
    expect(api.exchangeCode).toHaveBeenCalledWith(expect.objectContaining({ code: 'code-1' }));
  });

  it('sends the verifier whose SHA-256 is the challenge', async () => {
    await authenticator.requestSession('sign-in');

    const [{ codeVerifier }] = api.exchangeCode.mock.lastCall;
    expect(getOpenedUrl().searchParams.get('code_challenge')).toBe(
      createHash('sha256').update(codeVerifier).digest('base64url'),
    );
  });

  it('rejects a redirect with another state', async () => {
    openAuthSessionAsync.mockResolvedValue({ type: 'success', url: 'sayso://auth?code=code-1&state=other' });

    await expect(authenticator.requestSession('sign-in')).rejects.toThrow('state parameter');
  });

  it('completes when the page redirects after it was dismissed', async () => {
    openAuthSessionAsync.mockResolvedValue({ type: 'dismiss' });
    const sendRedirect = () => addEventListener.mock.lastCall[1]({ url: buildRedirectUrl() });

    expect(await authenticator.requestSession('sign-up', sendRedirect)).toEqual(SESSION);
  });
});
