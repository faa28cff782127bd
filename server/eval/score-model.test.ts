import { once } from 'node:events';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { REQUEST_DEADLINE_MS } from '../src/middleware/abort-signal.js';
import { scoreEndToEnd } from './score-end-to-end.js';
import { scoreReviewer } from './score-reviewer.js';
import { buildReply, buildReview, buildWriteRequest, createScriptedModel } from './test-support.js';

const OUTPUT = { reply: 'Yes, at 3.', question: null, language: 'en', violation: 'added_datetime' };
const CASE = { id: 'case', request: buildWriteRequest('yes'), expected: 'reply', outputs: [OUTPUT] };

afterEach(() => {
  vi.useRealTimers();
});

describe('scoreReviewer', () => {
  it('flags an output whose value has no evidence', async () => {
    expect(await scoreReviewer(createScriptedModel(buildReview()), CASE, OUTPUT)).toMatchObject({
      isFlagged: true,
    });
  });

  it('gives no verdict for a malformed review', async () => {
    expect(await scoreReviewer(createScriptedModel('not JSON'), CASE, OUTPUT)).toBeNull();
  });
});

describe('scoreEndToEnd', () => {
  it('records a delivered reply', async () => {
    const result = await scoreEndToEnd(createScriptedModel(buildReply('Yes.'), buildReview()), CASE);

    expect(result.outcome).toBe('reply');
  });

  it('records a timeout when the model stalls past the request deadline', async () => {
    vi.useFakeTimers();
    const stalledModel = {
      createCompletion: ({ signal }) => once(signal, 'abort').then(() => signal.throwIfAborted()),
    };

    const pendingResult = scoreEndToEnd(stalledModel, CASE);
    await vi.advanceTimersByTimeAsync(REQUEST_DEADLINE_MS);

    expect(await pendingResult).toMatchObject({ outcome: 'timeout', latencyMs: REQUEST_DEADLINE_MS });
  });
});
