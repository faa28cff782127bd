import type { PropsWithChildren, ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { SheetHeader } from '@/components/SheetHeader';

interface ConfirmDeleteSheetProps extends PropsWithChildren {
  title: string;
  message: string;
  confirmLabel: string;
  isBusy?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmDeleteSheet({
  title,
  message,
  confirmLabel,
  isBusy,
  onConfirm,
  onCancel,
  children,
}: ConfirmDeleteSheetProps): ReactNode {
  function closeSheet(): void {
    // A pending deletion reports its failure in this sheet.
    if (!isBusy) onCancel();
  }

  return (
    <Sheet onClose={closeSheet}>
      <SheetHeader icon="trash-outline" color="danger" title={title} message={message} />
      {children}
      <Button label={confirmLabel} variant="danger" isBusy={isBusy} onPress={onConfirm} />
      <Button label="Cancel" variant="secondary" disabled={isBusy} onPress={onCancel} />
    </Sheet>
  );
}
