import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { TextButton } from '@/components/TextButton';
import { useSettingsActions } from '@/hooks/use-settings';
import { formatDate } from '@/utils/format';

import { SettingLabel } from './SettingLabel';

export function ConsentCard({ consentAt }: { consentAt: string | null }): ReactNode {
  const { revokeDictationConsent } = useSettingsActions();
  const detail =
    consentAt === null ? 'Not given. Sayso asks before it records.' : `Allowed on ${formatDate(consentAt)}`;

  return (
    <Card className="min-h-[66px] flex-row items-center gap-3 px-4 py-2.5">
      <SettingLabel title="Dictation consent" detail={detail} />
      {consentAt !== null && <TextButton label="Revoke" onPress={revokeDictationConsent} />}
    </Card>
  );
}
