import type { StorePurchase } from '@/platform/billing/Billing';

import type { ApiClient } from '../client';
import type { VerifiedPurchase } from '../types';

/** The server makes up to two requests to the store before it answers. */
const VERIFICATION_TIMEOUT_MS = 30_000;

export function verifyPurchase(api: ApiClient, purchase: StorePurchase): Promise<VerifiedPurchase> {
  const body = { store: purchase.store, productId: purchase.productId, receipt: purchase.receipt };
  return api.sendRequest(({ init }) => api.http.POST('/entitlements/verify', { ...init, body }), {
    timeoutMs: VERIFICATION_TIMEOUT_MS,
  });
}
