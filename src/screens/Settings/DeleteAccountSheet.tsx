import type { ReactNode } from 'react';

import { getErrorCode, getUserMessage } from '@/api/api-error';
import { ConfirmDeleteSheet } from '@/components/ConfirmDeleteSheet';
import { Notice } from '@/components/Notice';
import { useAccount, useDeleteAccount } from '@/hooks/use-account';

export function DeleteAccountSheet({ onClose }: { onClose(): void }): ReactNode {
  const account = useAccount();
  const deletion = useDeleteAccount();

  return (
    <ConfirmDeleteSheet
      title="Delete your account?"
      message="Your account, your credits and everything Sayso saved on this phone will be erased. This can’t be undone."
      confirmLabel="Delete my account"
      isBusy={deletion.isPending}
      onConfirm={() => deletion.mutate()}
      onCancel={onClose}
    >
      {account?.subscription && (
        <Notice
          color="warning"
          message="This doesn’t cancel your subscription. Cancel it in your app store."
        />
      )}
      {deletion.isError && (
        <Notice
          message={`Nothing on this phone was erased. ${getUserMessage(getErrorCode(deletion.error))}`}
        />
      )}
    </ConfirmDeleteSheet>
  );
}
