import type { Candidate } from '../candidate.js';
import { countNonBlankLines } from '../layout.js';
import { isCorrection } from '../sources.js';
import type { Violation } from '../violation.js';

const MAX_QUESTION_LENGTH = 160;
const QUESTION_MARK_PATTERN = /[?？؟]/g;

export function checkSingleOutput({ output }: Candidate): Violation | null {
  if (output.reply && output.question) return { kind: 'both_reply_and_question' };
  if (!output.reply && !output.question) return { kind: 'neither_reply_nor_question' };
  return null;
}

export function checkQuestionAllowed({ output, request }: Candidate): Violation | null {
  const isAllowed = !request.clarification && !isCorrection(request);
  return output.question && !isAllowed ? { kind: 'question_not_allowed' } : null;
}

export function checkQuestionLength({ output: { question } }: Candidate): Violation | null {
  if (!question) return null;
  const isTooLong = question.length > MAX_QUESTION_LENGTH || countNonBlankLines(question) > 1;
  return isTooLong ? { kind: 'question_too_long' } : null;
}

export function checkQuestionCount({ output }: Candidate): Violation | null {
  const questionMarkCount = output.question?.match(QUESTION_MARK_PATTERN)?.length ?? 0;
  return questionMarkCount > 1 ? { kind: 'multiple_questions' } : null;
}
