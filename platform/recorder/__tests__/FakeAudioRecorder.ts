import { EventEmitter } from 'node:events';

import type { RecordingOptions } from 'expo-audio';
import { File, Paths } from 'expo-file-system';

/** Behaves like expo-audio's native recorder, including its quirks. */
export class FakeAudioRecorder {
  static latest: FakeAudioRecorder;

  uri = new File(Paths.cache, 'recording.m4a').uri;
  /** Whether the microphone is delivering input. */
  isRecording = false;
  /** The module's own state, which iOS does not update when the system stops the input. */
  isCounting = false;
  isReleased = false;
  stopCount = 0;
  durationMillis = 0;
  metering: number | undefined;
  private readonly emitter = new EventEmitter();

  constructor(readonly options: Partial<RecordingOptions>) {
    FakeAudioRecorder.latest = this;
  }

  async prepareToRecordAsync(): Promise<void> {
    new File(this.uri).write('audio');
  }

  record(): void {
    if (this.isRecording) throw new Error('IllegalStateException: already recording');
    this.isRecording = this.isCounting = true;
  }

  pause(): void {
    this.isRecording = this.isCounting = false;
  }

  async stop(): Promise<void> {
    this.pause();
    this.stopCount += 1;
    this.durationMillis = 0;
  }

  release(): void {
    this.isReleased = true;
  }

  getStatus(): object {
    if (this.isReleased) throw new Error('Cannot use a shared object that was released');
    const { isCounting, durationMillis, metering } = this;
    return { isRecording: isCounting, durationMillis, metering };
  }

  addListener(name: string, listener: (event: object) => void): { remove(): void } {
    this.emitter.on(name, listener);
    return { remove: () => this.emitter.off(name, listener) };
  }

  resetMediaServices(): void {
    this.pause();
    this.durationMillis = 0;
    this.uri = new File(Paths.cache, 'replacement.m4a').uri;
    this.emitStatus({ isFinished: true, hasError: false, mediaServicesDidReset: true });
  }

  emitStatus(status: object): void {
    this.emitter.emit('recordingStatusUpdate', status);
  }
}
