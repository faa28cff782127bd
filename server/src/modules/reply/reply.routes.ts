import { Router } from 'express';
import { attachAbortSignal } from '../../middleware/abort-signal.js';
import { parseJsonBody } from '../../middleware/body-parsers.js';
import type { Guards } from '../../middleware/guards.js';
import { parseRequestData } from '../../utils/validation.js';
import { replyRequestSchema } from './reply.schemas.js';
import type { ReplyService } from './reply.service.js';

export function createReplyRouter(replyService: ReplyService, guards: Guards): Router {
  const router = Router();
  const middleware = [guards.session, attachAbortSignal, guards.accountRateLimit, parseJsonBody];

  router.post('/reply', ...middleware, async (request, response) => {
    const replyRequest = parseRequestData(replyRequestSchema, request.body);
    const { locals } = response;
    const replyResponse = await replyService.createReply(replyRequest, {
      userId: locals.userId,
      signal: locals.signal,
      recordUsage: (usage) => {
        locals.tokenUsage = usage;
      },
    });
    response.json(replyResponse);
  });

  return router;
}
