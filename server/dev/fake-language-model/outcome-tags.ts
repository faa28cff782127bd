import type { ReplyRequest } from '../../src/modules/reply/reply.schemas.js';

export const OUTCOME_TAGS = ['#question', '#unfaithful', '#invalid', '#timeout', '#401', '#402'] as const;

const OUTCOME_TAG_PATTERN = new RegExp(` ?(${OUTCOME_TAGS.join('|')})\\b`, 'gi');

type OutcomeTag = (typeof OUTCOME_TAGS)[number];

/** Reads the text typed for this action: a Write's gist or a revision's instruction. */
export function findOutcomeTag(request: ReplyRequest): OutcomeTag | undefined {
  if (request.action === 'polish') return undefined;

  const text = request.action === 'write' ? request.gist : request.instruction;
  const matchedText = text.match(OUTCOME_TAG_PATTERN)?.[0].trim().toLowerCase();
  return OUTCOME_TAGS.find((tag) => tag === matchedText);
}

export function removeOutcomeTags(text: string): string {
  return text.replace(OUTCOME_TAG_PATTERN, '').trim();
}
