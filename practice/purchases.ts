import { isPermanentRefusal, UserFacingError } from '@/api/errors';
import { verifyPurchase } from '@/api/services/entitlementService';
import {
  type Billing,
  isPack,
  type ProductId,
  type StorePurchase,
} from '@/platform/billing/Billing';
import type { AccountContext } from '@/sync/accountContext';
import { BackgroundTask } from '@/sync/backgroundTask';
import { reportFailure } from '@/sync/reportFailure';
import type { ServerWallet } from '@/sync/serverWallet';

import type { AccountPurchases } from './account';
import type { PurchaseOutcome } from './types';

/**
 * Refusals after which nothing is owed, so the transaction is finished. `purchase_invalid` is not
 * one: the store may not know a new transaction yet, and Google Play refunds only unfinished ones.
 */
const FINAL_REFUSAL_CODES = ['purchase_refunded', 'purchase_expired'];

/** The store keeps a transaction until it is finished, which happens only after its credit. */
export class Purchases implements AccountPurchases {
  private readonly replayTask: BackgroundTask;
  /** Purchases whose verification has not been answered, by receipt. */
  private readonly unverifiedPurchases = new Map<string, StorePurchase>();

  constructor(
    private readonly context: AccountContext,
    private readonly serverWallet: ServerWallet,
  ) {
    this.replayTask = new BackgroundTask(context, 'replayPurchases', () => this.creditUnfinished());
    const unsubscribe = context.services.billing.onEntitlementChange((purchase) => {
      this.creditLater(purchase);
    });
    context.signal.addEventListener('abort', unsubscribe);
  }

  replayUnfinishedPurchases(): void {
    void this.replayTask.requestRun();
  }

  purchaseProduct = async (productId: ProductId): Promise<PurchaseOutcome> => {
    const result = await this.callStore((billing) =>
      billing.purchase(productId, this.context.userId),
    );
    if (result.status !== 'purchased') return result.status;
    try {
      await this.creditPurchase(result.purchase);
      return 'purchased';
    } catch (error) {
      if (isPermanentRefusal(error)) {
        if (error.code === 'purchase_pending') return 'pending';
        throw error;
      }
      this.creditLater(result.purchase);
      throw new UserFacingError(
        'purchase_unconfirmed',
        'Your purchase is safe. It will be added as soon as we can confirm it with the store.',
      );
    }
  };

  restorePurchases = async (): Promise<number> => {
    const purchases = await this.callStore((billing) => billing.restore());
    const restoredPlanIds = new Set<ProductId>();
    let foreignRefusal: Error | undefined;
    for (const purchase of purchases) {
      try {
        await this.creditPurchase(purchase);
        if (!isPack(purchase.productId)) restoredPlanIds.add(purchase.productId);
      } catch (error) {
        if (!isPermanentRefusal(error)) throw error;
        if (error.code === 'purchase_foreign') foreignRefusal = error;
      }
    }
    if (restoredPlanIds.size === 0 && foreignRefusal) throw foreignRefusal;
    return restoredPlanIds.size;
  };

  private async callStore<Result>(call: (billing: Billing) => Promise<Result>): Promise<Result> {
    const { api, services } = this.context;
    api.assertOnline();
    try {
      return await call(services.billing);
    } catch (error) {
      reportFailure(services.errorReporter, 'callStore', error);
      throw new UserFacingError(
        'store_failed',
        'The store couldn’t finish that. Please try again.',
      );
    }
  }

  private async creditPurchase(purchase: StorePurchase): Promise<void> {
    const { api, services } = this.context;
    // A transaction that fails to finish is replayed, and the server credits it only once.
    const finishPurchase = () =>
      services.billing.finishPurchase(purchase).catch((error: unknown) => {
        reportFailure(services.errorReporter, 'finishPurchase', error);
      });
    try {
      await this.serverWallet.applyWallet((await verifyPurchase(api, purchase)).wallet);
    } catch (error) {
      if (isPermanentRefusal(error) && FINAL_REFUSAL_CODES.includes(error.code)) {
        await finishPurchase();
      }
      throw error;
    }
    await finishPurchase();
  }

  private creditLater(purchase: StorePurchase): void {
    this.unverifiedPurchases.set(purchase.receipt, purchase);
    this.replayUnfinishedPurchases();
  }

  private async creditUnfinished(): Promise<void> {
    const { billing, connectivity } = this.context.services;
    if (!connectivity.isOnline()) return;
    // Billing is unavailable on some phones; the next launch or reconnection asks again.
    for (const purchase of await billing.getUnfinishedPurchases().catch(() => [])) {
      this.unverifiedPurchases.set(purchase.receipt, purchase);
    }
    for (const purchase of [...this.unverifiedPurchases.values()]) {
      await this.creditPurchase(purchase).catch((error: unknown) => {
        if (!isPermanentRefusal(error)) throw error;
      });
      this.unverifiedPurchases.delete(purchase.receipt);
    }
  }
}
