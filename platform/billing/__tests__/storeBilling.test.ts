import { Platform } from 'react-native';

import type { StoreBillingModule } from '@/modules/store-billing';

import { createStoreBilling } from '../storeBilling';

const store = Platform.OS === 'ios' ? 'app_store' : 'google_play';

function createBilling(methods: Partial<StoreBillingModule>) {
  return createStoreBilling(methods as StoreBillingModule);
}

test('lists the products that the store offers, with its prices', async () => {
  const billing = createBilling({ getPrices: async () => ({ pack_600: '₹159', monthly: '₹399' }) });

  expect(await billing.getProducts()).toEqual([
    { id: 'monthly', displayPrice: '₹399' },
    { id: 'pack_600', displayPrice: '₹159' },
  ]);
});

test.each([
  ['annual', true],
  ['lifetime', false],
] as const)('buys %s with isSubscription=%s for the user', async (productId, isSubscription) => {
  const purchase = jest.fn().mockResolvedValue({ status: 'purchased', receipt: '42' });

  const result = await createBilling({ purchase }).purchase(productId, 'user-1');

  expect(purchase).toHaveBeenCalledWith(productId, isSubscription, 'user-1');
  expect(result).toEqual({ status: 'purchased', purchase: { store, productId, receipt: '42' } });
});

test.each(['pending', 'cancelled'] as const)('reports a %s purchase', async (status) => {
  const billing = createBilling({ purchase: async () => ({ status }) });

  expect(await billing.purchase('pack_600', 'user-1')).toEqual({ status });
});

test('restores plans, but neither packs nor unknown products', async () => {
  const owned = ['lifetime', 'pack_600', 'retired'].map((productId) => ({
    productId,
    receipt: '42',
  }));

  const restored = await createBilling({ restorePurchases: async () => owned }).restore();

  expect(restored).toEqual([{ store, productId: 'lifetime', receipt: '42' }]);
});

test.each([
  ['pack_1800', true],
  ['lifetime', false],
] as const)('finishes %s with isConsumable=%s', async (productId, isConsumable) => {
  const finishPurchase = jest.fn();

  await createBilling({ finishPurchase }).finishPurchase({ store, productId, receipt: '42' });

  expect(finishPurchase).toHaveBeenCalledWith('42', isConsumable);
});

test('reports a purchase that completes later', () => {
  const addListener = jest.fn();
  const listener = jest.fn();
  createBilling({ addListener }).onEntitlementChange(listener);

  addListener.mock.lastCall[1]({ productId: 'monthly', receipt: '43' });

  expect(listener).toHaveBeenCalledWith({ store, productId: 'monthly', receipt: '43' });
});

describe('without the native module', () => {
  const billing = createStoreBilling(null);

  test('rejects a purchase', async () => {
    await expect(billing.purchase('monthly', 'user-1')).rejects.toThrow('not linked');
  });

  test('accepts a listener, so that the app starts', () => {
    expect(() => billing.onEntitlementChange(jest.fn())()).not.toThrow();
  });
});
