import { DECODED_SAMPLE_RATE } from '@/platform/decoder/Decoder';
import type { Transcriber } from '@/platform/transcriber/Transcriber';

import type { SampleData, SampleName } from '../samples/sampleData';
import type { DevSettingsStore } from '../settings';

/** Returns the selected sample's transcript, cut to the duration of the audio. */
export function createSampleTranscriber(
  settings: DevSettingsStore,
  sampleData: Record<SampleName, SampleData>,
): Transcriber {
  return {
    getModelStatus: async () => settings.getState().speechModelStatus,
    downloadModel: async () => settings.setState({ speechModelStatus: 'ready' }),

    async transcribe(samples) {
      const { audioSource, speechModelStatus } = settings.getState();
      if (audioSource === 'microphone' || speechModelStatus !== 'ready') return null;
      const durationSec = samples.length / DECODED_SAMPLE_RATE;
      const words = sampleData[audioSource].words.filter(({ endSec }) => endSec <= durationSec);
      return { text: words.map(({ text }) => text).join(' '), words };
    },
  };
}
