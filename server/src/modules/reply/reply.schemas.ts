import { z } from 'zod';
import { createTextSchema } from '../../utils/text-schema.js';

const MAX_MESSAGE_LENGTH = 8_000;
const MAX_PREVIOUS_REPLY_LENGTH = 12_000;
const MAX_SHORT_TEXT_LENGTH = 500;
const MAX_LANGUAGE_TAG_LENGTH = 100;

export const toneSchema = z.enum(['casual', 'friendly', 'neutral', 'formal']).meta({ id: 'Tone' });

const commonFields = {
  mode: z.enum(['reply', 'draft']),
  capturedText: createTextSchema(MAX_MESSAGE_LENGTH).nullable().meta({ description: 'null in draft mode.' }),
  gist: createTextSchema(MAX_MESSAGE_LENGTH).min(1),
  clarification: z
    .object({
      question: createTextSchema(MAX_SHORT_TEXT_LENGTH).min(1),
      answer: createTextSchema(MAX_SHORT_TEXT_LENGTH)
        .min(1)
        .nullable()
        .meta({ description: 'null when the user skipped the question.' }),
    })
    .optional(),
  languageHint: z
    .string()
    .max(MAX_LANGUAGE_TAG_LENGTH)
    .optional()
    .meta({ description: "BCP-47 tag of the phone's language." }),
  memory: z
    .object({
      avgLengthChange: z.number().min(-1).max(1),
      shorterRequestRate: z.number().min(0).max(1),
      formalityShift: z.number().min(-1).max(1),
    })
    .optional(),
};

const previousReply = createTextSchema(MAX_PREVIOUS_REPLY_LENGTH).min(1);
const instruction = createTextSchema(MAX_SHORT_TEXT_LENGTH).min(1);

export const replyRequestSchema = z
  .discriminatedUnion('action', [
    z.object({ action: z.literal('write'), ...commonFields }),
    z.object({ action: z.literal('revise'), ...commonFields, previousReply, instruction }),
    z.object({ action: z.literal('polish'), ...commonFields, previousReply }),
  ])
  .refine((request) => request.mode === 'reply' || request.capturedText === null, {
    path: ['capturedText'],
    error: 'Expected null when mode is "draft"',
  })
  .meta({ id: 'ReplyRequest' });

export const replyResponseSchema = z
  .union([
    z.object({
      reply: z.string(),
      language: z.string().meta({ description: 'BCP-47 tag of the reply.' }),
      languageName: z.string().meta({ description: 'English name of the language.' }),
      tone: toneSchema,
      shorterRequested: z.boolean(),
      creditRemaining: z.int(),
    }),
    z.object({ question: z.string(), creditRemaining: z.int() }),
  ])
  .meta({ id: 'ReplyResponse' });

export type Tone = z.infer<typeof toneSchema>;
export type ReplyRequest = z.infer<typeof replyRequestSchema>;
export type ReplyResponse = z.infer<typeof replyResponseSchema>;
