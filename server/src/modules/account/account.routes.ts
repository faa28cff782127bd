import { Router } from 'express';
import { requireServiceToken } from '../../middleware/authentication.js';
import { parseJsonBody } from '../../middleware/body-parsers.js';
import type { Guards } from '../../middleware/guards.js';
import { parseRequestData } from '../../utils/validation.js';
import { accountPathSchema, entitlementUpdateSchema } from './account.schemas.js';
import type { AccountService } from './account.service.js';

export function createAccountRouter(accountService: AccountService, guards: Guards): Router {
  const router = Router();

  router.get('/me', guards.session, (_request, response) => {
    response.json(accountService.getAccount(response.locals.userId));
  });

  router.delete('/me', guards.session, (_request, response) => {
    accountService.deleteAccount(response.locals.userId);
    response.sendStatus(204);
  });

  return router;
}

export function createEntitlementRouter(accountService: AccountService, serviceToken: string): Router {
  const router = Router();
  const middleware = [requireServiceToken(serviceToken), parseJsonBody];

  router.put('/accounts/:userId/entitlement', ...middleware, (request, response) => {
    const { userId } = parseRequestData(accountPathSchema, request.params);
    accountService.setEntitlement(userId, parseRequestData(entitlementUpdateSchema, request.body));
    response.sendStatus(204);
  });

  return router;
}
