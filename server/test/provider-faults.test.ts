import { describe, expect, it, vi } from 'vitest';
import { REPLY_TEXT } from './support/builders.js';
import { sendInBackground } from './support/clients.js';
import {
  resetConnection,
  respondWithCompletion,
  respondWithError,
  respondWithHtml,
  respondWithOutput,
  stallBody,
  withholdResponse,
} from './support/mock-provider.js';
import { useFakeTimeouts, waitUntil } from './support/resources.js';
import { createTestContext } from './support/test-context.js';

const HTTP_FAULTS = [
  ['a 429', respondWithError(429)],
  ['a 500', respondWithError(500)],
  ['an HTML 200', respondWithHtml],
  ['a connection reset', resetConnection],
];

const COMPLETION_FAULTS = [
  [
    'a refusal',
    respondWithCompletion({}, { message: { content: null, refusal: 'I cannot help with that.' } }),
  ],
  ['a truncated completion', respondWithOutput({ reply: REPLY_TEXT }, { finish_reason: 'length' })],
  ['a filtered completion', respondWithOutput({ reply: REPLY_TEXT }, { finish_reason: 'content_filter' })],
  ['content that is not JSON', respondWithCompletion({}, { message: { content: 'Here is your reply' } })],
  ['both a reply and a question', respondWithOutput({ reply: REPLY_TEXT, question: 'When?' })],
];

describe.each([...HTTP_FAULTS, ...COMPLETION_FAULTS])('POST /reply, given %s', (_title, respondWithFault) => {
  it('retries, and debits one credit', async () => {
    const { client, provider } = await createTestContext();
    provider.generate.mockImplementationOnce(respondWithFault);

    const response = await client.postReply();

    expect(response.body).toMatchObject({ reply: REPLY_TEXT, creditRemaining: 19 });
  });

  it.each(['generate', 'review'])('returns 502 and debits nothing when %s fails twice', async (step) => {
    const { client, provider } = await createTestContext();
    provider[step].mockImplementation(respondWithFault);

    const response = await client.postReply().expect(502);

    expect(response.body.error.code).toBe('generation_failed');
    expect(provider[step]).toHaveBeenCalledTimes(2);
    expect(await client.getCreditRemaining()).toBe(20);
  });
});

describe('POST /transcribe', () => {
  it.each(HTTP_FAULTS)('returns 502, given %s', async (_title, respondWithFault) => {
    const { client, provider } = await createTestContext();
    provider.transcribe.mockImplementation(respondWithFault);

    const response = await client.postAudio().expect(502);

    expect(response.body.error.code).toBe('transcription_failed');
  });
});

describe.each([
  ['no response', withholdResponse],
  ['a stalled body', stallBody],
])('the 27 s deadline, given %s', (_title, respondWithFault) => {
  it.each([
    ['generate', 'postReply'],
    ['review', 'postReply'],
    ['transcribe', 'postAudio'],
  ])('ends the %s call with 504 and debits nothing', async (step, clientMethod) => {
    const { client, provider } = await createTestContext();
    provider[step].mockImplementation(respondWithFault);
    useFakeTimeouts();
    const pendingResponse = sendInBackground(client[clientMethod]());
    await waitUntil(() => provider[step].mock.lastCall);

    await vi.advanceTimersByTimeAsync(27_000);

    expect(await pendingResponse).toMatchObject({ status: 504, body: { error: { code: 'timeout' } } });
    expect(await client.getCreditRemaining()).toBe(20);
  });
});
