import { LRUCache } from 'lru-cache';

/** The language whose names and keywords apply when the model's tag is unusable. */
export const FALLBACK_LOCALE = new Intl.Locale('en');
const UNDETERMINED_LANGUAGE_TAG = 'und';

// Constructing an Intl.Locale takes longer than any check of a short reply.
const normalizedTagCache = new LRUCache<string, string>({
  max: 100,
  memoMethod: (languageTag) => parseLocale(languageTag)?.baseName ?? UNDETERMINED_LANGUAGE_TAG,
});

/** Returns `null` when `languageTag` is not valid BCP-47. */
export function parseLocale(languageTag: string): Intl.Locale | null {
  try {
    return new Intl.Locale(languageTag);
  } catch {
    return null;
  }
}

/** Returns the canonical form of `languageTag` without extensions, or "und" when it is invalid. */
export function normalizeLanguageTag(languageTag: string): string {
  return normalizedTagCache.memo(languageTag);
}
