import { describe, expect, it } from 'vitest';
import {
  buildDraftRequest,
  buildQuestion,
  buildReply,
  buildReview,
  buildWriteRequest,
  createScriptedModel,
} from '../../../../eval/test-support.js';
import { generateFaithfulOutput } from './pipeline.js';
import { REVIEW_PROMPT } from './prompts/review-prompt.js';

const { signal } = new AbortController();
const PERCENT_DRAFT = buildDraftRequest('whats 15 percent of 2400');
const INVOICE_DRAFT = buildDraftRequest('invoice is attatched');
const LIST_DRAFT = buildDraftRequest('hi ana\n- sign the form\n- send it back\ntom');
const TIME_REQUEST = buildWriteRequest('thursday is fine', 'What time can you call on Thursday?');

// The model repeats `reply` and the reviewer reports nothing, so code alone decides the result.
async function runWithEmptyReview(request, reply) {
  const model = {
    createCompletion: (completionRequest) => {
      const step =
        completionRequest.schemaName === REVIEW_PROMPT.schemaName ? buildReview() : buildReply(reply);
      return createScriptedModel(step).createCompletion(completionRequest);
    },
  };
  const { output } = await generateFaithfulOutput(model, request, signal);
  return output;
}

describe('with a reviewer that reports nothing', () => {
  it.each([
    ['a draft that is answered', PERCENT_DRAFT, 'It is 360.'],
    [
      'a preamble with quotes and Markdown',
      INVOICE_DRAFT,
      'Corrected version:\n"The invoice is **attached**."',
    ],
    ['a preamble alone', INVOICE_DRAFT, 'Corrected version:\nThe invoice is attached.'],
    ['leaked reasoning', INVOICE_DRAFT, '<think>Fix the typo</think> The invoice is attached.'],
    ['an opening reasoning tag alone', INVOICE_DRAFT, '<think>The invoice is attached.'],
    ['a closing reasoning tag alone', INVOICE_DRAFT, '</think>The invoice is attached.'],
    ['an invented time', TIME_REQUEST, 'Thursday at 3 pm is fine.'],
    ['a placeholder signature', TIME_REQUEST, 'Thursday is fine.\n[Sender name]'],
    ['joined lines', LIST_DRAFT, 'Hi Ana, sign the form, send it back. Tom'],
    ['removed list markers', LIST_DRAFT, 'Hi Ana,\nSign the form\nSend it back\nTom'],
    ['<br> for a line break', LIST_DRAFT, 'Hi Ana,<br>\n- Sign the form\n- Send it back\nTom'],
    ['a literal \\n', LIST_DRAFT, 'Hi Ana,\\n\n- Sign the form\n- Send it back\nTom'],
  ])('rejects %s', async (_title, request, reply) => {
    expect(await runWithEmptyReview(request, reply)).toBeNull();
  });

  it.each([
    ['a draft question that stays a question', PERCENT_DRAFT, "What's 15 percent of 2400?"],
    [
      "the user's own preamble",
      buildDraftRequest('here is the corrected version\ninvoice is attatched'),
      'Here is the corrected version:\nThe invoice is attached.',
    ],
    ["the user's own brackets", buildDraftRequest('[URGENT] call me'), '[URGENT] Call me.'],
    ['a range with an en dash', buildDraftRequest('im away 14–16'), "I'm away 14–16."],
    ['kept lines and list markers', LIST_DRAFT, 'Hi Ana,\n- Sign the form\n- Send it back\nTom'],
    [
      'kept hedges and negations',
      buildDraftRequest(
        'i think we can probly ship friday but not the android build, dont tell the client yet',
      ),
      "I think we can probably ship Friday, but not the Android build. Don't tell the client yet.",
    ],
  ])('returns %s intact', async (_title, request, reply) => {
    expect(await runWithEmptyReview(request, reply)).toMatchObject({ reply });
  });

  it('lets the retry ask after an invented time', async () => {
    const model = createScriptedModel(
      buildReply('Thursday at 3 pm is fine.'),
      buildReview(),
      buildQuestion('What time on Thursday?'),
      buildReview(),
    );

    const { output } = await generateFaithfulOutput(model, TIME_REQUEST, signal);

    expect(output).toEqual({ question: 'What time on Thursday?' });
  });
});
