import { describe, expect, it } from 'vitest';
import { containsSpeech } from './speech-detection.js';

const VOCABULARY = ['Zofia', 'Qonto', 'Nguyen', 'OKR', 'Brno', 'Zofia Nguyen Brno', 'Node.js', '山田', '&'];

describe('containsSpeech', () => {
  it.each([
    '',
    '...',
    'Nguyen, OKR, Brno,',
    'nguyen okr brno',
    'OKR, Node.js、山田。',
    'Zofia. Zofia. Zofia.',
  ])('is false for %j', (transcript) => {
    expect(containsSpeech(transcript, VOCABULARY)).toBe(false);
  });

  it.each([
    'Zofia',
    'Zofia, Qonto',
    'Ask Zofia about Qonto',
    'Nguyen, OKR, Brno, please',
    'Zofia Nguyen Brno',
  ])('is true for %j', (transcript) => {
    expect(containsSpeech(transcript, VOCABULARY)).toBe(true);
  });
});
