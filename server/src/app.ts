import express, { type Express } from 'express';
import type { ServerEnvironment } from './config/environment.js';
import { PUBLIC_DIRECTORY } from './config/paths.js';
import type { Logger } from './logger.js';
import { requireSession } from './middleware/authentication.js';
import { rejectUnknownRoute, sendErrorResponse } from './middleware/error-handlers.js';
import type { Guards } from './middleware/guards.js';
import { limitRatePerAccount, limitRatePerIpAddress } from './middleware/rate-limits.js';
import { logRequests } from './middleware/request-log.js';
import { setCommonHeaders, setPageHeaders } from './middleware/security-headers.js';
import { createAccountRouter, createEntitlementRouter } from './modules/account/account.routes.js';
import { createAuthRouter } from './modules/auth/auth.routes.js';
import { createReplyRouter } from './modules/reply/reply.routes.js';
import { createSessionRouter } from './modules/session/session.routes.js';
import { createTranscriptionRouter } from './modules/transcription/transcription.routes.js';
import type { Services } from './services.js';
import { HOUR_MS } from './utils/time.js';

interface AppDependencies {
  environment: ServerEnvironment;
  services: Services;
  logger: Logger;
}

export function createApp({ environment, services, logger }: AppDependencies): Express {
  const guards: Guards = {
    session: requireSession(services.session),
    accountRateLimit: limitRatePerAccount(environment.RATE_LIMIT_PER_MINUTE),
    ipAddressRateLimit: limitRatePerIpAddress(environment.RATE_LIMIT_PER_MINUTE),
  };

  const app = express();
  app.set('trust proxy', environment.TRUSTED_PROXY_COUNT);
  app.set('etag', false);

  app.use(['/auth', '/assets'], setPageHeaders(environment.AUTH_REDIRECT_URIS));
  app.use('/assets', express.static(PUBLIC_DIRECTORY, { maxAge: HOUR_MS }));
  app.use(setCommonHeaders);
  app.get('/health', (_request, response) => response.sendStatus(200));

  app.use(logRequests(logger));
  app.use(createReplyRouter(services.reply, guards));
  app.use(createAccountRouter(services.account, guards));
  app.use(createTranscriptionRouter(services.transcription, guards));
  app.use(createSessionRouter(services.session, guards));
  app.use(createAuthRouter(services.auth, services.session, guards, environment.AUTH_REDIRECT_URIS));
  if (environment.ENTITLEMENT_SERVICE_TOKEN) {
    app.use(createEntitlementRouter(services.account, environment.ENTITLEMENT_SERVICE_TOKEN));
  }

  app.use(rejectUnknownRoute);
  app.use(sendErrorResponse);
  return app;
}
