import { installFakeTimers } from '@/dev/testing/fakeTimers';
import { seedHistory } from '@/dev/testing/seedHistory';
import { TestApp } from '@/dev/testing/testApp';

beforeEach(installFakeTimers);

async function launchWithTakes(takeCount: number): Promise<TestApp> {
  const app = await TestApp.signIn();
  await seedHistory(app, takeCount);
  await app.relaunch();
  return app;
}

const getOrdinals = (app: TestApp) => app.takes.map((take) => take.ordinal);
const countDown = (first: number, length: number) =>
  Array.from({ length }, (_value, index) => first - index);

test('launch loads the newest page and 30 digests', async () => {
  const app = await launchWithTakes(120);

  const { hasMore, recentDigests } = app.account.takes.store.getState();
  expect(getOrdinals(app)).toEqual(countDown(120, 50));
  expect([hasMore, recentDigests.length]).toEqual([true, 30]);
});

test('loading more continues without a gap after a new take', async () => {
  const app = await launchWithTakes(120);
  await app.saveTake();

  await app.account.takes.loadMore();

  expect(getOrdinals(app)).toEqual(countDown(121, 101));
});

test('loading all reaches the first take', async () => {
  const app = await launchWithTakes(120);

  await app.account.takes.loadAll();

  expect(getOrdinals(app)).toEqual(countDown(120, 120));
  expect(app.account.takes.store.getState().hasMore).toBe(false);
});

test('launch skips a page whose takes were all deleted', async () => {
  const app = await launchWithTakes(60);
  for (const { id } of app.takes) await app.account.takes.deleteTake(id);

  await app.relaunch();

  expect(getOrdinals(app)).toEqual(countDown(10, 10));
});

test('a change to one take keeps the identity of the other summaries', async () => {
  const app = await launchWithTakes(2);
  const [newer, older] = app.takes;

  await app.account.takes.answerCheckIn(newer.id, true);

  expect(app.takes[1]).toBe(older);
});

test('the reads at launch do not grow with the history', async () => {
  async function countLaunchReads(takeCount: number): Promise<number[]> {
    const app = await launchWithTakes(takeCount);
    const multiGet = jest.spyOn(app.services.keyValueStore, 'multiGet');
    const getAllKeys = jest.spyOn(app.services.keyValueStore, 'getAllKeys');
    const readFile = jest.spyOn(app.services.files, 'readFile');
    await app.relaunch();
    return [
      multiGet.mock.calls.flat(2).length,
      getAllKeys.mock.calls.length * takeCount,
      readFile.mock.calls.length,
    ];
  }

  expect(await countLaunchReads(300)).toEqual(await countLaunchReads(60));
});
