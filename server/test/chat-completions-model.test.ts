import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { createChatCompletionsModel } from '../src/providers/chat-completions-model.js';
import { ProviderError } from '../src/providers/provider-error.js';
import { findUnusedUrl } from './support/loopback.js';
import { respondWithCompletion, respondWithError, startMockProvider } from './support/mock-provider.js';

const schema = z.object({ tone: z.enum(['casual']).meta({ id: 'TestTone' }), reply: z.string().nullable() });

function requestCompletion(baseUrl, signal = new AbortController().signal) {
  const model = createChatCompletionsModel({ baseUrl, apiKey: 'model-key', modelName: 'test-model' });
  return model.createCompletion({
    schemaName: 'output',
    schema,
    systemPrompt: 'Rules',
    userMessage: '{}',
    signal,
  });
}

describe('createChatCompletionsModel', () => {
  it('sends two messages, a strict inline schema, store: false and no sampling parameter', async () => {
    const provider = await startMockProvider();

    await requestCompletion(provider.url);

    expect(provider.calls[0].body).toEqual({
      model: 'test-model',
      store: false,
      messages: [
        { role: 'system', content: 'Rules' },
        { role: 'user', content: '{}' },
      ],
      response_format: {
        type: 'json_schema',
        json_schema: {
          name: 'output',
          strict: true,
          schema: expect.objectContaining({
            type: 'object',
            properties: { tone: { type: 'string', enum: ['casual'] }, reply: { type: ['string', 'null'] } },
            required: ['tone', 'reply'],
            additionalProperties: false,
          }),
        },
      },
    });
  });

  it('sends the API key as a bearer token', async () => {
    const provider = await startMockProvider();

    await requestCompletion(provider.url);

    expect(provider.calls[0].headers.authorization).toBe('Bearer model-key');
  });

  it('accepts a base URL with a trailing slash', async () => {
    const provider = await startMockProvider();

    await requestCompletion(`${provider.url}/`);

    expect(provider.calls[0].url).toBe('/v1/chat/completions');
  });

  it('returns the content and the token usage', async () => {
    const provider = await startMockProvider();
    provider.generate.mockImplementation(respondWithCompletion({ reply: 'Yes.' }));

    const completion = await requestCompletion(provider.url);

    expect(completion).toEqual({
      content: '{"reply":"Yes."}',
      usage: { inputTokens: 100, outputTokens: 20 },
    });
  });

  it('counts absent usage as 0 tokens', async () => {
    const provider = await startMockProvider();
    provider.generate.mockImplementation((response) =>
      response.json({ choices: [{ message: { content: '{}' } }] }),
    );

    expect((await requestCompletion(provider.url)).usage).toEqual({ inputTokens: 0, outputTokens: 0 });
  });

  it('rejects with a ProviderError that holds nothing of the upstream error', async () => {
    const provider = await startMockProvider();
    provider.generate.mockImplementation(respondWithError(400));

    await expect(requestCompletion(provider.url)).rejects.toStrictEqual(new ProviderError());
  });

  it('rejects with ProviderError when the connection is refused', async () => {
    await expect(requestCompletion(await findUnusedUrl())).rejects.toBeInstanceOf(ProviderError);
  });

  it('rejects with signal.reason when aborted', async () => {
    const provider = await startMockProvider();
    const reason = new Error('cancelled');

    await expect(requestCompletion(provider.url, AbortSignal.abort(reason))).rejects.toBe(reason);
  });
});
