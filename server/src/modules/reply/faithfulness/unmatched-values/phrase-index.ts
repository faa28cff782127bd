import { tokenizeText, type TokenizedText } from '../tokens.js';

/** Phrases by their first token, longest first. */
export type PhraseIndex = ReadonlyMap<string, TokenizedText[]>;

export function createPhraseIndex(phrases: string[]): PhraseIndex {
  const phraseIndex = new Map<string, TokenizedText[]>();
  const longestFirst = phrases.map(tokenizeText).sort((a, b) => b.tokens.length - a.tokens.length);

  for (const phrase of longestFirst) {
    const [firstToken] = phrase.tokens;
    if (firstToken) phraseIndex.set(firstToken, [...(phraseIndex.get(firstToken) ?? []), phrase]);
  }
  return phraseIndex;
}

/** Returns the distinct phrases in `reply`. The longest match wins: "next week" does not also give "week". */
export function findPhrases({ tokens }: TokenizedText, phraseIndex: PhraseIndex): string[] {
  const foundPhrases = new Set<string>();
  let matchEndIndex = 0;

  tokens.forEach((token, index) => {
    if (index < matchEndIndex) return;
    const match = phraseIndex.get(token)?.find((phrase) => isPhraseAtIndex(phrase, tokens, index));
    if (!match) return;
    foundPhrases.add(match.text);
    matchEndIndex = index + match.tokens.length;
  });
  return [...foundPhrases];
}

function isPhraseAtIndex(phrase: TokenizedText, tokens: string[], index: number): boolean {
  return phrase.tokens.every((token, offset) => token === tokens[index + offset]);
}
