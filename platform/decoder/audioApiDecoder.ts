import { File } from 'expo-file-system';
import { AudioManager, decodeAudioData } from 'react-native-audio-api';

import { DECODED_SAMPLE_RATE, type Decoder } from './Decoder';
import { mixToMono } from './mixToMono';

export function createAudioApiDecoder(): Decoder {
  // expo-audio owns the audio session.
  AudioManager.disableSessionManagement();

  return {
    async decodeAudio(uri) {
      if (!new File(uri).size) throw new Error('Audio file is missing or has size=0');
      return mixToMono(await decodeAudioData(uri, DECODED_SAMPLE_RATE));
    },
  };
}
