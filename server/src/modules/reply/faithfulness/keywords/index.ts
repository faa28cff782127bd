import { de } from './de.js';
import { en } from './en.js';
import { es } from './es.js';
import { fr } from './fr.js';
import type { KeywordLists } from './keyword-lists.js';
import { pl } from './pl.js';
import { pt } from './pt.js';

const KEYWORD_LISTS_BY_LANGUAGE = new Map(Object.entries({ de, en, es, fr, pl, pt }));

/** The labels of every language, because a model may label a Polish reply in English. */
export const VERSION_LABELS: string[] = [...KEYWORD_LISTS_BY_LANGUAGE.keys()].flatMap((language) =>
  listKeywords(language, ['versionLabels']),
);

/** Returns no keywords for a `language` subtag that has no file. */
export function listKeywords(language: string, listNames: (keyof KeywordLists)[]): string[] {
  const keywordLists = KEYWORD_LISTS_BY_LANGUAGE.get(language);
  if (!keywordLists) return [];
  return listNames.flatMap((listName) => keywordLists[listName].split(',')).map((keyword) => keyword.trim());
}
