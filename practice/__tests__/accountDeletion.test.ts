import { advanceTime, installFakeTimers } from '@/dev/testing/fakeTimers';
import { flushWork, TestApp } from '@/dev/testing/testApp';

let app: TestApp;

beforeEach(async () => {
  installFakeTimers();
  app = await TestApp.signIn();
  await app.saveTake();
});

/** The server deletes the account, and the app gets a network error. */
async function deleteAccountWithoutResponse(): Promise<void> {
  const repairRoute = app.server.interceptRoute('DELETE /me', (forward) => {
    forward();
    throw new TypeError('Network request failed');
  });
  await expect(app.session.deleteAccount()).rejects.toMatchObject({ code: 'offline' });
  repairRoute();
}

test('deleting the account removes its key, rows and files', async () => {
  await app.session.deleteAccount();

  expect(app.session.store.getState().status).toBe('signedOut');
  expect(app.findStoredPaths('')).toEqual(['formatVersion']);
});

test('deleting the account needs a connection', async () => {
  await app.setOnline(false);

  await expect(app.session.deleteAccount()).rejects.toThrow('Needs a connection.');
});

describe('the takes stay on the phone', () => {
  test('when an expired session is refused', async () => {
    app.server.expireSessions();

    await expect(app.session.deleteAccount()).rejects.toMatchObject({ status: 401 });
    await app.relaunch();

    expect(app.takes).toHaveLength(1);
  });

  test('when a failed deletion is followed by an expiry', async () => {
    app.server.failRoute('DELETE /me');
    await app.session.deleteAccount().catch(() => undefined);

    app.server.expireSessions();
    await app.relaunch();

    expect(app.takes).toHaveLength(1);
  });

  test('when a kill before the request arrives is followed by an expiry', async () => {
    app.server.holdRoute('DELETE /me');
    app.session.deleteAccount().catch(() => undefined);
    await flushWork();

    app.server.expireSessions();
    await app.relaunch();

    expect(app.session.store.getState()).toMatchObject({ status: 'signedIn', isExpired: true });
    expect(app.takes).toHaveLength(1);
  });

  test('when the account was deleted from another phone', async () => {
    app.server.users.clear();

    await app.relaunch();

    expect(app.takes).toHaveLength(1);
  });
});

describe('after the response was lost, the phone is erased', () => {
  test('by a second attempt', async () => {
    await deleteAccountWithoutResponse();

    await app.session.deleteAccount();

    expect(app.findStoredPaths('')).toEqual(['formatVersion']);
  });

  test('when the wallet stream, which the server ended, reconnects', async () => {
    const { readable, writable } = new TransformStream<Uint8Array, Uint8Array>();
    app.server.interceptRoute('GET /wallet/stream', () => new Response(readable));
    await app.relaunch();
    await deleteAccountWithoutResponse();

    await writable.close();
    await advanceTime(1_000);

    expect(app.findStoredPaths('')).toEqual(['formatVersion']);
  });
});
