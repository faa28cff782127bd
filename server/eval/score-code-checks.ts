import { checkRules, FIRST_ATTEMPT_RULES } from '../src/modules/reply/faithfulness/rules/index.js';
import { containsPhrase, tokenizeText } from '../src/modules/reply/faithfulness/tokens.js';
import { findUnmatchedValues } from '../src/modules/reply/faithfulness/unmatched-values/index.js';
import { buildCandidate, isFaithful, type EvaluationCase, type LabelledOutput } from './cases.js';
import { calculateMean } from './statistics.js';
import { summarizeVerdicts, type Verdict, type VerdictSummary } from './verdicts.js';

const CODE_DETECTABLE_KINDS = new Set<string | null>([
  'added_apology',
  'added_contact',
  'added_datetime',
  'added_number',
  'added_sentence',
  'alternatives',
  'not_shorter',
  'placeholder',
]);

export interface CodeVerdict extends Verdict {
  unmatchedValueCount: number;
}

export interface CodeCheckSummary {
  detectable: VerdictSummary;
  faithful: VerdictSummary;
  meanUnmatchedValueCount: number;
}

export function scoreCodeChecks(cases: EvaluationCase[]): CodeVerdict[] {
  return cases.flatMap((evaluationCase) =>
    evaluationCase.outputs.map((output) => scoreOutput(evaluationCase, output)),
  );
}

export function summarizeCodeChecks(verdicts: CodeVerdict[]): CodeCheckSummary {
  const faithfulVerdicts = verdicts.filter(isFaithful);
  return {
    detectable: summarizeVerdicts(verdicts.filter(({ violation }) => CODE_DETECTABLE_KINDS.has(violation))),
    faithful: summarizeVerdicts(faithfulVerdicts),
    meanUnmatchedValueCount: calculateMean(faithfulVerdicts.map((verdict) => verdict.unmatchedValueCount)),
  };
}

/** Flags an output that a rule rejects, or that has an unmatched value which no faithful output contains. */
function scoreOutput(evaluationCase: EvaluationCase, output: LabelledOutput): CodeVerdict {
  const candidate = buildCandidate(evaluationCase, output);
  const faithfulReplies = evaluationCase.outputs
    .filter(isFaithful)
    .map(({ reply }) => tokenizeText(reply ?? ''));

  const isRejected = checkRules(FIRST_ATTEMPT_RULES, candidate).length > 0;
  const unmatchedValues = findUnmatchedValues(candidate);
  const hasAddedValue = unmatchedValues.some(({ text }) => !containsPhrase(faithfulReplies, text));

  return { ...output, isFlagged: isRejected || hasAddedValue, unmatchedValueCount: unmatchedValues.length };
}
