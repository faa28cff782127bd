import { ApiError } from '../../errors/api-error.js';
import type { LanguageModel, TokenUsage } from '../../providers/language-model.js';
import type { AccountService } from '../account/account.service.js';
import { generateFaithfulOutput } from './faithfulness/index.js';
import { getLanguageName } from './language-name.js';
import type { ReplyRequest, ReplyResponse } from './reply.schemas.js';

interface RequestContext {
  userId: string;
  signal: AbortSignal;
  recordUsage: (usage: TokenUsage) => void;
}

export class ReplyService {
  constructor(
    private readonly model: LanguageModel,
    private readonly accountService: AccountService,
  ) {}

  async createReply(request: ReplyRequest, context: RequestContext): Promise<ReplyResponse> {
    const { userId, signal, recordUsage } = context;
    this.accountService.requireCreditOrEntitlement(userId);

    const { output, attemptCount, usage } = await generateFaithfulOutput(this.model, request, signal);
    recordUsage(usage);
    signal.throwIfAborted();

    if (!output) {
      throw new ApiError('generation_failed', `No output passed the checks in ${attemptCount} attempts.`);
    }
    if ('question' in output) {
      return { ...output, creditRemaining: this.accountService.getAccount(userId).creditRemaining };
    }

    // The debit is the last step, so a failure, a disconnect or a crash before it costs nothing.
    const languageName = getLanguageName(output.language);
    return { ...output, languageName, creditRemaining: this.accountService.chargeForReply(userId) };
  }
}
