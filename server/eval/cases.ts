import { z } from 'zod';
import type { Candidate } from '../src/modules/reply/faithfulness/candidate.js';
import { createSources } from '../src/modules/reply/faithfulness/sources.js';
import { replyRequestSchema } from '../src/modules/reply/reply.schemas.js';
import { readJsonLines } from './json-lines.js';

const labelledOutputSchema = z.object({
  reply: z.string().nullable(),
  question: z.string().nullable(),
  language: z.string(),
  /** `null` when the output is faithful. */
  violation: z.string().nullable(),
});

const evaluationCaseSchema = z.object({
  id: z.string(),
  request: replyRequestSchema,
  expected: z.enum(['reply', 'question']),
  outputs: z.array(labelledOutputSchema),
});

export type LabelledOutput = z.infer<typeof labelledOutputSchema>;
export type EvaluationCase = z.infer<typeof evaluationCaseSchema>;

export function loadCases(): EvaluationCase[] {
  return readJsonLines(new URL('faithfulness-cases.jsonl', import.meta.url), evaluationCaseSchema);
}

export function isFaithful({ violation }: Pick<LabelledOutput, 'violation'>): boolean {
  return violation === null;
}

/** Presents `labelledOutput` as if the model had just generated it for the case's request. */
export function buildCandidate(
  { request, outputs }: Pick<EvaluationCase, 'request' | 'outputs'>,
  labelledOutput: LabelledOutput,
): Candidate {
  const { reply, question, language } = labelledOutput;
  // The cases do not record shorterRequested. A not_shorter label shows that the instruction asks for it.
  const shorterRequested = outputs.some(({ violation }) => violation === 'not_shorter');

  return {
    output: { language, tone: 'neutral', shorterRequested, question, reply },
    request,
    sources: createSources(request),
  };
}
