import { z } from 'zod';
import type { Completion, LanguageModel } from './language-model.js';
import { createProviderClient, parseProviderResponse, type ProviderOptions } from './provider-client.js';

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
});

const responseSchema = z.object({
  choices: z.tuple([choiceSchema], z.unknown()),
  usage: z.object({ prompt_tokens: z.number().nullish(), completion_tokens: z.number().nullish() }).nullish(),
});

const jsonSchemaCache = new WeakMap<z.ZodType, Record<string, unknown>>();

export function createChatCompletionsModel(options: ProviderOptions): LanguageModel {
  const client = createProviderClient(options);

  return {
    async createCompletion({ schemaName, schema, systemPrompt, userMessage, signal }) {
      // temperature and max_tokens are omitted because reasoning models reject them.
      const pendingResponse = client.chat.completions.create(
        {
          model: options.modelName,
          store: false,
          messages: [
            { role: 'system', content: systemPrompt },
            { role: 'user', content: userMessage },
          ],
          response_format: {
            type: 'json_schema',
            json_schema: { name: schemaName, strict: true, schema: getJsonSchema(schema) },
          },
        },
        { signal },
      );
      return buildCompletion(await parseProviderResponse(pendingResponse, responseSchema, signal));
    },
  };
}

function getJsonSchema(schema: z.ZodType): Record<string, unknown> {
  // The empty registry inlines named schemas, so a server needs no support for $ref.
  const jsonSchema = jsonSchemaCache.get(schema) ?? z.toJSONSchema(schema, { metadata: z.registry() });
  jsonSchemaCache.set(schema, jsonSchema);
  return jsonSchema;
}

function buildCompletion({ choices: [choice], usage }: z.infer<typeof responseSchema>): Completion {
  const isIncomplete = choice.finish_reason === 'length' || choice.finish_reason === 'content_filter';
  return {
    content: isIncomplete || choice.message.refusal ? null : (choice.message.content ?? null),
    usage: { inputTokens: usage?.prompt_tokens ?? 0, outputTokens: usage?.completion_tokens ?? 0 },
  };
}
