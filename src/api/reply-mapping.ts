import type { Memory } from '@/domain/memory';
import type { Reply } from '@/domain/reply';
import type { ModelOutput, ReplyCommand } from '@/domain/reply-command';
import { normalizeText } from '@/domain/text';

import type { ReplyRequest, ReplyResponse } from './types';

interface Preferences {
  languageHint: string;
  /** Null while memory is off. */
  memory: Memory | null;
}

export function buildReplyRequest(
  reply: Reply,
  command: ReplyCommand,
  preferences: Preferences,
): ReplyRequest {
  const commonFields = {
    mode: reply.mode,
    capturedText: reply.capturedText === null ? null : normalizeText(reply.capturedText),
    languageHint: preferences.languageHint,
  };
  if (command.action !== 'write') {
    const previousReply = normalizeText(reply.replyText);
    return { ...commonFields, ...command, gist: reply.writtenGist, previousReply };
  }
  if (reply.mode === 'draft' || preferences.memory === null) return { ...commonFields, ...command };

  const { avgLengthChange, shorterRequestRate, formalityShift } = preferences.memory;
  return { ...commonFields, ...command, memory: { avgLengthChange, shorterRequestRate, formalityShift } };
}

export function convertReplyResponse(response: ReplyResponse): ModelOutput {
  if ('question' in response) return { question: response.question };

  const { reply, language, languageName, tone, shorterRequested } = response;
  return { version: { replyText: reply, language, languageName, tone }, shorterRequested };
}
