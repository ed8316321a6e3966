import { deferNextCall } from '@/dev/testing/deferCall';
import { advanceTime, installFakeTimers } from '@/dev/testing/fakeTimers';
import { flushWork, TestApp } from '@/dev/testing/testApp';

let app: TestApp;

beforeEach(async () => {
  installFakeTimers();
  app = await TestApp.signIn();
});

async function saveSharedTake(): Promise<string> {
  const takeId = await app.saveTake();
  await app.shareTake(takeId);
  return takeId;
}

async function deleteAll(): Promise<void> {
  await app.account.history.deleteAll();
  await flushWork();
}

/** Every write fails until a file has been deleted. */
function fillDisk(): void {
  const { files, keyValueStore } = app.services;
  const fileCount = files.persistentFiles.size;
  jest.spyOn(keyValueStore, 'setItem').mockImplementation(async (key, value) => {
    if (files.persistentFiles.size === fileCount) throw new Error('SQLITE_FULL');
    keyValueStore.items.set(key, value);
  });
}

const isDeletionPending = () => app.account.history.store.getState().isDeletionPending;

describe('one take', () => {
  test('is removed with its files, and the others stay', async () => {
    const keptId = await app.saveTake();
    const deletedId = await app.saveTake();

    await app.account.takes.deleteTake(deletedId);

    expect(app.findStoredPaths(deletedId)).toEqual([]);
    expect(app.account.takes.store.getState()).toMatchObject({
      takes: [{ id: keptId }],
      recentDigests: [expect.anything()],
    });
  });

  test('is also removed from the copy that the share sheet keeps of an export', async () => {
    const takeId = await app.saveTake();
    await app.account.takes.exportAll();
    const deleteSharedCopy = jest.spyOn(app.services.shareSheet, 'deleteSharedCopy');

    await app.account.takes.deleteTake(takeId);

    expect(deleteSharedCopy).toHaveBeenCalledTimes(1);
  });

  test('deleted after an export spares the running analysis of another take', async () => {
    const exportedId = await app.saveTake();
    await app.account.takes.exportAudio(exportedId);
    const releaseDecoder = deferNextCall(app.services.decoder, 'decodeAudio');
    const analysedId = await app.saveTake();

    await app.account.takes.deleteTake(exportedId);
    releaseDecoder();
    await flushWork();

    expect(app.takes).toMatchObject([{ id: analysedId, status: 'reflected' }]);
  });

  test('that never left the phone causes no request', async () => {
    await app.account.takes.deleteTake(await app.saveTake());
    await flushWork();

    expect(app.server.getRequests('DELETE /takes/{takeId}')).toEqual([]);
  });

  test('deleted offline leaves the feed on reconnection', async () => {
    const takeId = await saveSharedTake();
    await app.setOnline(false);
    await app.account.takes.deleteTake(takeId);

    await app.setOnline(true);

    expect(app.server.getUser().shares.size).toBe(0);
  });

  test('can be deleted on a full disk', async () => {
    const takeId = await saveSharedTake();
    fillDisk();

    await app.account.takes.deleteTake(takeId);

    expect(app.findStoredPaths(takeId)).toEqual([]);
  });

  test('deleted during a cloud request has its charge settled before the deletion', async () => {
    app = await TestApp.signInWithCloudMode();
    app.server.holdRoute('POST /reflections/cloud');

    await app.account.takes.deleteTake(await app.saveTake());
    await flushWork();

    expect(app.server.requests.slice(-2).map(({ route }) => route)).toEqual([
      'POST /wallet/debits',
      'DELETE /takes/{takeId}',
    ]);
  });
});

describe('all history', () => {
  test('is removed from the phone and the server', async () => {
    await saveSharedTake();

    await deleteAll();

    expect(app.account.takes.store.getState()).toMatchObject({ takes: [], recentDigests: [] });
    expect(app.findStoredPaths('/history/')).toEqual([]);
    expect(app.server.getUser().takes.size).toBe(0);
  });

  test('includes custom prompts', async () => {
    app = await TestApp.signInWithCloudMode();
    await app.account.prompts.saveCustomPrompt('Explain your job to a child.', 'teach');

    await deleteAll();

    expect(app.account.prompts.customStore.getState().prompts).toEqual([]);
  });

  test('resets the ordinal', async () => {
    await app.saveTake();
    await deleteAll();

    await app.saveTake();

    expect(app.takes[0].ordinal).toBe(1);
  });

  test('keeps unsent debits', async () => {
    await app.setOnline(false);
    await app.saveTake();
    await deleteAll();

    await app.setOnline(true);

    expect(app.server.getUser().wallet.balance).toBe(140);
  });

  test('is pending while offline, across a relaunch', async () => {
    await app.setOnline(false);
    await deleteAll();
    await app.relaunch();
    expect(isDeletionPending()).toBe(true);

    await app.setOnline(true);

    expect(isDeletionPending()).toBe(false);
  });

  test('precedes later uploads, so a retry spares them', async () => {
    const repairRoute = app.server.failRoute('DELETE /me/history');
    await deleteAll();
    const takeId = await saveSharedTake();

    repairRoute();
    await advanceTime(60_000);

    expect([...app.server.getUser().shares.keys()]).toEqual([takeId]);
  });

  test('leaves nothing of an upload that lands late', async () => {
    const releaseUpload = app.server.holdRoute('PUT /takes/{takeId}/audio');
    await saveSharedTake();

    await deleteAll();
    releaseUpload();
    await flushWork();

    expect(app.server.getUser().takes.size).toBe(0);
    expect(app.findStoredPaths('/history/')).toEqual([]);
  });

  test('leaves nothing of an analysis in progress, and charges nothing for it', async () => {
    const { transcribe } = app.services.transcriber;
    jest.spyOn(app.services.transcriber, 'transcribe').mockImplementation(async (...args) => {
      await app.account.history.deleteAll();
      return transcribe(...args);
    });

    await app.saveTake();

    expect(app.findStoredPaths('/history/')).toEqual([]);
    expect(app.balance).toBe(150);
  });

  test('spares a take that was recorded after a failed deletion', async () => {
    jest.spyOn(app.services.files, 'deleteDirectory').mockRejectedValueOnce(new Error('EIO'));
    await expect(deleteAll()).rejects.toThrow('EIO');
    const takeId = await app.saveTake();

    await app.relaunch();

    expect(app.takes).toMatchObject([{ id: takeId, status: 'reflected' }]);
  });

  test('can be deleted on a full disk', async () => {
    await app.saveTake();
    fillDisk();

    await deleteAll();

    expect(app.findStoredPaths('/history/')).toEqual([]);
  });
});
