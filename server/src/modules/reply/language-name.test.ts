import { describe, expect, it } from 'vitest';
import { getLanguageName } from './language-name.js';

describe('getLanguageName', () => {
  it.each([
    ['de', 'German'],
    ['en-US', 'English'],
    ['zh-Hant-TW', 'Chinese'],
    ['und', 'Unknown language'],
    ['qqq', 'Unknown language'],
  ])('names %s as %s', (languageTag, expectedName) => {
    expect(getLanguageName(languageTag)).toBe(expectedName);
  });
});
