import type { ReactNode } from 'react';

import { type ApiErrorCode, getUserMessage } from '@/api/api-error';
import type { IconName } from '@/components/Icon';
import { Notice } from '@/components/Notice';

const ICONS: Partial<Record<ApiErrorCode, IconName>> = {
  rate_limited: 'hourglass-outline',
  timeout: 'time-outline',
  unreachable: 'cloud-offline-outline',
};

export function ApiErrorNotice({ code }: { code: ApiErrorCode }): ReactNode {
  return <Notice message={getUserMessage(code)} icon={ICONS[code]} />;
}
