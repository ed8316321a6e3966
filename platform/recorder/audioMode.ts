import { setAudioModeAsync } from 'expo-audio';

let activeRecordingCount = 0;

/**
 * Configures the audio session for the current use. On iOS, `allowsRecording: true` makes playback
 * quiet, `false` stops every recorder, and an omitted field is reset.
 */
export function applyAudioMode(): Promise<void> {
  return setAudioModeAsync({
    allowsRecording: activeRecordingCount > 0,
    allowsBackgroundRecording: false,
    interruptionMode: 'doNotMix',
    playsInSilentMode: true,
    shouldPlayInBackground: false,
    shouldRouteThroughEarpiece: false,
  });
}

/** Pair each call with one `releaseRecordingMode`, also when it rejects. */
export function acquireRecordingMode(): Promise<void> {
  activeRecordingCount += 1;
  return applyAudioMode();
}

export function releaseRecordingMode(): Promise<void> {
  activeRecordingCount -= 1;
  return applyAudioMode();
}
