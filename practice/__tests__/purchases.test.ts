import { advanceTime, installFakeTimers } from '@/dev/testing/fakeTimers';
import { flushWork, TestApp } from '@/dev/testing/testApp';

const VERIFY_ROUTE = 'POST /entitlements/verify';

let app: TestApp;

beforeEach(async () => {
  installFakeTimers();
  app = await TestApp.signIn();
});

const buyPack = () => app.account.purchases.purchaseProduct('pack_600');
const countUnfinished = async () => (await app.services.billing.getUnfinishedPurchases()).length;

describe('buying', () => {
  test('a pack raises the balance before the purchase resolves', async () => {
    expect(await buyPack()).toBe('purchased');
    expect(app.account.wallet.store.getState()).toMatchObject({ balance: 750, hasPurchased: true });
  });

  test('cancelling changes nothing', async () => {
    app.services.settings.setState({ billingOutcome: 'cancel' });

    expect(await buyPack()).toBe('cancelled');
    expect(app.balance).toBe(150);
  });

  test('a store failure rejects with a plain message', async () => {
    app.services.settings.setState({ billingOutcome: 'fail' });

    await expect(buyPack()).rejects.toMatchObject({ code: 'store_failed' });
  });

  test('needs a connection', async () => {
    await app.setOnline(false);

    await expect(buyPack()).rejects.toThrow('Needs a connection.');
  });

  test('a pending purchase is credited when the store completes it', async () => {
    app.services.settings.setState({ billingOutcome: 'pending' });
    expect(await buyPack()).toBe('pending');

    app.services.settings.setState({ billingOutcome: 'complete' });
    await flushWork();

    expect(app.balance).toBe(750);
  });

  test('during an outage leaves the transaction unfinished', async () => {
    app.server.failRoute(VERIFY_ROUTE);

    await expect(buyPack()).rejects.toMatchObject({ code: 'purchase_unconfirmed' });
    expect(await countUnfinished()).toBe(1);
  });

  test('during an outage is credited when it ends', async () => {
    const repairRoute = app.server.failRoute(VERIFY_ROUTE);
    await buyPack().catch(() => undefined);
    await flushWork();

    repairRoute();
    await advanceTime(1_000);

    expect([app.balance, await countUnfinished()]).toEqual([750, 0]);
  });

  test('succeeds when only finishing the transaction fails', async () => {
    jest.spyOn(app.services.billing, 'finishPurchase').mockRejectedValue(new Error('disconnected'));

    expect(await buyPack()).toBe('purchased');
  });

  test.each([
    ['purchase_refunded', 0],
    ['purchase_expired', 0],
    ['purchase_invalid', 1],
    ['purchase_foreign', 1],
    ['purchase_pending', 1],
  ])('refused with %s leaves %i unfinished transactions', async (code, expectedCount) => {
    app.server.failRoute(VERIFY_ROUTE, 409, code);

    await buyPack().catch(() => undefined);

    expect(await countUnfinished()).toBe(expectedCount);
  });
});

describe('restoring', () => {
  beforeEach(async () => {
    app.services.settings.setState({ billingOutcome: 'restore' });
    await app.account.purchases.purchaseProduct('annual');
  });

  test('brings back a plan', async () => {
    expect(await app.account.purchases.restorePurchases()).toBe(1);
    expect(app.account.wallet.store.getState().tier).toBe('pro_annual');
  });

  test('does not count an expired plan', async () => {
    app.server.failRoute(VERIFY_ROUTE, 409, 'purchase_expired');

    expect(await app.account.purchases.restorePurchases()).toBe(0);
  });

  test('says when the plan belongs to another account', async () => {
    app.server.failRoute(VERIFY_ROUTE, 409, 'purchase_foreign', 'Another account has this.');

    await expect(app.account.purchases.restorePurchases()).rejects.toThrow('Another account');
  });
});
