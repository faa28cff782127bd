const PATTERNS_BY_LANGUAGE = {
  ar: /\p{Script=Arabic}/u,
  ja: /[\p{Script=Hiragana}\p{Script=Katakana}]/u,
  de: /\b(ja|nein|ich|und|nicht|danke|kannst|passt)\b/i,
  es: /\b(gracias|hola|puedo|mañana|viernes)\b/i,
  fr: /\b(oui|merci|bonjour|demain|je)\b/i,
  pl: /\b(tak|nie|jutro|jest|dzisiaj)\b/i,
};

/** Recognizes a few scripts and common words. Any other text counts as English. */
export function detectLanguage(text: string): string {
  return Object.entries(PATTERNS_BY_LANGUAGE).find(([, pattern]) => pattern.test(text))?.[0] ?? 'en';
}
