import type { Candidate } from '../candidate.js';
import { VERSION_LABELS } from '../keywords/index.js';
import { foldText } from '../tokens.js';
import type { Violation, ViolationKind } from '../violation.js';

// "[Your Name]", "{date}" or "<First name>", but not "<ana@example.com>" or "< 5 and >".
const PLACEHOLDER_PATTERN = /[[［][^[\]［］\n]{1,80}[\]］]|\{[^{}\n]{1,80}\}|<\p{L}[\p{L}\p{M} _'-]{0,80}>/gu;
// "Option 1:", "Formal version:" or "Version B (short):" at the start of a line.
const VERSION_LABEL_PATTERN = new RegExp(
  String.raw`^(?:\p{L}+ )?(?:${VERSION_LABELS.join('|')})(?: [\p{L}\d]+)?(?=(?: \([^()\n]+\))? ?:)`,
  'gimu',
);
const WRAPPING_QUOTES_PATTERN = /^["“„«»「][^"“”„«»「」]+["”“«»」]$/g;
// "*word*", "**two words**" or "_word_", but not "2*3*4" or "snake_case_name".
const MARKDOWN_EMPHASIS_PATTERN = /\*\*[^*\n]+\*\*|(?<!\S)([*_]{1,2})(?!\s)[^*_\n]+(?<!\s)\1(?![\p{L}\d])/gu;
const ESCAPED_LINE_BREAK_PATTERN = /<br ?\/?>|\\n/gi;
const REASONING_TAG_PATTERN = /<\/?(?:think|thinking|thought|reasoning)>/gi;

export function checkPlaceholders(candidate: Candidate): Violation | null {
  return checkPattern(candidate, PLACEHOLDER_PATTERN, 'placeholder');
}

export function checkVersionLabels(candidate: Candidate): Violation | null {
  const [, secondLabel] = findAddedMatches(candidate, VERSION_LABEL_PATTERN);
  return secondLabel ? { kind: 'multiple_versions', excerpt: secondLabel } : null;
}

export function checkWrappingQuotes(candidate: Candidate): Violation | null {
  return checkPattern(candidate, WRAPPING_QUOTES_PATTERN, 'wrapping_quotes');
}

export function checkMarkdownEmphasis(candidate: Candidate): Violation | null {
  return checkPattern(candidate, MARKDOWN_EMPHASIS_PATTERN, 'markdown_emphasis');
}

export function checkEscapedLineBreaks(candidate: Candidate): Violation | null {
  return checkPattern(candidate, ESCAPED_LINE_BREAK_PATTERN, 'escaped_line_break');
}

export function checkReasoningTags(candidate: Candidate): Violation | null {
  return checkPattern(candidate, REASONING_TAG_PATTERN, 'reasoning_tag');
}

function checkPattern(candidate: Candidate, pattern: RegExp, kind: ViolationKind): Violation | null {
  const [excerpt] = findAddedMatches(candidate, pattern);
  return excerpt ? { kind, excerpt } : null;
}

/** Returns the matches of `pattern` in the reply that no source accounts for. */
function findAddedMatches({ output, sources }: Candidate, pattern: RegExp): string[] {
  const replyMatches = output.reply?.match(pattern);
  if (!replyMatches) return [];

  // A reply may correct or translate the user's own matches: "[urgnet]" becomes "[urgent]".
  const userMatches = sources.userTexts.flatMap(({ text }) => text.match(pattern) ?? []);
  if (replyMatches.length <= userMatches.length) return [];

  // Tokens omit the punctuation that these patterns are about, so this is a substring comparison.
  return [...new Set(replyMatches)].filter(
    (match) => !sources.allTexts.some(({ foldedText }) => foldedText.includes(foldText(match))),
  );
}
