import { z } from 'zod';
import { toneSchema } from '../reply.schemas.js';

// Key order is generation order: the model commits to `language` before it writes the text.
export const modelOutputSchema = z.object({
  language: z.string(),
  tone: toneSchema,
  shorterRequested: z.boolean(),
  question: z.string().trim().nullable(),
  reply: z.string().trim().nullable(),
});

export const reviewViolationKindSchema = z.enum([
  'added_fact',
  'added_promise',
  'added_apology',
  'added_feeling',
  'dropped_fact',
  'changed_meaning',
  'wrong_language',
  'instruction_ignored',
  'not_single_message',
  'multiple_questions',
  'missing_question',
]);

const evidenceSchema = z.object({ value: z.string(), quote: z.string().nullable() });

export const reviewSchema = z.object({
  evidence: z.array(evidenceSchema),
  violations: z.array(z.object({ kind: reviewViolationKindSchema, excerpt: z.string() })),
});

/** An empty `reply` or `question` means the same as `null`. */
export type ModelOutput = z.infer<typeof modelOutputSchema>;
export type ReviewViolationKind = z.infer<typeof reviewViolationKindSchema>;
export type Evidence = z.infer<typeof evidenceSchema>;
export type Review = z.infer<typeof reviewSchema>;
