import type { ReplyRequest } from '../reply.schemas.js';
import type { ModelClient } from './model-client.js';
import type { ModelOutput } from './output.schemas.js';
import { GENERATION_PROMPT } from './prompts/generation-prompt.js';
import type { Violation } from './violation.js';

export interface Rejection {
  rejectedOutput: ModelOutput;
  violations: Violation[];
}

/** Resolves to `null` when the call gives no usable output. */
export function generateOutput(
  client: ModelClient,
  request: ReplyRequest,
  rejection?: Rejection,
): Promise<ModelOutput | null> {
  // In a revision or a correction, a length or formality bias would compete with the user's own words.
  const memory = request.action === 'write' && request.mode === 'reply' ? request.memory : undefined;
  return client.runPrompt(GENERATION_PROMPT, { ...request, memory, ...rejection });
}
