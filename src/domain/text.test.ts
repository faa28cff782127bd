import { appendImportedText, countCharacters, insertAtSelection, normalizeText } from './text';

describe('normalizeText', () => {
  it.each([
    ['CRLF', 'a\r\nb', 'a\nb'],
    ['a byte-order mark', 'a\uFEFFb', 'ab'],
    ['a non-breaking space', '3\u00A0pm', '3 pm'],
    ['a decomposed accent', 'cafe\u0301', 'caf\u00E9'],
  ])('normalizes %s', (_, input, expected) => {
    expect(normalizeText(input)).toBe(expected);
  });
});

describe('countCharacters', () => {
  it('counts CRLF as one character', () => {
    expect(countCharacters('a\r\nb')).toBe(3);
  });
});

describe('appendImportedText', () => {
  it('keeps exactly 8,000 characters', () => {
    expect(appendImportedText('', 'a'.repeat(8000)).isTruncated).toBe(false);
  });

  it('does not split a surrogate pair', () => {
    expect(appendImportedText('', `${'a'.repeat(7999)}😀`)).toEqual({
      text: 'a'.repeat(7999),
      isTruncated: true,
    });
  });

  it('does not truncate the current text', () => {
    const currentText = 'a'.repeat(8500);

    expect(appendImportedText(currentText, 'b')).toEqual({ text: currentText, isTruncated: true });
  });
});

describe('insertAtSelection', () => {
  it.each([
    ['into empty text', '', 0, 0, 'new'],
    ['after a word', 'one', 3, 3, 'one new'],
    ['before a word', 'one', 0, 0, 'new one'],
    ['before punctuation', 'one.', 3, 3, 'one new.'],
    ['over a selection', 'one two three', 4, 7, 'one new three'],
  ])('inserts %s', (_, text, start, end, expected) => {
    expect(insertAtSelection(text, { start, end }, 'new').text).toBe(expected);
  });

  it('moves the cursor to the end of the insertion', () => {
    expect(insertAtSelection('one two', { start: 3, end: 3 }, 'new').cursorIndex).toBe('one new'.length);
  });
});
