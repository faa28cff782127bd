import type { Reply, ReplyVersion } from './reply';

export interface Clarification {
  question: string;
  /** Null when the user skips the question. */
  answer: string | null;
}

/** An action that needs the model. */
export type ReplyCommand =
  | { action: 'write'; gist: string; clarification?: Clarification }
  | { action: 'revise'; instruction: string; clarification?: Clarification }
  | { action: 'polish' };

export type ModelOutput = { question: string } | { version: ReplyVersion; shorterRequested: boolean };

/** Repeats the command that caused the reply's pending question. */
export function createAnswerCommand(reply: Reply, clarification: Clarification): ReplyCommand {
  return reply.pendingInstruction === null
    ? { action: 'write', gist: reply.writtenGist, clarification }
    : { action: 'revise', instruction: reply.pendingInstruction, clarification };
}

/** True for a Write that starts from the gist, and false for one that answers a question. */
export function isInitialWrite(command: ReplyCommand): boolean {
  return command.action === 'write' && command.clarification === undefined;
}
