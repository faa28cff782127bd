import type { Review } from '../../src/modules/reply/faithfulness/output.schemas.js';
import { ENGLISH_CORRECTIONS, WORD_PATTERN } from './text-correction.js';

interface ReviewInput {
  gist?: string;
  previousReply?: string;
  instruction?: string;
  clarification?: { answer: string | null };
  unmatchedValues: string[];
}

/**
 * Reports no violation. For each value it quotes the abbreviation that was expanded, or else the value itself,
 * so the real evidence check decides whether the output passes.
 */
export function reviewOutput(input: ReviewInput): Review {
  const userText = [input.previousReply ?? input.gist, input.instruction, input.clarification?.answer].join(
    ' ',
  );
  const userWords = userText.toLowerCase().match(WORD_PATTERN) ?? [];

  const evidence = input.unmatchedValues.map((value) => ({
    value,
    quote: userWords.find((word) => isExpansionRelated(word, value.toLowerCase())) ?? value,
  }));
  return { evidence, violations: [] };
}

function isExpansionRelated(word: string, value: string): boolean {
  const expansion = ENGLISH_CORRECTIONS.get(word);
  return expansion !== undefined && (value.includes(expansion) || expansion.includes(value));
}
