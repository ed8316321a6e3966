import { STREAM_IDLE_TIMEOUT_MS } from '@/api/services/walletService';
import { advanceTime, installFakeTimers } from '@/dev/testing/fakeTimers';
import { flushWork, TestApp } from '@/dev/testing/testApp';

const STREAM_ROUTE = 'GET /wallet/stream';
const DEBIT_ROUTE = 'POST /wallet/debits';

let app: TestApp;

beforeEach(async () => {
  installFakeTimers();
  app = await TestApp.signIn();
});

const countRequests = (route: typeof STREAM_ROUTE | typeof DEBIT_ROUTE) =>
  app.server.getRequests(route).length;

describe('the stream', () => {
  /** Reconnects to a stream that the test writes. */
  async function openManualStream(): Promise<(text: string) => Promise<void>> {
    const { readable, writable } = new TransformStream<Uint8Array, Uint8Array>();
    const writer = writable.getWriter();
    app.server.interceptRoute(STREAM_ROUTE, () => new Response(readable));
    await app.relaunch();
    return async (text) => {
      await writer.write(Buffer.from(text));
      await flushWork();
    };
  }

  const formatEvent = (version: number, balance: number) =>
    `event: wallet\ndata: ${JSON.stringify({ ...app.server.getUser().wallet, version, balance })}\n\n`;

  test('updates the balance', async () => {
    app.server.getUser().addTokens(600, 'pack_purchase');
    await flushWork();

    expect(app.balance).toBe(750);
  });

  test('ignores an older version', async () => {
    const writeText = await openManualStream();

    await writeText(formatEvent(9, 500) + formatEvent(8, 400));

    expect(app.balance).toBe(500);
  });

  test('joins an event that arrives in two chunks', async () => {
    const writeText = await openManualStream();
    const event = formatEvent(9, 500);

    await writeText(event.slice(0, 30));
    await writeText(event.slice(30));

    expect(app.balance).toBe(500);
  });

  test('stays open while heartbeats arrive', async () => {
    const writeText = await openManualStream();
    const connectionCount = countRequests(STREAM_ROUTE);

    for (let heartbeat = 0; heartbeat < 10; heartbeat += 1) {
      await advanceTime(15_000);
      await writeText(': heartbeat\n\n');
    }

    expect(countRequests(STREAM_ROUTE)).toBe(connectionCount);
  });

  test('reconnects and refetches the wallet after the idle timeout', async () => {
    await advanceTime(STREAM_IDLE_TIMEOUT_MS);
    await advanceTime(1_000);

    expect(app.server.requests.slice(-2).map(({ route }) => route)).toEqual([
      'GET /wallet',
      STREAM_ROUTE,
    ]);
    expect(countRequests(STREAM_ROUTE)).toBe(2);
  });

  test('backs off while the server fails', async () => {
    app.server.failRoute(STREAM_ROUTE);
    await app.relaunch();

    for (let second = 0; second < 120; second += 1) await advanceTime(1_000);

    expect(countRequests(STREAM_ROUTE)).toBeGreaterThan(5);
    expect(countRequests(STREAM_ROUTE)).toBeLessThan(12);
  });

  test('closes in the background and catches up in the foreground', async () => {
    app.services.lifecycle.setForeground(false);
    app.server.getUser().addTokens(150, 'monthly_grant');
    await advanceTime(60_000);
    expect(app.balance).toBe(150);

    app.services.lifecycle.setForeground(true);
    await flushWork();

    expect(app.balance).toBe(300);
  });

  test('leaves no timer after sign-out', async () => {
    app.server.failRoute(STREAM_ROUTE);
    await app.relaunch();

    await app.session.signOut();
    await flushWork();

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('debits', () => {
  test('lower the balance offline and across a relaunch', async () => {
    await app.setOnline(false);
    await app.saveTake();
    await app.saveTake();

    await app.relaunch();

    expect(app.balance).toBe(130);
  });

  test('are never counted twice on their way to the server', async () => {
    const balances = new Set<number>();
    app.account.wallet.store.subscribe(({ balance }) => balances.add(balance));

    await app.saveTake();

    expect([...balances]).toEqual([140]);
  });

  test('count once when the stream includes one whose response was lost', async () => {
    app.server.interceptRoute(DEBIT_ROUTE, (forward) => new Promise(() => forward()));

    await app.saveTake();

    expect([app.balance, app.server.getUser().wallet.balance]).toEqual([140, 140]);
  });

  test('never take the balance below 0', async () => {
    app.server.holdRoute(DEBIT_ROUTE);
    await app.saveTake();

    app.server.getUser().updateWallet({ balance: 5 });
    await flushWork();

    expect(app.balance).toBe(0);
  });

  test('are retried after a temporary failure, ahead of later entries', async () => {
    const repairRoute = app.server.failRoute(DEBIT_ROUTE);
    await app.saveTake();
    await app.account.settings.setLanguage('hinglish');
    await flushWork();
    expect(app.server.getRequests('PATCH /me')).toEqual([]);

    repairRoute();
    await advanceTime(60_000);

    expect(app.server.getUser()).toMatchObject({
      wallet: { balance: 140 },
      profile: { language: 'hinglish' },
    });
  });

  test('are dropped after a permanent refusal', async () => {
    app.server.failRoute(DEBIT_ROUTE, 422, 'invalid_request');

    await app.saveTake();
    await advanceTime(60_000);

    expect(countRequests(DEBIT_ROUTE)).toBe(1);
    expect(app.balance).toBe(150);
  });
});

test('the ledger comes from the server', async () => {
  expect((await app.account.wallet.getLedgerPage(null)).entries).toMatchObject([{ delta: 150 }]);
});
