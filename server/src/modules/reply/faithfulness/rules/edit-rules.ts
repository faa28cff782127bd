import type { Candidate } from '../candidate.js';
import { countListItems, countNonBlankLines } from '../layout.js';
import type { Violation } from '../violation.js';

export function checkReplyShortened({ output, request }: Candidate): Violation | null {
  if (!output.reply || !output.shorterRequested || request.action !== 'revise') return null;
  return output.reply.length < request.previousReply.length ? null : { kind: 'not_shorter' };
}

export function checkLineBreaksKept({ output, sources }: Candidate): Violation | null {
  if (!output.reply || !sources.textToCorrect) return null;
  const hasFewerLines = countNonBlankLines(output.reply) < countNonBlankLines(sources.textToCorrect.text);
  return hasFewerLines ? { kind: 'line_breaks_lost' } : null;
}

export function checkListMarkersKept({ output, sources }: Candidate): Violation | null {
  if (!output.reply || !sources.textToCorrect) return null;
  const hasFewerItems = countListItems(output.reply) < countListItems(sources.textToCorrect.text);
  return hasFewerItems ? { kind: 'list_markers_lost' } : null;
}
