import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto';
import { addEventListener } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

import type { ApiClient } from '@/api/api-client';
import type { AuthPage } from '@/api/types';
import type { Session } from '@/domain/account';

export interface Authenticator {
  /**
   * Opens the hosted page. When the user returns without finishing, it calls `onDismiss` and stays pending:
   * on Android the page is still open in its own task, and can redirect later.
   */
  requestSession(page: AuthPage, onDismiss: () => void): Promise<Session>;
}

export function createAuthenticator(api: ApiClient, redirectUri: string): Authenticator {
  let linkSubscription: { remove(): void } | undefined;

  async function waitForRedirect(pageUrl: string, onDismiss: () => void): Promise<string> {
    // The pages set no cookie, so an ephemeral session loses nothing and skips the iOS permission alert.
    const result = await openAuthSessionAsync(pageUrl, redirectUri, { preferEphemeralSession: true });
    if (result.type === 'success') return result.url;

    return new Promise((resolve) => {
      linkSubscription = addEventListener('url', ({ url }) => {
        if (url.startsWith(redirectUri)) resolve(url);
      });
      onDismiss();
    });
  }

  return {
    async requestSession(page, onDismiss) {
      linkSubscription?.remove();
      const state = randomUUID();
      const codeVerifier = randomUUID() + randomUUID();
      const pageUrl = api.getAuthPageUrl(page, {
        redirect_uri: redirectUri,
        state,
        code_challenge: await createCodeChallenge(codeVerifier),
      });

      const { searchParams } = new URL(await waitForRedirect(pageUrl, onDismiss));
      const code = searchParams.get('code');
      if (code === null || searchParams.get('state') !== state) {
        throw new Error('The redirect URL has no code parameter, or its state parameter does not match');
      }
      return api.exchangeCode({ code, codeVerifier });
    },
  };
}

/** The PKCE S256 method of RFC 7636. expo-crypto has no base64url encoding. */
async function createCodeChallenge(codeVerifier: string): Promise<string> {
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: CryptoEncoding.BASE64,
  });
  return digest.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}
