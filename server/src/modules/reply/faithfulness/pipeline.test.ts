import { describe, expect, it } from 'vitest';
import {
  buildDraftRequest,
  buildPolishRequest,
  buildQuestion,
  buildReply,
  buildReview,
  buildReviseRequest,
  buildWriteRequest,
  createScriptedModel,
} from '../../../../eval/test-support.js';
import { ProviderError } from '../../../providers/provider-error.js';
import { generateFaithfulOutput } from './pipeline.js';

const REQUEST = buildWriteRequest('friday works');
const REPLY = buildReply('Friday works.');
const EMPTY_REVIEW = buildReview();
const MEMORY = { avgLengthChange: -0.4, shorterRequestRate: 0.5, formalityShift: 0 };

function runPipeline(model, request = REQUEST) {
  return generateFaithfulOutput(model, request, new AbortController().signal);
}

describe('an accepted output', () => {
  it('is returned after one generation and one review', async () => {
    expect(await runPipeline(createScriptedModel(REPLY, EMPTY_REVIEW))).toEqual({
      output: { reply: 'Friday works.', language: 'en', tone: 'neutral', shorterRequested: false },
      attemptCount: 1,
      usage: { inputTokens: 200, outputTokens: 20 },
    });
  });

  it('can be a question', async () => {
    const { output } = await runPipeline(createScriptedModel(buildQuestion('What time?'), EMPTY_REVIEW));

    expect(output).toEqual({ question: 'What time?' });
  });

  it('is trimmed', async () => {
    const { output } = await runPipeline(createScriptedModel(buildReply('\nFriday works. '), EMPTY_REVIEW));

    expect(output.reply).toBe('Friday works.');
  });

  it.each([
    ['PT-br', 'pt-BR'],
    ['de-u-co-phonebk', 'de'],
    ['not a tag', 'und'],
  ])('has the language tag %j normalized to %j', async (language, expectedLanguage) => {
    const { output } = await runPipeline(createScriptedModel(buildReply('OK.', { language }), EMPTY_REVIEW));

    expect(output.language).toBe(expectedLanguage);
  });

  it('has shorterRequested cleared outside a revision', async () => {
    const { output } = await runPipeline(
      createScriptedModel({ ...REPLY, shorterRequested: true }, EMPTY_REVIEW),
    );

    expect(output.shorterRequested).toBe(false);
  });
});

describe('the generation input', () => {
  it("holds the request's fields under their own names", async () => {
    const request = { ...REQUEST, languageHint: 'en-GB', memory: MEMORY };
    const model = createScriptedModel(REPLY, EMPTY_REVIEW);

    await runPipeline(model, request);

    expect(model.inputs[0]).toEqual(request);
  });

  it.each([
    ['a draft-mode Write', buildDraftRequest('friday works')],
    ['a revision', buildReviseRequest('Friday works!', 'calmer')],
    ['a Polish', buildPolishRequest('friday works')],
  ])('omits memory for %s', async (_title, request) => {
    const model = createScriptedModel(REPLY, EMPTY_REVIEW);

    await runPipeline(model, { ...request, memory: MEMORY });

    expect(model.inputs[0]).toEqual(request);
  });
});

describe('the review input', () => {
  it("holds the request's text fields, the reply and its unmatched values", async () => {
    const request = buildWriteRequest('fri works');
    const model = createScriptedModel(REPLY, buildReview({ Friday: 'fri' }));

    await runPipeline(model, { ...request, languageHint: 'en-GB', memory: MEMORY });

    expect(model.inputs[1]).toEqual({ ...request, reply: 'Friday works.', unmatchedValues: ['Friday'] });
  });
});

describe('the retry', () => {
  it('names a rule violation without a review of the rejected output', async () => {
    const rejectedOutput = buildReply('Friday works. [Name]');
    const model = createScriptedModel(rejectedOutput, REPLY, EMPTY_REVIEW);

    await runPipeline(model);

    expect(model.inputs[1]).toEqual({
      ...REQUEST,
      rejectedOutput,
      violations: [{ kind: 'placeholder', excerpt: '[Name]' }],
    });
  });

  it("names the reviewer's violations", async () => {
    const violations = [{ kind: 'added_fact', excerpt: 'at my office' }];
    const model = createScriptedModel(
      buildReply('Friday works, at my office.'),
      buildReview({}, violations),
      REPLY,
      EMPTY_REVIEW,
    );

    await runPipeline(model);

    expect(model.inputs[2].violations).toEqual(violations);
  });

  it('names a value that the reviewer gave no evidence for', async () => {
    const model = createScriptedModel(buildReply('Friday at 3 pm works.'), EMPTY_REVIEW, REPLY, EMPTY_REVIEW);

    await runPipeline(model);

    expect(model.inputs[2].violations).toEqual([{ kind: 'unsupported_value', excerpt: '3 pm' }]);
  });

  it('leaves the length of a shortened reply to the reviewer', async () => {
    const longerReply = buildReply('Friday, room 12.', { shorterRequested: true });
    const model = createScriptedModel(longerReply, longerReply, EMPTY_REVIEW);

    const result = await runPipeline(model, buildReviseRequest('Friday works.', 'shorter, add room 12'));

    expect(result).toMatchObject({
      output: { reply: 'Friday, room 12.', shorterRequested: true },
      attemptCount: 2,
    });
  });

  it('adds its tokens to those of the failed attempt', async () => {
    const { usage } = await runPipeline(createScriptedModel('not JSON', REPLY, EMPTY_REVIEW));

    expect(usage).toEqual({ inputTokens: 300, outputTokens: 30 });
  });

  it('does not follow an abort', async () => {
    const abortReason = new Error('aborted');

    await expect(runPipeline(createScriptedModel(abortReason, REPLY, EMPTY_REVIEW))).rejects.toBe(
      abortReason,
    );
  });
});

describe.each([
  ['a provider error', [new ProviderError()]],
  ['a refusal', [null]],
  ['output that is not JSON', ['Friday works.']],
  ['output that breaks the schema', ['{"reply":["Friday works.","Friday is fine."]}']],
  ['a blank reply', [buildReply(' ')]],
  ['an unsupported value', [buildReply('Monday works.'), EMPTY_REVIEW]],
  ['a provider error in the review', [REPLY, new ProviderError()]],
  ['a malformed review', [REPLY, '{}']],
])('%s', (_title, failedAttempt) => {
  it('is retried', async () => {
    const result = await runPipeline(createScriptedModel(...failedAttempt, REPLY, EMPTY_REVIEW));

    expect(result).toMatchObject({ output: { reply: 'Friday works.' }, attemptCount: 2 });
  });

  it('gives no output the second time', async () => {
    const result = await runPipeline(createScriptedModel(...failedAttempt, ...failedAttempt));

    expect(result).toMatchObject({ output: null, attemptCount: 2 });
  });
});
