import { useState } from 'react';

import type { RetentionDays } from '@/domain/settings';
import { useSettingsActions } from '@/hooks/use-settings';

interface RetentionSetting {
  /** A selection that would delete `replyCount` replies, and waits for confirmation. */
  unconfirmedChange: { days: RetentionDays; replyCount: number } | null;
  selectRetention(days: RetentionDays): Promise<void>;
  confirmRetention(days: RetentionDays): Promise<void>;
  cancelChange(): void;
}

export function useRetentionSetting(): RetentionSetting {
  const { countExpiringReplies, setRetention } = useSettingsActions();
  const [unconfirmedChange, setUnconfirmedChange] = useState<RetentionSetting['unconfirmedChange']>(null);

  return {
    unconfirmedChange,
    async selectRetention(days) {
      const replyCount = await countExpiringReplies(days);
      if (replyCount === 0) await setRetention(days);
      else setUnconfirmedChange({ days, replyCount });
    },
    async confirmRetention(days) {
      setUnconfirmedChange(null);
      await setRetention(days);
    },
    cancelChange: () => setUnconfirmedChange(null),
  };
}
