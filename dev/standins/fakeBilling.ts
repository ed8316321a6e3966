import {
  type Billing,
  isPack,
  type Product,
  type ProductId,
  type StorePurchase,
} from '@/platform/billing/Billing';
import type { SecureStore } from '@/platform/storage/KeyValueStore';

import type { DevSettingsStore } from '../settings';

const PRODUCTS: Product[] = [
  { id: 'monthly', displayPrice: '$4.99' },
  { id: 'annual', displayPrice: '$29.99' },
  { id: 'lifetime', displayPrice: '$79.99' },
  { id: 'pack_600', displayPrice: '$1.99' },
  { id: 'pack_1800', displayPrice: '$4.99' },
  { id: 'pack_4500', displayPrice: '$9.99' },
];

interface Transaction {
  purchase: StorePurchase;
  state: 'pending' | 'unfinished' | 'finished';
}

/**
 * A store with one account per test login. It issues the receipts that the dev server's verifier
 * accepts, and `billingOutcome` decides how a purchase ends.
 */
export function createFakeBilling(
  settings: DevSettingsStore,
  storage: SecureStore,
  generateId: () => string,
): Billing {
  const listeners = new Set<(purchase: StorePurchase) => void>();
  const getStorageKey = (): string => `saywell-dev-purchases:${settings.getState().testLogin}`;

  async function readTransactions(): Promise<Transaction[]> {
    return JSON.parse((await storage.getItem(getStorageKey())) ?? '[]');
  }

  async function getPurchases(...states: Transaction['state'][]): Promise<StorePurchase[]> {
    const transactions = await readTransactions();
    return transactions
      .filter(({ state }) => states.includes(state))
      .map(({ purchase }) => purchase);
  }

  async function saveTransaction(
    purchase: StorePurchase,
    state: Transaction['state'],
  ): Promise<void> {
    const others = (await readTransactions()).filter(
      (transaction) => transaction.purchase.receipt !== purchase.receipt,
    );
    await storage.setItem(getStorageKey(), JSON.stringify([...others, { purchase, state }]));
  }

  async function completePendingPurchases(): Promise<void> {
    for (const purchase of await getPurchases('pending')) {
      await saveTransaction(purchase, 'unfinished');
      listeners.forEach((listener) => listener(purchase));
    }
  }

  function createPurchase(productId: ProductId, userId: string): StorePurchase {
    const receipt = `test-receipt:${productId}:${userId}:${generateId()}:purchased`;
    return { store: 'app_store', productId, receipt };
  }

  function assertStoreAvailable(): void {
    const { billingOutcome, isOnline } = settings.getState();
    if (billingOutcome === 'fail' || !isOnline) {
      throw new Error(`Store unavailable: billingOutcome=${billingOutcome}, isOnline=${isOnline}`);
    }
  }

  settings.subscribe(({ billingOutcome }, previous) => {
    if (billingOutcome === 'complete' && previous.billingOutcome !== 'complete') {
      void completePendingPurchases();
    }
  });

  return {
    getProducts: async () => (settings.getState().areProductsAvailable ? PRODUCTS : []),

    async purchase(productId, userId) {
      assertStoreAvailable();
      const purchase = createPurchase(productId, userId);
      switch (settings.getState().billingOutcome) {
        case 'complete':
          await saveTransaction(purchase, 'unfinished');
          return { status: 'purchased', purchase };
        case 'pending':
          await saveTransaction(purchase, 'pending');
          return { status: 'pending' };
        case 'restore':
          // As if bought on another phone: only `restore` reports it.
          await saveTransaction(purchase, 'finished');
          return { status: 'cancelled' };
        default:
          return { status: 'cancelled' };
      }
    },

    async restore() {
      assertStoreAvailable();
      const purchases = await getPurchases('unfinished', 'finished');
      return purchases.filter(({ productId }) => !isPack(productId));
    },

    onEntitlementChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    getUnfinishedPurchases: () => getPurchases('unfinished'),
    finishPurchase: (purchase) => saveTransaction(purchase, 'finished'),
    async openSubscriptionManagement() {},
  };
}
