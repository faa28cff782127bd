import { LRUCache } from 'lru-cache';
import { listKeywords } from '../keywords/index.js';
import { FALLBACK_LOCALE, parseLocale } from '../language.js';
import { listCalendarNames } from './calendar-names.js';
import { createPhraseIndex, type PhraseIndex } from './phrase-index.js';

/** The phrases of one language that need evidence. */
export interface Lexicon {
  /** Calendar names, number words, deadline words and blanks. */
  facts: PhraseIndex;
  /** Apologies, feelings and promises. */
  statements: PhraseIndex;
}

// Placeholders without brackets. No rule rejects them, because they can also be numerals.
const BLANKS = ['XX', 'XXX', 'XXXX', '〇〇', '○○'];

// Building a lexicon takes milliseconds. The cache is bounded because the model chooses the key.
const lexiconCache = new LRUCache<string, Lexicon>({ max: 100, memoMethod: createLexicon });

export function getLexicon(languageTag: string): Lexicon {
  return lexiconCache.memo(languageTag);
}

function createLexicon(languageTag: string): Lexicon {
  const locale = parseLocale(languageTag) ?? FALLBACK_LOCALE;
  return {
    facts: createPhraseIndex([
      ...listCalendarNames(locale),
      ...listKeywords(locale.language, ['numbers', 'deadlines']),
      ...BLANKS,
    ]),
    statements: createPhraseIndex(listKeywords(locale.language, ['apologies', 'feelings', 'promises'])),
  };
}
