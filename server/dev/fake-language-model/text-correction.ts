import { detectLanguage } from './language-detection.js';

// Bounded by whitespace, so that no part of a link or an email address matches.
export const WORD_PATTERN = /(?<=^|\s)[\p{Letter}'’]+(?=[,.!?;:]*(?:\s|$))/gu;
const SENTENCE_START_PATTERN = /(?<=^|[.!?] )[\p{Lowercase_Letter}'’]+(?=[,.!?;:]*(?: |$))/gu;
const LOWER_CASE_WEEKDAY_PATTERN = /^(mon|tues|wednes|thurs|fri|satur|sun)day$/;
const GREETING_PATTERN = /^(hi|hey|hello|yes|OK|sure) (?=(can|could|I|we|the|that|it|please|\w+day)\b)/i;
const CLOSING_THANKS_PATTERN = /(?<=\S+ \S+)(?<!\b(?:no|many|say)),? thanks[.!]?$/i;
const QUESTION_PATTERN =
  /^(\w+, )?((can|could|would|will|do|did|are) (you|we|I)|what|when|where|who|why|how)\b[^.!?]*$/i;
const UNPUNCTUATED_END_PATTERN = /(^| )[\p{Script=Latin}\p{Number}'’:-]*[\p{Script=Latin}\p{Number}]$/u;
const LIST_ITEM_OR_SHORT_LINE_PATTERN = /^\s*([-*•]|\d+[.)]) |^\S+( \S+)?$/;

export const ENGLISH_CORRECTIONS = new Map(
  Object.entries({
    asap: 'as soon as possible',
    attatched: 'attached',
    btw: 'by the way',
    cant: 'can’t',
    didnt: 'didn’t',
    doesnt: 'doesn’t',
    dont: 'don’t',
    i: 'I',
    im: 'I’m',
    isnt: 'isn’t',
    ive: 'I’ve',
    ok: 'OK',
    pls: 'please',
    plz: 'please',
    probly: 'probably',
    r: 'are',
    teh: 'the',
    thats: 'that’s',
    thx: 'thanks',
    tmrw: 'tomorrow',
    u: 'you',
    ur: 'your',
    whats: 'what’s',
    wont: 'won’t',
  }),
);

/** Fixes capitals, chat abbreviations and final punctuation, and keeps line breaks. */
export function correctText(text: string): string {
  const spelledText = detectLanguage(text) === 'en' ? text.replace(WORD_PATTERN, correctEnglishWord) : text;
  if (!spelledText.includes('\n')) return capitalizeSentences(punctuateLine(spelledText));

  // In a multi-line text, a short line is a greeting or a signature.
  return spelledText
    .split('\n')
    .map((line) => (LIST_ITEM_OR_SHORT_LINE_PATTERN.test(line) ? line : punctuateLine(line)))
    .map(capitalizeSentences)
    .join('\n');
}

export function capitalizeSentences(text: string): string {
  return text.replace(SENTENCE_START_PATTERN, capitalizeWord);
}

function correctEnglishWord(word: string): string {
  if (LOWER_CASE_WEEKDAY_PATTERN.test(word)) return capitalizeWord(word);
  return ENGLISH_CORRECTIONS.get(word.toLowerCase()) ?? word;
}

function capitalizeWord(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

function punctuateLine(line: string): string {
  const body = line.replace(CLOSING_THANKS_PATTERN, '').replace(GREETING_PATTERN, '$1, ');
  const finalMark = QUESTION_PATTERN.test(body) ? '?' : '.';
  const sentence = UNPUNCTUATED_END_PATTERN.test(body) ? body + finalMark : body;
  return CLOSING_THANKS_PATTERN.test(line) ? `${sentence} Thanks${line.endsWith('!') ? '!' : '.'}` : sentence;
}
