import { createTestServices } from '@/dev/testing/createTestServices';
import { installFakeTimers } from '@/dev/testing/fakeTimers';
import { TestApp } from '@/dev/testing/testApp';

// The storage of a phone at format version 1. Never regenerate it: every release must open it.
import fixture from './fixtures/version1.json';

let app: TestApp;

beforeEach(async () => {
  installFakeTimers();
  const services = createTestServices();
  services.settings.setState({ isOnline: false });
  for (const [key, value] of Object.entries(fixture.keyValueStore)) {
    await services.keyValueStore.setItem(key, value);
  }
  for (const [key, value] of Object.entries(fixture.secureStore)) {
    await services.secureStore.setItem(key, value);
  }
  for (const [path, base64] of Object.entries(fixture.base64Files)) {
    await services.files.writeFile(path, Buffer.from(base64, 'base64'));
  }
  app = new TestApp(services);
  await app.relaunch();
});

test('the takes open, and the one that was being analysed finishes', () => {
  expect(app.takes).toMatchObject([
    { ordinal: 3, status: 'reflected', uploadState: 'queued' },
    { ordinal: 2, status: 'reflected', prompt: { text: 'Explain your job to a child.' } },
    { ordinal: 1, status: 'reflected', shareState: 'live', language: 'hinglish' },
  ]);
});

test('a reflection opens with its transcript, rewrite and check-in', async () => {
  expect(await app.account.takes.getDetail(app.takes[2].id)).toMatchObject({
    analysis: { transcript: expect.stringContaining('in a drawer') },
    reflection: { source: 'cloud' },
    rewrite: { originalLine: expect.any(String) },
    isRewriteRevealed: true,
    helpful: false,
  });
});

test('the audio opens', async () => {
  const { uri } = await app.account.takes.openAudio(app.takes[2].id);

  expect(await app.services.decoder.decodeAudio(uri)).not.toHaveLength(0);
});

test('the digests open', () => {
  expect(app.account.takes.store.getState().recentDigests).toHaveLength(3);
});

test('the balance includes the unsent debits', () => {
  expect(app.balance).toBe(80);
});

test('the settings and custom prompts open', () => {
  expect(app.account.settings.store.getState()).toEqual({
    language: 'hinglish',
    reflectionMode: 'cloud',
    reminderMinuteOfDay: 540,
  });
  expect(app.account.prompts.customStore.getState().prompts).toHaveLength(1);
});
