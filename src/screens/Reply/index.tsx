import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ConfirmDeleteSheet } from '@/components/ConfirmDeleteSheet';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScreenContent } from '@/components/ScreenContent';
import { StackHeader } from '@/components/StackHeader';
import { hasWrittenText, type Reply } from '@/domain/reply';
import { useHomeRedirect } from '@/hooks/use-home-redirect';
import { useRouteReply } from '@/hooks/use-replies';

import { InputBubbles } from './InputBubbles';
import { PendingReply } from './PendingReply';
import { QuestionCard } from './QuestionCard';
import { ReplyCard } from './ReplyCard';
import { ReplyEditor } from './ReplyEditor';
import { ReplyFooter } from './ReplyFooter';
import { type ReplyViewModel, useReplyScreen } from './use-reply-screen';
import { useResultScroll } from './use-result-scroll';

export function ReplyScreen(): ReactNode {
  const reply = useRouteReply();
  useHomeRedirect(reply === null);
  return reply && <Conversation reply={reply} />;
}

function Conversation({ reply }: { reply: Reply }): ReactNode {
  const model = useReplyScreen(reply);
  const { pendingCommand } = model;
  const isIdle = pendingCommand === null && !model.isEditing;
  const question = isIdle ? reply.pendingQuestion : null;
  const { scrollViewRef, recordResultLayout, scrollToResult } = useResultScroll(question !== null);

  return (
    <Screen
      header={
        <StackHeader
          title={reply.mode === 'draft' ? 'Draft' : 'Reply'}
          action={
            isIdle && (
              <IconButton
                label="Delete"
                icon="trash-outline"
                onPress={() => model.setIsConfirmingDeletion(true)}
              />
            )
          }
        />
      }
      footer={<ReplyFooter reply={reply} model={model} />}
    >
      <ScreenContent ref={scrollViewRef} onLayout={scrollToResult}>
        <InputBubbles
          capturedText={reply.capturedText}
          gist={pendingCommand?.action === 'write' ? pendingCommand.gist : reply.writtenGist || reply.gist}
          canOpenGist={isIdle}
          onOpenGist={model.openGist}
        />
        <View onLayout={recordResultLayout}>
          <ReplyResult reply={reply} model={model} />
          {question !== null && (
            <QuestionCard
              question={question}
              initialAnswer={reply.answerInput}
              disabled={!model.canSendCommand}
              onChangeAnswer={model.saveAnswerInput}
              onSubmit={model.answerQuestion}
            />
          )}
        </View>
      </ScreenContent>
      {model.isConfirmingDeletion && (
        <ConfirmDeleteSheet
          title={`Delete this ${reply.mode}?`}
          message="It will be erased from this phone, along with everything you entered for it."
          confirmLabel={`Delete ${reply.mode}`}
          onConfirm={model.confirmDeletion}
          onCancel={() => model.setIsConfirmingDeletion(false)}
        />
      )}
    </Screen>
  );
}

function ReplyResult({ reply, model }: { reply: Reply; model: ReplyViewModel }): ReactNode {
  if (model.pendingCommand)
    return <PendingReply action={model.pendingCommand.action} replyText={reply.replyText} />;
  if (model.isEditing)
    return <ReplyEditor initialText={reply.replyText} onChangeText={model.saveEditedText} />;
  if (!hasWrittenText(reply)) return null;
  return (
    <ReplyCard
      reply={reply}
      isLatestResult={reply.pendingQuestion === null && model.errorCode === null}
      onUndo={model.undoLatestRevision}
      onEdit={model.startEditing}
    />
  );
}
