import { CLOUD_REFLECTION_TIMEOUT_MS } from '@/api/services/reflectionService';
import type { CloudReflectionRequest } from '@/api/types';
import { advanceTime, installFakeTimers } from '@/dev/testing/fakeTimers';
import { flushWork, TestApp } from '@/dev/testing/testApp';

const CLOUD_ROUTE = 'POST /reflections/cloud';

let app: TestApp;

beforeEach(async () => {
  installFakeTimers();
  app = await TestApp.signInWithCloudMode();
});

const getDetail = (takeId: string) => app.account.takes.getDetail(takeId);

test('a take gets a cloud reflection for 30 tokens', async () => {
  const detail = await getDetail(await app.saveTake());

  expect(detail).toMatchObject({ reflection: { source: 'cloud' }, tokenCost: 30, note: null });
  expect(app.balance).toBe(120);
});

test('the request carries the transcript and the four observations', async () => {
  const detail = await getDetail(await app.saveTake());

  expect(app.server.getRequests(CLOUD_ROUTE)[0].body).toMatchObject({
    transcript: detail?.analysis.transcript,
    observations: ['worked', 'pattern', 'tryNext', 'surprise'].map((role) => ({ role })),
    styleHint: 'default',
    sentAt: expect.any(String),
  });
});

test('only a part that repeats an observation of the device keeps its kind', async () => {
  app.server.interceptRoute(CLOUD_ROUTE, async (forward) => {
    const { observations } = app.server.getRequests(CLOUD_ROUTE)[0].body as CloudReflectionRequest;
    const worked = `You answered the prompt.\n\n${observations[0].text}`;
    return Response.json({ ...(await forward().json()), worked });
  });

  const detail = await getDetail(await app.saveTake());

  expect(detail?.reflection.worked.kind).not.toBe('cloud');
  expect(detail?.reflection.pattern).toMatchObject({ kind: 'cloud', momentSec: null });
});

test('a "not helpful" answer sends the concise style hint', async () => {
  await app.account.takes.answerCheckIn(await app.saveTake(), false);

  await app.saveTake();

  expect(app.server.getRequests(CLOUD_ROUTE)[1].body).toMatchObject({ styleHint: 'concise' });
});

test('a server failure gives a device reflection for 10 tokens', async () => {
  app.server.failRoute(CLOUD_ROUTE, 502);

  const detail = await getDetail(await app.saveTake());

  expect(detail).toMatchObject({ reflection: { source: 'device' }, note: 'cloud_failed' });
  expect(app.server.getUser().wallet.balance).toBe(140);
});

test('the app waits for the cloud until the timeout', async () => {
  app.server.holdRoute(CLOUD_ROUTE);
  await app.saveTake();

  await advanceTime(CLOUD_REFLECTION_TIMEOUT_MS - 1);

  expect(app.takes[0].status).toBe('analysing');
});

test('a timeout after the server charged 30 ends at a net charge of 10', async () => {
  app.server.interceptRoute(CLOUD_ROUTE, (forward) => new Promise(() => forward()));
  await app.saveTake();

  await advanceTime(CLOUD_REFLECTION_TIMEOUT_MS);

  expect([app.balance, app.server.getUser().wallet.balance]).toEqual([140, 140]);
});

test('a result that arrives after the timeout is discarded', async () => {
  const releaseRoute = app.server.holdRoute(CLOUD_ROUTE);
  const takeId = await app.saveTake();
  await advanceTime(CLOUD_REFLECTION_TIMEOUT_MS);

  releaseRoute();
  await flushWork();

  expect((await getDetail(takeId))?.reflection.source).toBe('device');
});

test('offline gives a device reflection with a note', async () => {
  await app.setOnline(false);

  expect(await getDetail(await app.saveTake())).toMatchObject({
    reflection: { source: 'device' },
    note: 'cloud_offline',
  });
});

test('a balance below 30 gives a rule reflection', async () => {
  app.server.getUser().updateWallet({ balance: 29 });
  await flushWork();

  expect(await getDetail(await app.saveTake())).toMatchObject({
    reflection: { source: 'rule' },
    note: 'insufficient_tokens',
  });
});

test('a silent take is not sent for a reflection', async () => {
  app.services.settings.setState({ audioSource: 'silent' });

  await app.saveTake();

  expect(app.server.getRequests(CLOUD_ROUTE)).toEqual([]);
});

test('a cloud reflection can be reported', async () => {
  const takeId = await app.saveTake();

  await app.account.takes.reportCloudReflection(takeId, 'inaccurate');

  const [request] = app.server.getRequests('POST /reflections/{reflectionId}/reports');
  expect(request.url).toContain((await getDetail(takeId))?.cloudReflectionId);
});
