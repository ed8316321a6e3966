import { createTestServices, type TestServices } from '@/dev/testing/createTestServices';
import { FAKE_AUDIO_HEADER } from '@/dev/testing/fakeAudio';
import { installFakeTimers } from '@/dev/testing/fakeTimers';
import { MARKED_TRANSCRIPT, MARKER, serializeValue } from '@/dev/testing/marker';
import { flushWork, TestApp } from '@/dev/testing/testApp';
import * as rewrites from '@/reflection/rewrites/createRewrite';

let app: TestApp;
let takeId: string;
/** Everything that was ever written to persistent storage, also if replaced since. */
let writtenValues: string[];

function recordWrites({ files, keyValueStore, secureStore }: TestServices): void {
  writtenValues = [];
  for (const store of [files.persistentFiles, keyValueStore.items, secureStore.items]) {
    const map: Map<string, string | Uint8Array> = store;
    map.set = (key, value) => {
      writtenValues.push(key, Buffer.from(value).toString());
      return Map.prototype.set.call(map, key, value);
    };
  }
}

beforeEach(async () => {
  installFakeTimers();
  const services = createTestServices();
  recordWrites(services);
  services.transcriber.transcribe = async () => MARKED_TRANSCRIPT;
  services.server.getUser().updateWallet({ tier: 'lifetime', hasPurchased: true });
  app = await TestApp.signIn(services);
  const prompt = await app.account.prompts.saveCustomPrompt(`Pitch the ${MARKER}.`, 'pitch');
  takeId = await app.saveTake({ prompt });
});

afterEach(() => jest.restoreAllMocks());

test('the marker is in the take that these tests examine', async () => {
  expect((await app.account.takes.getDetail(takeId))?.analysis.transcript).toContain(MARKER);
  expect(app.takes[0].prompt.text).toContain(MARKER);
});

test('in device mode, no request carries the marker or the take id', async () => {
  await app.account.takes.answerCheckIn(takeId, false);
  await app.account.takes.exportAll();
  await app.relaunch();
  await app.account.takes.deleteTake(takeId);
  await flushWork();

  const traffic = serializeValue(app.server.requests);
  expect(traffic).not.toContain(MARKER);
  expect(traffic).not.toContain(takeId);
});

test('in device mode, the only request about a take is a debit without content', () => {
  const writeRequests = app.server.requests.filter(({ method }) => method !== 'GET').slice(1);

  expect(writeRequests.map(({ route, body }) => [route, body])).toEqual([
    ['POST /wallet/debits', { item: 'device_reflection', refId: expect.any(String) }],
  ]);
});

test('sharing sends the audio and no transcript', async () => {
  await app.shareTake(await app.saveTake());

  expect(app.takes[0].shareState).toBe('live');
  expect(serializeValue(app.server.requests)).not.toContain(MARKER);
});

test('turning on cloud mode sends no earlier take', async () => {
  await app.account.settings.setReflectionMode('cloud');
  await app.relaunch();

  expect(serializeValue(app.server.requests)).not.toContain(takeId);
});

test('no stored byte is ever the plain transcript, prompt or audio', () => {
  expect(writtenValues.join()).toContain(takeId);
  expect(writtenValues.join()).not.toMatch(new RegExp(`${MARKER}|${FAKE_AUDIO_HEADER}`));
});

test('an error that quotes the transcript is reported without it', async () => {
  jest.spyOn(rewrites, 'createRewrite').mockImplementation((transcript) => {
    throw new Error(`Cannot parse\n    at ${transcript}`, { cause: transcript });
  });

  await app.saveTake();

  expect(app.services.errorReporter.errors).toHaveLength(1);
  expect(serializeValue(app.services.errorReporter.errors)).not.toContain(MARKER);
});

test('nothing is logged during a take', async () => {
  const methods = ['log', 'info', 'debug', 'warn', 'error'] as const;
  const spies = methods.map((method) => jest.spyOn(console, method));

  await app.saveTake();

  expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});

test('after deleting all history, no file is left and no row names the take', async () => {
  await app.account.takes.openAudio(takeId);

  await app.account.history.deleteAll();

  const { files, keyValueStore } = app.services;
  expect([...files.persistentFiles, ...files.temporaryFiles]).toEqual([]);
  expect(serializeValue(keyValueStore.items)).not.toContain(takeId);
});
