import { createDevSettings, type DevSettingsStore } from '@/dev/settings';
import { deferNextCall } from '@/dev/testing/deferCall';
import { createFakeRecorder, type FakeRecorder } from '@/dev/testing/fakeAudio';
import { createMemoryFileStore, type MemoryFileStore } from '@/dev/testing/memoryStorage';
import type { Recording } from '@/platform/recorder/Recorder';

import { COUNTDOWN_SEC, POLL_INTERVAL_MS, RecordingController } from '../RecordingController';

let settings: DevSettingsStore;
let files: MemoryFileStore;
let recorder: FakeRecorder;
let controller: RecordingController;
/** Every recording that the recorder has started. */
let recordings: Recording[];

const getState = () => controller.store.getState();

beforeEach(() => {
  jest.useFakeTimers();
  settings = createDevSettings();
  files = createMemoryFileStore(() => false);
  recorder = createFakeRecorder(settings, files);
  recordings = [];
  const { startRecording } = recorder;
  recorder.startRecording = async () => recordings[recordings.push(await startRecording()) - 1];
  controller = new RecordingController({ recorder, errorReporter: { reportError: jest.fn() } });
});

afterEach(() => controller.discard());

async function pollAt(durationSec: number) {
  recorder.setDurationSec(durationSec);
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
}

async function recordUntil(durationSec: number) {
  await controller.checkPermission();
  await controller.start();
  await pollAt(durationSec);
}

describe('starting', () => {
  test('records when the countdown ends', async () => {
    await controller.checkPermission();
    await jest.advanceTimersByTimeAsync(COUNTDOWN_SEC * 1000);

    expect(getState().phase).toBe('recording');
  });

  test('counts down after the permission is granted', async () => {
    settings.setState({ microphonePermission: 'undetermined' });
    await controller.requestPermission();

    expect(getState().phase).toBe('countdown');
  });

  test('starts one recording for two calls', async () => {
    await controller.checkPermission();
    await Promise.all([controller.start(), controller.start()]);

    expect(recordings).toHaveLength(1);
  });
});

describe('in the background', () => {
  test('cancels the countdown', async () => {
    await controller.checkPermission();
    controller.handleLifecycleChange(false);
    await jest.advanceTimersByTimeAsync(2 * COUNTDOWN_SEC * 1000);

    expect(recordings).toEqual([]);
  });

  test('starts no countdown from a pending permission check', async () => {
    const finishCheck = deferNextCall(recorder, 'getPermission');
    void controller.checkPermission();
    controller.handleLifecycleChange(false);
    finishCheck();
    await jest.advanceTimersByTimeAsync(2 * COUNTDOWN_SEC * 1000);

    expect(recordings).toEqual([]);
  });

  test('discards a recorder that was still preparing', async () => {
    await controller.checkPermission();
    const start = controller.start();
    controller.handleLifecycleChange(false);
    await start;

    expect(recordings[0].getStatus().isRecording).toBe(false);
  });

  test('counts down again on return when the cancelled start had failed', async () => {
    await controller.checkPermission();
    recorder.startRecording = () => Promise.reject(new Error('audio session is inactive'));
    const start = controller.start();
    controller.handleLifecycleChange(false);
    await start;
    controller.handleLifecycleChange(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(getState().phase).toBe('countdown');
  });

  test('turns the microphone off', async () => {
    await recordUntil(20);
    controller.handleLifecycleChange(false);

    expect(recordings[0].getStatus().isRecording).toBe(false);
  });
});

describe('while recording', () => {
  test('keeps the duration when an interrupted recorder reports 0', async () => {
    await recordUntil(42);
    settings.setState({ recorderFault: 'interruption' });
    await pollAt(0);

    expect(getState()).toMatchObject({ phase: 'paused', wholeSeconds: 42 });
  });

  test('continues after resume', async () => {
    await recordUntil(42);
    controller.pause();
    controller.resume();
    await pollAt(43);

    expect(getState()).toMatchObject({ phase: 'recording', wholeSeconds: 43 });
  });

  test('stays paused when resume throws', async () => {
    await recordUntil(42);
    controller.pause();
    recordings[0].resume = () => {
      throw new Error('microphone is in use');
    };
    controller.resume();

    expect(getState().phase).toBe('paused');
  });

  test('stops and keeps the audio after a system audio failure', async () => {
    await recordUntil(80);
    settings.setState({ recorderFault: 'failure' });
    await pollAt(80);

    expect(getState().phase).toBe('stopped');
    expect(files.temporaryFiles.size).toBe(1);
  });

  test('clears the silence flag when sound returns', async () => {
    settings.setState({ audioSource: 'silent' });
    await recordUntil(10);
    settings.setState({ audioSource: 'steady' });
    await pollAt(10.1);

    expect(getState().isInputSilent).toBe(false);
  });
});

describe('finishing', () => {
  test('clamps the duration to 120 s', async () => {
    await recordUntil(120.4);

    expect((await controller.finish()).durationSec).toBe(120);
  });

  test('is idempotent', async () => {
    await recordUntil(70);

    expect(await controller.finish()).toEqual(await controller.finish());
  });

  test('leaves no file after startOver', async () => {
    await recordUntil(120);
    await controller.startOver();
    await jest.advanceTimersByTimeAsync(0);

    expect(files.temporaryFiles.size).toBe(0);
  });

  test('leaves no timer after discard', async () => {
    await recordUntil(30);
    controller.discard();

    expect(jest.getTimerCount()).toBe(0);
  });
});
