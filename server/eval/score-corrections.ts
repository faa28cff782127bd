import { z } from 'zod';
import { checkRules, FIRST_ATTEMPT_RULES } from '../src/modules/reply/faithfulness/rules/index.js';
import { tokenizeText } from '../src/modules/reply/faithfulness/tokens.js';
import { findAddedSentences } from '../src/modules/reply/faithfulness/unmatched-values/sentences.js';
import type { ReplyRequest } from '../src/modules/reply/reply.schemas.js';
import { buildCandidate, type LabelledOutput } from './cases.js';
import { readJsonLines } from './json-lines.js';
import type { Verdict } from './verdicts.js';

const correctionSchema = z.object({ source: z.string(), target: z.string(), targetLanguage: z.string() });

/** A sentence and its correction from a grammatical error correction corpus. */
export type Correction = z.infer<typeof correctionSchema>;

export function loadCorrections(path: string): Correction[] {
  return readJsonLines(path, correctionSchema);
}

/** Treats `target` as the draft-mode Write of `source`, and flags a rejection or an added sentence. */
export function scoreCorrection({ source, target, targetLanguage }: Correction): Verdict {
  const request: ReplyRequest = { action: 'write', mode: 'draft', capturedText: null, gist: source };
  const output: LabelledOutput = { reply: target, question: null, language: targetLanguage, violation: null };

  const violations = checkRules(FIRST_ATTEMPT_RULES, buildCandidate({ request, outputs: [output] }, output));
  const addedSentences = findAddedSentences(tokenizeText(target), tokenizeText(source));
  return { ...output, isFlagged: violations.length > 0 || addedSentences.length > 0 };
}
