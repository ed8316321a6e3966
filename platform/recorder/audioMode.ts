import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { Platform } from 'react-native';

let activeRecordingCount = 0;

/**
 * Configures the iOS audio session for the current use: `allowsRecording: true` makes playback
 * quiet, `false` stops every recorder, and an omitted field is reset.
 *
 * Android's defaults already match, and there `setAudioModeAsync` turns on the speakerphone.
 */
export async function applyAudioMode(): Promise<void> {
  if (Platform.OS !== 'ios') return;
  await setAudioModeAsync({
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

/** Never rejects, because a finished recording must stay usable. */
export async function releaseRecordingMode(): Promise<void> {
  activeRecordingCount -= 1;
  try {
    await applyAudioMode();
    // Lets other apps resume their audio. On Android, this call would disable playback.
    if (Platform.OS === 'ios' && activeRecordingCount === 0) await setIsAudioActiveAsync(false);
  } catch {
    // iOS can refuse session changes during a call. The next player or recorder applies the mode.
  }
}
