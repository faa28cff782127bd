export const NUMBER_PATTERN = /\p{Nd}+(?:[.,:]\p{Nd}+)*/u;
const CASED_WORD_PATTERN = /\p{Cased_Letter}[\p{Cased_Letter}\p{Mark}]*/u;
// Scripts without case often have no spaces either, so each letter is its own token.
const UNCASED_LETTER_OR_SYMBOL_PATTERN = /\p{Alphabetic}\p{Mark}*|[\p{Symbol}%٪]/u;
const TOKEN_PATTERN = new RegExp(
  `${CASED_WORD_PATTERN.source}|${NUMBER_PATTERN.source}|${UNCASED_LETTER_OR_SYMBOL_PATTERN.source}`,
  'gu',
);
// Soft hyphens, direction marks and emoji variation selectors: a quote of pasted text omits them.
const INVISIBLE_CHARACTER_PATTERN = /\p{Default_Ignorable_Code_Point}/gu;

export interface TokenizedText {
  text: string;
  foldedText: string;
  tokens: string[];
  tokenSet: ReadonlySet<string>;
  /** Every token between spaces, so that a substring search matches whole tokens only. */
  tokenSequence: string;
}

/** What a search needs. `tokens` is the largest part of a `TokenizedText` in memory. */
export type SearchableText = Omit<TokenizedText, 'tokens'>;

/** Removes the differences that no comparison cares about: case, compatibility forms, invisible characters. */
export function foldText(text: string): string {
  // The last step makes folding idempotent: "ǰ" has a composed form, but its capital has none.
  return text.replace(INVISIBLE_CHARACTER_PATTERN, '').normalize('NFKC').toLowerCase().normalize('NFC');
}

export function tokenizeText(text: string): TokenizedText {
  const foldedText = foldText(text);
  const tokens = foldedText.match(TOKEN_PATTERN) ?? [];
  return { text, foldedText, tokens, tokenSet: new Set(tokens), tokenSequence: ` ${tokens.join(' ')} ` };
}

/**
 * The one definition of "contains": the non-empty token sequence of `phrase` occurs in one of `texts`.
 * So "3" is not in "13", nor "May" in "maybe".
 */
export function containsPhrase(texts: SearchableText[], phrase: string): boolean {
  const { tokens, tokenSequence } = tokenizeText(phrase);
  if (tokens.length === 0) return false;

  // The set lookup decides most phrases, which keeps a reply full of numbers from costing quadratic time.
  return texts
    .filter((text) => tokens.every((token) => text.tokenSet.has(token)))
    .some((text) => tokens.length === 1 || text.tokenSequence.includes(tokenSequence));
}
