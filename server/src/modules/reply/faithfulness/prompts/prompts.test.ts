import { describe, expect, it } from 'vitest';
import { modelOutputSchema, reviewSchema, reviewViolationKindSchema } from '../output.schemas.js';
import { GENERATION_PROMPT } from './generation-prompt.js';
import { REVIEW_PROMPT } from './review-prompt.js';

const WORD_PATTERN = /\S+/g;

describe('system prompts', () => {
  it('total at most 900 words', () => {
    const words = `${GENERATION_PROMPT.systemPrompt} ${REVIEW_PROMPT.systemPrompt}`.match(WORD_PATTERN);

    expect(words.length).toBeLessThanOrEqual(900);
  });

  // Some Chat Completions servers ignore the response schema, so the prompts must describe it too.
  it.each(Object.keys(modelOutputSchema.shape))('describe the generated field %s', (fieldName) => {
    expect(GENERATION_PROMPT.systemPrompt).toContain(`- ${fieldName}:`);
  });

  it.each(Object.keys(reviewSchema.shape))('describe the review field %s', (fieldName) => {
    expect(REVIEW_PROMPT.systemPrompt).toContain(`${fieldName}:`);
  });

  it.each(reviewViolationKindSchema.options)('name the violation kind %s', (kind) => {
    expect(REVIEW_PROMPT.systemPrompt).toContain(kind);
  });
});
