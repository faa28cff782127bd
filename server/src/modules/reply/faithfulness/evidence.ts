import type { Evidence } from './output.schemas.js';
import type { Sources } from './sources.js';
import { containsPhrase, tokenizeText } from './tokens.js';
import type { UnmatchedValue } from './unmatched-values/index.js';
import type { Violation } from './violation.js';

/**
 * Requires for each unmatched value a quote that its evidence source contains. This proves that the quote
 * exists; whether it supports the value is the reviewer's judgement.
 */
export function verifyEvidence(
  unmatchedValues: UnmatchedValue[],
  evidence: Evidence[],
  sources: Sources,
): Violation[] {
  const quotesByValue = new Map(evidence.map(({ value, quote }) => [getValueKey(value), quote]));

  return unmatchedValues
    .filter(({ text, evidenceSource }) => {
      const quote = quotesByValue.get(getValueKey(text));
      return !quote || !containsPhrase(sources[evidenceSource], quote);
    })
    .map(({ text }) => ({ kind: 'unsupported_value', excerpt: text }));
}

// A reviewer may repeat a value with different case or punctuation.
function getValueKey(value: string): string {
  return tokenizeText(value).tokenSequence;
}
