import { createStore } from 'zustand/vanilla';

import { MAX_TAKE_DURATION_SEC } from '@/constants/limits';
import type { MicrophonePermission, Recording } from '@/platform/recorder/Recorder';
import type { Services } from '@/platform/Services';

export const POLL_INTERVAL_MS = 100;
export const COUNTDOWN_SEC = 5;
const SILENCE_LEVEL = 0.12;
const SILENCE_HINT_DELAY_SEC = 6;

export type RecordingPhase =
  | 'checking'
  | 'explaining'
  | 'denied'
  | 'countdown'
  | 'starting'
  | 'recording'
  | 'paused'
  | 'stopped'
  | 'failed';

/** Changes at most about once a second; per-poll values go to `meterStore`. */
export interface RecordingState {
  phase: RecordingPhase;
  countdownSec: number;
  wholeSeconds: number;
  isInputSilent: boolean;
}

export interface MeterState {
  durationSec: number;
  level: number;
}

const PHASE_BY_PERMISSION = { undetermined: 'explaining', denied: 'denied' } as const;

/** The Record screen's state machine, from the permission check to a finished file. */
export class RecordingController {
  readonly store = createStore<RecordingState>(() => ({
    phase: 'checking',
    countdownSec: COUNTDOWN_SEC,
    wholeSeconds: 0,
    isInputSilent: false,
  }));
  readonly meterStore = createStore<MeterState>(() => ({ durationSec: 0, level: 0 }));
  private recording: Recording | null = null;
  private timer: ReturnType<typeof setInterval> | undefined;
  private lastSoundSec = 0;
  /** Incremented by `discard`, so that a pending permission check or start has no effect. */
  private attemptId = 0;

  constructor(private readonly services: Pick<Services, 'recorder' | 'errorReporter'>) {}

  checkPermission(): Promise<void> {
    return this.applyPermission(this.services.recorder.getPermission());
  }

  requestPermission(): Promise<void> {
    return this.applyPermission(this.services.recorder.requestPermission());
  }

  async start(): Promise<void> {
    if (this.getPhase() !== 'countdown') return;
    const attemptId = this.attemptId;
    this.enterPhase('starting');
    try {
      const recording = await this.services.recorder.startRecording();
      if (attemptId !== this.attemptId) return await recording.discard();
      this.recording = recording;
      this.startPolling();
    } catch (error) {
      if (attemptId === this.attemptId) this.fail(error);
    }
  }

  pause(): void {
    if (this.getPhase() !== 'recording') return;
    this.recording?.pause();
    this.enterPhase('paused');
  }

  resume(): void {
    if (this.getPhase() !== 'paused') return;
    try {
      this.recording?.resume();
      this.startPolling();
    } catch (error) {
      // The microphone can still be held by a call; the take stays paused and intact.
      this.services.errorReporter.reportError(error);
    }
  }

  /** Idempotent. Resolves to the finished file. */
  async finish(): Promise<{ recordingUri: string; durationSec: number }> {
    if (!this.recording) throw new Error(`finish() needs a recording; phase=${this.getPhase()}`);
    this.enterPhase('stopped');
    const { durationSec } = this.meterStore.getState();
    return { recordingUri: await this.recording.finish(), durationSec };
  }

  stop(): void {
    this.finish().catch((error: unknown) => this.fail(error));
  }

  /** Releases the microphone and deletes the temporary file. */
  discard(): void {
    this.attemptId += 1;
    clearInterval(this.timer);
    this.recording
      ?.discard()
      .catch((error: unknown) => this.services.errorReporter.reportError(error));
    this.recording = null;
  }

  startOver(): Promise<void> {
    this.discard();
    this.lastSoundSec = 0;
    this.store.setState(this.store.getInitialState());
    this.meterStore.setState(this.meterStore.getInitialState());
    return this.checkPermission();
  }

  /** The microphone never records, or starts to, while the app is in the background. */
  handleLifecycleChange(isForeground: boolean): void {
    const phase = this.getPhase();
    if (isForeground) {
      if (phase === 'denied' || phase === 'checking') void this.checkPermission();
    } else if (phase === 'checking' || phase === 'countdown' || phase === 'starting') {
      this.discard();
      this.enterPhase('checking');
    } else {
      this.pause();
    }
  }

  private getPhase(): RecordingPhase {
    return this.store.getState().phase;
  }

  private enterPhase(phase: RecordingPhase): void {
    clearInterval(this.timer);
    this.store.setState({ phase, isInputSilent: false });
  }

  private fail(error: unknown): void {
    this.services.errorReporter.reportError(error);
    this.enterPhase('failed');
  }

  private async applyPermission(request: Promise<MicrophonePermission>): Promise<void> {
    const attemptId = this.attemptId;
    try {
      const permission = await request;
      if (attemptId !== this.attemptId) return;
      if (permission === 'granted') this.startCountdown();
      else this.enterPhase(PHASE_BY_PERMISSION[permission]);
    } catch (error) {
      this.fail(error);
    }
  }

  private startCountdown(): void {
    this.store.setState({ countdownSec: COUNTDOWN_SEC });
    this.enterPhase('countdown');
    this.timer = setInterval(() => {
      const countdownSec = this.store.getState().countdownSec - 1;
      if (countdownSec > 0) this.store.setState({ countdownSec });
      else void this.start();
    }, 1000);
  }

  private startPolling(): void {
    this.enterPhase('recording');
    this.timer = setInterval(() => this.pollStatus(), POLL_INTERVAL_MS);
  }

  private pollStatus(): void {
    if (!this.recording) return;
    const status = this.recording.getStatus();
    // An interrupted recorder can report 0, so the duration never decreases.
    const durationSec = Math.min(
      Math.max(status.durationSec, this.meterStore.getState().durationSec),
      MAX_TAKE_DURATION_SEC,
    );
    if (status.level > SILENCE_LEVEL) this.lastSoundSec = durationSec;
    this.meterStore.setState({ durationSec, level: status.level });

    const wholeSeconds = Math.floor(durationSec);
    const isInputSilent = durationSec - this.lastSoundSec >= SILENCE_HINT_DELAY_SEC;
    const state = this.store.getState();
    if (wholeSeconds !== state.wholeSeconds || isInputSilent !== state.isInputSilent) {
      this.store.setState({ wholeSeconds, isInputSilent });
    }

    if (status.hasFailed || durationSec >= MAX_TAKE_DURATION_SEC) this.stop();
    else if (!status.isRecording) this.pause();
  }
}
