export interface PlaybackStatus {
  isPlaying: boolean;
  positionSec: number;
  hasEnded: boolean;
}

export interface Playback {
  play(): void;
  pause(): void;
  seekTo(positionSec: number): Promise<void>;
  release(): void;
}

export interface Player {
  /** Loads a local `.m4a` file. `onStatus` is called about every 100 ms during playback. */
  loadAudio(uri: string, onStatus: (status: PlaybackStatus) => void): Promise<Playback>;
}
