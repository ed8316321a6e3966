import { TEST_PROMPT } from '@/dev/testing/accountHelpers';
import { installFakeTimers } from '@/dev/testing/fakeTimers';
import { flushWork, TestApp } from '@/dev/testing/testApp';

import type { AccountCommunity } from '../account';
import { MAX_CACHED_AUDIO_COUNT } from '../feedAudioCache';

const AUDIO_ROUTE = 'GET /public-takes/{publicTakeId}/audio';

let app: TestApp;
let community: AccountCommunity;

beforeEach(async () => {
  installFakeTimers();
  app = await TestApp.signIn();
  community = app.account.community;
});

const countDownloads = (publicTakeId: string) =>
  app.server
    .getRequests(AUDIO_ROUTE)
    .filter(({ url, headers }) => url.includes(`/${publicTakeId}/`) && !headers.range).length;

test('feed audio opens as a local .m4a file', async () => {
  const { uri } = await community.openAudio('first');

  expect(uri).toMatch(/\.m4a$/);
  expect(await app.services.decoder.decodeAudio(uri)).not.toHaveLength(0);
});

test('prefetched audio is downloaded once', async () => {
  community.prefetchAudio('first');

  await community.openAudio('first');

  expect(countDownloads('first')).toBe(1);
});

test('cached audio does not play after its take is hidden', async () => {
  await community.openAudio('first');

  app.server.failRoute(AUDIO_ROUTE, 404, 'take_not_found');

  await expect(community.openAudio('first')).rejects.toMatchObject({ code: 'take_not_found' });
});

test('a failed prefetch is tried again on play', async () => {
  const repairRoute = app.server.failRoute(AUDIO_ROUTE);
  community.prefetchAudio('first');
  await flushWork();
  repairRoute();

  await community.openAudio('first');

  expect(countDownloads('first')).toBe(2);
});

test('the cache evicts the least recently used audio', async () => {
  const otherIds = Array.from(
    { length: MAX_CACHED_AUDIO_COUNT - 1 },
    (_value, index) => `${index}`,
  );

  for (const id of ['used', 'unused', 'used', ...otherIds, 'used', 'unused']) {
    await community.openAudio(id);
  }

  expect([countDownloads('used'), countDownloads('unused')]).toEqual([1, 2]);
});

test('reported audio leaves the cache', async () => {
  await community.openAudio('first');

  await community.reportTake('first', 'spam');
  await community.openAudio('first');

  expect(countDownloads('first')).toBe(2);
});

test('a blocked voice is listed until it is unblocked', async () => {
  await community.blockVoice(app.server.addFeedItem(TEST_PROMPT.id).id);
  const [block] = await community.getBlocks();

  await community.unblockVoice(block.id);

  expect(await community.getBlocks()).toEqual([]);
});

test('the feed needs a connection', async () => {
  await app.setOnline(false);

  await expect(community.getFeedPage(TEST_PROMPT.id, null)).rejects.toMatchObject({
    code: 'offline',
  });
});
