import { createHmac, randomUUID } from 'node:crypto';
import type { TransactionRunner } from '../../database/transaction.js';
import { ApiError } from '../../errors/api-error.js';
import type { Logger } from '../../logger.js';
import { getTimestamp } from '../../utils/time.js';
import type { AccountRepository, AccountRow, CredentialHashes } from './account.repository.js';
import type { Account, Entitlement, EntitlementUpdate } from './account.schemas.js';

const EMAIL_TAG_PATTERN = /\+[^@]*/;

interface FreeCreditOptions {
  creditCount: number;
  emailHashSecret: string;
}

export class AccountService {
  constructor(
    private readonly accounts: AccountRepository,
    private readonly runTransaction: TransactionRunner,
    private readonly logger: Logger,
    private readonly freeCredit: FreeCreditOptions,
  ) {}

  /** Returns the new `userId`, or `null` when `email` is taken. `email` must be trimmed and lower case. */
  createAccount(email: string, hashes: CredentialHashes): string | null {
    return this.runTransaction(() => {
      if (this.accounts.findByEmail(email)) return null;

      const userId = randomUUID();
      const isEligible = this.accounts.insertFreeCreditGrant(this.hashUntaggedEmail(email));
      this.accounts.insertAccount({
        userId,
        email,
        ...hashes,
        creditRemaining: isEligible ? this.freeCredit.creditCount : 0,
        freeCreditGranted: isEligible ? 1 : 0,
        createdAt: getTimestamp(),
      });
      return userId;
    });
  }

  getAccount(userId: string): Account {
    const row = this.accounts.findByUserId(userId);
    if (!row) throw new ApiError('unauthorized', 'The account was deleted.');

    return {
      userId,
      email: row.email,
      creditRemaining: row.creditRemaining,
      freeCreditGranted: row.freeCreditGranted === 1,
      entitlement: getEntitlement(row),
    };
  }

  requireCreditOrEntitlement(userId: string): Account {
    const account = this.getAccount(userId);
    if (account.creditRemaining === 0 && !account.entitlement.active) {
      throw new ApiError('credit_exhausted', 'creditRemaining is 0 and no entitlement is active.');
    }
    return account;
  }

  /** Debits one credit unless the entitlement is active, and returns the remaining credit. */
  chargeForReply(userId: string): number {
    const creditAfterDebit = this.accounts.debitCredit(userId, getTimestamp());
    return creditAfterDebit ?? this.requireCreditOrEntitlement(userId).creditRemaining;
  }

  setEntitlement(userId: string, { period, expiresAt }: EntitlementUpdate): void {
    const entitlement = { period, expiresAt: new Date(expiresAt).toISOString() };
    if (!this.accounts.updateEntitlement(userId, entitlement)) {
      throw new ApiError('not_found', 'No account has this userId.');
    }
  }

  deleteAccount(userId: string): void {
    this.accounts.deleteAccount(userId);
    try {
      this.accounts.purgeDeletedRows();
    } catch {
      // The deletion is committed, so the request must succeed. The next deletion purges this row too.
      this.logger.writeEntry('error', 'Database purge failed', { userId });
    }
  }

  private hashUntaggedEmail(email: string): string {
    return createHmac('sha256', this.freeCredit.emailHashSecret)
      .update(email.replace(EMAIL_TAG_PATTERN, ''))
      .digest('base64url');
  }
}

function getEntitlement({
  entitlementPeriod: period,
  entitlementExpiresAt: expiresAt,
}: AccountRow): Entitlement {
  const active = expiresAt !== null && expiresAt > getTimestamp();
  return active ? { active, period, expiresAt } : { active, period: null, expiresAt: null };
}
