const LINE_BREAK_PATTERN = /\r\n?|[\u2028\u2029]/g;
const BYTE_ORDER_MARK_PATTERN = /\uFEFF/g;
const NON_BREAKING_SPACE_PATTERN = /[\u00A0\u2007\u202F]/g;

/** Maps the encodings that clipboards and keyboards produce for the same text to one form. */
export function normalizeText(text: string): string {
  return text
    .toWellFormed()
    .replace(BYTE_ORDER_MARK_PATTERN, '')
    .replace(LINE_BREAK_PATTERN, '\n')
    .replace(NON_BREAKING_SPACE_PATTERN, ' ')
    .normalize('NFC')
    .trim();
}
