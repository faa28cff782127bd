import { describe, expect, it } from 'vitest';
import { loadCases } from './cases.js';
import { scoreCodeChecks, summarizeCodeChecks } from './score-code-checks.js';
import { buildWriteRequest } from './test-support.js';

describe('on the labelled cases, the code checks', () => {
  const summary = summarizeCodeChecks(scoreCodeChecks(loadCases()));

  it('find at least 85% of the kinds that code can detect', () => {
    expect(summary.detectable.percent).toBeGreaterThanOrEqual(85);
  });

  it('reject at most 1% of faithful outputs', () => {
    expect(summary.faithful.percent).toBeLessThanOrEqual(1);
  });

  it('list at most 3 unmatched values per faithful output on average', () => {
    expect(summary.meanUnmatchedValueCount).toBeLessThanOrEqual(3);
  });
});

describe('scoreCodeChecks', () => {
  it.each([
    ['flags an output that a rule rejects', 'Friday. [Name]', true],
    ['flags an unmatched value that no faithful output contains', 'Monday.', true],
    ['does not flag an unmatched value that a faithful output contains', 'Not Friday.', false],
  ])('%s', (_title, reply, isFlagged) => {
    const faithfulOutput = { reply: 'Friday.', question: null, language: 'en', violation: null };
    const outputs = [faithfulOutput, { ...faithfulOutput, reply, violation: 'changed_meaning' }];

    const [, verdict] = scoreCodeChecks([{ request: buildWriteRequest('fri'), outputs }]);

    expect(verdict.isFlagged).toBe(isFlagged);
  });
});
