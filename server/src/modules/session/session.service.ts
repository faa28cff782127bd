import { ApiError } from '../../errors/api-error.js';
import { generateSecret, hashSecret } from '../../utils/secrets.js';
import { DAY_MS, getTimestamp, HOUR_MS, MINUTE_MS } from '../../utils/time.js';
import type { SessionRepository } from './session.repository.js';
import type { TokenRequest, TokenResponse } from './session.schemas.js';

const AUTHORIZATION_CODE_LIFETIME_MS = 10 * MINUTE_MS;
const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;
// Renewing on every request would add a disk sync to each of them.
const SESSION_RENEWAL_INTERVAL_MS = HOUR_MS;

export class SessionService {
  constructor(private readonly sessions: SessionRepository) {}

  /** Another app can register the link scheme, so the link carries this code and never a session token. */
  createAuthorizationCode(userId: string, codeChallenge: string): string {
    this.sessions.deleteExpiredRows(getTimestamp());

    const code = generateSecret();
    const expiresAt = getTimestamp(AUTHORIZATION_CODE_LIFETIME_MS);
    this.sessions.insertAuthorizationCode(hashSecret(code), { userId, codeChallenge, expiresAt });
    return code;
  }

  exchangeAuthorizationCode({ code, codeVerifier }: TokenRequest): TokenResponse {
    const row = this.sessions.consumeAuthorizationCode(hashSecret(code));
    if (!row || row.expiresAt <= getTimestamp()) {
      throw new ApiError('invalid_request', 'code is unknown, expired or already used.');
    }
    if (row.codeChallenge !== hashSecret(codeVerifier)) {
      throw new ApiError('invalid_request', 'codeVerifier does not match code_challenge.');
    }
    return { token: this.createSession(row.userId), userId: row.userId };
  }

  /** Returns the session token. */
  createSession(userId: string): string {
    const token = generateSecret();
    const expiresAt = getTimestamp(SESSION_IDLE_TIMEOUT_MS);
    this.sessions.insertSession(hashSecret(token), { userId, expiresAt });
    return token;
  }

  /** Renews the session and returns its `userId`. */
  authenticateToken(token: string): string {
    const tokenHash = hashSecret(token);
    const session = this.sessions.findSession(tokenHash);
    if (!session || session.expiresAt <= getTimestamp()) {
      throw new ApiError('unauthorized', 'The session token is unknown or expired.');
    }

    if (session.expiresAt < getTimestamp(SESSION_IDLE_TIMEOUT_MS - SESSION_RENEWAL_INTERVAL_MS)) {
      this.sessions.updateSessionExpiry(tokenHash, getTimestamp(SESSION_IDLE_TIMEOUT_MS));
    }
    return session.userId;
  }

  endSession(token: string): void {
    this.sessions.deleteSession(hashSecret(token));
  }

  /** Also revokes authorization codes that have not been exchanged yet. */
  endAllSessions(userId: string): void {
    this.sessions.deleteUserRows(userId);
  }
}
