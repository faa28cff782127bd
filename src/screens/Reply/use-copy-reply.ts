import { notificationAsync } from 'expo-haptics';
import { useState } from 'react';

import { useReplyRequests } from '@/contexts/reply-requests-context';
import { useServices } from '@/contexts/services-context';
import { useShowToast } from '@/contexts/toast-context';
import type { Reply } from '@/domain/reply';
import { useReplyMutations } from '@/hooks/use-replies';
import { useSettings } from '@/hooks/use-settings';

interface CopyViewModel {
  /** True while the current text is the one that this screen last copied. */
  isCopied: boolean;
  hasCopyFailed: boolean;
  isDeletedAfterCopy: boolean;
  copyReply(): Promise<void>;
}

export function useCopyReply(reply: Reply): CopyViewModel {
  const { clipboard } = useServices();
  const { recordCopy, deleteReply } = useReplyMutations();
  const { clearRequest } = useReplyRequests();
  const showToast = useShowToast();
  const isDeletedAfterCopy = useSettings()?.retentionDays === 0;
  const [copiedText, setCopiedText] = useState<string | null>(null);
  const [hasCopyFailed, setHasCopyFailed] = useState(false);

  async function copyReply(): Promise<void> {
    try {
      await clipboard.writeText(reply.replyText);
    } catch {
      setHasCopyFailed(true);
      return;
    }
    clearRequest(reply.id);
    setHasCopyFailed(false);
    setCopiedText(reply.replyText);
    void notificationAsync();

    const isRecorded = await recordCopy(reply.id);
    if (!isRecorded) return;
    showToast({ text: 'Copied — paste it in your chat.', severity: 'success' });
    if (isDeletedAfterCopy) await deleteReply(reply.id);
  }

  return { isCopied: copiedText === reply.replyText, hasCopyFailed, isDeletedAfterCopy, copyReply };
}
