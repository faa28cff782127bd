const MIN_ECHO_TERM_COUNT = 3;
const WORD_PATTERN = /[\p{Letter}\p{Mark}\p{Number}]+/gu;

/** Given silence, a transcription model may return only punctuation, or repeat the vocabulary it was sent. */
export function containsSpeech(transcript: string, vocabulary: string[]): boolean {
  const words = splitWords(transcript);
  return words.length > 0 && !isVocabularyEcho(words, vocabulary);
}

function isVocabularyEcho(words: string[], vocabulary: string[]): boolean {
  // Longest first, so that "Anna Maria Nowak" counts as one term even when "Anna" is a term too.
  const terms = vocabulary
    .map(splitWords)
    .filter((term) => term.length > 0)
    .sort((first, second) => second.length - first.length);

  let termCount = 0;
  let wordIndex = 0;
  while (wordIndex < words.length) {
    const matchedTerm = terms.find((term) =>
      term.every((word, offset) => word === words[wordIndex + offset]),
    );
    if (!matchedTerm) return false;
    termCount += 1;
    wordIndex += matchedTerm.length;
  }
  return termCount >= MIN_ECHO_TERM_COUNT;
}

function splitWords(text: string): string[] {
  return text.toLowerCase().match(WORD_PATTERN) ?? [];
}
