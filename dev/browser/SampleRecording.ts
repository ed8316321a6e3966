import { Asset } from 'expo-asset';

import type { Recording, RecordingStatus } from '@/platform/recorder/Recorder';

import { LEVELS_PER_SEC } from '../samples/sampleData';
import type { Sample } from '../samples/samples';
import { trimAudio } from '../samples/trimAudio';
import type { DevSettingsStore } from '../settings';

/** Replays a sample at `replaySpeed`; the finished file is the part replayed so far. */
export class SampleRecording implements Recording {
  private isRecording = true;
  private durationSec = 0;
  private lastUpdateMs = performance.now();
  private finishedUri: Promise<string> | null = null;

  constructor(
    private readonly sample: Sample,
    private readonly settings: DevSettingsStore,
  ) {}

  getStatus(): RecordingStatus {
    this.advanceReplay();
    const levelIndex = Math.floor(this.durationSec * LEVELS_PER_SEC);
    return {
      isRecording: this.isRecording,
      durationSec: this.durationSec,
      level: this.isRecording ? (this.sample.levels[levelIndex] ?? 0) / 100 : 0,
      hasFailed: this.settings.getState().recorderFault === 'failure',
    };
  }

  pause(): void {
    this.advanceReplay();
    this.isRecording = false;
  }

  resume(): void {
    this.advanceReplay();
    this.isRecording = this.finishedUri === null;
  }

  finish(): Promise<string> {
    this.pause();
    this.finishedUri ??= this.createFile();
    return this.finishedUri;
  }

  async discard(): Promise<void> {
    URL.revokeObjectURL(await this.finish());
  }

  private advanceReplay(): void {
    const { replaySpeed, replayLimitSec, recorderFault } = this.settings.getState();
    const nowMs = performance.now();
    if (this.isRecording && this.durationSec < replayLimitSec) {
      const replayedSec = ((nowMs - this.lastUpdateMs) / 1000) * replaySpeed;
      this.durationSec = Math.min(this.durationSec + replayedSec, replayLimitSec);
    }
    this.lastUpdateMs = nowMs;

    if (recorderFault === 'interruption' || recorderFault === 'failure') this.isRecording = false;
    // An interruption happens once, like a call.
    if (recorderFault === 'interruption') this.settings.setState({ recorderFault: 'none' });
  }

  private async createFile(): Promise<string> {
    if (this.settings.getState().recorderFault === 'emptyFile') {
      return URL.createObjectURL(new Blob());
    }
    const response = await fetch(Asset.fromModule(this.sample.audioAsset).uri);
    const mp4 = await trimAudio(await response.arrayBuffer(), this.durationSec);
    return URL.createObjectURL(new Blob([mp4]));
  }
}
