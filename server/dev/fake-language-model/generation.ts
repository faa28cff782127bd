import type { ModelOutput } from '../../src/modules/reply/faithfulness/output.schemas.js';
import type { ReplyRequest } from '../../src/modules/reply/reply.schemas.js';
import { detectLanguage } from './language-detection.js';
import { findOutcomeTag, removeOutcomeTags } from './outcome-tags.js';
import { reviseReply, type Revision } from './revision.js';
import { correctText } from './text-correction.js';

const TIME_REQUEST_PATTERN = /\b(what|which) time\b/i;
const TIME_PATTERN = /\d|\b(noon|morning|afternoon|evening|tonight|now|any ?time|whenever|o['’]clock)\b/i;
const DAY_OR_TIME_REQUEST_PATTERN = /\bwhen (can|could|would|will|are|is|do|shall|should|works|suits)\b/i;
const DAY_PATTERN = /\b(\w+day|tomorrow|tmrw|week)\b/i;
const WEEKDAY_PATTERN = /\b(Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)day\b/;

const CANNED_REPLIES = [
  {
    gistPattern: /^not today,? friday is realistic\.?$/i,
    capturedTextPattern: /\bsend\b/i,
    output: { reply: 'Hi! I can’t send it today, but Friday is realistic.', tone: 'friendly' },
  },
  {
    gistPattern: /^hi can u send the file tmrw thx$/i,
    capturedTextPattern: /^$/,
    output: { reply: 'Hi, can you send the file tomorrow? Thanks.', tone: 'casual' },
  },
  {
    gistPattern: /^(ja|yes|ok)(,? (passt|fine))?\.?$/i,
    capturedTextPattern: /^Wären 1\.200 €/,
    output: { reply: 'Ja, 1.200 € passt für mich.', tone: 'neutral' },
  },
] as const;

export function generateOutput(request: ReplyRequest): ModelOutput {
  const defaults = { tone: 'neutral', shorterRequested: false, question: null, reply: null } as const;

  const question = findQuestion(request);
  if (question) return { ...defaults, language: 'en', question };

  const revision = writeReply(request);
  const answer = correctText(request.clarification?.answer ?? '');
  const addition = findOutcomeTag(request) === '#unfaithful' ? 'Sorry, I promise it by 4:45 pm.' : '';
  const reply = [revision.reply, answer, addition].filter(Boolean).join(' ');
  return { ...defaults, ...revision, language: detectLanguage(reply), reply };
}

function findQuestion(request: ReplyRequest): string | null {
  if (request.clarification || (request.action === 'write' && request.mode === 'draft')) return null;
  if (findOutcomeTag(request) !== '#question' && !isTimeMissing(request)) return null;

  const weekday = request.capturedText?.match(WEEKDAY_PATTERN)?.[0];
  return weekday ? `What time works for you on ${weekday}?` : 'What time works for you?';
}

function isTimeMissing({ action, capturedText, gist }: ReplyRequest): boolean {
  if (action !== 'write' || !capturedText || TIME_PATTERN.test(gist)) return false;
  if (TIME_REQUEST_PATTERN.test(capturedText)) return true;
  return DAY_OR_TIME_REQUEST_PATTERN.test(capturedText) && !DAY_PATTERN.test(gist);
}

function writeReply(request: ReplyRequest): Revision {
  if (request.action === 'polish') return { reply: correctText(request.previousReply) };
  if (request.action === 'revise') {
    return reviseReply(request.previousReply, removeOutcomeTags(request.instruction));
  }

  const gist = removeOutcomeTags(request.gist);
  const cannedReply = CANNED_REPLIES.find(
    ({ gistPattern, capturedTextPattern }) =>
      gistPattern.test(gist) && capturedTextPattern.test(request.capturedText ?? ''),
  );
  return cannedReply?.output ?? { reply: correctText(gist) };
}
