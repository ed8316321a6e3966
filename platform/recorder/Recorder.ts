/** `undetermined` means that a request would show the system's dialog. */
export type MicrophonePermission = 'granted' | 'denied' | 'undetermined';

export interface RecordingStatus {
  /** False when paused, by the app or by an interruption such as a call. */
  isRecording: boolean;
  durationSec: number;
  /** Average input power in 0..1, where 0 is -55 dBFS or less. For live feedback only. */
  level: number;
  /** True after a system audio failure; the recording can be finished but not resumed. */
  hasFailed: boolean;
}

export interface Recording {
  /** Poll from one timer. */
  getStatus(): RecordingStatus;
  pause(): void;
  resume(): void;
  /** Idempotent. Releases the microphone and resolves to the URI of a temporary plaintext file. */
  finish(): Promise<string>;
  /** Idempotent. Releases the microphone and deletes the file, also after `finish`. */
  discard(): Promise<void>;
}

export interface Recorder {
  getPermission(): Promise<MicrophonePermission>;
  requestPermission(): Promise<MicrophonePermission>;
  openSystemSettings(): Promise<void>;
  startRecording(): Promise<Recording>;
}
