import { createStore } from 'zustand/vanilla';

import { getErrorMessage } from '@/api/errors';
import type { Playback, PlaybackStatus, Player } from '@/platform/player/Player';
import type { AudioFile } from '@/practice/types';

export interface PlaybackState {
  sourceId: string | null;
  phase: 'paused' | 'loading' | 'playing';
  positionSec: number;
  errorMessage: string | null;
}

const INITIAL_STATE: PlaybackState = {
  sourceId: null,
  phase: 'paused',
  positionSec: 0,
  errorMessage: null,
};

/** Plays one source at a time, loading it on first use and deleting its file on release. */
export class PlaybackController {
  readonly store = createStore<PlaybackState>(() => INITIAL_STATE);
  private loaded: { playback: Playback; file: AudioFile } | null = null;
  /** Incremented by each command, so that a load or seek that was superseded has no effect. */
  private commandId = 0;

  constructor(
    private readonly player: Player,
    private readonly openAudio: (sourceId: string) => Promise<AudioFile>,
  ) {}

  async playFrom(sourceId: string, positionSec: number): Promise<void> {
    if (this.store.getState().sourceId !== sourceId) this.release();
    const commandId = ++this.commandId;
    this.store.setState({ sourceId, positionSec, phase: 'loading', errorMessage: null });
    try {
      const playback = this.loaded?.playback ?? (await this.loadSource(sourceId, commandId));
      await playback?.seekTo(positionSec);
      if (commandId !== this.commandId) return;
      playback?.play();
      this.store.setState({ phase: 'playing' });
    } catch (error) {
      if (commandId !== this.commandId) return;
      this.store.setState({ phase: 'paused', errorMessage: getErrorMessage(error) });
    }
  }

  async togglePlayback(sourceId: string): Promise<void> {
    const state = this.store.getState();
    if (state.sourceId !== sourceId) return this.playFrom(sourceId, 0);
    if (state.phase === 'paused') return this.playFrom(sourceId, state.positionSec);
    this.pause();
  }

  pause(): void {
    this.commandId += 1;
    this.loaded?.playback.pause();
    this.store.setState({ phase: 'paused' });
  }

  release(): void {
    this.pause();
    this.loaded?.playback.release();
    void this.loaded?.file.release();
    this.loaded = null;
    this.store.setState(INITIAL_STATE);
  }

  /** Resolves to null when another command arrived during the load. */
  private async loadSource(sourceId: string, commandId: number): Promise<Playback | null> {
    const file = await this.openAudio(sourceId);
    const playback = await this.player
      .loadAudio(file.uri, (status) => this.applyStatus(file, status))
      .catch(async (error: unknown) => {
        await file.release();
        throw error;
      });
    if (commandId === this.commandId) {
      this.loaded = { playback, file };
      return playback;
    }
    playback.release();
    await file.release();
    return null;
  }

  private applyStatus(file: AudioFile, status: PlaybackStatus): void {
    // A status that arrives during a seek still carries the previous position.
    if (file !== this.loaded?.file || this.store.getState().phase === 'loading') return;
    if (status.hasEnded) {
      this.store.setState({ phase: 'paused', positionSec: 0 });
    } else if (status.isPlaying) {
      this.store.setState({ phase: 'playing', positionSec: status.positionSec });
    } else {
      this.store.setState({ phase: 'paused' });
    }
  }
}
