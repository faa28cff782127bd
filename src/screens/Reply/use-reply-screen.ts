import { router } from 'expo-router';
import { useState } from 'react';

import type { Reply } from '@/domain/reply';
import { type Clarification, createAnswerCommand } from '@/domain/reply-command';
import { undoRevision } from '@/domain/reply-transitions';
import { isBlank } from '@/domain/text';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useReplyMutations } from '@/hooks/use-replies';
import { useSendCommand } from '@/hooks/use-send-command';

import { type RequestStatus, useRequestStatus } from './use-request-status';

export interface ReplyViewModel extends RequestStatus {
  canSendCommand: boolean;
  isEditing: boolean;
  isConfirmingDeletion: boolean;
  setIsEditing(isEditing: boolean): void;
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
    setIsEditing,
    setIsConfirmingDeletion,
    answerQuestion: (clarification) => sendCommand(createAnswerCommand(reply, clarification)),
    reviseReply: (instruction) => sendCommand({ action: 'revise', instruction }),
    polishReply: () => sendCommand({ action: 'polish' }),
    saveAnswerInput: (answerInput) => saveFields({ answerInput }),
    saveInstructionInput: (instructionInput) => saveFields({ instructionInput }),
    saveEditedText(replyText) {
      // Leaving the screen with the field cleared must not erase the reply.
      if (!isBlank(replyText)) saveFields({ replyText });
    },
    undoLatestRevision: () => void updateReply(reply.id, undoRevision),
    openGist: () => router.navigate(`/gist/${reply.id}`),
    confirmDeletion() {
      setIsConfirmingDeletion(false);
      void deleteReply(reply.id);
    },
  };
}
