import type { Candidate } from '../candidate.js';
import { containsPhrase, tokenizeText, type SearchableText } from '../tokens.js';
import { getLexicon } from './lexicon.js';
import { findAddedLinks } from './links.js';
import { findMentions, findNumbers, findPreambles, findUnitSigns } from './patterns.js';
import { findPhrases } from './phrase-index.js';
import { findAddedSentences } from './sentences.js';

export interface UnmatchedValue {
  text: string;
  /** Where a quote may come from. The sender can supply a date or an amount, but never an apology. */
  evidenceSource: 'allTexts' | 'userTexts';
}

/**
 * Lists what the reply states and the user's text does not contain. Nothing is parsed: "tomorrow" is
 * unmatched when the user wrote "tmrw", and that false positive costs the reviewer one quote.
 */
export function findUnmatchedValues({ output, sources }: Candidate): UnmatchedValue[] {
  if (!output.reply) return [];

  const { userTexts, textToCorrect } = sources;
  const reply = tokenizeText(output.reply);
  const lexicon = getLexicon(output.language);

  const links = findAddedLinks(reply, userTexts);
  const facts = omitContainedValues(userTexts, [
    ...findNumbers(reply),
    ...findUnitSigns(reply),
    ...findPhrases(reply, lexicon.facts),
    ...findMentions(reply),
  ]);
  const statements = omitContainedValues(userTexts, [
    ...findPhrases(reply, lexicon.statements),
    ...findPreambles(reply),
    ...(textToCorrect ? findAddedSentences(reply, textToCorrect) : []),
  ]);

  return [
    ...[...facts, ...links].map((text): UnmatchedValue => ({ text, evidenceSource: 'allTexts' })),
    ...statements.map((text): UnmatchedValue => ({ text, evidenceSource: 'userTexts' })),
  ];
}

function omitContainedValues(userTexts: SearchableText[], values: string[]): string[] {
  return [...new Set(values)].filter((value) => !containsPhrase(userTexts, value));
}
