import type { RequestHandler } from 'express';
import { createRateLimiter } from '../../middleware/rate-limits.js';
import { hashSecret } from '../../utils/secrets.js';
import { MINUTE_MS } from '../../utils/time.js';
import { sendInvalidLinkPage } from './auth.pages.js';
import { authorizationRequestSchema, emailSchema } from './auth.schemas.js';

const MAX_FAILURE_COUNT = 10;
const FAILURE_WINDOW_MS = 15 * MINUTE_MS;

/** Sets `locals.authorization` from the query, or from the hidden fields of a submitted form. */
export function requireAuthorizationRequest(redirectUris: string[]): RequestHandler {
  return (request, response, next) => {
    const parameters: unknown = request.method === 'POST' ? request.body : request.query;
    const authorization = authorizationRequestSchema.safeParse(parameters).data;
    if (!authorization || !redirectUris.includes(authorization.redirect_uri)) {
      sendInvalidLinkPage(response);
      return;
    }

    response.locals.authorization = authorization;
    next();
  };
}

/** Counts wrong credentials per email address, whether or not it has an account. */
export function limitFailuresPerEmail(): RequestHandler {
  return createRateLimiter({
    limit: MAX_FAILURE_COUNT,
    windowMs: FAILURE_WINDOW_MS,
    skip: (request) => !emailSchema.safeParse(request.body.email).success,
    keyGenerator: (request) => hashSecret(emailSchema.parse(request.body.email)),
    // An attempt is counted on arrival and uncounted afterwards, so parallel attempts cannot exceed the limit.
    skipSuccessfulRequests: true,
    requestWasSuccessful: (_request, response) => response.locals.errorCode !== 'unauthorized',
  });
}
