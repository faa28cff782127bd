import { Router } from 'express';
import { getBearerToken } from '../../middleware/authentication.js';
import { parseJsonBody } from '../../middleware/body-parsers.js';
import type { Guards } from '../../middleware/guards.js';
import { parseRequestData } from '../../utils/validation.js';
import { tokenRequestSchema } from './session.schemas.js';
import type { SessionService } from './session.service.js';

export function createSessionRouter(sessionService: SessionService, guards: Guards): Router {
  const router = Router();

  router.post('/auth/token', guards.ipAddressRateLimit, parseJsonBody, (request, response) => {
    const tokenRequest = parseRequestData(tokenRequestSchema, request.body);
    response.json(sessionService.exchangeAuthorizationCode(tokenRequest));
  });

  // Not rate limited: a rejected sign-out would leave the session valid.
  router.post('/auth/sign-out', guards.session, (request, response) => {
    sessionService.endSession(getBearerToken(request));
    response.sendStatus(204);
  });

  return router;
}
