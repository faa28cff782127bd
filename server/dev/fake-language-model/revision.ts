import type { Tone } from '../../src/modules/reply/reply.schemas.js';
import { capitalizeSentences, correctText, WORD_PATTERN } from './text-correction.js';

const SHORTER_PATTERN = /short|brief|concise/i;
const WARMER_PATTERN = /warm|friendl|casual|informal|less formal/i;
const FORMAL_PATTERN = /formal|professional/i;
const ADDITION_PATTERN = /^(add|mention|say)( that)? /i;
const GREETING_PATTERN = /^(hi|hey|hello)( there)?[,.!] /i;
const CLOSING_PATTERN = /(?<=[.!?]) (thanks|thank you)[.!]$/i;
const FILLER_PATTERN = /(?<=^| )(just|actually|basically|please) /gi;
const FINAL_PERIOD_PATTERN = /(?<=\p{Letter})\.$/u;

const CANNED_SHORTER_REPLIES = new Map([
  ['I can’t send it today, but Friday is realistic.', 'Not today, but Friday is realistic.'],
]);

const FORMAL_WORDS = new Map(
  Object.entries({
    'can’t': 'cannot',
    'don’t': 'do not',
    'i’ll': 'I will',
    'i’m': 'I am',
    'isn’t': 'is not',
    'won’t': 'will not',
    thanks: 'thank you',
    yeah: 'yes',
  }),
);

export interface Revision {
  reply: string;
  tone?: Tone;
  shorterRequested?: boolean;
}

/** Understands shorter, warmer, more formal and "add ...". Any other `instruction` changes nothing. */
export function reviseReply(previousReply: string, instruction: string): Revision {
  if (ADDITION_PATTERN.test(instruction)) {
    return { reply: `${previousReply} ${correctText(instruction.replace(ADDITION_PATTERN, ''))}` };
  }
  if (SHORTER_PATTERN.test(instruction)) return { reply: shortenText(previousReply), shorterRequested: true };
  if (WARMER_PATTERN.test(instruction)) {
    return { reply: `Hi there! ${removeCourtesies(previousReply)} Thanks!`, tone: 'friendly' };
  }
  if (FORMAL_PATTERN.test(instruction)) return { reply: formalizeText(previousReply), tone: 'formal' };
  return { reply: previousReply };
}

function removeCourtesies(text: string): string {
  return capitalizeSentences(text.replace(GREETING_PATTERN, '').replace(CLOSING_PATTERN, ''));
}

function shortenText(text: string): string {
  const body = removeCourtesies(text.replace(FILLER_PATTERN, ''));
  const shortenedText = CANNED_SHORTER_REPLIES.get(body) ?? body;
  return shortenedText === text ? text.replace(FINAL_PERIOD_PATTERN, '') : shortenedText;
}

function formalizeText(text: string): string {
  const body = text
    .replace(GREETING_PATTERN, '')
    .replace(WORD_PATTERN, (word) => FORMAL_WORDS.get(word.toLowerCase().replace("'", '’')) ?? word);
  return capitalizeSentences(`Hello. ${body}`);
}
