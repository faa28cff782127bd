import type { Candidate } from '../src/modules/reply/faithfulness/candidate.js';
import type { ModelOutput, Review } from '../src/modules/reply/faithfulness/output.schemas.js';
import { createSources } from '../src/modules/reply/faithfulness/sources.js';
import type { ReplyRequest } from '../src/modules/reply/reply.schemas.js';
import type { LanguageModel } from '../src/providers/language-model.js';

/** An object is sent as JSON, a string as it is and `null` as a refusal. An `Error` is thrown. */
type ScriptStep = ModelOutput | Review | string | null | Error;

export interface ScriptedModel extends LanguageModel {
  /** The parsed user message of each call so far. */
  inputs: unknown[];
}

export function createScriptedModel(...steps: ScriptStep[]): ScriptedModel {
  const inputs: unknown[] = [];
  return {
    inputs,
    async createCompletion({ userMessage }) {
      const step = steps[inputs.length];
      inputs.push(JSON.parse(userMessage));
      if (step === undefined) throw new Error(`The script has no step for call ${inputs.length}.`);
      if (step instanceof Error) throw step;

      const content = step === null || typeof step === 'string' ? step : JSON.stringify(step);
      return { content, usage: { inputTokens: 100, outputTokens: 10 } };
    },
  };
}

export function buildWriteRequest(gist: string, capturedText = 'Any news?'): ReplyRequest {
  return { action: 'write', mode: 'reply', capturedText, gist };
}

export function buildDraftRequest(gist: string): ReplyRequest {
  return { action: 'write', mode: 'draft', capturedText: null, gist };
}

export function buildReviseRequest(previousReply: string, instruction: string): ReplyRequest {
  return { ...buildWriteRequest('ok'), action: 'revise', previousReply, instruction };
}

export function buildPolishRequest(previousReply: string): ReplyRequest {
  return { ...buildWriteRequest('ok'), action: 'polish', previousReply };
}

export function buildReply(reply: string, overrides: Partial<ModelOutput> = {}): ModelOutput {
  return { language: 'en', tone: 'neutral', shorterRequested: false, question: null, reply, ...overrides };
}

export function buildQuestion(question: string): ModelOutput {
  return buildReply('', { question, reply: null });
}

export function buildReview(
  quotesByValue: Record<string, string | null> = {},
  violations: Review['violations'] = [],
): Review {
  return { evidence: Object.entries(quotesByValue).map(([value, quote]) => ({ value, quote })), violations };
}

export function createCandidate(request: ReplyRequest, output: ModelOutput): Candidate {
  return { output, request, sources: createSources(request) };
}
