import { AudioModule } from 'expo-audio';

import type { FileStore } from '@/platform/files/FileStore';
import { type AudioRecorderClass, createExpoRecorder } from '@/platform/recorder/expoRecorder';
import type { Recorder } from '@/platform/recorder/Recorder';

import { SAMPLES } from '../samples/samples';
import type { DevSettingsStore } from '../settings';
import { SampleRecording } from './SampleRecording';

/** expo-audio exports its browser recorder under a name that its types omit. */
const { AudioRecorderWeb } = AudioModule as unknown as { AudioRecorderWeb: AudioRecorderClass };

/** Records a sample, or the real microphone through the phone's adapter. */
export function createBrowserRecorder(settings: DevSettingsStore, files: FileStore): Recorder {
  const microphoneRecorder = createExpoRecorder(files, AudioRecorderWeb);

  return {
    getPermission: async () => settings.getState().microphonePermission,

    async requestPermission() {
      if (settings.getState().microphonePermission === 'denied') return 'denied';
      settings.setState({ microphonePermission: 'granted' });
      return 'granted';
    },

    /** Acts as a user who grants the permission in system settings and returns to the app. */
    async openSystemSettings() {
      settings.setState({ microphonePermission: 'granted' });
      document.dispatchEvent(new Event('visibilitychange'));
    },

    async startRecording() {
      const { audioSource } = settings.getState();
      return audioSource === 'microphone'
        ? microphoneRecorder.startRecording()
        : new SampleRecording(SAMPLES[audioSource], settings);
    },
  };
}
