import {
  AudioModule,
  type AudioRecorder,
  getRecordingPermissionsAsync,
  type RecordingOptions,
  RecordingPresets,
  requestRecordingPermissionsAsync,
} from 'expo-audio';
import { Linking, Platform } from 'react-native';

import type { FileStore } from '../files/FileStore';
import { acquireRecordingMode, releaseRecordingMode } from './audioMode';
import { ExpoRecording } from './ExpoRecording';
import type { MicrophonePermission, Recorder } from './Recorder';

export type AudioRecorderClass = new (options: Partial<RecordingOptions>) => AudioRecorder;

function getRecordingOptions(): RecordingOptions {
  const preset = RecordingPresets.HIGH_QUALITY;
  return {
    ...preset,
    // The native constructor reads the platform's options from the top level.
    ...(Platform.OS === 'android' ? preset.android : preset.ios),
    sampleRate: 44_100,
    numberOfChannels: 1,
    bitRate: 64_000,
    isMeteringEnabled: true,
  };
}

async function getPermission(): Promise<MicrophonePermission> {
  const { granted, canAskAgain } = await getRecordingPermissionsAsync();
  if (granted) return 'granted';
  // Android reports an expired "Only this time" grant as status=denied, with canAskAgain=true.
  return canAskAgain ? 'undetermined' : 'denied';
}

async function requestPermission(): Promise<MicrophonePermission> {
  const { granted } = await requestRecordingPermissionsAsync();
  return granted ? 'granted' : 'denied';
}

export function createExpoRecorder(
  files: FileStore,
  // eslint-disable-next-line import/namespace -- the rule reads the package's web build
  RecorderClass: AudioRecorderClass = AudioModule.AudioRecorder,
): Recorder {
  return {
    getPermission,
    requestPermission,
    openSystemSettings: () => Linking.openSettings(),

    async startRecording() {
      let recorder: AudioRecorder | undefined;
      try {
        await acquireRecordingMode();
        recorder = new RecorderClass(getRecordingOptions());
        await recorder.prepareToRecordAsync();
        recorder.record();
        return new ExpoRecording(recorder, files);
      } catch (error) {
        recorder?.release();
        await releaseRecordingMode();
        throw error;
      }
    },
  };
}
