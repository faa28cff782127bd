import { ApiError } from '../../src/errors/api-error.js';
import { REQUEST_DEADLINE_MS } from '../../src/middleware/abort-signal.js';
import type { ReplyRequest } from '../../src/modules/reply/reply.schemas.js';
import type { Completion, CompletionRequest, LanguageModel } from '../../src/providers/language-model.js';
import { simulateLatency } from '../latency.js';
import { generateOutput } from './generation.js';
import { findOutcomeTag } from './outcome-tags.js';
import { reviewOutput } from './review.js';

/** Returns the user's own words, corrected by fixed rules. Its output passes through the real checks. */
export class FakeLanguageModel implements LanguageModel {
  constructor(private readonly latencyMs: number) {}

  async createCompletion({ schemaName, userMessage, signal }: CompletionRequest): Promise<Completion> {
    await simulateLatency(this.latencyMs, signal);

    const content =
      schemaName === 'faithfulness_review'
        ? JSON.stringify(reviewOutput(JSON.parse(userMessage)))
        : await generateContent(JSON.parse(userMessage), signal);
    return { content, usage: { inputTokens: 0, outputTokens: 0 } };
  }
}

async function generateContent(request: ReplyRequest, signal: AbortSignal): Promise<string> {
  const tag = findOutcomeTag(request);
  if (tag === '#401') throw new ApiError('unauthorized', 'Forced by the #401 tag.');
  if (tag === '#402') throw new ApiError('credit_exhausted', 'Forced by the #402 tag.');
  if (tag === '#invalid') return 'This is not JSON.';
  if (tag === '#timeout') await simulateLatency(2 * REQUEST_DEADLINE_MS, signal);
  return JSON.stringify(generateOutput(request));
}
