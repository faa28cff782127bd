import type { z } from 'zod';

export interface TokenUsage {
  inputTokens: number;
  outputTokens: number;
}

export interface CompletionRequest {
  schemaName: string;
  schema: z.ZodType;
  systemPrompt: string;
  /** A serialized JSON object. */
  userMessage: string;
  signal: AbortSignal;
}

export interface Completion {
  /** `null` for a refusal, or a truncated or filtered completion. */
  content: string | null;
  usage: TokenUsage;
}

export interface LanguageModel {
  /** Rejects with `ProviderError` on a provider fault, and with `signal.reason` when aborted. */
  createCompletion(request: CompletionRequest): Promise<Completion>;
}
