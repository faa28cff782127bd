import type { Reply, ReplySummary } from '@/domain/reply';

import { getSingleRow, type SqlConnection } from './database';
import { listRevisions, replaceRevisions } from './revision-repository';

export const REPLY_PAGE_SIZE = 30;

const PREVIEW_LENGTH = 160;

const COLUMNS = [
  'id',
  'mode',
  'status',
  'createdAt',
  'updatedAt',
  'copiedAt',
  'isMemorySampled',
  'captureSource',
  'capturedText',
  'gist',
  'writtenGist',
  'replyText',
  'language',
  'languageName',
  'tone',
  'firstReplyText',
  'firstTone',
  'pendingQuestion',
  'pendingInstruction',
  'answerInput',
  'instructionInput',
] as const;

// INSERT OR REPLACE would delete the row first and cascade to its revisions.
const UPSERT_SQL = `
  INSERT INTO replies (${COLUMNS.join(', ')}) VALUES (${COLUMNS.map(() => '?').join(', ')})
  ON CONFLICT (id) DO UPDATE SET ${COLUMNS.map((column) => `${column} = excluded.${column}`).join(', ')}`;

type ReplyRow = Omit<Reply, 'revisions' | 'isMemorySampled'> & { isMemorySampled: number };

export type ReplyTransition = (reply: Reply) => Reply;

export async function findReply(connection: SqlConnection, id: string): Promise<Reply | null> {
  const [row] = await connection.getAllAsync<ReplyRow>('SELECT * FROM replies WHERE id = ?', [id]);
  if (row === undefined) return null;

  const revisions = await listRevisions(connection, id);
  return { ...row, isMemorySampled: row.isMemorySampled === 1, revisions };
}

/** Returns one page, newest first. */
export function listReplySummaries(connection: SqlConnection, pageIndex: number): Promise<ReplySummary[]> {
  return connection.getAllAsync<ReplySummary>(
    `SELECT id, mode, status, createdAt, pendingQuestion,
            substr(capturedText, 1, ${PREVIEW_LENGTH}) AS capturedText,
            substr(gist, 1, ${PREVIEW_LENGTH}) AS gist,
            substr(replyText, 1, ${PREVIEW_LENGTH}) AS replyText
     FROM replies ORDER BY createdAt DESC, rowid DESC LIMIT ? OFFSET ?`,
    [REPLY_PAGE_SIZE, pageIndex * REPLY_PAGE_SIZE],
  );
}

/** Writes the reply's own row, without its revisions. */
export async function upsertReply(connection: SqlConnection, reply: Reply): Promise<void> {
  const values = COLUMNS.map((column) => reply[column]);
  await connection.runAsync(UPSERT_SQL, values);
}

/** Applies `transition` to the stored reply. Returns null, and writes nothing, when the reply was deleted. */
export async function updateReply(
  connection: SqlConnection,
  id: string,
  transition: ReplyTransition,
  now: Date,
): Promise<Reply | null> {
  const storedReply = await findReply(connection, id);
  if (storedReply === null) return null;

  const reply = { ...transition(storedReply), updatedAt: now.toISOString() };
  await upsertReply(connection, reply);
  if (reply.revisions !== storedReply.revisions) await replaceRevisions(connection, id, reply.revisions);
  return reply;
}

export async function deleteReply(connection: SqlConnection, id: string): Promise<void> {
  await connection.runAsync('DELETE FROM replies WHERE id = ?', [id]);
}

export async function countRepliesCopiedBefore(connection: SqlConnection, cutoff: string): Promise<number> {
  const { replyCount } = await getSingleRow<{ replyCount: number }>(
    connection,
    "SELECT count(*) AS replyCount FROM replies WHERE status = 'copied' AND copiedAt < ?",
    [cutoff],
  );
  return replyCount;
}

export async function deleteRepliesCopiedBefore(connection: SqlConnection, cutoff: string): Promise<void> {
  await connection.runAsync("DELETE FROM replies WHERE status = 'copied' AND copiedAt < ?", [cutoff]);
}
