import type { z } from 'zod';
import type { LanguageModel, TokenUsage } from '../../../providers/language-model.js';
import { ProviderError } from '../../../providers/provider-error.js';

export interface Prompt<Result> {
  schemaName: string;
  schema: z.ZodType<Result>;
  systemPrompt: string;
}

/** Makes the model calls of one request and sums their token usage. */
export interface ModelClient {
  readonly usage: TokenUsage;
  /** Resolves to `null` on a provider fault, a refusal, a truncated completion or malformed JSON. */
  runPrompt<Result>(prompt: Prompt<Result>, input: object): Promise<Result | null>;
}

export function createModelClient(model: LanguageModel, signal: AbortSignal): ModelClient {
  const usage: TokenUsage = { inputTokens: 0, outputTokens: 0 };

  async function runPrompt<Result>(prompt: Prompt<Result>, input: object): Promise<Result | null> {
    try {
      const completion = await model.createCompletion({
        ...prompt,
        userMessage: JSON.stringify(input),
        signal,
      });
      usage.inputTokens += completion.usage.inputTokens;
      usage.outputTokens += completion.usage.outputTokens;
      if (completion.content === null) return null;
      return prompt.schema.safeParse(JSON.parse(completion.content)).data ?? null;
    } catch (error) {
      if (error instanceof ProviderError || error instanceof SyntaxError) return null;
      throw error;
    }
  }

  return { usage, runPrompt };
}
