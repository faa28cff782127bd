import { router } from 'expo-router';
import { useState } from 'react';

import { useReplyRequests } from '@/contexts/reply-requests-context';
import type { Reply } from '@/domain/reply';
import { type Clarification, createAnswerCommand } from '@/domain/reply-command';
import { undoRevision } from '@/domain/reply-transitions';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useReplyMutations } from '@/hooks/use-replies';
import { useSendCommand } from '@/hooks/use-send-command';

import { type RequestStatus, useRequestStatus } from './use-request-status';

export interface ReplyViewModel extends RequestStatus {
  canSendCommand: boolean;
  isEditing: boolean;
  isConfirmingDeletion: boolean;
  startEditing(): void;
  finishEditing(): void;
  setIsConfirmingDeletion(isConfirming: boolean): void;
  answerQuestion(clarification: Clarification): void;
  reviseReply(instruction: string): void;
  polishReply(): void;
  saveAnswerInput(text: string): void;
  saveInstructionInput(text: string): void;
  saveEditedText(text: string): void;
  undoLatestRevision(): void;
  openGist(): void;
  confirmDeletion(): void;
}

export function useReplyScreen(reply: Reply): ReplyViewModel {
  const { updateReply, deleteReply } = useReplyMutations();
  const { clearRequest } = useReplyRequests();
  const sendCommand = useSendCommand(reply.id);
  const requestStatus = useRequestStatus(reply);
  const isOffline = useIsOffline();
  const [isEditing, setIsEditing] = useState(false);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function saveFields(fields: Partial<Reply>): void {
    void updateReply(reply.id, (storedReply) => ({ ...storedReply, ...fields }));
  }

  return {
    ...requestStatus,
    canSendCommand: !isOffline && requestStatus.pendingCommand === null,
    isEditing,
    isConfirmingDeletion,
    startEditing() {
      clearRequest(reply.id);
      setIsEditing(true);
    },
    finishEditing: () => setIsEditing(false),
    setIsConfirmingDeletion,
    answerQuestion: (clarification) => sendCommand(createAnswerCommand(reply, clarification)),
    reviseReply: (instruction) => sendCommand({ action: 'revise', instruction }),
    polishReply: () => sendCommand({ action: 'polish' }),
    saveAnswerInput: (answerInput) => saveFields({ answerInput }),
    saveInstructionInput: (instructionInput) => saveFields({ instructionInput }),
    saveEditedText: (replyText) => saveFields({ replyText }),
    undoLatestRevision() {
      clearRequest(reply.id);
      void updateReply(reply.id, undoRevision);
    },
    openGist: () => router.navigate(`/gist/${reply.id}`),
    confirmDeletion() {
      setIsConfirmingDeletion(false);
      void deleteReply(reply.id);
    },
  };
}
