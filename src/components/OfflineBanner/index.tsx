import type { ReactNode } from 'react';

import { Notice, type NoticeProps } from '@/components/Notice';
import { useIsOffline } from '@/hooks/use-is-offline';

export function OfflineBanner(props: Partial<NoticeProps>): ReactNode {
  const isOffline = useIsOffline();
  return (
    isOffline && <Notice message="You're offline." color="warning" icon="cloud-offline-outline" {...props} />
  );
}
