import { TEST_PROMPT } from '@/dev/testing/accountHelpers';
import { advanceTime, installFakeTimers } from '@/dev/testing/fakeTimers';
import { flushWork, TestApp } from '@/dev/testing/testApp';

const AUDIO_ROUTE = 'PUT /takes/{takeId}/audio';
const PUBLISH_ROUTE = 'POST /public-takes';

let app: TestApp;
let takeId: string;

beforeEach(async () => {
  installFakeTimers();
  app = await TestApp.signIn();
  takeId = await app.saveTake();
});

const getServerShares = () => [...app.server.getUser().shares.values()];

async function unshareTake(): Promise<void> {
  await app.account.sharing.unshareTake(takeId);
  await flushWork();
}

describe('sharing', () => {
  test('registers, uploads and then publishes', async () => {
    await app.shareTake(takeId);

    const routes = app.server.requests.slice(-3).map(({ route }) => route);
    expect(routes).toEqual(['POST /takes', AUDIO_ROUTE, PUBLISH_ROUTE]);
    expect(app.takes[0]).toMatchObject({ shareState: 'live', uploadState: 'uploaded' });
  });

  test('does not upload a cloud take again', async () => {
    app = await TestApp.signInWithCloudMode();

    await app.shareTake(await app.saveTake());

    expect(app.server.getRequests(AUDIO_ROUTE)).toHaveLength(1);
    expect(app.takes[0].shareState).toBe('live');
  });

  test('needs a connection', async () => {
    await app.setOnline(false);

    await expect(app.shareTake(takeId)).rejects.toThrow('Needs a connection.');
    expect(app.takes[0].shareState).toBe('private');
  });

  test('is refused for a custom prompt', async () => {
    const customTakeId = await app.saveTake({ prompt: { ...TEST_PROMPT, isCustom: true } });

    await expect(app.shareTake(customTakeId)).rejects.toMatchObject({ code: 'custom_prompt' });
  });

  test('a take that moderation removed shows as removed', async () => {
    app.server.failRoute(PUBLISH_ROUTE, 409, 'take_moderated');

    await app.shareTake(takeId);

    expect(app.takes[0].shareState).toBe('removed');
  });
});

describe('unsharing', () => {
  test('removes a live take', async () => {
    await app.shareTake(takeId);

    await unshareTake();

    expect(app.takes[0].shareState).toBe('private');
    expect(getServerShares()).toEqual([]);
  });

  test('a live take offline changes nothing', async () => {
    await app.shareTake(takeId);
    await app.setOnline(false);

    await expect(unshareTake()).rejects.toThrow('Needs a connection.');
    expect(app.takes[0].shareState).toBe('live');
  });

  test('during the upload never publishes, and leaves no audio on the server', async () => {
    const releaseUpload = app.server.holdRoute(AUDIO_ROUTE);
    await app.shareTake(takeId);

    await unshareTake();
    releaseUpload();
    await advanceTime(60_000);

    expect(app.server.getRequests(PUBLISH_ROUTE)).toEqual([]);
    expect(app.server.getUser().takes.size).toBe(0);
  });

  test('during the upload of a cloud take keeps the cloud copy', async () => {
    app = await TestApp.signInWithCloudMode();
    const releaseUpload = app.server.holdRoute(AUDIO_ROUTE);
    takeId = await app.saveTake();
    await app.shareTake(takeId);

    await unshareTake();
    releaseUpload();
    await flushWork();

    expect(app.takes[0]).toMatchObject({ shareState: 'private', uploadState: 'uploaded' });
    expect(getServerShares()).toEqual([]);
  });

  test('during the publish request removes what it publishes', async () => {
    const releasePublish = app.server.holdRoute(PUBLISH_ROUTE);
    await app.shareTake(takeId);

    await unshareTake();
    releasePublish();
    await flushWork();

    expect(app.takes[0].shareState).toBe('private');
    expect(getServerShares()).toEqual([]);
  });

  test('and sharing again during the publish request ends live', async () => {
    const releasePublish = app.server.holdRoute(PUBLISH_ROUTE);
    await app.shareTake(takeId);

    await unshareTake();
    await app.shareTake(takeId);
    releasePublish();
    await flushWork();

    expect(app.takes[0].shareState).toBe('live');
    expect(getServerShares()).toHaveLength(1);
  });

  test('all covers live takes and those in progress', async () => {
    await app.shareTake(takeId);
    const releaseUpload = app.server.holdRoute(AUDIO_ROUTE);
    await app.shareTake(await app.saveTake());

    await app.account.sharing.unshareAll();
    releaseUpload();
    await flushWork();

    expect(app.takes.map((take) => take.shareState)).toEqual(['private', 'private']);
    expect(getServerShares()).toEqual([]);
  });

  test('the own card in the feed updates the take', async () => {
    await app.shareTake(takeId);
    const { items } = await app.account.community.getFeedPage(TEST_PROMPT.id, null);

    await app.account.community.unsharePublicTake(items[0].id);

    expect(app.takes[0].shareState).toBe('private');
  });
});

describe('refreshing shares', () => {
  beforeEach(() => app.shareTake(takeId));

  test('shows a hidden take, which cannot be shared again', async () => {
    getServerShares()[0].status = 'hidden';

    await app.account.sharing.refreshShares();

    expect(app.takes[0].shareState).toBe('hidden');
    await expect(app.shareTake(takeId)).rejects.toMatchObject({ code: 'take_moderated' });
  });

  test('shows a take that another phone unshared as private', async () => {
    app.server.getUser().shares.clear();

    await app.account.sharing.refreshShares();

    expect(app.takes[0].shareState).toBe('private');
  });

  test('offline keeps the known state', async () => {
    await app.setOnline(false);

    await app.account.sharing.refreshShares();

    expect(app.takes[0].shareState).toBe('live');
  });
});
