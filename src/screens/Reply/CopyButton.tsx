import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import type { Reply } from '@/domain/reply';

import { useCopyReply } from './use-copy-reply';

export function CopyButton({ reply }: { reply: Reply }): ReactNode {
  const { isCopied, hasCopyFailed, isDeletedAfterCopy, copyReply } = useCopyReply(reply);

  return (
    <>
      {hasCopyFailed && <Notice message="Couldn't copy, try again." />}
      {isDeletedAfterCopy && (
        <Text variant="caption" color="muted" className="text-center">
          This reply will be deleted once you copy it.
        </Text>
      )}
      <Button
        label={isCopied ? 'Copied' : 'Copy'}
        icon={isCopied ? 'checkmark' : 'copy-outline'}
        onPress={copyReply}
      />
    </>
  );
}
