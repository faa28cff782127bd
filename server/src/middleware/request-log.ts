import { randomUUID } from 'node:crypto';
import type { RequestHandler } from 'express';
import type { Logger } from '../logger.js';

/** Assigns the request id, and logs the outcome when the response closes. */
export function logRequests(logger: Logger): RequestHandler {
  return (_request, response, next) => {
    response.locals.requestId = randomUUID();
    response.set('X-Request-Id', response.locals.requestId);

    response.on('close', () => {
      const { requestId, userId, errorCode, tokenUsage } = response.locals;
      const fields = { requestId, userId, ...tokenUsage };

      if (!response.writableFinished) {
        logger.writeEntry('info', 'Request cancelled', fields);
      } else if (errorCode) {
        logger.writeEntry(
          response.statusCode >= 500 ? 'error' : 'info',
          `Request failed: ${errorCode}`,
          fields,
        );
      } else {
        logger.writeEntry('info', 'Request completed', fields);
      }
    });
    next();
  };
}
