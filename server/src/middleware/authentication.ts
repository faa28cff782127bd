import type { Request, RequestHandler } from 'express';
import { ApiError } from '../errors/api-error.js';
import type { SessionService } from '../modules/session/session.service.js';
import { areSecretsEqual } from '../utils/secrets.js';

const BEARER_TOKEN_PATTERN = /^Bearer +(\S+)$/i;

export function getBearerToken(request: Request): string {
  const token = request.get('Authorization')?.match(BEARER_TOKEN_PATTERN)?.[1];
  if (!token) throw new ApiError('unauthorized', 'Expected an Authorization header with a bearer token.');
  return token;
}

/** Sets `locals.userId`. */
export function requireSession(sessionService: SessionService): RequestHandler {
  return (request, response, next) => {
    response.locals.userId = sessionService.authenticateToken(getBearerToken(request));
    next();
  };
}

export function requireServiceToken(serviceToken: string): RequestHandler {
  return (request, _response, next) => {
    if (!areSecretsEqual(getBearerToken(request), serviceToken)) {
      throw new ApiError('unauthorized', 'The bearer token is not the service token.');
    }
    next();
  };
}
