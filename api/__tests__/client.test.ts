import { createTestServices, type TestServices } from '@/dev/testing/createTestServices';
import { advanceTime, installFakeTimers } from '@/dev/testing/fakeTimers';
import { DiskFullError } from '@/platform/files/FileStore';

import { ApiClient, type ApiCredentials, REQUEST_TIMEOUT_MS } from '../client';
import { ApiError, getErrorMessage, isPermanentRefusal } from '../errors';
import { fetchWallet } from '../services/walletService';

let services: TestServices;
let controller: AbortController;
let credentials: jest.Mocked<ApiCredentials>;
let api: ApiClient;

beforeEach(() => {
  installFakeTimers();
  services = createTestServices();
  controller = new AbortController();
  credentials = {
    getToken: jest.fn(() => 'token'),
    onRenewed: jest.fn(),
    onRejected: jest.fn(),
    signal: controller.signal,
  };
  api = new ApiClient(services, credentials);
});

const fetchError = () => fetchWallet(api).catch((error: unknown) => error);

const respondWith = (response: Response) =>
  services.server.interceptRoute('GET /wallet', () => response);

test('a request carries the bearer token', async () => {
  await fetchError();

  expect(services.server.requests[0].headers.authorization).toBe('Bearer token');
});

test('an error response gives its status, code and message', async () => {
  services.server.failRoute('GET /wallet', 429, 'rate_limited', 'Try again in a minute.');

  expect(await fetchError()).toMatchObject({
    status: 429,
    code: 'rate_limited',
    message: 'Try again in a minute.',
  });
});

test('the error page of a proxy gives a plain message', async () => {
  respondWith(new Response('<h1>Bad Gateway</h1>', { status: 502 }));

  expect(getErrorMessage(await fetchError())).toBe('Something went wrong. Please try again.');
});

test('the login page of a captive portal counts as offline', async () => {
  respondWith(new Response('<h1>Welcome</h1>'));

  expect(await fetchError()).toMatchObject({ code: 'offline', message: 'Needs a connection.' });
});

test('offline, no request is sent', async () => {
  const fetchSpy = jest.spyOn(services, 'fetch');
  api = new ApiClient(services, credentials);
  services.settings.setState({ isOnline: false });

  expect(await fetchError()).toMatchObject({ code: 'offline' });
  expect(fetchSpy).not.toHaveBeenCalled();
});

test('a body that never ends times out and aborts the request', async () => {
  respondWith(new Response(new ReadableStream()));
  const error = fetchError();

  await advanceTime(REQUEST_TIMEOUT_MS);

  expect(await error).toMatchObject({ code: 'offline' });
  expect(services.server.requests[0].signal?.aborted).toBe(true);
});

test('after sign-out, no request is sent', async () => {
  controller.abort();

  await fetchError();

  expect(services.server.requests).toEqual([]);
});

test('a 401 rejects the session', async () => {
  await fetchError();

  expect(credentials.onRejected).toHaveBeenCalledTimes(1);
});

test('a 401 for a token that has since been replaced is ignored', async () => {
  credentials.getToken.mockReturnValueOnce('replaced');

  await fetchError();

  expect(credentials.onRejected).not.toHaveBeenCalled();
});

test('an upload that resolves with an error status rejects', async () => {
  services.server.failRoute('PUT /takes/{takeId}/audio', 413, 'too_large');
  const uri = services.recorder.createRecordingFile(70);

  await expect(api.uploadAudio('/takes/1/audio', { uri })).rejects.toMatchObject({
    code: 'too_large',
  });
});

test('only a 4xx other than 401, 408 and 429 is a permanent refusal', () => {
  const statuses = [400, 401, 402, 404, 408, 409, 429, 500, 503];

  const permanentStatuses = statuses.filter((status) =>
    isPermanentRefusal(new ApiError(status, 'any_code')),
  );

  expect(permanentStatuses).toEqual([400, 402, 404, 409]);
});

test('the 404 page of a proxy is not a permanent refusal', async () => {
  respondWith(new Response('404 page not found', { status: 404 }));

  expect(isPermanentRefusal(await fetchError())).toBe(false);
});

test('a full disk has its own message', () => {
  expect(getErrorMessage(new DiskFullError('byteCount=1'))).toContain('out of space');
});

test('the message of an internal error is not shown', () => {
  expect(getErrorMessage(new TypeError('x is undefined'))).not.toContain('undefined');
});
