import { diffArrays } from 'diff';
import { tokenizeText, type TokenizedText } from '../tokens.js';

// The diff is synchronous and quadratic in the edit length. Past this bound the reviewer decides alone.
const MAX_EDIT_LENGTH = 300;
const MAX_ALIGNED_RATIO_OF_ADDED_SENTENCE = 1 / 3;
const SENTENCE_BOUNDARY_PATTERN = /\n|(?<=\p{Sentence_Terminal})\s|(?<=[。！？])/u;

/**
 * Returns each sentence of `reply` in which a third or fewer of the tokens match or replace tokens of
 * `original`. The texts are aligned as a whole, so splitting a run-on adds no sentence.
 */
export function findAddedSentences(reply: TokenizedText, original: TokenizedText): string[] {
  const sentences = reply.text.split(SENTENCE_BOUNDARY_PATTERN).map(tokenizeText);
  const alignedFlags = alignTokens(
    original.tokens,
    sentences.flatMap((sentence) => sentence.tokens),
  );
  if (!alignedFlags) return [];

  const addedSentences: string[] = [];
  let startIndex = 0;
  for (const { text, tokens } of sentences.filter((sentence) => sentence.tokens.length > 0)) {
    const alignedCount = alignedFlags.slice(startIndex, startIndex + tokens.length).filter(Boolean).length;
    if (alignedCount / tokens.length <= MAX_ALIGNED_RATIO_OF_ADDED_SENTENCE) addedSentences.push(text.trim());
    startIndex += tokens.length;
  }
  return addedSentences;
}

/** Returns for each reply token whether it matches or replaces an original token; `null` past the bound. */
function alignTokens(originalTokens: string[], replyTokens: string[]): boolean[] | null {
  const changes = diffArrays(originalTokens, replyTokens, { maxEditLength: MAX_EDIT_LENGTH });
  if (!changes) return null;

  return changes.flatMap((change, changeIndex) => {
    if (change.removed) return [];
    // diffArrays reports a replacement as a removal followed by an addition.
    const previousChange = changes[changeIndex - 1];
    const replacedCount = previousChange?.removed ? previousChange.count : 0;
    return change.value.map((_, tokenIndex) => !change.added || tokenIndex < replacedCount);
  });
}
