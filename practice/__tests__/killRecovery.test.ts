import * as analysis from '@/analysis/analyzeTake';
import { createTestServices } from '@/dev/testing/createTestServices';
import { installFakeTimers } from '@/dev/testing/fakeTimers';
import { relaunchAfterEachKill } from '@/dev/testing/killPoints';
import { flushWork, TestApp } from '@/dev/testing/testApp';

beforeEach(installFakeTimers);

// Every run records the same sample, so one real analysis serves them all.
beforeAll(() => {
  const { analyzeTake } = analysis;
  let result: ReturnType<typeof analyzeTake> | undefined;
  jest
    .spyOn(analysis, 'analyzeTake')
    .mockImplementation((input) => (result ??= analyzeTake(input)));
});

const getServerBalance = (app: TestApp) => app.server.getUser().wallet.balance;

async function createAppWithTake(): Promise<TestApp> {
  const app = await TestApp.signIn();
  await app.saveTake();
  return app;
}

async function createAppWithSharedTake(): Promise<TestApp> {
  const app = await createAppWithTake();
  await app.shareTake(app.takes[0].id);
  return app;
}

test('a take is either stored, reflected and charged once, or leaves nothing', async () => {
  const outcomes = new Set<string>();
  for await (const app of relaunchAfterEachKill(TestApp.signIn, (app) => app.saveTake())) {
    const statuses = app.takes.map((take) => take.status).join();
    const fileCount = app.services.files.persistentFiles.size;
    outcomes.add(`${statuses}|${app.balance}|${getServerBalance(app)}|${fileCount}`);
  }

  expect([...outcomes]).toEqual(['|150|150|0', 'reflected|140|140|3']);
});

test('a cloud take ends charged once and uploaded, also when it spends the last tokens', async () => {
  async function createApp(): Promise<TestApp> {
    const services = createTestServices();
    services.server.getUser().updateWallet({ balance: 30 });
    return TestApp.signInWithCloudMode(services);
  }

  const outcomes = new Set<string>();
  for await (const app of relaunchAfterEachKill(createApp, (app) => app.saveTake())) {
    const [take] = app.takes;
    const detail = take && (await app.account.takes.getDetail(take.id));
    outcomes.add(`${detail?.reflection.source}|${take?.uploadState}|${getServerBalance(app)}`);
  }

  expect([...outcomes]).toEqual(['undefined|undefined|30', 'cloud|uploaded|0']);
});

test('a revealed rewrite is charged once', async () => {
  async function createApp(): Promise<TestApp> {
    const app = await createAppWithTake();
    app.server.getUser().updateWallet({ hasPurchased: true });
    return app;
  }
  const revealRewrite = (app: TestApp) => app.account.takes.revealRewrite(app.takes[0].id);

  for await (const app of relaunchAfterEachKill(createApp, revealRewrite)) {
    const detail = await app.account.takes.getDetail(app.takes[0].id);
    expect(getServerBalance(app)).toBe(detail?.isRewriteRevealed ? 120 : 140);
  }
});

test('a share is published exactly when the take shows it', async () => {
  const shareTake = (app: TestApp) => app.shareTake(app.takes[0].id);

  for await (const app of relaunchAfterEachKill(createAppWithTake, shareTake)) {
    const expectedState = app.server.getUser().shares.size === 1 ? 'live' : 'private';
    expect(app.takes[0].shareState).toBe(expectedState);
  }
});

test('a purchase is credited once', async () => {
  const buyPack = (app: TestApp) => app.account.purchases.purchaseProduct('pack_600');

  for await (const app of relaunchAfterEachKill(TestApp.signIn, buyPack)) {
    expect(app.balance).toBe(750);
    expect(await app.services.billing.getUnfinishedPurchases()).toEqual([]);
  }
});

test('a deleted take is either still whole on the phone or gone everywhere', async () => {
  const deleteTake = (app: TestApp) => app.account.takes.deleteTake(app.takes[0].id);

  for await (const app of relaunchAfterEachKill(createAppWithSharedTake, deleteTake)) {
    expect(app.findStoredPaths('/takes/')).toHaveLength(app.takes.length * 4);
    expect(app.server.getUser().takes.size).toBe(0);
  }
});

test('deleting all history completes', async () => {
  const deleteAll = (app: TestApp) => app.account.history.deleteAll();

  for await (const app of relaunchAfterEachKill(createAppWithSharedTake, deleteAll)) {
    expect(app.findStoredPaths('/history/')).toEqual([]);
    expect(app.server.getUser().takes.size).toBe(0);
  }
});

test('an account that the server deleted is erased from the phone', async () => {
  const deleteAccount = (app: TestApp) => app.session.deleteAccount();

  const outcomes = new Set<string>();
  for await (const app of relaunchAfterEachKill(createAppWithTake, deleteAccount)) {
    await flushWork();
    const hasLocalData = app.findStoredPaths('').some((path) => path !== 'formatVersion');
    outcomes.add(`${app.server.users.size}|${app.session.store.getState().status}|${hasLocalData}`);
  }

  expect([...outcomes]).toEqual(['1|signedIn|true', '0|signedOut|false']);
});
