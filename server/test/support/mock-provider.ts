import express from 'express';
import multer from 'multer';
import { vi } from 'vitest';
import { buildChatCompletion, buildModelOutput, REPLY_TEXT } from './builders.js';
import { startHttpServer } from './resources.js';

export function respondWithCompletion(content, choiceOverrides = {}) {
  return (response) => response.json(buildChatCompletion(content, choiceOverrides));
}

export function respondWithOutput(output, choiceOverrides = {}) {
  return respondWithCompletion(buildModelOutput(output), choiceOverrides);
}

export function respondWithTranscript(text) {
  return (response) => response.json({ text });
}

/** Quotes the request in the error message, as real providers can. */
export function respondWithError(status) {
  return (response) =>
    response.status(status).json({ error: { message: JSON.stringify(response.req.body) } });
}

export const respondWithReply = respondWithOutput({ reply: REPLY_TEXT });
export const respondWithHtml = (response) => response.send('<html><body>Gateway login</body></html>');
export const resetConnection = (response) => response.socket.destroy();
export const stallBody = (response) => response.type('json').write('{"choices": [');
export const withholdResponse = () => {};

/**
 * A loopback Chat Completions and transcription server. `generate`, `review` and `transcribe` are mock
 * functions that receive the Express response; `calls` holds the Express requests.
 */
export async function startMockProvider() {
  const calls = [];
  const generate = vi.fn(respondWithReply);
  const review = vi.fn(respondWithCompletion({ evidence: [], violations: [] }));
  const transcribe = vi.fn(respondWithTranscript('Ask Zofia about Qonto'));

  const app = express();
  app.post('/v1/chat/completions', express.json({ limit: '1mb' }), (request, response) => {
    calls.push(request);
    const respond =
      request.body.response_format.json_schema.name === 'faithfulness_review' ? review : generate;
    respond(response);
  });
  app.post('/v1/audio/transcriptions', multer().single('file'), (request, response) => {
    calls.push(request);
    transcribe(response);
  });

  return { url: `${await startHttpServer(app)}/v1`, calls, generate, review, transcribe };
}
