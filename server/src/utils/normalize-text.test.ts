import { describe, expect, it } from 'vitest';
import { normalizeText } from './normalize-text.js';

describe('normalizeText', () => {
  it.each([
    ['line breaks', 'a\r\nb\rc\u2028d', 'a\nb\nc\nd'],
    ['byte-order marks', '\uFEFFa\uFEFFb', 'ab'],
    ['non-breaking spaces', '3\u202Fpm\u00A0today', '3 pm today'],
    ['decomposed accents', 'cafe\u0301', 'café'],
    ['a lone surrogate', 'a\uD83D', 'a\uFFFD'],
  ])('normalizes %s', (_title, text, expectedText) => {
    expect(normalizeText(text)).toBe(expectedText);
  });

  it.each(['25 m²', '14–16', 'a\n\n  - b', '👩\u200D💻', 'می\u200Cخواهم'])('keeps %j unchanged', (text) => {
    expect(normalizeText(text)).toBe(text);
  });
});
