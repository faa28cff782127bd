import { describe, expect, it } from 'vitest';
import {
  buildReply,
  buildReview,
  buildWriteRequest,
  createCandidate,
} from '../../../../eval/test-support.js';
import { verifyEvidence } from './evidence.js';
import { findUnmatchedValues } from './unmatched-values/index.js';

const REQUEST = buildWriteRequest('my bad, paying tmrw', 'Sorry to ask: is invoice 4471 paid?');

function listUnsupportedValues(reply, quotesByValue) {
  const candidate = createCandidate(REQUEST, buildReply(reply));
  const { evidence } = buildReview(quotesByValue);
  return verifyEvidence(findUnmatchedValues(candidate), evidence, candidate.sources).map(
    ({ excerpt }) => excerpt,
  );
}

describe('verifyEvidence', () => {
  it("accepts a quote from the user's text", () => {
    expect(listUnsupportedValues('Sorry, tomorrow.', { sorry: 'my bad', tomorrow: 'tmrw' })).toEqual([]);
  });

  it('accepts a quote from the captured message for a number', () => {
    expect(listUnsupportedValues('Paying 4471.', { 4471: 'invoice 4471' })).toEqual([]);
  });

  it('rejects a quote from the captured message for an apology', () => {
    expect(listUnsupportedValues('Sorry.', { sorry: 'Sorry to ask' })).toEqual(['sorry']);
  });

  it('accepts a value that the reviewer repeats in different case', () => {
    expect(listUnsupportedValues('Tomorrow.', { Tomorrow: 'tmrw' })).toEqual([]);
  });

  it.each([
    ['no evidence', {}],
    ['evidence for another value', { today: 'tmrw' }],
    ['a null quote', { tomorrow: null }],
    ['a quote of punctuation only', { tomorrow: ',' }],
    ['a quote of part of a word', { tomorrow: 'tmr' }],
    ['an invented quote', { tomorrow: 'paying tomorrow' }],
  ])('rejects a value with %s', (_title, quotesByValue) => {
    expect(listUnsupportedValues('Tomorrow.', quotesByValue)).toEqual(['tomorrow']);
  });
});
