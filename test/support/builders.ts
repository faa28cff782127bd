import { createReply } from '@/domain/reply';
import { applyModelOutput } from '@/domain/reply-transitions';

export const NOW = new Date('2027-01-10T12:00:00.000Z');

function buildOutput(replyText, { tone = 'friendly', shorterRequested = false } = {}) {
  return { version: { replyText, language: 'en', languageName: 'English', tone }, shorterRequested };
}

export function buildWrittenReply(replyText, fields = {}) {
  const reply = applyModelOutput(
    createReply('reply-1', 'reply', NOW),
    { action: 'write', gist: 'gist' },
    buildOutput(replyText),
  );
  return { ...reply, ...fields };
}

export function addRevision(reply, resultText, outputFields = {}) {
  const metadata = { id: `${reply.id}-revision-${reply.revisions.length}`, createdAt: NOW.toISOString() };
  return applyModelOutput(
    reply,
    { action: 'revise', instruction: 'shorter' },
    buildOutput(resultText, outputFields),
    metadata,
  );
}
