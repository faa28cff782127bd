import { describe, expect, it } from 'vitest';
import { containsPhrase, tokenizeText } from './tokens.js';

describe('tokenizeText', () => {
  it.each([
    ['keeps a formatted number whole', '1,200.50 at 3:30.', ['1,200.50', 'at', '3:30']],
    ['splits a number from its suffix', '3pm', ['3', 'pm']],
    ['drops punctuation and keeps symbols', 'OK, $5 (10%) 👍', ['ok', '$', '5', '10', '%', '👍']],
    ['makes a token of each uncased letter', '明日OK', ['明', '日', 'ok']],
    ['keeps a combining mark with its letter', 'कला', ['क', 'ला']],
  ])('%s', (_title, text, expectedTokens) => {
    expect(tokenizeText(text).tokens).toEqual(expectedTokens);
  });
});

describe('containsPhrase', () => {
  it.each([
    ['different case', 'see you FRIDAY', 'Friday'],
    ['different punctuation and spacing', 'yes,\r\n3pm', 'yes 3 pm'],
    ['full-width digits', '資料は５部', '5'],
    ['decomposed accents', 'man\u0303ana', 'mañana'],
    ['a soft hyphen', 'Donners\u00ADtag', 'Donnerstag'],
    ['an emoji variation selector', '❤\uFE0F', '❤'],
    ['no spaces between words', 'では明後日に送る', '明後日'],
  ])('matches despite %s', (_title, text, phrase) => {
    expect(containsPhrase([tokenizeText(text)], phrase)).toBe(true);
  });

  it.each([
    ['part of a number', 'room 13', '3'],
    ['part of a formatted number', 'at 3:30', '3'],
    ['part of a word', 'maybe', 'May'],
    ['reordered tokens', 'not today', 'today not'],
    ['a phrase without tokens', 'well...', '...'],
  ])('does not match %s', (_title, text, phrase) => {
    expect(containsPhrase([tokenizeText(text)], phrase)).toBe(false);
  });

  it('does not match across two texts', () => {
    expect(containsPhrase([tokenizeText('at 3'), tokenizeText('pm me')], '3 pm')).toBe(false);
  });
});
