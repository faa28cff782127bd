import type { PropsWithChildren, ReactNode } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { ApiErrorNotice } from '@/components/ApiErrorNotice';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { hasWrittenText, type Reply } from '@/domain/reply';
import { countCharacters, MAX_REPLY_LENGTH } from '@/domain/text';
import { useIsCompactHeight } from '@/styles/use-compact-layout';
import { formatNumber } from '@/utils/format';

import { Composer } from './Composer';
import { CopyButton } from './CopyButton';
import { RevisionChips } from './RevisionChips';
import type { ReplyViewModel } from './use-reply-screen';

interface ReplyFooterProps {
  reply: Reply;
  model: ReplyViewModel;
}

export function ReplyFooter({ reply, model }: ReplyFooterProps): ReactNode {
  if (model.isEditing) return <Button label="Done" icon="checkmark" onPress={model.finishEditing} />;

  const hasVisibleReply = hasWrittenText(reply) && model.pendingCommand?.action !== 'write';
  return (
    <>
      {model.errorCode && <ApiErrorNotice code={model.errorCode} />}
      {hasVisibleReply && <RevisionControls reply={reply} model={model} />}
      {model.pendingCommand ? (
        <Button label="Cancel" variant="secondary" onPress={model.cancelRequest} />
      ) : (
        hasVisibleReply && (
          <HiddenWhileTyping>
            <CopyButton reply={reply} />
          </HiddenWhileTyping>
        )
      )}
    </>
  );
}

function RevisionControls({ reply, model }: ReplyFooterProps): ReactNode {
  if (countCharacters(reply.replyText) > MAX_REPLY_LENGTH) {
    return (
      <Notice
        color="warning"
        message={`Sayso can’t change a reply of over ${formatNumber(MAX_REPLY_LENGTH)} characters.`}
      />
    );
  }
  return (
    <>
      <HiddenWhileTyping>
        <RevisionChips
          disabled={!model.canSendCommand}
          onPolish={model.polishReply}
          onRevise={model.reviseReply}
        />
      </HiddenWhileTyping>
      <Composer
        // A revision clears the stored instruction, and the new key makes the field read it again.
        key={reply.revisions.length}
        label="Ask for a change"
        submitLabel="Apply change"
        initialText={reply.instructionInput}
        disabled={!model.canSendCommand}
        className="border border-border bg-surface"
        onChangeText={model.saveInstructionInput}
        onSubmit={model.reviseReply}
      />
    </>
  );
}

/** On a short phone, the full footer and the keyboard together would cover the reply. */
function HiddenWhileTyping({ children }: PropsWithChildren): ReactNode {
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const isCompactHeight = useIsCompactHeight();
  return isKeyboardVisible && isCompactHeight ? null : children;
}
