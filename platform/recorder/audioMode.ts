import { setAudioModeAsync } from 'expo-audio';

/**
 * Configures the audio session. iOS resets omitted fields, so every call passes all of them, and
 * it plays quietly for as long as `allowsRecording` is true.
 */
export function setAudioMode({ allowsRecording }: { allowsRecording: boolean }): Promise<void> {
  return setAudioModeAsync({
    allowsRecording,
    allowsBackgroundRecording: false,
    interruptionMode: 'doNotMix',
    playsInSilentMode: true,
    shouldPlayInBackground: false,
    shouldRouteThroughEarpiece: false,
  });
}
