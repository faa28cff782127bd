import { type ReactNode, useState } from 'react';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useSignOut } from '@/hooks/use-account';
import { useIsOffline } from '@/hooks/use-is-offline';

import { DeleteAccountSheet } from './DeleteAccountSheet';

const ROW_CLASS = 'min-h-[50px] flex-row items-center gap-3 py-2';

export function AccountCard(): ReactNode {
  const signOut = useSignOut();
  const isOffline = useIsOffline();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  return (
    <Card className="px-4">
      <Touchable aria-label="Sign out" className={ROW_CLASS} onPress={signOut}>
        <Icon name="log-out-outline" color="muted" />
        <Text>Sign out</Text>
      </Touchable>
      <Divider />
      <Touchable
        aria-label="Delete account"
        className={ROW_CLASS}
        disabled={isOffline}
        onPress={() => setIsConfirmingDeletion(true)}
      >
        <Icon name="trash-outline" color="danger" />
        <Text color="danger">Delete account</Text>
      </Touchable>
      {isConfirmingDeletion && <DeleteAccountSheet onClose={() => setIsConfirmingDeletion(false)} />}
    </Card>
  );
}
