import { type AudioPlayer, createAudioPlayer } from 'expo-audio';

import { applyAudioMode } from '../recorder/audioMode';
import type { Playback, PlaybackStatus, Player } from './Player';

const STATUS_INTERVAL_MS = 100;
export const LOAD_TIMEOUT_MS = 10_000;

function waitUntilLoaded(player: AudioPlayer): Promise<void> {
  if (player.isLoaded) return Promise.resolve();
  return new Promise((resolve, reject) => {
    const settle = (errorMessage: string | null): void => {
      clearTimeout(timer);
      subscription.remove();
      if (errorMessage) reject(new Error(`Audio did not load: ${errorMessage}`));
      else resolve();
    };
    const timer = setTimeout(() => settle(`timeout after ${LOAD_TIMEOUT_MS} ms`), LOAD_TIMEOUT_MS);
    const subscription = player.addListener('playbackStatusUpdate', ({ isLoaded, error }) => {
      if (isLoaded || error) settle(error);
    });
  });
}

function releasePlayer(player: AudioPlayer): void {
  if (player.playing) player.pause();
  // `remove` only unregisters the player; `release` frees it.
  player.remove();
  player.release();
}

function createPlayback(player: AudioPlayer, onStatus: (status: PlaybackStatus) => void): Playback {
  let isReleased = false;
  let isPaused = true;
  let hasEnded = false;

  function pausePlayer(): void {
    isPaused = true;
    if (!isReleased) player.pause();
  }

  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    // `didJustFinish` is set on one event only.
    hasEnded ||= status.didJustFinish;
    // Android keeps `playWhenReady` at the end, so a later seek would start playback.
    if (status.didJustFinish) pausePlayer();
    // expo-audio resumes on foreground and after a call, even if `pause` was called meanwhile.
    else if (status.playing && isPaused) pausePlayer();
    onStatus({ isPlaying: status.playing && !isPaused, positionSec: status.currentTime, hasEnded });
  });

  async function seekTo(positionSec: number): Promise<void> {
    if (isReleased) return;
    hasEnded = false;
    // The default tolerance on iOS is infinite.
    await player.seekTo(positionSec, 0, 0);
  }

  function startPlayer(): void {
    if (!isReleased && !isPaused) player.play();
  }

  return {
    seekTo,
    play() {
      isPaused = false;
      if (hasEnded) void seekTo(0).then(startPlayer);
      else startPlayer();
    },
    pause: pausePlayer,
    release() {
      if (isReleased) return;
      isReleased = true;
      subscription.remove();
      releasePlayer(player);
    },
  };
}

export const expoPlayer: Player = {
  async loadAudio(uri, onStatus) {
    await applyAudioMode();
    const player = createAudioPlayer({ uri }, { updateInterval: STATUS_INTERVAL_MS });
    try {
      await waitUntilLoaded(player);
    } catch (error) {
      releasePlayer(player);
      throw error;
    }
    return createPlayback(player, onStatus);
  },
};
