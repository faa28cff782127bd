import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { ConfirmDeleteSheet } from '@/components/ConfirmDeleteSheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RETENTION_OPTIONS, type RetentionDays } from '@/domain/settings';
import { useIsCompactWidth } from '@/styles/use-compact-layout';
import { formatCount } from '@/utils/format';

import { useRetentionSetting } from './use-retention-setting';

export function RetentionCard({ retentionDays }: { retentionDays: RetentionDays }): ReactNode {
  const { unconfirmedChange, selectRetention, confirmRetention, cancelChange } = useRetentionSetting();
  const isCompactWidth = useIsCompactWidth();

  return (
    <Card className="gap-2.5 p-4">
      <Text className="font-semibold">Keep copied replies</Text>
      <View
        role="radiogroup"
        aria-label="Keep copied replies"
        className="flex-row flex-wrap rounded-[14px] bg-surface-raised px-[3px]"
      >
        {RETENTION_OPTIONS.map((days) => {
          const isSelected = days === retentionDays;
          const label = days === 0 ? 'Off' : formatCount(days, 'day');
          return (
            <Touchable
              key={days}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              className="min-w-11 grow py-[3px]"
              onPress={() => selectRetention(days)}
            >
              <View
                className={clsx('rounded-[11px] px-1 py-2.5', isSelected ? 'bg-accent' : 'bg-surface-raised')}
              >
                <Text
                  variant="caption"
                  color={isSelected ? 'on-fill' : 'muted'}
                  className="text-center font-semibold"
                >
                  {isCompactWidth && days > 0 ? `${days} d` : label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
      {unconfirmedChange && (
        <ConfirmDeleteSheet
          title={`Delete ${formatCount(unconfirmedChange.replyCount, 'copied reply', 'copied replies')}?`}
          message={`${describeRetention(unconfirmedChange.days)} Replies you haven’t copied stay.`}
          confirmLabel="Change and delete"
          onConfirm={() => confirmRetention(unconfirmedChange.days)}
          onCancel={cancelChange}
        />
      )}
    </Card>
  );
}

function describeRetention(days: RetentionDays): string {
  if (days === 0) return 'With keeping off, a reply is erased as soon as you copy it.';
  return `Replies copied more than ${formatCount(days, 'day')} ago will be erased now.`;
}
