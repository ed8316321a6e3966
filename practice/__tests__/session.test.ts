import { installFakeTimers } from '@/dev/testing/fakeTimers';
import { flushWork, TestApp } from '@/dev/testing/testApp';

beforeEach(installFakeTimers);

const getState = (app: TestApp) => app.session.store.getState();

describe('signing in', () => {
  let app: TestApp;

  beforeEach(async () => {
    app = new TestApp();
    await app.session.restore();
  });

  test('a fresh install is signed out', () => {
    expect(getState(app)).toEqual({ status: 'signedOut' });
  });

  test('a new user has 150 tokens and no takes', async () => {
    await app.signIn();

    expect(app.balance).toBe(150);
    expect(app.account.takes.store.getState()).toMatchObject({ takes: [], isLoaded: true });
  });

  test('cancelling changes nothing', async () => {
    app.services.settings.setState({ signInOutcome: 'cancel' });

    await app.signIn();

    expect(getState(app).status).toBe('signedOut');
  });

  test('a refusal rejects with the message of the server', async () => {
    app.server.failRoute('POST /auth/session', 401, 'invalid_identity', 'Please try again.');

    await expect(app.signIn()).rejects.toThrow('Please try again.');
  });

  test('offline needs a connection', async () => {
    await app.setOnline(false);

    await expect(app.signIn()).rejects.toThrow('Needs a connection.');
  });
});

describe('a signed-in user', () => {
  let app: TestApp;

  beforeEach(async () => {
    app = await TestApp.signIn();
  });

  test('is restored without waiting for the network', async () => {
    app.server.holdRoute('GET /wallet');

    await app.relaunch();

    expect(app.balance).toBe(150);
  });

  test('is restored after dispose', async () => {
    app.session.dispose();
    await app.session.restore();

    await app.saveTake();

    expect(app.takes[0].status).toBe('reflected');
  });

  test('sends a renewed token after a relaunch', async () => {
    app.server.interceptRoute('GET /blocks', () =>
      Response.json({ blocks: [] }, { headers: { 'X-Session-Token': 'renewed' } }),
    );
    await app.account.community.getBlocks();
    await flushWork();

    await app.relaunch();

    expect(app.server.requests.at(-1)?.headers.authorization).toBe('Bearer renewed');
  });

  test('keeps practising when the session has expired', async () => {
    app.server.expireSessions();

    await app.saveTake();

    expect(getState(app)).toMatchObject({ status: 'signedIn', isExpired: true });
    expect(app.takes[0].status).toBe('reflected');
  });

  test('sends the waiting debits after renewing an expired session', async () => {
    app.server.expireSessions();
    await app.saveTake();

    await app.signIn();

    expect(getState(app)).toMatchObject({ isExpired: false });
    expect(app.server.getUser().wallet.balance).toBe(140);
  });

  test('stays signed out after a relaunch', async () => {
    await app.session.signOut();
    await app.relaunch();

    expect(getState(app).status).toBe('signedOut');
  });

  test('is signed out by a reinstall that keeps the secure store', async () => {
    app.services.keyValueStore.items.clear();

    await app.relaunch();

    expect(getState(app).status).toBe('signedOut');
  });

  test('finds an analysis that signing out interrupted finished at the next sign-in', async () => {
    jest.spyOn(app.services.decoder, 'decodeAudio').mockReturnValueOnce(new Promise(() => {}));
    await app.saveTake();
    await app.session.signOut();

    await app.signIn();

    expect(app.takes[0].status).toBe('reflected');
  });
});

describe('two accounts on one phone', () => {
  let app: TestApp;
  let firstTakeId: string;

  beforeEach(async () => {
    app = await TestApp.signInWithCloudMode();
    await app.account.prompts.saveCustomPrompt('Explain your job to a child.', 'teach');
    await app.account.settings.setReminder(540);
    await app.setOnline(false);
    firstTakeId = await app.saveTake();
    await app.session.signOut();
    await app.setOnline(true);
    await app.signIn('ben');
  });

  test('the second sees no takes, prompts or balance of the first', async () => {
    expect(app.takes).toEqual([]);
    expect(await app.account.takes.getDetail(firstTakeId)).toBeNull();
    expect(app.account.prompts.customStore.getState().prompts).toEqual([]);
    expect(app.balance).toBe(150);
  });

  test('the second has its own settings and no reminder', () => {
    expect(app.account.settings.store.getState().reflectionMode).toBe('device');
    expect(app.services.reminder.minuteOfDay).toBeNull();
  });

  test('the queues of the first stay stopped', () => {
    expect(app.server.getRequests('POST /wallet/debits')).toEqual([]);
    expect(app.server.getRequests('POST /takes')).toEqual([]);
  });

  test('the first finds its takes, queues and reminder again', async () => {
    await app.session.signOut();
    await app.signIn('asha');

    expect(app.takes).toMatchObject([{ id: firstTakeId, uploadState: 'uploaded' }]);
    expect(app.server.getUser().wallet.balance).toBe(140);
    expect(app.services.reminder.minuteOfDay).toBe(540);
  });

  test('deleting the second account spares the first', async () => {
    await app.session.deleteAccount();
    await app.signIn('asha');

    expect(await app.account.takes.getDetail(firstTakeId)).not.toBeNull();
  });

  test('renewing a session with the other login switches accounts', async () => {
    await app.signIn('asha');

    expect(app.account.userId).toBe(app.server.getUser('asha').profile.id);
    expect(app.takes).toHaveLength(1);
  });
});
