import type { Candidate } from '../candidate.js';
import type { Violation } from '../violation.js';
import { checkLineBreaksKept, checkListMarkersKept, checkReplyShortened } from './edit-rules.js';
import {
  checkEscapedLineBreaks,
  checkMarkdownEmphasis,
  checkPlaceholders,
  checkReasoningTags,
  checkVersionLabels,
  checkWrappingQuotes,
} from './format-rules.js';
import {
  checkQuestionAllowed,
  checkQuestionCount,
  checkQuestionLength,
  checkSingleOutput,
} from './question-rules.js';

/** A rule rejects with no second opinion, so it must be exact. A heuristic belongs in unmatched-values/. */
export type Rule = (candidate: Candidate) => Violation | null;

export const RETRY_RULES: Rule[] = [
  checkSingleOutput,
  checkQuestionAllowed,
  checkQuestionLength,
  checkQuestionCount,
  checkPlaceholders,
  checkVersionLabels,
  checkWrappingQuotes,
  checkMarkdownEmphasis,
  checkEscapedLineBreaks,
  checkReasoningTags,
  checkLineBreaksKept,
  checkListMarkersKept,
];

// A translation or "shorter, add the room" can grow, so on the retry the reviewer judges the length.
export const FIRST_ATTEMPT_RULES: Rule[] = [...RETRY_RULES, checkReplyShortened];

export function checkRules(rules: Rule[], candidate: Candidate): Violation[] {
  return rules.map((checkRule) => checkRule(candidate)).filter((violation) => violation !== null);
}
