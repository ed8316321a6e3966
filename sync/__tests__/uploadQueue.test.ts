import { advanceTime, installFakeTimers } from '@/dev/testing/fakeTimers';
import { flushWork, TestApp } from '@/dev/testing/testApp';

const AUDIO_ROUTE = 'PUT /takes/{takeId}/audio';

let app: TestApp;

beforeEach(async () => {
  installFakeTimers();
  app = await TestApp.signInWithCloudMode();
});

const countAttempts = () => app.server.getRequests(AUDIO_ROUTE).length;

async function exhaustRetries(): Promise<void> {
  for (const delayMs of [30_000, 120_000, 600_000]) await advanceTime(delayMs);
}

test('saving in cloud mode registers and uploads the take', async () => {
  const takeId = await app.saveTake();

  expect(app.takes[0].uploadState).toBe('uploaded');
  expect(app.server.getUser().takes.get(takeId)).toMatchObject({
    purpose: 'cloud',
    durationSec: 70,
    audio: expect.any(Uint8Array),
  });
});

test('a custom prompt is registered without its id', async () => {
  const prompt = await app.account.prompts.saveCustomPrompt('Explain your job.', 'teach');

  await app.saveTake({ prompt });

  expect(app.server.getRequests('POST /takes')[0].body).toMatchObject({ promptId: null });
});

test('an upload in progress shows its fraction', async () => {
  app.server.holdRoute(AUDIO_ROUTE);

  const takeId = await app.saveTake();

  expect(app.account.takes.store.getState()).toMatchObject({
    takes: [{ uploadState: 'uploading' }],
    uploadProgress: { [takeId]: 0.5 },
  });
});

test('retries come after 30 seconds, 2 minutes and 10 minutes', async () => {
  app.server.failRoute(AUDIO_ROUTE);
  await app.saveTake();

  const attemptCounts = [];
  for (const delayMs of [29_999, 1, 119_999, 1, 599_999, 1, 3_600_000]) {
    await advanceTime(delayMs);
    attemptCounts.push(countAttempts());
  }

  expect(attemptCounts).toEqual([1, 2, 2, 3, 3, 4, 4]);
});

test('after the last retry the take shows an error, and Retry uploads it', async () => {
  const repairRoute = app.server.failRoute(AUDIO_ROUTE);
  const takeId = await app.saveTake();
  await exhaustRetries();
  expect(app.takes[0].uploadState).toBe('error');

  repairRoute();
  await app.account.sharing.retryUpload(takeId);
  await flushWork();

  expect(app.takes[0].uploadState).toBe('uploaded');
});

test('a permanent refusal is not retried', async () => {
  app.server.failRoute(AUDIO_ROUTE, 413, 'too_large');

  await app.saveTake();

  expect(app.takes[0].uploadState).toBe('error');
});

test('time offline uses up no retry', async () => {
  await app.setOnline(false);
  await app.saveTake();
  await exhaustRetries();

  await app.setOnline(true);

  expect(app.takes[0].uploadState).toBe('uploaded');
});

test('losing the connection during uploads uses up no retry', async () => {
  const releaseRoute = app.server.holdRoute(AUDIO_ROUTE);
  await app.saveTake();
  for (let outage = 0; outage < 5; outage += 1) {
    await app.setOnline(false);
    await app.setOnline(true);
  }

  releaseRoute();
  await flushWork();

  expect(app.takes[0].uploadState).toBe('uploaded');
});

test('an expired session uses up no retry', async () => {
  app.server.expireSessions();
  await app.saveTake();
  await exhaustRetries();

  await app.signIn();

  expect(app.takes[0].uploadState).toBe('uploaded');
});

test('the retry delay survives a relaunch', async () => {
  app.server.failRoute(AUDIO_ROUTE);
  await app.saveTake();

  await app.relaunch();

  expect(countAttempts()).toBe(1);
});

test('a clock that was set back does not postpone a retry', async () => {
  app.server.failRoute(AUDIO_ROUTE);
  await app.saveTake();
  app.services.settings.setState({ clockOffsetDays: -1 });

  await advanceTime(30_000);

  expect(countAttempts()).toBe(2);
});

test('a take that waits for its retry does not hold back the next one', async () => {
  const repairRoute = app.server.failRoute(AUDIO_ROUTE);
  await app.saveTake();
  repairRoute();

  await app.saveTake();

  expect(app.takes.map((take) => take.uploadState)).toEqual(['uploaded', 'queued']);
});

test('leaving cloud mode cancels the uploads that are waiting', async () => {
  await app.setOnline(false);
  await app.saveTake();

  await app.account.settings.setReflectionMode('device');
  await app.setOnline(true);

  expect(app.takes[0].uploadState).toBe('none');
  expect(countAttempts()).toBe(0);
});

test('leaving cloud mode cancels an upload that has failed', async () => {
  app.server.failRoute(AUDIO_ROUTE);
  await app.saveTake();
  await exhaustRetries();

  await app.account.settings.setReflectionMode('device');
  await flushWork();

  expect(app.takes[0].uploadState).toBe('none');
});

test('no plaintext file remains after a failed upload', async () => {
  app.server.failRoute(AUDIO_ROUTE);

  await app.saveTake();

  expect(app.services.files.temporaryFiles.size).toBe(0);
});
