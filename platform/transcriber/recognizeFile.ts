import {
  type ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule,
} from 'expo-speech-recognition';

import type { Transcript } from '@/analysis/types';

import { DECODED_SAMPLE_RATE } from '../decoder/Decoder';
import { TranscriptBuilder } from './TranscriptBuilder';

export const IDLE_TIMEOUT_MS = 30_000;
/** How long to wait for `end` after an error, which iOS does not always follow with one. */
export const END_TIMEOUT_MS = 2_000;

/** Whether an error only marks the end of the audio, so that the text so far is complete. */
function isEndOfAudio(code: ExpoSpeechRecognitionErrorCode, builder: TranscriptBuilder): boolean {
  // Android sends `client` when the stream closes while an utterance is open.
  if (code === 'client') return builder.getTranscript().text !== '';
  return code === 'no-speech' || code === 'speech-timeout';
}

export class RecognitionError extends Error {
  override name = 'RecognitionError';

  constructor(readonly code: ExpoSpeechRecognitionErrorCode | 'timeout') {
    super(`Speech recognition failed with code=${code}`);
  }
}

/**
 * Recognises a 16 kHz mono WAV file on the device. Rejects with `RecognitionError` when recognition
 * stops early, because a partial transcript would understate the pace.
 */
export function recognizeFile(
  uri: string,
  locale: string,
  contextualStrings: string[],
): Promise<Transcript> {
  return new Promise((resolve, reject) => {
    const builder = new TranscriptBuilder();
    let failure: Error | undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function restartTimer(callback: () => void, timeoutMs: number): void {
      clearTimeout(timer);
      timer = setTimeout(callback, timeoutMs);
    }

    function settle(): void {
      clearTimeout(timer);
      subscriptions.forEach((subscription) => subscription.remove());
      if (failure) reject(failure);
      else resolve(builder.getTranscript());
    }

    // `stop` would cut a file short, so the only early exit is `abort`.
    function abortRecognition(): void {
      failure ??= new RecognitionError('timeout');
      restartTimer(settle, END_TIMEOUT_MS);
      ExpoSpeechRecognitionModule.abort();
    }

    const subscriptions = [
      ExpoSpeechRecognitionModule.addListener('result', (event) => {
        builder.addResult(event);
        restartTimer(abortRecognition, IDLE_TIMEOUT_MS);
      }),
      ExpoSpeechRecognitionModule.addListener('error', ({ error }) => {
        if (!isEndOfAudio(error, builder)) failure ??= new RecognitionError(error);
        restartTimer(settle, END_TIMEOUT_MS);
      }),
      ExpoSpeechRecognitionModule.addListener('end', settle),
    ];

    restartTimer(abortRecognition, IDLE_TIMEOUT_MS);
    ExpoSpeechRecognitionModule.start({
      lang: locale,
      requiresOnDeviceRecognition: true,
      continuous: true,
      interimResults: true,
      addsPunctuation: true,
      maxAlternatives: 1,
      iosTaskHint: 'dictation',
      contextualStrings,
      audioSource: { uri, sampleRate: DECODED_SAMPLE_RATE, audioChannels: 1 },
    });
  });
}
