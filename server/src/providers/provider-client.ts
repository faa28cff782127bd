import OpenAI from 'openai';
import type { z } from 'zod';
import { ProviderError } from './provider-error.js';

export interface ProviderOptions {
  baseUrl: string;
  apiKey: string;
  modelName: string;
}

/** The SDK serves as a protocol client for any compatible server. */
export function createProviderClient({ baseUrl, apiKey }: ProviderOptions): OpenAI {
  return new OpenAI({
    baseURL: baseUrl,
    apiKey,
    // Unless these are null, the SDK sends OPENAI_ORG_ID and OPENAI_PROJECT_ID to whichever server is configured.
    organization: null,
    project: null,
    // The SDK's retry delay ignores the abort signal.
    maxRetries: 0,
    // The SDK's log includes request bodies.
    logLevel: 'off',
  });
}

/**
 * Validates the body, because the SDK resolves any 200 response, an HTML page included. Rejects with
 * `signal.reason` when aborted, and with `ProviderError` on any other failure.
 */
export async function parseProviderResponse<Body>(
  pendingResponse: PromiseLike<unknown>,
  schema: z.ZodType<Body>,
  signal: AbortSignal,
): Promise<Body> {
  try {
    return schema.parse(await pendingResponse);
  } catch {
    signal.throwIfAborted();
    throw new ProviderError();
  }
}
