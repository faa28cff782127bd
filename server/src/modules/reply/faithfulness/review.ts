import type { Candidate } from './candidate.js';
import { verifyEvidence } from './evidence.js';
import type { ModelClient } from './model-client.js';
import { REVIEW_PROMPT } from './prompts/review-prompt.js';
import { findUnmatchedValues } from './unmatched-values/index.js';
import type { Violation } from './violation.js';

/**
 * Resolves to the reviewer's violations plus one for each value without evidence, or to `null` when the call
 * gives no usable review.
 */
export async function reviewCandidate(
  client: ModelClient,
  candidate: Candidate,
): Promise<Violation[] | null> {
  const { output, request, sources } = candidate;
  const { memory, languageHint, ...reviewedFields } = request;
  const unmatchedValues = findUnmatchedValues(candidate);

  const review = await client.runPrompt(REVIEW_PROMPT, {
    ...reviewedFields,
    ...(output.reply ? { reply: output.reply } : { question: output.question }),
    unmatchedValues: unmatchedValues.map((value) => value.text),
  });
  if (!review) return null;

  return [...review.violations, ...verifyEvidence(unmatchedValues, review.evidence, sources)];
}
