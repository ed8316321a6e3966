import AsyncStorage from '@react-native-async-storage/async-storage';
import { millisecondsInDay } from 'date-fns/constants';

import { expoCipher } from '@/platform/cipher/expoCipher';
import { DECODED_SAMPLE_RATE, type Decoder } from '@/platform/decoder/Decoder';
import { mixToMono } from '@/platform/decoder/mixToMono';
import { appStateLifecycle } from '@/platform/lifecycle/appStateLifecycle';
import { expoPlayer } from '@/platform/player/expoPlayer';
import type { DeviceServices } from '@/platform/Services';
import type { ShareSheet } from '@/platform/sharing/ShareSheet';
import type { SecureStore } from '@/platform/storage/KeyValueStore';

import { SAMPLES } from '../samples/samples';
import { type DevSettings, devSettingsSchema, type DevSettingsStore } from '../settings';
import { createSampleTranscriber } from '../standins/sampleTranscriber';
import { createBrowserFiles } from './browserFiles';
import { createBrowserNetwork } from './browserNetwork';
import { createBrowserRecorder } from './browserRecorder';

declare global {
  interface Window {
    /** Lets browser tests change the dev settings while the app runs. */
    saywellDev: { set(changes: Partial<DevSettings>): void };
  }
}

const SECURE_KEY_PREFIX = 'saywell-dev-secure:';

const secureStore: SecureStore = {
  getItem: (key) => AsyncStorage.getItem(SECURE_KEY_PREFIX + key),
  setItem: (key, value) => AsyncStorage.setItem(SECURE_KEY_PREFIX + key, value),
  removeItem: (key) => AsyncStorage.removeItem(SECURE_KEY_PREFIX + key),
};

const decoder: Decoder = {
  async decodeAudio(uri) {
    const bytes = await (await fetch(uri)).arrayBuffer();
    const context = new OfflineAudioContext({ length: 1, sampleRate: DECODED_SAMPLE_RATE });
    return mixToMono(await context.decodeAudioData(bytes));
  },
};

/** Downloads the file. The browser derives its extension from `mimeType`. */
const shareSheet: ShareSheet = {
  async shareFile(uri, mimeType) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(
      new Blob([await (await fetch(uri)).blob()], { type: mimeType }),
    );
    link.download = 'saywell-export';
    link.click();
    URL.revokeObjectURL(link.href);
  },
  async deleteSharedCopy() {},
};

export function createBrowserServices(settings: DevSettingsStore): DeviceServices {
  window.saywellDev = {
    set: (changes) =>
      settings.setState((current) => devSettingsSchema.parse({ ...current, ...changes })),
  };
  const files = createBrowserFiles(settings);

  return {
    ...createBrowserNetwork(settings),
    recorder: createBrowserRecorder(settings, files),
    player: expoPlayer,
    decoder,
    transcriber: createSampleTranscriber(settings, SAMPLES),
    files,
    keyValueStore: AsyncStorage,
    secureStore,
    cipher: expoCipher,
    lifecycle: appStateLifecycle,
    clock: {
      now: () => new Date(Date.now() + settings.getState().clockOffsetDays * millisecondsInDay),
    },
    errorReporter: { reportError: (error) => console.warn('Reported error:', error) },
    reminder: {
      scheduleDaily: async () => settings.getState().isNotificationAllowed,
      async cancel() {},
    },
    shareSheet,
  };
}
