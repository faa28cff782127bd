import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useIsOffline } from '@/hooks/use-is-offline';
import { formatPrice } from '@/utils/format';
import { goBack } from '@/utils/navigation';

import type { PaywallViewModel } from './use-paywall-screen';

export function PurchaseActions({ model }: { model: PaywallViewModel }): ReactNode {
  const { selectedProduct, pendingActionType, startStoreAction } = model;
  const isDisabled = useIsOffline() || pendingActionType !== undefined;

  if (model.productsStatus === 'pending') return null;
  if (model.productsStatus === 'error')
    return <Button label="Try again" disabled={isDisabled} onPress={model.reloadProducts} />;
  if (selectedProduct === undefined) return <Button label="Go back" variant="secondary" onPress={goBack} />;

  const { id, price, currencyCode, period } = selectedProduct;
  const isPurchasing = pendingActionType === 'purchase';
  return (
    <>
      {model.notice && <Notice {...model.notice} />}
      <Button
        label={
          isPurchasing ? 'Subscribing…' : `Subscribe for ${formatPrice(price, currencyCode)} a ${period}`
        }
        isBusy={isPurchasing}
        disabled={isDisabled}
        onPress={() => startStoreAction({ type: 'purchase', productId: id })}
      />
      <Text variant="caption" color="muted" className="text-center">
        Renews automatically until you cancel.
      </Text>
      <TextButton
        label={pendingActionType === 'restore' ? 'Restoring…' : 'Restore purchases'}
        disabled={isDisabled}
        className="-my-1.5"
        onPress={() => startStoreAction({ type: 'restore' })}
      />
    </>
  );
}
