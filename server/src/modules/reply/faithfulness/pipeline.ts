import assert from 'node:assert';
import type { LanguageModel, TokenUsage } from '../../../providers/language-model.js';
import type { ReplyRequest, Tone } from '../reply.schemas.js';
import type { Candidate } from './candidate.js';
import { generateOutput, type Rejection } from './generation.js';
import { normalizeLanguageTag } from './language.js';
import { createModelClient } from './model-client.js';
import { reviewCandidate } from './review.js';
import { checkRules, FIRST_ATTEMPT_RULES, RETRY_RULES } from './rules/index.js';
import { createSources } from './sources.js';

const RULES_BY_ATTEMPT = [FIRST_ATTEMPT_RULES, RETRY_RULES];

export type FaithfulOutput =
  { reply: string; language: string; tone: Tone; shorterRequested: boolean } | { question: string };

export interface PipelineResult {
  /** `null` when both attempts failed. */
  output: FaithfulOutput | null;
  attemptCount: number;
  usage: TokenUsage;
}

/**
 * Generates one reply or one question, and returns it only if it passes the rules, the review and the
 * evidence check. Every kind of failure shares the single retry. Rejects with `signal.reason` when aborted.
 */
export async function generateFaithfulOutput(
  model: LanguageModel,
  request: ReplyRequest,
  signal: AbortSignal,
): Promise<PipelineResult> {
  const client = createModelClient(model, signal);
  const sources = createSources(request);
  let rejection: Rejection | undefined;

  for (const [attemptIndex, rules] of RULES_BY_ATTEMPT.entries()) {
    const output = await generateOutput(client, request, rejection);
    if (!output) continue;

    const candidate: Candidate = { output, request, sources };
    const ruleViolations = checkRules(rules, candidate);
    const violations = ruleViolations.length > 0 ? ruleViolations : await reviewCandidate(client, candidate);
    if (!violations) continue;

    if (violations.length === 0) {
      return { output: buildFaithfulOutput(candidate), attemptCount: attemptIndex + 1, usage: client.usage };
    }
    rejection = { rejectedOutput: output, violations };
  }

  return { output: null, attemptCount: RULES_BY_ATTEMPT.length, usage: client.usage };
}

function buildFaithfulOutput({ output, request }: Candidate): FaithfulOutput {
  if (output.question) return { question: output.question };

  assert(output.reply, 'checkSingleOutput must reject an output with neither reply nor question.');
  return {
    reply: output.reply,
    language: normalizeLanguageTag(output.language),
    tone: output.tone,
    shorterRequested: request.action === 'revise' && output.shorterRequested,
  };
}
