import type { ExpoSpeechRecognitionResultEvent } from 'expo-speech-recognition';

/** A result event. With `startSec`, its words are timed and last one second each. */
export function createResult(
  kind: 'final' | 'interim',
  transcript: string,
  startSec?: number,
): ExpoSpeechRecognitionResultEvent {
  const segments =
    startSec === undefined
      ? []
      : transcript
          .trim()
          .split(' ')
          .map((segment, index) => ({
            segment,
            startTimeMillis: (startSec + index) * 1000,
            endTimeMillis: (startSec + index + 1) * 1000,
            confidence: 0,
          }));
  return { isFinal: kind === 'final', results: [{ transcript, segments, confidence: 0 }] };
}
