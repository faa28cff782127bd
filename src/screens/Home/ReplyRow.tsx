import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge, type BadgeProps } from '@/components/Badge';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { ReplyStatus, ReplySummary } from '@/domain/reply';
import { collapseWhitespace } from '@/domain/text';
import { formatAge } from '@/utils/format';

const WRITING_BADGE: BadgeProps = { label: 'Writing…', color: 'accent-text' };

const STATUS_BADGES: Record<ReplyStatus, BadgeProps> = {
  draft: { label: 'Not written yet', color: 'muted' },
  needsAnswer: { label: 'Needs answer', color: 'warning' },
  ready: { label: 'Ready', color: 'accent-text' },
  copied: { label: 'Copied', color: 'success', icon: 'checkmark' },
};

interface ReplyRowProps {
  summary: ReplySummary;
  isWriting: boolean;
  now: Date;
  onPress(): void;
}

export function ReplyRow({ summary, isWriting, now, onPress }: ReplyRowProps): ReactNode {
  const title =
    collapseWhitespace(summary.replyText || summary.pendingQuestion || summary.gist) || 'New reply';
  const subtitle = summary.mode === 'draft' ? 'Your draft' : collapseWhitespace(summary.capturedText ?? '');

  return (
    <Touchable className="gap-1.5 py-3.5" onPress={onPress}>
      <View className="flex-row items-center justify-between gap-3">
        <Text numberOfLines={1} className="shrink font-semibold">
          {title}
        </Text>
        <Text variant="caption" color="muted">
          {formatAge(summary.createdAt, now)}
        </Text>
      </View>
      <View className="flex-row items-center justify-between gap-3">
        <Text numberOfLines={1} variant="label" color="muted" className="shrink">
          {subtitle}
        </Text>
        <Badge {...(isWriting ? WRITING_BADGE : STATUS_BADGES[summary.status])} />
      </View>
    </Touchable>
  );
}
