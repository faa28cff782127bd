import type { ChatCompletionCreateParams } from 'openai/resources';
import { z } from 'zod';
import type { Completion, CompletionRequest, LanguageModel } from './language-model.js';
import { postToProvider, type ProviderOptions } from './provider-client.js';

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
  return {
    async createCompletion(request) {
      const response = await postToProvider(options, {
        path: '/chat/completions',
        headers: { 'Content-Type': 'application/json' },
        body: Buffer.from(JSON.stringify(buildRequestBody(options.modelName, request))),
        responseSchema,
        signal: request.signal,
      });
      return buildCompletion(response);
    },
  };
}

// temperature and max_tokens are omitted because reasoning models reject them.
function buildRequestBody(modelName: string, request: CompletionRequest): ChatCompletionCreateParams {
  return {
    model: modelName,
    store: false,
    messages: [
      { role: 'system', content: request.systemPrompt },
      { role: 'user', content: request.userMessage },
    ],
    response_format: {
      type: 'json_schema',
      json_schema: { name: request.schemaName, strict: true, schema: getJsonSchema(request.schema) },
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
