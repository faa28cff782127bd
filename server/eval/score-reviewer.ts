import { createModelClient } from '../src/modules/reply/faithfulness/model-client.js';
import { reviewCandidate } from '../src/modules/reply/faithfulness/review.js';
import type { LanguageModel } from '../src/providers/language-model.js';
import { buildCandidate, type EvaluationCase, type LabelledOutput } from './cases.js';
import { runWithDeadline } from './deadline.js';
import type { Verdict } from './verdicts.js';

/**
 * Runs the review and the evidence check, without the rules, so that the model judges every output.
 * Resolves to `null` when the model gives no usable review in time.
 */
export async function scoreReviewer(
  model: LanguageModel,
  evaluationCase: EvaluationCase,
  output: LabelledOutput,
): Promise<Verdict | null> {
  const candidate = buildCandidate(evaluationCase, output);
  const violations = await runWithDeadline((signal) =>
    reviewCandidate(createModelClient(model, signal), candidate),
  );
  return violations && { ...output, isFlagged: violations.length > 0 };
}
