import { describe, expect, it } from 'vitest';
import { sendInBackground } from './support/clients.js';
import { respondWithTranscript, withholdResponse } from './support/mock-provider.js';
import { readFixture, waitUntil } from './support/resources.js';
import { createTestContext } from './support/test-context.js';

function buildVocabulary(termCount) {
  return Array.from({ length: termCount }, (_, index) => `Term${index + 1}`);
}

describe('POST /transcribe', () => {
  it('returns the transcript', async () => {
    const { client, provider } = await createTestContext();
    provider.transcribe.mockImplementation(respondWithTranscript(' Friday is realistic.\n'));

    expect((await client.postAudio()).body).toEqual({ text: 'Friday is realistic.' });
  });

  it.each([0, 5])('uses no credit when %i remain', async (creditCount) => {
    const { client } = await createTestContext({ FREE_CREDIT_COUNT: `${creditCount}` });

    await client.postAudio().expect(200);

    expect(await client.getCreditRemaining()).toBe(creditCount);
  });

  it('uses the transcription key and model', async () => {
    const { client, provider } = await createTestContext();

    await client.postAudio();

    expect(provider.calls[0].headers.authorization).toBe('Bearer transcription-key');
    expect(provider.calls[0].body).toEqual({ model: 'test-transcriber', response_format: 'json' });
  });

  it.each([
    ['silence-60s.m4a', 'audio.m4a', 'audio/mp4'],
    ['tone-1s.webm', 'audio.webm', 'audio/webm'],
    ['tone-1s.wav', 'audio.wav', 'audio/wav'],
  ])('forwards %s unchanged, named by its content', async (fixtureName, originalname, mimetype) => {
    const { client, provider } = await createTestContext();
    const audio = readFixture(fixtureName);

    await client.postAudio({ audio });

    expect(provider.calls[0].file).toMatchObject({ originalname, mimetype, buffer: audio });
  });

  it.each([
    ['audio over 2 MB', 413, Buffer.alloc(2 * 1024 * 1024 + 1)],
    ['audio over 62 s', 413, readFixture('silence-63s.m4a')],
    ['a text file', 415, Buffer.from('This is not audio.')],
    ['an empty file', 415, Buffer.alloc(0)],
    ['a truncated recording', 415, readFixture('tone-1s.m4a').subarray(0, 1_000)],
    ['a video', 415, readFixture('video-1s.mp4')],
  ])('rejects %s with %i before calling the provider', async (_title, expectedStatus, audio) => {
    const { client, provider } = await createTestContext();

    await client.postAudio({ audio }).expect(expectedStatus);

    expect(provider.calls).toHaveLength(0);
  });

  it.each([
    ['no audio part', (request) => request.field('vocabulary', 'Zofia')],
    ['a file under another name', (request) => request.attach('file', Buffer.from('x'), 'recording.m4a')],
    ['a JSON body', (request) => request.send({ audio: 'x' })],
    [
      'truncated multipart data',
      (request) => request.type('multipart/form-data; boundary=x').send('--x\r\n'),
    ],
  ])('returns 400 for %s', async (_title, addBody) => {
    const { client } = await createTestContext();

    expect((await addBody(client.http.post('/transcribe'))).status).toBe(400);
  });

  it('aborts the provider call when cancelled', async () => {
    const { client, provider, logEntries } = await createTestContext();
    provider.transcribe.mockImplementation(withholdResponse);
    const request = client.postAudio();
    sendInBackground(request);
    const providerCall = await waitUntil(() => provider.calls[0]);

    request.abort();

    await waitUntil(() => providerCall.res.destroyed);
    expect(logEntries).toMatchObject([{ msg: 'Request cancelled' }]);
  });
});

describe('vocabulary', () => {
  it.each([
    ['one term', ['Zofia']],
    ['terms in several scripts', ['Zofia', 'Żółć', '山田']],
    ['200 terms', buildVocabulary(200)],
  ])("reaches the provider's request as keywords: %s", async (_title, vocabulary) => {
    const { client, provider } = await createTestContext();

    await client.postAudio({ vocabulary });

    expect(provider.calls[0].body.keywords).toEqual(vocabulary);
  });

  it('is sent without the characters that fail a provider request', async () => {
    const { client, provider } = await createTestContext();

    await client.postAudio({ vocabulary: ['<Zofia>', 'Anna\r\nNowak', '<>'] });

    expect(provider.calls[0].body.keywords).toEqual(['Zofia', 'Anna Nowak']);
  });

  it('reaches a Whisper server as a prompt of the newest whole terms within 550 characters', async () => {
    const { client, provider } = await createTestContext({ TRANSCRIPTION_VOCABULARY_FIELD: 'prompt' });
    const vocabulary = buildVocabulary(200);

    await client.postAudio({ vocabulary });

    expect(provider.calls[0].body.prompt).toBe(vocabulary.slice(-61).join(', '));
  });

  it.each([
    ['201 terms', buildVocabulary(201)],
    ['a term of 61 characters', ['x'.repeat(61)]],
  ])('is rejected with 400 for %s', async (_title, vocabulary) => {
    const { client } = await createTestContext();

    const response = await client.postAudio({ vocabulary }).expect(400);

    expect(response.body.error.message).toContain('vocabulary');
  });

  it('gives empty text when the provider only echoes it', async () => {
    const { client, provider } = await createTestContext();
    provider.transcribe.mockImplementation(respondWithTranscript('Nguyen, OKR, Brno,'));

    const response = await client.postAudio({ vocabulary: ['Zofia', 'Qonto', 'Nguyen', 'OKR', 'Brno'] });

    expect(response.body).toEqual({ text: '' });
  });

  it('never rewrites similar words in the transcript', async () => {
    const { client, provider } = await createTestContext();
    provider.transcribe.mockImplementation(respondWithTranscript('So far the sofa is due on Monday'));

    const response = await client.postAudio({ vocabulary: ['Zofia', 'Mandy'] });

    expect(response.body).toEqual({ text: 'So far the sofa is due on Monday' });
  });
});
