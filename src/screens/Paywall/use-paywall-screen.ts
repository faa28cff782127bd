import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { Account } from '@/api/types';
import type { NoticeProps } from '@/components/Notice';
import { useShowToast } from '@/contexts/toast-context';
import { useUserResources } from '@/contexts/user-context';
import { type Product, sortByWeeklyPrice } from '@/domain/products';
import { queryKeys } from '@/hooks/query-keys';
import { goBack } from '@/utils/navigation';

type StoreAction = { type: 'purchase'; productId: string } | { type: 'restore' };
type StoreOutcome = 'subscribed' | 'cancelled' | 'nothingToRestore' | 'awaitingServer';

const OUTCOME_NOTICES: Partial<Record<StoreOutcome, NoticeProps>> = {
  nothingToRestore: { message: 'No subscription found to restore.', color: 'warning' },
  awaitingServer: {
    message: 'Your purchase is still being confirmed. Tap Restore purchases in a moment.',
    color: 'warning',
    icon: 'time-outline',
  },
};

const FAILURE_NOTICES: Record<StoreAction['type'], NoticeProps> = {
  purchase: { message: 'The purchase failed, try again.' },
  restore: { message: 'Couldn’t restore purchases, try again.' },
};

export interface PaywallViewModel {
  productsStatus: 'pending' | 'error' | 'success';
  /** Lowest weekly price first. */
  products: Product[];
  selectedProduct: Product | undefined;
  pendingActionType: StoreAction['type'] | undefined;
  notice: NoticeProps | undefined;
  selectProduct(productId: string): void;
  reloadProducts(): void;
  startStoreAction(action: StoreAction): void;
}

export function usePaywallScreen(): PaywallViewModel {
  const { billing } = useUserResources();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const [selectedProductId, selectProduct] = useState<string>();
  const productsQuery = useQuery({
    queryKey: queryKeys.products,
    queryFn: () => billing.getProducts(),
    select: sortByWeeklyPrice,
    refetchOnReconnect: true,
  });
  const products = productsQuery.data ?? [];

  // The cached account that opened this screen may predate a renewal or a debit on another phone.
  useEffect(() => void queryClient.invalidateQueries({ queryKey: queryKeys.account }), [queryClient]);

  const storeMutation = useMutation({
    async mutationFn(action: StoreAction): Promise<StoreOutcome> {
      if (action.type === 'restore') {
        await billing.restore();
        if (!(await billing.getEntitlement()).active) return 'nothingToRestore';
      } else if ((await billing.purchase(action.productId)) === 'cancelled') {
        return 'cancelled';
      }
      await queryClient.invalidateQueries({ queryKey: queryKeys.account });
      const account = queryClient.getQueryData<Account>(queryKeys.account);
      return account?.entitlement.active ? 'subscribed' : 'awaitingServer';
    },
  });

  function closePaywallIfSubscribed(outcome: StoreOutcome): void {
    if (outcome !== 'subscribed') return;
    showToast({ text: 'You’re subscribed.', severity: 'success' });
    goBack();
  }

  return {
    productsStatus: productsQuery.status,
    products,
    selectedProduct: products.find(({ id }) => id === selectedProductId) ?? products[0],
    pendingActionType: storeMutation.isPending ? storeMutation.variables.type : undefined,
    notice: storeMutation.isError
      ? FAILURE_NOTICES[storeMutation.variables.type]
      : storeMutation.data && OUTCOME_NOTICES[storeMutation.data],
    selectProduct,
    reloadProducts: () => void productsQuery.refetch(),
    startStoreAction: (action) => storeMutation.mutate(action, { onSuccess: closePaywallIfSubscribed }),
  };
}
