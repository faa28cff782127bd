import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';

import type { ApiClient } from '@/api/api-client';
import type { AuthPage } from '@/api/types';
import type { Session } from '@/domain/account';

export interface Authenticator {
  /** Opens the hosted page. Resolves to null when the user closes it. */
  requestSession(page: AuthPage): Promise<Session | null>;
}

export function createAuthenticator(api: ApiClient, redirectUri: string): Authenticator {
  return {
    async requestSession(page) {
      const state = randomUUID();
      const codeVerifier = randomUUID() + randomUUID();
      const pageUrl = api.getAuthPageUrl(page, {
        redirect_uri: redirectUri,
        state,
        code_challenge: await createCodeChallenge(codeVerifier),
      });

      // The pages set no cookie, so an ephemeral session loses nothing and skips the iOS permission alert.
      const result = await openAuthSessionAsync(pageUrl, redirectUri, { preferEphemeralSession: true });
      if (result.type !== 'success') return null;

      const { searchParams } = new URL(result.url);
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
