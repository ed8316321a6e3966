import { useAccount } from '@/contexts/AccountContext';
import { useShowToast } from '@/contexts/ToastContext';

import { type Action, useToastAction } from './useAction';

export function useRestorePurchases(): Action {
  const { purchases } = useAccount();
  const showToast = useShowToast();
  return useToastAction(async () => {
    const planCount = await purchases.restorePurchases();
    showToast(planCount > 0 ? 'Your plan is restored.' : 'There was no plan to restore.');
  });
}
