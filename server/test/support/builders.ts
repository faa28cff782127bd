import type { ModelOutput } from '../../src/modules/reply/faithfulness/output.schemas.js';

export const CREDENTIALS = { email: 'zofia@example.com', password: 'correct horse battery' };
export const REPLY_TEXT = 'I can’t send it today, but Friday is realistic.';
export const SERVICE_TOKEN = 'test-entitlement-service-token-0123456789';

// The verifier and its challenge are the example in RFC 7636, appendix B.
export const CODE_VERIFIER = 'dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk';
export const AUTHORIZATION_REQUEST = {
  redirect_uri: 'sayso://auth',
  state: 'test-state',
  code_challenge: 'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM',
};

export function buildVariables(providerUrl: string, databasePath: string): NodeJS.ProcessEnv {
  return {
    DATABASE_PATH: databasePath,
    EMAIL_HASH_SECRET: 'test-email-hash-secret-0123456789',
    ENTITLEMENT_SERVICE_TOKEN: SERVICE_TOKEN,
    MODEL_BASE_URL: providerUrl,
    MODEL_API_KEY: 'model-key',
    MODEL_NAME: 'test-model',
    TRANSCRIPTION_BASE_URL: providerUrl,
    TRANSCRIPTION_API_KEY: 'transcription-key',
    TRANSCRIPTION_MODEL_NAME: 'test-transcriber',
  };
}

export function buildWriteRequest(overrides: object = {}): object {
  return {
    action: 'write',
    mode: 'reply',
    capturedText: 'Hi! Any chance you could send the revised floor plan today? The client is asking.',
    gist: 'not today, Friday is realistic',
    ...overrides,
  };
}

export function buildModelOutput(overrides: Partial<ModelOutput>): ModelOutput {
  return {
    language: 'en',
    tone: 'neutral',
    shorterRequested: false,
    question: null,
    reply: null,
    ...overrides,
  };
}

export function buildChatCompletion(content: object, choiceOverrides: object = {}): object {
  const message = { role: 'assistant', content: JSON.stringify(content), refusal: null };
  return {
    choices: [{ index: 0, finish_reason: 'stop', message, ...choiceOverrides }],
    usage: { prompt_tokens: 100, completion_tokens: 20 },
  };
}
