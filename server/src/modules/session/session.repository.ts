import type { Database, Statement } from 'better-sqlite3';

interface SessionRow {
  userId: string;
  expiresAt: string;
}

interface AuthorizationCodeRow extends SessionRow {
  codeChallenge: string;
}

export class SessionRepository {
  // Every authenticated request runs this statement, so it is prepared once.
  private readonly selectSession: Statement<[string], SessionRow>;

  constructor(private readonly database: Database) {
    this.selectSession = database.prepare(
      'SELECT user_id AS userId, expires_at AS expiresAt FROM sessions WHERE token_hash = ?',
    );
  }

  insertAuthorizationCode(codeHash: string, row: AuthorizationCodeRow): void {
    const sql = `
      INSERT INTO authorization_codes (code_hash, user_id, code_challenge, expires_at)
      VALUES (@codeHash, @userId, @codeChallenge, @expiresAt)`;
    this.database.prepare(sql).run({ codeHash, ...row });
  }

  /** Deletes the code and returns its row, so that a code is read at most once. */
  consumeAuthorizationCode(codeHash: string): AuthorizationCodeRow | undefined {
    const sql = `
      DELETE FROM authorization_codes WHERE code_hash = ?
      RETURNING user_id AS userId, code_challenge AS codeChallenge, expires_at AS expiresAt`;
    return this.database.prepare<[string], AuthorizationCodeRow>(sql).all(codeHash)[0];
  }

  insertSession(tokenHash: string, row: SessionRow): void {
    const sql = 'INSERT INTO sessions (token_hash, user_id, expires_at) VALUES (?, ?, ?)';
    this.database.prepare(sql).run(tokenHash, row.userId, row.expiresAt);
  }

  findSession(tokenHash: string): SessionRow | undefined {
    return this.selectSession.get(tokenHash);
  }

  updateSessionExpiry(tokenHash: string, expiresAt: string): void {
    const sql = 'UPDATE sessions SET expires_at = ? WHERE token_hash = ?';
    this.database.prepare(sql).run(expiresAt, tokenHash);
  }

  deleteSession(tokenHash: string): void {
    this.database.prepare('DELETE FROM sessions WHERE token_hash = ?').run(tokenHash);
  }

  deleteUserRows(userId: string): void {
    this.database.prepare('DELETE FROM sessions WHERE user_id = ?').run(userId);
    this.database.prepare('DELETE FROM authorization_codes WHERE user_id = ?').run(userId);
  }

  deleteExpiredRows(now: string): void {
    this.database.prepare('DELETE FROM sessions WHERE expires_at <= ?').run(now);
    this.database.prepare('DELETE FROM authorization_codes WHERE expires_at <= ?').run(now);
  }
}
