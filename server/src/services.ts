import type { Database } from 'better-sqlite3';
import type { ServerEnvironment } from './config/environment.js';
import { createTransactionRunner } from './database/transaction.js';
import type { Logger } from './logger.js';
import { AccountRepository } from './modules/account/account.repository.js';
import { AccountService } from './modules/account/account.service.js';
import { AuthService } from './modules/auth/auth.service.js';
import { ReplyService } from './modules/reply/reply.service.js';
import { SessionRepository } from './modules/session/session.repository.js';
import { SessionService } from './modules/session/session.service.js';
import { TranscriptionService } from './modules/transcription/transcription.service.js';
import type { Providers } from './providers/index.js';

export interface Services {
  account: AccountService;
  auth: AuthService;
  reply: ReplyService;
  session: SessionService;
  transcription: TranscriptionService;
}

interface ServiceDependencies {
  environment: ServerEnvironment;
  database: Database;
  providers: Providers;
  logger: Logger;
}

export function createServices({ environment, database, providers, logger }: ServiceDependencies): Services {
  const runTransaction = createTransactionRunner(database);
  const accountRepository = new AccountRepository(database);
  const session = new SessionService(new SessionRepository(database));
  const account = new AccountService(accountRepository, runTransaction, logger, {
    creditCount: environment.FREE_CREDIT_COUNT,
    emailHashSecret: environment.EMAIL_HASH_SECRET,
  });

  return {
    account,
    auth: new AuthService(accountRepository, account, session, runTransaction),
    reply: new ReplyService(providers.model, account),
    session,
    transcription: new TranscriptionService(providers.transcriber),
  };
}
