import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useAccount } from '@/contexts/AccountContext';
import { useServices } from '@/contexts/ServicesContext';
import { useShowToast } from '@/contexts/ToastContext';
import type { ProductId } from '@/platform/billing/Billing';

import { playSuccessHaptic } from './haptics';
import { useToastAction } from './useAction';
import { useIsOnline } from './useIsOnline';

export type ProductPrices = Partial<Record<ProductId, string>>;

export interface Offers {
  status: 'offline' | 'loading' | 'error' | 'ready';
  prices: ProductPrices;
  /** The product whose purchase is in progress. */
  busyProductId: ProductId | null;
  purchase: (productId: ProductId) => void;
  reload: () => void;
}

export function useOffers(onPurchased?: () => void): Offers {
  const { billing } = useServices();
  const { purchases } = useAccount();
  const showToast = useShowToast();
  const isOnline = useIsOnline();
  const [selectedProductId, setSelectedProductId] = useState<ProductId | null>(null);
  const query = useQuery({
    queryKey: ['products'],
    queryFn: () => billing.getProducts(),
    enabled: isOnline,
  });
  const products = query.data ?? [];

  const purchase = useToastAction(async (productId: ProductId) => {
    setSelectedProductId(productId);
    const outcome = await purchases.purchaseProduct(productId);
    if (outcome === 'pending') {
      showToast('The store is still confirming your payment. It’s added as soon as that’s done.');
    } else if (outcome === 'purchased') {
      playSuccessHaptic();
      showToast('Thank you. It’s ready to use.');
      onPurchased?.();
    }
  });

  function getStatus(): Offers['status'] {
    if (!isOnline) return 'offline';
    if (products.length > 0) return 'ready';
    return query.isFetching ? 'loading' : 'error';
  }

  return {
    status: getStatus(),
    prices: Object.fromEntries(products.map(({ id, displayPrice }) => [id, displayPrice])),
    busyProductId: purchase.isPending ? selectedProductId : null,
    purchase: (productId) => void purchase.run(productId),
    reload: () => void query.refetch(),
  };
}
