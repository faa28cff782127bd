import { isBlank, isValidLength, MAX_MESSAGE_LENGTH, normalizeText } from './text';

export const POLISH_INSTRUCTION = 'polish';

export type ReplyMode = 'reply' | 'draft';
export type ReplyStatus = 'draft' | 'needsAnswer' | 'ready' | 'copied';
export type ReplyStep = 'capture' | 'gist' | 'reply';
export type CaptureSource = 'share' | 'paste' | 'screenshot';
export type Tone = 'casual' | 'friendly' | 'neutral' | 'formal';

/** The fields that a revision replaces and Undo restores. */
export interface ReplyVersion {
  replyText: string;
  language: string;
  languageName: string;
  tone: Tone;
}

export interface Revision {
  id: string;
  instruction: string;
  resultText: string;
  shorterRequested: boolean;
  previousVersion: ReplyVersion;
  createdAt: string;
}

export interface Reply extends ReplyVersion {
  id: string;
  mode: ReplyMode;
  status: ReplyStatus;
  capturedText: string | null;
  captureSource: CaptureSource | null;
  /** The content of the gist field. */
  gist: string;
  /** The gist of the latest successful Write. It differs from `gist` while the user is changing it. */
  writtenGist: string;
  /** The result of the latest Write, before any revision or edit. */
  firstReplyText: string;
  firstTone: Tone;
  pendingQuestion: string | null;
  /** The instruction that caused `pendingQuestion`, or null when a Write caused it. */
  pendingInstruction: string | null;
  /** The content of the answer field. */
  answerInput: string;
  /** The content of the instruction field. */
  instructionInput: string;
  /** Oldest first. */
  revisions: Revision[];
  isMemorySampled: boolean;
  copiedAt: string | null;
  createdAt: string;
  updatedAt: string;
}

export type ReplyInput = Partial<Pick<Reply, 'capturedText' | 'captureSource' | 'gist'>>;

/** A row of the Home list. Its text fields hold only the start of the stored text. */
export type ReplySummary = Pick<
  Reply,
  'id' | 'mode' | 'status' | 'capturedText' | 'gist' | 'replyText' | 'pendingQuestion' | 'createdAt'
>;

export function createReply(id: string, mode: ReplyMode, now: Date): Reply {
  return {
    id,
    mode,
    status: 'draft',
    capturedText: null,
    captureSource: mode === 'reply' ? 'paste' : null,
    gist: '',
    writtenGist: '',
    replyText: '',
    language: 'und',
    languageName: '',
    tone: 'neutral',
    firstReplyText: '',
    firstTone: 'neutral',
    pendingQuestion: null,
    pendingInstruction: null,
    answerInput: '',
    instructionInput: '',
    revisions: [],
    isMemorySampled: false,
    copiedAt: null,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  };
}

export function isReplyEmpty(reply: Reply): boolean {
  return reply.status === 'draft' && isBlank(reply.capturedText ?? '') && isBlank(reply.gist);
}

export function hasWrittenText(reply: Reply): boolean {
  return reply.firstReplyText !== '';
}

export function hasInvalidMessage({ capturedText }: Reply): boolean {
  return capturedText !== null && !isValidLength(capturedText, MAX_MESSAGE_LENGTH);
}

/** An unchanged gist cannot be written again, because that would produce an alternative reply. */
export function canWriteGist(gist: string, storedReply: Reply | null): boolean {
  if (!isValidLength(gist, MAX_MESSAGE_LENGTH)) return false;
  return (
    storedReply === null ||
    (!hasInvalidMessage(storedReply) && normalizeText(gist) !== storedReply.writtenGist)
  );
}

export function getReplyStep(reply: ReplySummary): ReplyStep {
  if (reply.status !== 'draft') return 'reply';
  return reply.mode === 'reply' && isBlank(reply.gist) ? 'capture' : 'gist';
}

/** Returns the latest revision that changed the text, unless the user has edited its result. */
export function findUndoableRevision(reply: Reply): Revision | null {
  const revision = reply.revisions.findLast(
    ({ resultText, previousVersion }) => resultText !== previousVersion.replyText,
  );
  return revision?.resultText === reply.replyText ? revision : null;
}
