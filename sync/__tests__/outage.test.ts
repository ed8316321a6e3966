import { createErrorResponse } from '@/dev/testing/apiRoutes';
import { advanceTime, installFakeTimers } from '@/dev/testing/fakeTimers';
import { MARKED_TRANSCRIPT, MARKER, serializeValue } from '@/dev/testing/marker';
import { TestApp } from '@/dev/testing/testApp';

const MINUTE_MS = 60_000;

type Fault = () => Promise<Response>;

const FAULTS: [string, Fault][] = [
  ['answers 500', async () => createErrorResponse(500, 'internal_error')],
  ['is behind a proxy that answers 404', async () => new Response('Not found', { status: 404 })],
  ['refuses connections', () => Promise.reject(new TypeError('Network request failed'))],
  ['never answers', () => new Promise(() => {})],
];

let app: TestApp;
/** Records the requests sent during the outage. */
let requestSpy: jest.SpyInstance;

beforeEach(installFakeTimers);

async function advanceMinutes(minuteCount: number): Promise<void> {
  for (let minute = 0; minute < minuteCount; minute += 1) await advanceTime(MINUTE_MS);
}

function startOutage(fault: Fault): void {
  app.services.transcriber.transcribe = async () => MARKED_TRANSCRIPT;
  requestSpy = jest.spyOn(app.server, 'handleRequest').mockImplementation(fault);
}

/** Lets the longest timeout and the longest backoff elapse. */
async function endOutage(): Promise<void> {
  requestSpy.mockRestore();
  await advanceMinutes(2);
}

describe.each(FAULTS)('while the API %s', (_description, fault) => {
  describe('in device mode', () => {
    beforeEach(async () => {
      app = await TestApp.signIn();
      await app.shareTake(await app.saveTake());
      startOutage(fault);
    });

    test('a take is reflected and charged at once', async () => {
      await app.saveTake();

      expect([app.takes[0].status, app.balance]).toEqual(['reflected', 130]);
    });

    test('debits and deletions wait, across a relaunch, and then arrive by themselves', async () => {
      await app.saveTake();
      await app.account.history.deleteAll();
      await app.relaunch();
      await advanceMinutes(60);

      await endOutage();

      expect(app.server.getUser().wallet.balance).toBe(130);
      expect(app.server.getUser().shares.size).toBe(0);
      expect(app.account.history.store.getState().isDeletionPending).toBe(false);
    });

    test('the outbox and the stream each retry at most twice a minute', async () => {
      await app.saveTake();
      await advanceMinutes(10);
      requestSpy.mockClear();

      await advanceMinutes(10);

      expect(requestSpy.mock.calls.length).toBeLessThanOrEqual(2 * 2 * 10);
    });

    test('no request carries the transcript', async () => {
      await app.saveTake();

      await advanceMinutes(10);

      expect(serializeValue(requestSpy.mock.calls)).toContain('/wallet/debits');
      expect(serializeValue(requestSpy.mock.calls)).not.toContain(MARKER);
    });
  });

  describe('in cloud mode', () => {
    beforeEach(async () => {
      app = await TestApp.signInWithCloudMode();
      startOutage(fault);
      await app.saveTake();
      await advanceMinutes(30);
    });

    test('a take ends with a net charge of 10, and its transcript is not sent again', async () => {
      await endOutage();

      expect([app.balance, app.server.getUser().wallet.balance]).toEqual([140, 140]);
      expect(app.server.getRequests('POST /reflections/cloud')).toEqual([]);
    });

    test('nothing is reported, and no row or temporary file holds the transcript', () => {
      const { errorReporter, files, keyValueStore } = app.services;

      expect(errorReporter.errors).toEqual([]);
      expect(files.temporaryFiles.size).toBe(0);
      expect(serializeValue(keyValueStore.items)).not.toContain(MARKER);
    });
  });
});
