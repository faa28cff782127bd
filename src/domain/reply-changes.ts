import { diffArrays } from 'diff';

import { POLISH_INSTRUCTION, type Reply } from './reply';
import { normalizeText } from './text';

// Chinese and Japanese have no spaces, so each of their characters is a word. Trailing whitespace is part of
// the match, so the matches concatenate to the original text.
const WORD_PATTERN = /(?:[\u3001-\u9FFF\uFF00-\uFFEF]|[^\s\u3001-\u9FFF\uFF00-\uFFEF]+)\s*/g;

// The diff takes time quadratic in the edit count. Past this count, no word is marked.
const MAX_EDIT_COUNT = 600;

interface TextSegment {
  text: string;
  isChanged: boolean;
}

interface ModelSource {
  text: string;
  /** True for a draft-mode Write and for Polish, whose changed words are marked. */
  isCorrection: boolean;
}

/** Splits `resultText`, which must not start with whitespace, into changed and unchanged segments. */
export function markChangedWords(sourceText: string, resultText: string): TextSegment[] {
  const sourceWords = splitWords(sourceText);
  const resultWords = splitWords(resultText);
  const changes = diffArrays(
    sourceWords.map((word) => word.trimEnd()),
    resultWords.map((word) => word.trimEnd()),
    { maxEditLength: MAX_EDIT_COUNT },
  );
  if (changes === undefined) return [{ text: resultText, isChanged: false }];

  const segments: TextSegment[] = [];
  let wordIndex = 0;
  for (const change of changes.filter(({ removed }) => !removed)) {
    const text = resultWords.slice(wordIndex, wordIndex + change.count).join('');
    const changedText = change.added ? text.trimEnd() : '';
    segments.push({ text: changedText, isChanged: true });
    segments.push({ text: text.slice(changedText.length), isChanged: false });
    wordIndex += change.count;
  }
  return segments.filter(({ text }) => text !== '');
}

/** Returns the text that the model turned into the current reply, or null once the user has edited it. */
export function findModelSource(reply: Reply): ModelSource | null {
  const revision = reply.revisions.at(-1);
  if (revision === undefined) {
    const isUneditedDraft = reply.mode === 'draft' && reply.replyText === reply.firstReplyText;
    return isUneditedDraft ? { text: reply.writtenGist, isCorrection: true } : null;
  }
  if (revision.resultText !== reply.replyText) return null;

  return {
    text: normalizeText(revision.previousVersion.replyText),
    isCorrection: revision.instruction === POLISH_INSTRUCTION,
  };
}

function splitWords(text: string): string[] {
  return text.match(WORD_PATTERN) ?? [];
}
