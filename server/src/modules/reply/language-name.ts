import { LRUCache } from 'lru-cache';

const UNDETERMINED_LANGUAGE = 'und';

const languageNames = new Intl.DisplayNames('en', { type: 'language', fallback: 'none' });
const languageNameCache = new LRUCache<string, string>({ max: 100, memoMethod: lookUpLanguageName });

/** The English name of a valid BCP-47 tag's language, without its region: "en-US" gives "English". */
export function getLanguageName(languageTag: string): string {
  return languageNameCache.memo(languageTag);
}

function lookUpLanguageName(languageTag: string): string {
  const [language = UNDETERMINED_LANGUAGE] = languageTag.split('-');
  // Intl names the undetermined language "root".
  const name = language === UNDETERMINED_LANGUAGE ? undefined : languageNames.of(language);
  return name ?? 'Unknown language';
}
