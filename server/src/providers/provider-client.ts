import { request, type FormData } from 'undici';
import type { z } from 'zod';
import { ProviderError } from './provider-error.js';

const TRAILING_SLASH_PATTERN = /\/$/;

export interface ProviderOptions {
  baseUrl: string;
  apiKey: string;
  modelName: string;
}

interface ProviderRequest<Body> {
  path: string;
  headers?: Record<string, string>;
  /** Held until the response arrives; as a string, the same JSON can take twice the memory. */
  body: Buffer | FormData;
  responseSchema: z.ZodType<Body>;
  signal: AbortSignal;
}

/** Sends one POST and never retries. Rejects with `signal.reason` when aborted, otherwise with `ProviderError`. */
export async function postToProvider<Body>(
  { baseUrl, apiKey }: ProviderOptions,
  { path, headers, body, responseSchema, signal }: ProviderRequest<Body>,
): Promise<Body> {
  try {
    // undici's request avoids the web streams of fetch, which cost more CPU time than any other step of a Write.
    const response = await request(baseUrl.replace(TRAILING_SLASH_PATTERN, '') + path, {
      method: 'POST',
      headers: { ...headers, Authorization: `Bearer ${apiKey}` },
      body,
      signal,
    });
    // An error's body is read too, which releases the connection.
    const responseBody = await response.body.json();
    if (response.statusCode === 200) return responseSchema.parse(responseBody);
  } catch {
    signal.throwIfAborted();
  }
  throw new ProviderError();
}
