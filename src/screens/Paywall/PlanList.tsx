import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components/Skeleton';

import { PlanOption } from './PlanOption';
import { StatusCard } from './StatusCard';
import type { PaywallViewModel } from './use-paywall-screen';

export function PlanList({ model }: { model: PaywallViewModel }): ReactNode {
  if (model.productsStatus === 'pending') {
    return (
      <Skeleton label="Loading plans" className="gap-3">
        {[0, 1, 2].map((rowIndex) => (
          <View key={rowIndex} className="h-[70px] rounded-card bg-surface-raised" />
        ))}
      </Skeleton>
    );
  }
  if (model.productsStatus === 'error') {
    return (
      <StatusCard
        icon="cloud-offline-outline"
        color="warning"
        title="Couldn’t load the plans"
        message="Check your connection and try again."
      />
    );
  }
  if (model.products.length === 0) {
    return (
      <StatusCard
        icon="storefront-outline"
        color="accent-text"
        title="Subscriptions unavailable"
        message="Plans can’t be bought right now. You can still open, edit and copy your saved replies."
      />
    );
  }
  return (
    <View role="radiogroup" aria-label="Plans" className="gap-3">
      {model.products.map((product, index) => (
        <PlanOption
          key={product.id}
          product={product}
          isBestValue={index === 0}
          isSelected={product === model.selectedProduct}
          disabled={model.pendingActionType !== undefined}
          onSelect={() => model.selectProduct(product.id)}
        />
      ))}
    </View>
  );
}
