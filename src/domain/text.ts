export const MAX_MESSAGE_LENGTH = 8000;
export const MAX_REPLY_LENGTH = 12_000;
/** Applies to a revision instruction and to the answer to a question. */
export const MAX_INSTRUCTION_LENGTH = 500;

const CARRIAGE_RETURN_PATTERN = /\r\n?/g;
const BYTE_ORDER_MARK_OR_NUL_PATTERN = /[\uFEFF\0]/g;
const NON_BREAKING_SPACE_PATTERN = /[\u00A0\u2007\u202F]/g;
const WHITESPACE_PATTERN = /\s+/g;
const TRAILING_HIGH_SURROGATE_PATTERN = /[\uD800-\uDBFF]$/;
const TRAILING_NON_SPACE_PATTERN = /\S$/;
const LEADING_WORD_PATTERN = /^[^\s.,;:!?)]/;

interface ImportedText {
  text: string;
  isTruncated: boolean;
}

export interface TextSelection {
  start: number;
  end: number;
}

export function normalizeText(text: string): string {
  return text
    .replace(CARRIAGE_RETURN_PATTERN, '\n')
    .replace(BYTE_ORDER_MARK_OR_NUL_PATTERN, '')
    .replace(NON_BREAKING_SPACE_PATTERN, ' ')
    .normalize('NFC')
    .trim();
}

export function collapseWhitespace(text: string): string {
  return normalizeText(text).replace(WHITESPACE_PATTERN, ' ');
}

/** Counts UTF-16 code units after normalization, as the server does. */
export function countCharacters(text: string): number {
  return normalizeText(text).length;
}

export function isBlank(text: string): boolean {
  return countCharacters(text) === 0;
}

export function isValidLength(text: string, maxLength: number): boolean {
  const characterCount = countCharacters(text);
  return characterCount > 0 && characterCount <= maxLength;
}

/** Appends pasted, shared or recognized text. Only `importedText` is truncated, never `currentText`. */
export function appendImportedText(currentText: string, importedText: string): ImportedText {
  const prefix = isBlank(currentText) ? '' : `${currentText.trimEnd()}\n\n`;
  const addition = normalizeText(importedText);
  const availableLength = Math.max(0, MAX_MESSAGE_LENGTH - prefix.length);
  const keptAddition = addition.slice(0, availableLength).replace(TRAILING_HIGH_SURROGATE_PATTERN, '');

  return {
    text: keptAddition === '' ? currentText : prefix + keptAddition,
    isTruncated: keptAddition.length < addition.length,
  };
}

/** Replaces `selection` with `insertion`, separated from adjacent words by a space. */
export function insertAtSelection(
  text: string,
  selection: TextSelection,
  insertion: string,
): { text: string; cursorIndex: number } {
  const before = text.slice(0, selection.start);
  const after = text.slice(selection.end);
  const prefix = before + (TRAILING_NON_SPACE_PATTERN.test(before) ? ' ' : '') + insertion;
  const suffix = (LEADING_WORD_PATTERN.test(after) ? ' ' : '') + after;

  return { text: prefix + suffix, cursorIndex: prefix.length };
}
