export const FALLBACK_LANGUAGE = 'en';

/** Parses a model-supplied BCP-47 tag. An invalid `languageTag` gives `FALLBACK_LANGUAGE`. */
export function parseLocale(languageTag: string): Intl.Locale {
  try {
    return new Intl.Locale(languageTag);
  } catch {
    return new Intl.Locale(FALLBACK_LANGUAGE);
  }
}
