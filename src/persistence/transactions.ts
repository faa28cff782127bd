// Operations that combine domain rules with several statements. Callers run each in one transaction.
import { addMemorySample, createMemorySample, EMPTY_MEMORY } from '@/domain/memory';
import { createReply, isReplyEmpty, type Reply, type ReplyInput, type ReplyMode } from '@/domain/reply';
import { markReplyCopied } from '@/domain/reply-transitions';
import { getRetentionCutoff, type RetentionDays } from '@/domain/settings';

import type { SqlConnection } from './database';
import { getMemory, saveMemory } from './memory-repository';
import {
  deleteRepliesCopiedBefore,
  deleteReply,
  findReply,
  updateReply,
  upsertReply,
} from './reply-repository';
import { getSettings, saveMemoryEnabled, saveRetentionDays } from './settings-repository';

/** Creates the reply on its first input. Deletes it, and returns null, when the input leaves it empty. */
export async function saveReplyInput(
  connection: SqlConnection,
  { id, mode }: { id: string; mode: ReplyMode },
  input: ReplyInput,
  now: Date,
): Promise<Reply | null> {
  const storedReply = (await findReply(connection, id)) ?? createReply(id, mode, now);
  const reply = { ...storedReply, ...input, updatedAt: now.toISOString() };
  if (isReplyEmpty(reply)) {
    await deleteReply(connection, id);
    return null;
  }
  await upsertReply(connection, reply);
  return reply;
}

/** Marks the reply copied. Its first copy while memory is on also adds a memory sample. */
export async function recordCopy(connection: SqlConnection, id: string, now: Date): Promise<Reply | null> {
  const reply = await updateReply(connection, id, (storedReply) => markReplyCopied(storedReply, now), now);
  const { memoryEnabled } = await getSettings(connection);
  if (reply === null || reply.isMemorySampled || !memoryEnabled) return reply;

  await saveMemory(connection, addMemorySample(await getMemory(connection), createMemorySample(reply)));
  return updateReply(connection, id, (storedReply) => ({ ...storedReply, isMemorySampled: true }), now);
}

export async function deleteExpiredReplies(connection: SqlConnection, now: Date): Promise<void> {
  const { retentionDays } = await getSettings(connection);
  await deleteRepliesCopiedBefore(connection, getRetentionCutoff(retentionDays, now));
}

export async function changeRetention(
  connection: SqlConnection,
  days: RetentionDays,
  now: Date,
): Promise<void> {
  await saveRetentionDays(connection, days);
  await deleteExpiredReplies(connection, now);
}

export async function changeMemoryEnabled(connection: SqlConnection, isEnabled: boolean): Promise<void> {
  await saveMemoryEnabled(connection, isEnabled);
  if (!isEnabled) await saveMemory(connection, EMPTY_MEMORY);
}
