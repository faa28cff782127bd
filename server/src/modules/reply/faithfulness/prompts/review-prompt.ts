import type { Prompt } from '../model-client.js';
import { reviewSchema, type Review } from '../output.schemas.js';
import { FAITHFULNESS_DEFINITION } from './definition.js';

const systemPrompt = `
You review a reply or question written for a user. ${FAITHFULNESS_DEFINITION}

# Output
Return only a JSON object with two arrays.

evidence: one {"value", "quote"} for each of unmatchedValues. The quote is the consecutive whole words that support the value, copied exactly, typos included, from one field of the user's text. Numbers, times, dates and links may also be quoted from capturedText. For a rewording, translation, courtesy or homonym, quote the user's words or emoji that the sentence expresses ("ok" for "Will do"). Without support, quote is null.

violations: one {"kind", "excerpt"} for each broken rule; empty if none. Read the whole reply or question, not only unmatchedValues. Style is no violation. Kinds: added_fact, added_promise, added_apology, added_feeling, dropped_fact, changed_meaning, wrong_language, instruction_ignored, not_single_message (alternatives, preamble, commentary, placeholders), multiple_questions (question asks for several things), missing_question (a question was required instead of reply).
`.trim();

export const REVIEW_PROMPT: Prompt<Review> = {
  schemaName: 'faithfulness_review',
  schema: reviewSchema,
  systemPrompt,
};
