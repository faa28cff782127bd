import type { ReplyRequest } from '../reply.schemas.js';
import { tokenizeText, type SearchableText, type TokenizedText } from './tokens.js';

/** The texts that a reply is compared with, tokenized once per request. */
export interface Sources {
  /** What the user asserts. Separate fields stay separate, so that no quote can span two of them. */
  userTexts: SearchableText[];
  /** `userTexts` and the captured message. */
  allTexts: SearchableText[];
  /** The text that a draft-mode Write or a Polish corrects; `null` for any other request. */
  textToCorrect: TokenizedText | null;
}

export function createSources(request: ReplyRequest): Sources {
  // previousReply supersedes gist: an earlier revision or edit may have replaced what gist said.
  const mainText = tokenizeText(request.action === 'write' ? request.gist : request.previousReply);
  const instruction = tokenizeText(request.action === 'revise' ? request.instruction : '');
  const answer = tokenizeText(request.clarification?.answer ?? '');
  const userTexts = [mainText, instruction, answer].map(omitTokens);

  return {
    userTexts,
    allTexts: [...userTexts, omitTokens(tokenizeText(request.capturedText ?? ''))],
    textToCorrect: isCorrection(request) ? mainText : null,
  };
}

export function isCorrection({ action, mode }: ReplyRequest): boolean {
  return action === 'polish' || (action === 'write' && mode === 'draft');
}

// Sources stay in memory for as long as the request waits for the model.
function omitTokens({ tokens, ...searchableText }: TokenizedText): SearchableText {
  return searchableText;
}
