import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { Keyboard } from 'react-native';

import { buildReplyRequest, convertReplyResponse } from '@/api/reply-mapping';
import type { ReplyRequest } from '@/api/types';
import { useReplyRequests } from '@/contexts/reply-requests-context';
import { useUserResources } from '@/contexts/user-context';
import type { ReplyCommand } from '@/domain/reply-command';
import { applyModelOutput } from '@/domain/reply-transitions';
import type { SqlConnection } from '@/persistence/database';
import { getMemory } from '@/persistence/memory-repository';
import { findReply } from '@/persistence/reply-repository';
import { getSettings } from '@/persistence/settings-repository';
import { openPaywall } from '@/utils/navigation';

import { queryKeys } from './query-keys';
import { useAccount } from './use-account';
import { useReplyMutations } from './use-replies';

/** Returns false, and opens the Paywall instead, when the account has no credit and no subscription. */
type SendCommand = (command: ReplyCommand) => boolean;

export function useSendCommand(replyId: string): SendCommand {
  const { callApi, database } = useUserResources();
  const { startRequest } = useReplyRequests();
  const { updateReply } = useReplyMutations();
  const account = useAccount();
  const queryClient = useQueryClient();

  async function executeCommand(command: ReplyCommand, signal: AbortSignal): Promise<void> {
    const request = await database.runQuery((connection) => loadRequest(connection, replyId, command));
    const response = await callApi((api, token) => api.requestReply(token, request, signal));

    const output = convertReplyResponse(response);
    const revisionMetadata = { id: randomUUID(), createdAt: new Date().toISOString() };
    const isSaved = await updateReply(replyId, (reply) =>
      applyModelOutput(reply, command, output, revisionMetadata),
    );
    void queryClient.invalidateQueries({ queryKey: queryKeys.account });
    if (!isSaved) throw new Error(`The response for reply ${replyId} was not saved`);
  }

  return (command) => {
    Keyboard.dismiss();
    if (account?.isCreditExhausted) {
      openPaywall();
      return false;
    }
    void startRequest(replyId, command, (signal) => executeCommand(command, signal));
    return true;
  };
}

// Reads from the database, not the query cache, so that the request includes the last keystroke.
async function loadRequest(
  connection: SqlConnection,
  replyId: string,
  command: ReplyCommand,
): Promise<ReplyRequest> {
  const reply = await findReply(connection, replyId);
  if (reply === null) throw new Error(`Reply ${replyId} does not exist`);

  const { memoryEnabled } = await getSettings(connection);
  const memory = memoryEnabled ? await getMemory(connection) : null;
  return buildReplyRequest(reply, command, { languageHint: getLocales()[0].languageTag, memory });
}
