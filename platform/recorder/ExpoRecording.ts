import type { AudioRecorder } from 'expo-audio';
import { AppState, type NativeEventSubscription } from 'react-native';

import type { FileStore } from '../files/FileStore';
import { releaseRecordingMode } from './audioMode';
import { convertMeteringToLevel, isInputMuted } from './metering';
import type { Recording, RecordingStatus } from './Recorder';

export const PAUSE_CHECK_INTERVAL_MS = 100;
export const MUTED_INPUT_TIMEOUT_SEC = 3;

/**
 * One recording on a started expo-audio recorder.
 *
 * expo-audio resumes every paused recorder when the app returns to the foreground or a call ends.
 * It emits no event for that, so `isPaused` holds the intended state and a timer enforces it.
 */
export class ExpoRecording implements Recording {
  private isPaused = false;
  private hasFailed = false;
  private durationSec = 0;
  /** `durationSec` at the last unmuted input. Null until input arrives after a start or resume. */
  private lastInputSec: number | null = null;
  private finishedUri: Promise<string> | null = null;
  private uri: string | null;
  private readonly pauseTimer = setInterval(() => this.enforcePause(), PAUSE_CHECK_INTERVAL_MS);
  private readonly subscriptions: Pick<NativeEventSubscription, 'remove'>[];

  constructor(
    private readonly recorder: AudioRecorder,
    private readonly files: FileStore,
  ) {
    // Read now: after a media services reset, `recorder.uri` names a new, empty file.
    this.uri = recorder.uri;
    this.subscriptions = [
      recorder.addListener('recordingStatusUpdate', ({ isFinished }) => {
        // An error, a media services reset, or iOS closing the file after an interruption.
        if (isFinished) this.markFailed();
      }),
      AppState.addEventListener('change', (state) => {
        if (state === 'background') this.isPaused = true;
        this.enforcePause();
      }),
    ];
  }

  getStatus(): RecordingStatus {
    const level = this.finishedUri ? 0 : this.pollRecorder();
    return {
      isRecording: !this.isPaused,
      durationSec: this.durationSec,
      level,
      hasFailed: this.hasFailed,
    };
  }

  pause(): void {
    this.isPaused = true;
    this.enforcePause();
  }

  resume(): void {
    if (this.finishedUri || this.hasFailed) return;
    // On Android, `record` throws while the recorder is running.
    if (!this.recorder.isRecording) this.recorder.record();
    this.isPaused = false;
    this.lastInputSec = null;
  }

  finish(): Promise<string> {
    this.finishedUri ??= this.stopRecorder();
    return this.finishedUri;
  }

  async discard(): Promise<void> {
    // A failed stop has still released the recorder, and its partial file is deleted below.
    await this.finish().catch(() => undefined);
    if (this.uri) await this.files.deleteTemporaryFile(this.uri);
  }

  /** Updates the state from the native recorder and returns the input level. */
  private pollRecorder(): number {
    const status = this.recorder.getStatus();
    // `durationMillis` drops to 0 after a failure.
    this.durationSec = Math.max(this.durationSec, status.durationMillis / 1000);
    // An iOS call stops the input without an event.
    if (!this.recorder.isRecording) this.isPaused = true;
    if (!isInputMuted(status.metering)) this.lastInputSec = this.durationSec;
    const mutedSec = this.durationSec - (this.lastInputSec ?? this.durationSec);
    if (mutedSec >= MUTED_INPUT_TIMEOUT_SEC) this.isPaused = true;
    this.enforcePause();
    return this.isPaused ? 0 : convertMeteringToLevel(status.metering);
  }

  private markFailed(): void {
    this.hasFailed = true;
    this.isPaused = true;
  }

  private enforcePause(): void {
    if (!this.isPaused || this.finishedUri || this.hasFailed) return;
    // On iOS, `getStatus().isRecording` stays true and the duration keeps counting when the system
    // has stopped the input, so it is checked here in place of `recorder.isRecording`.
    if (this.recorder.getStatus().isRecording) this.recorder.pause();
  }

  private async stopRecorder(): Promise<string> {
    clearInterval(this.pauseTimer);
    this.subscriptions.forEach((subscription) => subscription.remove());
    try {
      this.pollRecorder();
      this.isPaused = true;
      await this.recorder.stop();
      this.uri ??= this.recorder.uri;
    } finally {
      this.recorder.release();
      await releaseRecordingMode();
    }
    if (!this.uri) throw new Error('AudioRecorder.uri is empty after stop');
    return this.uri;
  }
}
