import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Bubble } from '@/components/Bubble';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import type { ReplyCommand } from '@/domain/reply-command';
import { useAnnouncement } from '@/hooks/use-announcement';

import { getReplyTextVariant } from './reply-typography';

const PROGRESS_LABELS: Record<ReplyCommand['action'], string> = {
  write: 'Writing your reply…',
  revise: 'Changing your reply…',
  polish: 'Polishing your reply…',
};

interface PendingReplyProps {
  action: ReplyCommand['action'];
  replyText: string;
}

export function PendingReply({ action, replyText }: PendingReplyProps): ReactNode {
  const label = PROGRESS_LABELS[action];
  useAnnouncement(label);

  return (
    <View className="ml-5 gap-3">
      <Bubble variant="pending">
        <Skeleton label={label}>
          {action === 'write' ? (
            <View className="gap-3.5 py-1.5 opacity-30">
              <View className="h-3.5 rounded-full bg-accent-text" />
              <View className="h-3.5 w-3/5 rounded-full bg-accent-text" />
            </View>
          ) : (
            <Text variant={getReplyTextVariant(replyText)} color="accent-text">
              {replyText}
            </Text>
          )}
        </Skeleton>
      </Bubble>
      <Text variant="caption" color="muted" className="text-right">
        {label}
      </Text>
    </View>
  );
}
