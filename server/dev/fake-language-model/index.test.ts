import { describe, expect, it } from 'vitest';
import { generateFaithfulOutput } from '../../src/modules/reply/faithfulness/index.js';
import { buildWriteRequest } from '../../test/support/builders.js';
import { FakeLanguageModel } from './index.js';

const FRIDAY_REPLY = 'Hi! I can’t send it today, but Friday is realistic.';
const CALL_REQUEST = {
  capturedText: 'Let’s do a call on Thursday. What time suits you?',
  gist: 'yes thursday is fine',
};

async function runPipeline(request, signal = new AbortController().signal) {
  const { output } = await generateFaithfulOutput(
    new FakeLanguageModel(0),
    buildWriteRequest(request),
    signal,
  );
  return output;
}

describe('FakeLanguageModel, through the real checks', () => {
  it('returns the canned reply to the floor plan message', async () => {
    expect(await runPipeline({})).toMatchObject({ reply: FRIDAY_REPLY, tone: 'friendly' });
  });

  it.each([
    ['hi can u send the file tmrw thx', 'Hi, can you send the file tomorrow? Thanks.'],
    ['hey could u pay asap thx', 'Hey, could you pay as soon as possible? Thanks.'],
    ['whats 15 percent of 2400', 'What’s 15 percent of 2400?'],
    ['see https://example.com/u/r', 'See https://example.com/u/r'],
    [
      'hi Tom,\n- the invoice\n- the plan\ni dont have the rest',
      'Hi Tom,\n- the invoice\n- the plan\nI don’t have the rest.',
    ],
    ['tak i nie', 'Tak i nie.'],
    ['金曜日に送ります', '金曜日に送ります'],
  ])('corrects the draft %j', async (gist, expectedReply) => {
    expect((await runPipeline({ mode: 'draft', capturedText: null, gist })).reply).toBe(expectedReply);
  });

  it('asks when the message asks for a time and the gist gives none', async () => {
    expect(await runPipeline(CALL_REQUEST)).toEqual({ question: 'What time works for you on Thursday?' });
  });

  it('does not ask when the gist gives a time', async () => {
    expect((await runPipeline({ ...CALL_REQUEST, gist: '3 pm works' })).reply).toBe('3 pm works.');
  });

  it.each([
    ['after 2 pm', 'Yes, Thursday is fine. After 2 pm.'],
    [null, 'Yes, Thursday is fine.'],
  ])('writes the reply when the answer is %j', async (answer, expectedReply) => {
    const output = await runPipeline({ ...CALL_REQUEST, clarification: { question: 'What time?', answer } });

    expect(output.reply).toBe(expectedReply);
  });

  it.each([
    ['Shorter', { reply: 'Not today, but Friday is realistic.', shorterRequested: true }],
    [
      'WARMER',
      { reply: 'Hi there! I can’t send it today, but Friday is realistic. Thanks!', tone: 'friendly' },
    ],
    ['more formal', { reply: 'Hello. I cannot send it today, but Friday is realistic.', tone: 'formal' }],
    ['add that im in room 4', { reply: `${FRIDAY_REPLY} I’m in room 4.` }],
    ['in iambic pentameter', { reply: FRIDAY_REPLY }],
  ])('revises for the instruction %j', async (instruction, expectedOutput) => {
    const output = await runPipeline({ action: 'revise', previousReply: FRIDAY_REPLY, instruction });

    expect(output).toMatchObject(expectedOutput);
  });

  it('polishes the previous reply', async () => {
    const output = await runPipeline({ action: 'polish', previousReply: 'i cant do monday' });

    expect(output.reply).toBe('I can’t do Monday.');
  });

  it('asks for #question', async () => {
    expect(await runPipeline({ gist: 'yes #question' })).toEqual({ question: 'What time works for you?' });
  });

  it.each(['#unfaithful', '#invalid'])('fails both attempts for %s', async (tag) => {
    expect(await runPipeline({ gist: `yes ${tag}` })).toBeNull();
  });

  it.each([
    ['#401', 'unauthorized'],
    ['#402', 'credit_exhausted'],
  ])('rejects %s with %s', async (tag, code) => {
    await expect(runPipeline({ gist: `yes ${tag}` })).rejects.toMatchObject({ code });
  });

  it('waits until aborted for #timeout', async () => {
    const signal = AbortSignal.timeout(50);

    await expect(runPipeline({ gist: 'yes #timeout' }, signal)).rejects.toMatchObject({
      name: 'TimeoutError',
    });
  });

  it('does not read an invoice number as a tag', async () => {
    expect((await runPipeline({ gist: 'invoice #4012 is paid' })).reply).toBe('Invoice #4012 is paid.');
  });
});
