import { Platform } from 'react-native';

import type { NativePurchase, StoreBillingModule } from '@/modules/store-billing';

import { type Billing, isPack, PRODUCT_IDS, type ProductId, type StorePurchase } from './Billing';

const SUBSCRIPTION_IDS: ProductId[] = ['monthly', 'annual'];

/** Drops purchases of products that this version of the app does not know. */
function convertPurchases(purchases: NativePurchase[]): StorePurchase[] {
  const store = Platform.OS === 'ios' ? 'app_store' : 'google_play';
  return purchases.flatMap(({ productId: nativeId, receipt }) => {
    const productId = PRODUCT_IDS.find((id) => id === nativeId);
    return productId ? [{ store, productId, receipt }] : [];
  });
}

/** `nativeModule` is null in a build that does not link it; billing is then unavailable. */
export function createStoreBilling(nativeModule: StoreBillingModule | null): Billing {
  function getModule(): StoreBillingModule {
    if (!nativeModule) throw new Error('The StoreBilling native module is not linked');
    return nativeModule;
  }

  return {
    async getProducts() {
      const prices = await getModule().getPrices(
        SUBSCRIPTION_IDS,
        PRODUCT_IDS.filter((id) => !SUBSCRIPTION_IDS.includes(id)),
      );
      return PRODUCT_IDS.flatMap((id) => (prices[id] ? [{ id, displayPrice: prices[id] }] : []));
    },

    async purchase(productId, userId) {
      const result = await getModule().purchase(
        productId,
        SUBSCRIPTION_IDS.includes(productId),
        userId,
      );
      if (result.status !== 'purchased') return { status: result.status };
      const [purchase] = convertPurchases([{ productId, receipt: result.receipt }]);
      return { status: 'purchased', purchase };
    },

    async restore() {
      const purchases = convertPurchases(await getModule().restorePurchases());
      return purchases.filter(({ productId }) => !isPack(productId));
    },

    onEntitlementChange(listener) {
      const subscription = nativeModule?.addListener('onPurchase', (nativePurchase) => {
        convertPurchases([nativePurchase]).forEach((purchase) => listener(purchase));
      });
      return () => subscription?.remove();
    },

    getUnfinishedPurchases: async () =>
      convertPurchases(await getModule().getUnfinishedPurchases()),

    finishPurchase: async ({ productId, receipt }) =>
      getModule().finishPurchase(receipt, isPack(productId)),

    openSubscriptionManagement: async () => getModule().openSubscriptionManagement(),
  };
}
