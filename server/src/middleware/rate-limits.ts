import type { RequestHandler } from 'express';
import { rateLimit, type Options } from 'express-rate-limit';
import { ApiError } from '../errors/api-error.js';
import { MINUTE_MS } from '../utils/time.js';

/** Counts in memory, and fails with `rate_limited` and a Retry-After header. */
export function createRateLimiter(options: Partial<Options>): RequestHandler {
  return rateLimit({
    standardHeaders: 'draft-7',
    legacyHeaders: false,
    // The library's validation prints header values to the console, outside the log allowlist.
    validate: false,
    handler: (_request, _response, next, { limit, windowMs }) => {
      next(new ApiError('rate_limited', `Exceeded the limit of ${limit} requests in ${windowMs} ms.`));
    },
    ...options,
  });
}

export function limitRatePerIpAddress(limitPerMinute: number): RequestHandler {
  return createRateLimiter({ limit: limitPerMinute, windowMs: MINUTE_MS });
}

/** Must follow `requireSession`. */
export function limitRatePerAccount(limitPerMinute: number): RequestHandler {
  return createRateLimiter({
    limit: limitPerMinute,
    windowMs: MINUTE_MS,
    keyGenerator: (_request, response) => response.locals.userId,
  });
}
