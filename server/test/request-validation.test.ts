import { describe, expect, it } from 'vitest';
import { buildWriteRequest } from './support/builders.js';
import { createTestContext } from './support/test-context.js';

function buildRevisionFields(text) {
  return {
    action: 'revise',
    capturedText: text,
    gist: text,
    previousReply: text,
    instruction: text,
    clarification: { question: text, answer: text },
  };
}

describe('POST /reply validation', () => {
  it.each([
    ['a blank gist', { gist: ' \u00A0\uFEFF\r\n' }, 'gist'],
    ['a gist of 8,001 characters', { gist: 'x'.repeat(8_001) }, 'gist'],
    ['a gist of 4,001 surrogate pairs', { gist: '😀'.repeat(4_001) }, 'gist'],
    ['a gist that is a number', { gist: 1 }, 'gist'],
    ['a capturedText of 8,001 characters', { capturedText: 'x'.repeat(8_001) }, 'capturedText'],
    ['capturedText in draft mode', { mode: 'draft' }, 'capturedText'],
    ['an unknown action', { action: 'regenerate' }, 'action'],
    ['a revision without an instruction', { action: 'revise', previousReply: 'Yes.' }, 'instruction'],
    [
      'a previousReply of 12,001 characters',
      { action: 'polish', previousReply: 'x'.repeat(12_001) },
      'previousReply',
    ],
    [
      'an answer of 501 characters',
      { clarification: { question: 'When?', answer: 'x'.repeat(501) } },
      'answer',
    ],
    ['a memory number out of range', { memory: { avgLengthChange: 2 } }, 'memory.avgLengthChange'],
  ])('returns 400 that names the field for %s', async (_title, request, fieldName) => {
    const { client } = await createTestContext();

    const response = await client.postReply(request).expect(400);

    expect(response.body.error).toEqual({
      code: 'invalid_request',
      message: expect.stringContaining(`${fieldName}:`),
    });
  });

  it.each([
    ['truncated JSON', 'application/json', '{"gist": "ye'],
    ['an empty body', 'application/json', ''],
    ['a JSON array', 'application/json', '[]'],
    ['plain text', 'text/plain', 'yes'],
    ['an unsupported charset', 'application/json; charset=latin1', '{}'],
  ])('returns 400 for %s', async (_title, contentType, body) => {
    const { client } = await createTestContext();

    const response = await client.http.post('/reply').type(contentType).send(body).expect(400);

    expect(response.body.error.code).toBe('invalid_request');
  });

  it('returns 413 for a body over 256 kB', async () => {
    const { client } = await createTestContext();

    const response = await client.postReply({ gist: 'x'.repeat(300_000) }).expect(413);

    expect(response.body.error.code).toBe('payload_too_large');
  });

  it('passes a full-size request of escaped non-Latin text to the model', async () => {
    const { client, provider } = await createTestContext();
    const request = buildWriteRequest({
      ...buildRevisionFields('語'.repeat(500)),
      capturedText: '語'.repeat(8_000),
      gist: '語'.repeat(8_000),
      previousReply: '語'.repeat(12_000),
    });

    await client.http.post('/reply').type('json').send(JSON.stringify(request).replaceAll('語', '\\u8a9e'));

    expect(JSON.parse(provider.calls[0].body.messages[1].content)).toEqual(request);
  });

  it('normalizes CRLF, a byte-order mark, non-breaking spaces and decomposed accents in each field', async () => {
    const { client, provider } = await createTestContext();

    await client.postReply(buildRevisionFields('\uFEFFcafe\u0301\u00A0at 3\r\nok\r\n'));

    expect(JSON.parse(provider.calls[0].body.messages[1].content)).toMatchObject(
      buildRevisionFields('café at 3\nok'),
    );
  });
});

describe('routing', () => {
  it('returns a JSON 404 for an unknown path', async () => {
    const { client } = await createTestContext();

    expect((await client.http.get('/unknown').expect(404)).body.error.code).toBe('not_found');
  });

  it('returns 400 for a path with invalid percent-encoding', async () => {
    const { client } = await createTestContext();

    expect((await client.http.put('/accounts/%E0/entitlement')).status).toBe(400);
  });

  it('answers GET /health without a token', async () => {
    const { auth } = await createTestContext();

    expect((await auth.http.get('/health')).status).toBe(200);
  });
});
