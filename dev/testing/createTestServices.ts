import { millisecondsInDay } from 'date-fns/constants';
import { createStore } from 'zustand/vanilla';

import type { AppLifecycle } from '@/platform/lifecycle/AppLifecycle';
import type { Services } from '@/platform/Services';

import { createBrowserNetwork } from '../browser/browserNetwork';
import { createDevSettings, type DevSettingsStore } from '../settings';
import { createFakeBilling } from '../standins/fakeBilling';
import { createFakeIdentity } from '../standins/fakeIdentity';
import { createSampleTranscriber } from '../standins/sampleTranscriber';
import {
  createFakeDecoder,
  createFakePlayer,
  createFakeRecorder,
  type FakePlayer,
  type FakeRecorder,
  SAMPLE_DATA,
} from './fakeAudio';
import { type ApiRequest, InMemoryApi } from './inMemoryApi';
import {
  createMemoryFileStore,
  createMemoryKeyValueStore,
  type MemoryFileStore,
  type MemoryKeyValueStore,
  nodeCipher,
} from './memoryStorage';

export interface TestServices extends Services {
  /** Controls the fakes, as the dev panel does: `settings.setState({ isOnline: false })`. */
  settings: DevSettingsStore;
  server: InMemoryApi;
  recorder: FakeRecorder;
  player: FakePlayer;
  files: MemoryFileStore;
  keyValueStore: MemoryKeyValueStore;
  secureStore: MemoryKeyValueStore;
  lifecycle: AppLifecycle & { setForeground(isForeground: boolean): void };
  errorReporter: Services['errorReporter'] & { errors: unknown[] };
  reminder: Services['reminder'] & { minuteOfDay: number | null };
  shareSheet: Services['shareSheet'] & {
    sharedFiles: { uri: string; mimeType: string; text: string }[];
  };
}

function convertHeaders(headers: Headers): Record<string, string> {
  const valueByName: Record<string, string> = {};
  headers.forEach((value, name) => (valueByName[name] = value));
  return valueByName;
}

function createNetwork(
  settings: DevSettingsStore,
  server: InMemoryApi,
  files: MemoryFileStore,
): Pick<Services, 'fetch' | 'uploader' | 'connectivity'> {
  async function sendRequest(request: ApiRequest): Promise<Response> {
    if (!settings.getState().isOnline) throw new TypeError('Network request failed');
    return server.handleRequest(request);
  }

  return {
    async fetch(input) {
      const request = input as Request;
      const { method, url, signal } = request;
      const text = await request.text();
      const headers = convertHeaders(request.headers);
      return sendRequest({ method, url, headers, signal, body: text ? JSON.parse(text) : null });
    },
    uploader: {
      async uploadFile({ uri, url, headers, onProgress }) {
        const body = await files.readTemporaryFile(uri);
        onProgress?.(0.5);
        const lowerCaseHeaders = convertHeaders(new Headers(headers));
        const response = await sendRequest({ method: 'PUT', url, headers: lowerCaseHeaders, body });
        return { status: response.status, body: await response.text() };
      },
    },
    connectivity: createBrowserNetwork(settings).connectivity,
  };
}

/** In-memory fakes of every device capability and of the API. Encryption is real. */
export function createTestServices(overrides: Partial<TestServices> = {}): TestServices {
  const settings = overrides.settings ?? createDevSettings();
  const server = overrides.server ?? new InMemoryApi(() => settings.getState().testLogin);
  const files = overrides.files ?? createMemoryFileStore(() => settings.getState().isDiskFull);
  const foregroundStore = createStore(() => true);

  const services: TestServices = {
    settings,
    server,
    files,
    ...createNetwork(settings, server, files),
    config: {
      apiUrl: 'https://api.saywell.test',
      contactEmail: 'hi@saywell.test',
      version: '1.0.0',
    },
    identity: createFakeIdentity(settings),
    billing: createFakeBilling(settings, createMemoryKeyValueStore(), nodeCipher.generateUuid),
    recorder: createFakeRecorder(settings, files),
    player: createFakePlayer(),
    decoder: createFakeDecoder(files),
    transcriber: createSampleTranscriber(settings, SAMPLE_DATA),
    keyValueStore: createMemoryKeyValueStore(),
    secureStore: createMemoryKeyValueStore(),
    cipher: { ...nodeCipher },
    lifecycle: {
      subscribe: (listener) => foregroundStore.subscribe((isForeground) => listener(isForeground)),
      setForeground: (isForeground) => foregroundStore.setState(isForeground, true),
    },
    clock: {
      now: () => new Date(Date.now() + settings.getState().clockOffsetDays * millisecondsInDay),
    },
    errorReporter: {
      errors: [],
      reportError: (error) => void services.errorReporter.errors.push(error),
    },
    reminder: {
      minuteOfDay: null,
      async scheduleDaily(minuteOfDay) {
        const { isNotificationAllowed } = settings.getState();
        if (isNotificationAllowed) services.reminder.minuteOfDay = minuteOfDay;
        return isNotificationAllowed;
      },
      cancel: async () => void (services.reminder.minuteOfDay = null),
    },
    shareSheet: {
      sharedFiles: [],
      async shareFile(uri, mimeType) {
        const text = Buffer.from(await files.readTemporaryFile(uri)).toString();
        services.shareSheet.sharedFiles.push({ uri, mimeType, text });
      },
      async deleteSharedCopy() {},
    },
    ...overrides,
  };
  return services;
}
