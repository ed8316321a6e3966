import AsyncStorage from '@react-native-async-storage/async-storage';

import { expoCipher } from './cipher/expoCipher';
import { systemClock } from './clock/systemClock';
import { createNetInfoConnectivity } from './connectivity/netInfoConnectivity';
import { createAudioApiDecoder } from './decoder/audioApiDecoder';
import { createSentryReporter } from './errors/sentryReporter';
import { expoFileStore } from './files/expoFileStore';
import { appStateLifecycle } from './lifecycle/appStateLifecycle';
import { expoPlayer } from './player/expoPlayer';
import { createExpoRecorder } from './recorder/expoRecorder';
import { expoReminder } from './reminder/expoReminder';
import type { DeviceServices } from './Services';
import { expoShareSheet } from './sharing/expoShareSheet';
import { expoSecureStore } from './storage/expoSecureStore';
import { createExpoTranscriber } from './transcriber/expoTranscriber';
import { expoUploader } from './uploader/expoUploader';

export function createPhoneServices(): DeviceServices {
  const errorReporter = createSentryReporter(process.env.EXPO_PUBLIC_SENTRY_DSN);
  return {
    // The global `fetch` is expo/fetch, which streams response bodies.
    fetch: (input, init) => fetch(input, init),
    uploader: expoUploader,
    recorder: createExpoRecorder(expoFileStore),
    player: expoPlayer,
    decoder: createAudioApiDecoder(),
    transcriber: createExpoTranscriber(expoFileStore, errorReporter),
    files: expoFileStore,
    keyValueStore: AsyncStorage,
    secureStore: expoSecureStore,
    cipher: expoCipher,
    connectivity: createNetInfoConnectivity(),
    lifecycle: appStateLifecycle,
    clock: systemClock,
    errorReporter,
    reminder: expoReminder,
    shareSheet: expoShareSheet,
  };
}
