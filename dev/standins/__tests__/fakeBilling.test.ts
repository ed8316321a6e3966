import { type DevSettings, createDevSettings } from '../../settings';
import { createFakeBilling } from '../fakeBilling';

function createFixture(billingOutcome: DevSettings['billingOutcome']) {
  const settings = createDevSettings({ billingOutcome });
  const items = new Map<string, string>();
  const storage = {
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, value: string) => void items.set(key, value),
    removeItem: async (key: string) => void items.delete(key),
  };
  return { settings, billing: createFakeBilling(settings, storage, () => 'id') };
}

test('a completed purchase stays unfinished until it is finished', async () => {
  const { billing } = createFixture('complete');
  await billing.purchase('pack_600', 'user');

  const [purchase] = await billing.getUnfinishedPurchases();
  await billing.finishPurchase(purchase);

  expect(purchase.receipt).toBe('test-receipt:pack_600:user:id:purchased');
  expect(await billing.getUnfinishedPurchases()).toEqual([]);
});

test('a cancelled purchase leaves nothing to restore', async () => {
  const { billing } = createFixture('cancel');

  expect(await billing.purchase('annual', 'user')).toEqual({ status: 'cancelled' });
  expect(await billing.restore()).toEqual([]);
});

test('a failed purchase rejects', async () => {
  await expect(createFixture('fail').billing.purchase('annual', 'user')).rejects.toThrow('fail');
});

test('a pending purchase is reported when the outcome becomes complete', async () => {
  const { billing, settings } = createFixture('pending');
  await billing.purchase('monthly', 'user');
  const reported = new Promise((resolve) => billing.onEntitlementChange(resolve));

  settings.setState({ billingOutcome: 'complete' });

  expect(await reported).toMatchObject({ productId: 'monthly' });
});

test('a plan bought on another phone is found only by restore', async () => {
  const { billing } = createFixture('restore');

  await billing.purchase('lifetime', 'user');

  expect(await billing.getUnfinishedPurchases()).toEqual([]);
  expect(await billing.restore()).toMatchObject([{ productId: 'lifetime' }]);
});
