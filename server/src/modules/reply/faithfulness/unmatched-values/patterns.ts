import { removeListMarkers } from '../layout.js';
import { NUMBER_PATTERN, tokenizeText, type TokenizedText } from '../tokens.js';

// Only after a number: "am" is also an English verb and a German preposition.
const MERIDIEM_SUFFIX_PATTERN = / ?[ap](?:m|\.m\.?)(?![\p{L}\p{M}])/u;
const NUMBER_WITH_MERIDIEM_PATTERN = new RegExp(
  `${NUMBER_PATTERN.source}(?:${MERIDIEM_SUFFIX_PATTERN.source})?`,
  'gu',
);
const UNIT_SIGN_PATTERN = /[\p{Currency_Symbol}%٪]/gu;
const MENTION_PATTERN = /(?<!\S)@\S*[\p{L}\p{Nd}]\p{M}*/gu;
const PREAMBLE_PATTERN = /^.+[:：](?=[ \t]*\r?\n)/gu;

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
  return reply.foldedText.match(MENTION_PATTERN) ?? [];
}

/** Returns the opening line of `reply` if it ends in a colon, as "Here is your reply:" does. */
export function findPreambles(reply: TokenizedText): string[] {
  // No text contains a line without tokens, so such a line would be unmatched even when the user wrote it.
  return (reply.text.match(PREAMBLE_PATTERN) ?? []).filter((line) => tokenizeText(line).tokens.length > 0);
}
