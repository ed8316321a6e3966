import { type AudioStatus, createAudioPlayer } from 'expo-audio';

import { applyAudioMode } from '../../recorder/audioMode';
import { expoPlayer, LOAD_TIMEOUT_MS } from '../expoPlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn() }));
jest.mock('../../recorder/audioMode');
jest.useFakeTimers();

const URI = 'file:///cache/take.m4a';

function installNativePlayer({ isLoaded = true, playing = false } = {}) {
  const listeners = new Set<(status: Partial<AudioStatus>) => void>();
  const native = {
    isLoaded,
    playing,
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn(async () => {}),
    remove: jest.fn(),
    release: jest.fn(),
    addListener(_name: string, listener: (status: Partial<AudioStatus>) => void) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emitStatus: (status: Partial<AudioStatus>) => listeners.forEach((listener) => listener(status)),
  };
  jest.mocked(createAudioPlayer).mockReturnValue(native as never);
  return native;
}

test('applies the audio mode on load', async () => {
  installNativePlayer();

  await expoPlayer.loadAudio(URI, jest.fn());

  expect(applyAudioMode).toHaveBeenCalled();
});

test('seeks with zero tolerance', async () => {
  const native = installNativePlayer();
  const playback = await expoPlayer.loadAudio(URI, jest.fn());

  await playback.seekTo(35);

  expect(native.seekTo).toHaveBeenCalledWith(35, 0, 0);
});

test('keeps hasEnded on the events after the last one of playback', async () => {
  const native = installNativePlayer();
  const onStatus = jest.fn();
  await expoPlayer.loadAudio(URI, onStatus);

  native.emitStatus({ didJustFinish: true, playing: false, currentTime: 70 });
  native.emitStatus({ didJustFinish: false, playing: false, currentTime: 70 });

  expect(onStatus).toHaveBeenLastCalledWith({ isPlaying: false, positionSec: 70, hasEnded: true });
});

test('plays from the start after the end', async () => {
  const native = installNativePlayer();
  const playback = await expoPlayer.loadAudio(URI, jest.fn());
  native.emitStatus({ didJustFinish: true });

  playback.play();
  await jest.runAllTimersAsync();

  expect(native.seekTo).toHaveBeenCalledWith(0, 0, 0);
  expect(native.play).toHaveBeenCalledTimes(1);
});

test('reports the position during playback', async () => {
  const native = installNativePlayer();
  const onStatus = jest.fn();
  (await expoPlayer.loadAudio(URI, onStatus)).play();

  native.emitStatus({ didJustFinish: false, playing: true, currentTime: 5 });

  expect(onStatus).toHaveBeenLastCalledWith({ isPlaying: true, positionSec: 5, hasEnded: false });
});

test('stays paused when the library resumes it on foreground', async () => {
  const native = installNativePlayer();
  const onStatus = jest.fn();
  const playback = await expoPlayer.loadAudio(URI, onStatus);
  playback.play();
  playback.pause();
  native.pause.mockClear();

  native.emitStatus({ didJustFinish: false, playing: true });

  expect(native.pause).toHaveBeenCalledTimes(1);
  expect(onStatus.mock.lastCall[0].isPlaying).toBe(false);
});

test('stops the audio on release', async () => {
  const native = installNativePlayer({ playing: true });
  const playback = await expoPlayer.loadAudio(URI, jest.fn());

  playback.release();

  expect(native.pause).toHaveBeenCalledTimes(1);
  expect(native.release).toHaveBeenCalledTimes(1);
});

test('does not call the native player after release', async () => {
  const native = installNativePlayer();
  const playback = await expoPlayer.loadAudio(URI, jest.fn());
  playback.release();
  jest.clearAllMocks();

  playback.play();
  playback.pause();
  await playback.seekTo(1);
  playback.release();

  for (const method of [native.play, native.pause, native.seekTo, native.release]) {
    expect(method).not.toHaveBeenCalled();
  }
});

test('rejects and releases the player when the file does not load', async () => {
  const native = installNativePlayer({ isLoaded: false });
  const loading = expoPlayer.loadAudio(URI, jest.fn());
  await jest.advanceTimersByTimeAsync(0);

  native.emitStatus({ isLoaded: false, error: 'Unsupported format' });

  await expect(loading).rejects.toThrow('Unsupported format');
  expect(native.release).toHaveBeenCalledTimes(1);
});

test('rejects when loading times out', async () => {
  installNativePlayer({ isLoaded: false });
  const assertion = expect(expoPlayer.loadAudio(URI, jest.fn())).rejects.toThrow('timeout');

  await jest.advanceTimersByTimeAsync(LOAD_TIMEOUT_MS);

  await assertion;
});
