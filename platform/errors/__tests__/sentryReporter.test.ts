import { once } from 'node:events';
import { createServer, type IncomingMessage, request, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import * as Sentry from '@sentry/react-native';

import type { ErrorReporter } from '../ErrorReporter';
import { createSentryReporter } from '../sentryReporter';

// Importing the SDK starts a cleanup interval, which would keep the test process alive.
jest.mock('@sentry/react-native/dist/js/utils/AsyncExpiringMap');

const MARKER = 'purple walrus confession';

/** The preset's `fetch` does no I/O, so the SDK's transport gets one over node:http. */
async function postOverHttp(url: string, { body }: RequestInit): Promise<object> {
  const outgoing = request(url, { method: 'POST', agent: false }).end(body);
  const [response] = (await once(outgoing, 'response')) as [IncomingMessage];
  return { status: response.resume().statusCode, headers: new Map() };
}

test('does not start the SDK without a DSN', () => {
  createSentryReporter(undefined).reportError(new Error('failure'));

  expect(Sentry.getClient()).toBeUndefined();
});

describe('with a DSN', () => {
  let receiver: Server;
  let reporter: ErrorReporter;

  async function receiveEnvelope(sendEvent: () => void): Promise<string> {
    const received = once(receiver, 'request');
    sendEvent();
    const [incoming, response] = await received;
    const envelope = await text(incoming);
    response.end();
    return envelope;
  }

  beforeAll(async () => {
    // The SDK passes uncaught errors on to this handler, which by default rethrows them.
    ErrorUtils.setGlobalHandler(() => {});
    Object.defineProperty(globalThis, 'fetch', { value: postOverHttp });
    receiver = createServer().listen(0, '127.0.0.1');
    await once(receiver, 'listening');
    reporter = createSentryReporter(
      `http://key@127.0.0.1:${(receiver.address() as AddressInfo).port}/1`,
    );
  });

  afterAll(() => receiver.close());

  test('sends the class, code and stack of an error', async () => {
    const error = Object.assign(new RangeError('failure'), { code: 'audio-capture' });

    const envelope = await receiveEnvelope(() => reporter.reportError(error));

    const event = JSON.parse(envelope.split('\n')[2]);
    expect(event.tags).toEqual({ code: 'audio-capture' });
    expect(event.exception.values[0].type).toBe('RangeError');
    expect(event.exception.values[0].stacktrace.frames).not.toHaveLength(0);
  });

  test.each([
    ['a message', new Error(MARKER)],
    [
      'a message that resembles a stack',
      new Error(`Bad line\n    at ${MARKER} (home)\n${MARKER}@/work`),
    ],
    ['a cause', new Error('Analysis failed', { cause: new Error(MARKER) })],
    [
      'a property',
      Object.assign(new Error('Save failed'), { name: MARKER, code: MARKER, transcript: MARKER }),
    ],
    ['a thrown string', MARKER],
    ['a thrown object', { [MARKER]: MARKER }],
  ])('sends no user content from %s', async (_source, error) => {
    expect(await receiveEnvelope(() => reporter.reportError(error))).not.toContain('walrus');
  });

  test('sends no user content from breadcrumbs or the scope', async () => {
    Sentry.addBreadcrumb({ message: MARKER });
    Sentry.setUser({ username: MARKER });
    Sentry.setExtra('transcript', MARKER);

    expect(await receiveEnvelope(() => reporter.reportError(new Error('scope')))).not.toContain(
      'walrus',
    );
  });

  test('scrubs an uncaught error', async () => {
    const envelope = await receiveEnvelope(() =>
      ErrorUtils.getGlobalHandler()(new TypeError(MARKER)),
    );

    expect(envelope).toContain('TypeError');
    expect(envelope).not.toContain('walrus');
  });

  test('does not throw when the receiver drops the connection', async () => {
    const received = once(receiver, 'request');

    reporter.reportError(new Error('dropped'));
    (await received)[0].destroy();

    await expect(Sentry.flush()).resolves.toEqual(expect.any(Boolean));
  });
});
