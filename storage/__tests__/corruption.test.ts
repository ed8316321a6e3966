import { TEST_PROMPT } from '@/dev/testing/accountHelpers';
import { installFakeTimers } from '@/dev/testing/fakeTimers';
import { flushWork, TestApp } from '@/dev/testing/testApp';

import { getOrdinalPath, getTakeFilePath, getTakeRowPath, PATHS } from '../paths';

let app: TestApp;
let olderId: string;
let newerId: string;

beforeEach(async () => {
  installFakeTimers();
  app = await TestApp.signIn();
  olderId = await app.saveTake({ prompt: { ...TEST_PROMPT, isCustom: true } });
  newerId = await app.saveTake();
});

const getStatuses = () => app.takes.map((take) => take.status);
const resolvePath = (path: string) => `users/${app.account.userId}/${path}`;

async function corruptRow(path: string): Promise<void> {
  app.services.keyValueStore.items.set(resolvePath(path), '{"id":');
  await app.relaunch();
}

async function corruptFile(path: string): Promise<void> {
  app.services.files.persistentFiles.get(resolvePath(path))![20] ^= 1;
  await app.relaunch();
}

async function removeEncryptionKey(): Promise<void> {
  app.services.secureStore.items.delete(`encryptionKey.${app.account.userId}`);
  await app.relaunch();
}

describe('one take', () => {
  test('with a corrupt row is unavailable, and the other is not', async () => {
    await corruptRow(getTakeRowPath(olderId));

    expect(getStatuses()).toEqual(['reflected', 'unavailable']);
  });

  test('with a corrupt row can be deleted, also on the server', async () => {
    await corruptRow(getTakeRowPath(olderId));

    await app.account.takes.deleteTake(olderId);
    await flushWork();

    expect(app.findStoredPaths(olderId)).toEqual([]);
    expect(app.server.getRequests('DELETE /takes/{takeId}')).toHaveLength(1);
  });

  test('with a corrupt prompt file is unavailable', async () => {
    await corruptFile(getTakeFilePath(olderId, 'prompt'));

    expect(getStatuses()).toEqual(['reflected', 'unavailable']);
  });

  test('with a corrupt result is unavailable once opened', async () => {
    await corruptFile(getTakeFilePath(olderId, 'result'));

    expect(await app.account.takes.getDetail(olderId)).toBeNull();
    expect(getStatuses()).toEqual(['reflected', 'unavailable']);
  });

  test('with corrupt audio gives a plain message and keeps its reflection', async () => {
    await corruptFile(getTakeFilePath(olderId, 'audio'));

    await expect(app.account.takes.openAudio(olderId)).rejects.toMatchObject({
      code: 'damaged_audio',
    });
    expect(getStatuses()).toEqual(['reflected', 'reflected']);
  });

  test('with a corrupt digest does not stop the next reflection', async () => {
    await corruptFile(getTakeFilePath(newerId, 'digest'));

    await app.saveTake({ previousTakeId: newerId });

    expect(app.takes[0].status).toBe('reflected');
  });

  test('with a corrupt result does not stop the export', async () => {
    await corruptFile(getTakeFilePath(olderId, 'result'));

    await app.account.takes.exportAll();

    expect(app.services.shareSheet.sharedFiles[0].text).toContain('Transcript');
  });
});

describe('other rows', () => {
  test.each([PATHS.takeIndex, getOrdinalPath(1)])('a corrupt %s is rebuilt', async (path) => {
    await corruptRow(path);

    expect(app.takes.map((take) => take.id)).toEqual([newerId, olderId]);
  });

  test.each([PATHS.outbox, PATHS.outboxBackup])('a corrupt %s loses no request', async (path) => {
    await app.shareTake(newerId);
    await app.setOnline(false);
    await app.saveTake();
    await app.account.history.deleteAll();
    await corruptRow(path);

    await app.setOnline(true);

    expect(app.server.getUser().shares.size).toBe(0);
    expect(app.server.getUser().wallet.balance).toBe(120);
  });

  test('an interrupted history deletion with a corrupt key finishes', async () => {
    await corruptRow(PATHS.historyDeletion);

    expect(app.findStoredPaths('/history/')).toEqual([]);
    expect(app.server.getRequests('DELETE /me/history')).toHaveLength(1);
  });

  test('a corrupt wallet is fetched again', async () => {
    await corruptRow(PATHS.wallet);

    expect(app.balance).toBe(130);
  });

  test('corrupt settings fall back to device mode', async () => {
    await corruptRow(PATHS.settings);

    expect(app.account.settings.store.getState().reflectionMode).toBe('device');
  });
});

describe('the encryption key', () => {
  test('is not replaced after a failed read', async () => {
    const { secureStore } = app.services;
    const getItem = jest.spyOn(secureStore, 'getItem').mockImplementation(async (key) => {
      if (key.startsWith('encryptionKey')) throw new Error('The keychain is locked');
      return secureStore.items.get(key) ?? null;
    });
    await app.relaunch();
    expect(app.session.store.getState().status).toBe('error');

    getItem.mockRestore();
    await app.session.restore();
    await flushWork();

    expect(await app.account.takes.getDetail(newerId)).not.toBeNull();
  });

  test('is replaced when absent, and only the older takes are unavailable', async () => {
    await removeEncryptionKey();

    await app.saveTake();

    expect(getStatuses()).toEqual(['reflected', 'unavailable', 'unavailable']);
  });
});

describe('a take whose key is absent', () => {
  test('is listed with its prompt and the reason before it is opened', async () => {
    await removeEncryptionKey();

    expect(app.takes[0]).toMatchObject({
      prompt: TEST_PROMPT,
      status: 'unavailable',
      failureMessage: expect.stringContaining('the phone that recorded it'),
    });
  });

  test('offers no upload retry', async () => {
    app.server.holdRoute('POST /takes');
    await app.shareTake(newerId);

    await removeEncryptionKey();

    expect(app.takes[0].uploadState).toBe('none');
  });

  test('can be deleted, with its share', async () => {
    await app.shareTake(newerId);
    await removeEncryptionKey();

    await app.account.takes.deleteTake(newerId);
    await flushWork();

    expect(app.findStoredPaths(newerId)).toEqual([]);
    expect(app.server.getUser().shares.size).toBe(0);
  });
});
