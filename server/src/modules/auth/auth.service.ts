import type { TransactionRunner } from '../../database/transaction.js';
import type { AccountRepository, CredentialHashes } from '../account/account.repository.js';
import type { AccountService } from '../account/account.service.js';
import type { SessionService } from '../session/session.service.js';
import type { Credentials, RecoverForm } from './auth.schemas.js';
import { hashPassword, verifyPassword } from './password.js';
import { generateRecoveryCode, hashRecoveryCode } from './recovery-code.js';

export interface AuthResult {
  userId: string;
  /** Present when a new code was issued. Only its hash is stored, so it can be shown once. */
  recoveryCode?: string;
}

export class AuthService {
  constructor(
    private readonly accounts: AccountRepository,
    private readonly accountService: AccountService,
    private readonly sessionService: SessionService,
    private readonly runTransaction: TransactionRunner,
  ) {}

  /** Resolves to `null` when `email` is taken. */
  async signUp({ email, password }: Credentials): Promise<AuthResult | null> {
    const { recoveryCode, hashes } = await createCredentials(password);
    const userId = this.accountService.createAccount(email, hashes);
    return userId ? { userId, recoveryCode } : null;
  }

  /** Resolves to `null` when `email` or `password` is wrong. */
  async signIn({ email, password }: Credentials): Promise<AuthResult | null> {
    const passwordHash = this.accounts.findByEmail(email)?.passwordHash;
    if (!(await verifyPassword(password, passwordHash))) return null;

    // A recovery or a deletion may have committed during verification.
    const account = this.accounts.findByEmail(email);
    return account && account.passwordHash === passwordHash ? { userId: account.userId } : null;
  }

  /** Sets the password and ends all sessions. Resolves to `null` when the email or recovery code is wrong. */
  async recoverAccount(form: RecoverForm): Promise<AuthResult | null> {
    const { recoveryCode, hashes } = await createCredentials(form.password);

    return this.runTransaction(() => {
      const account = this.accounts.findByEmail(form.email);
      if (account?.recoveryCodeHash !== hashRecoveryCode(form.recovery_code)) return null;

      this.accounts.updateCredentials(account.userId, hashes);
      this.sessionService.endAllSessions(account.userId);
      return { userId: account.userId, recoveryCode };
    });
  }
}

async function createCredentials(
  password: string,
): Promise<{ recoveryCode: string; hashes: CredentialHashes }> {
  const recoveryCode = generateRecoveryCode();
  const passwordHash = await hashPassword(password);
  return { recoveryCode, hashes: { passwordHash, recoveryCodeHash: hashRecoveryCode(recoveryCode) } };
}
