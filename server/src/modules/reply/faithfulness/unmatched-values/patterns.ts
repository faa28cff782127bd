import { removeListMarkers } from '../layout.js';
import { NUMBER_PATTERN, type TokenizedText } from '../tokens.js';

// Only after a number: "am" is also an English verb and a German preposition.
const MERIDIEM_SUFFIX_PATTERN = / ?[ap](?:m|\.m\.?)(?!\p{L})/u;
const NUMBER_WITH_MERIDIEM_PATTERN = new RegExp(
  `${NUMBER_PATTERN.source}(?:${MERIDIEM_SUFFIX_PATTERN.source})?`,
  'gu',
);
const UNIT_SIGN_PATTERN = /[\p{Currency_Symbol}%٪]/gu;
const MENTION_PATTERN = /(?<!\S)@[\p{L}\d][\p{L}\p{M}\d_-]*/gu;
const BLANK_PATTERN = /\bX{2,}\b|[〇○◯]{2,}/gu;
const PREAMBLE_PATTERN = /^(?=.*\p{L}).+[:：](?=[ \t]*\r?\n)/gu;

/** Returns the numbers of `reply`, each with its "am" or "pm". */
export function findNumbers(reply: TokenizedText): string[] {
  return removeListMarkers(reply.foldedText).match(NUMBER_WITH_MERIDIEM_PATTERN) ?? [];
}

/** Returns the currency and percent signs of `reply`. */
export function findUnitSigns(reply: TokenizedText): string[] {
  return reply.foldedText.match(UNIT_SIGN_PATTERN) ?? [];
}

/** Returns each "@name" of `reply`. In a work chat, a mention notifies that person or channel. */
export function findMentions(reply: TokenizedText): string[] {
  return reply.text.match(MENTION_PATTERN) ?? [];
}

/** Returns each "XXX" or "〇〇" of `reply`. No rule rejects them, because they can also be numerals. */
export function findBlanks(reply: TokenizedText): string[] {
  return reply.text.match(BLANK_PATTERN) ?? [];
}

/** Returns the opening line of `reply` if it ends in a colon, as "Here is your reply:" does. */
export function findPreambles(reply: TokenizedText): string[] {
  return reply.text.match(PREAMBLE_PATTERN) ?? [];
}
