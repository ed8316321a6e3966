import { getRecordingPermissionsAsync, setAudioModeAsync } from 'expo-audio';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { expoFileStore } from '../../files/expoFileStore';
import { emitAppState } from '../../lifecycle/__tests__/emitAppState';
import { applyAudioMode } from '../audioMode';
import { type AudioRecorderClass, createExpoRecorder } from '../expoRecorder';
import { PAUSE_CHECK_INTERVAL_MS } from '../ExpoRecording';
import type { Recording } from '../Recorder';
import { FakeAudioRecorder } from './FakeAudioRecorder';

jest.mock('expo-audio', () => ({
  ...jest.requireActual('expo-audio/src/RecordingConstants'),
  setAudioModeAsync: jest.fn(async () => {}),
  getRecordingPermissionsAsync: jest.fn(),
}));
jest.useFakeTimers();

const recorder = createExpoRecorder(
  expoFileStore,
  FakeAudioRecorder as unknown as AudioRecorderClass,
);
const isRecordingAllowed = () => jest.mocked(setAudioModeAsync).mock.lastCall?.[0].allowsRecording;

test.each(['granted', 'denied', 'undetermined'])('reports the permission %s', async (status) => {
  jest
    .mocked(getRecordingPermissionsAsync)
    .mockResolvedValue({ status, granted: status === 'granted' } as never);

  expect(await recorder.getPermission()).toBe(status);
});

test('releases the recorder and the audio session when preparing fails', async () => {
  jest
    .spyOn(FakeAudioRecorder.prototype, 'prepareToRecordAsync')
    .mockRejectedValueOnce(new Error('busy'));

  await expect(recorder.startRecording()).rejects.toThrow('busy');

  expect(FakeAudioRecorder.latest.isReleased).toBe(true);
  expect(isRecordingAllowed()).toBe(false);
});

test('releases a recording that is discarded while the recorder prepares', async () => {
  await recorder.startRecording().then((recording) => recording.discard());

  expect(FakeAudioRecorder.latest).toMatchObject({ isRecording: false, isReleased: true });
});

describe('a started recording', () => {
  let recording: Recording;
  let native: FakeAudioRecorder;

  beforeEach(async () => {
    recording = await recorder.startRecording();
    native = FakeAudioRecorder.latest;
  });

  afterEach(() => recording.discard());

  test('is metered mono AAC at 44.1 kHz', () => {
    const codec =
      Platform.OS === 'ios'
        ? { outputFormat: 'aac ' }
        : { outputFormat: 'mpeg4', audioEncoder: 'aac' };

    expect(native.options).toMatchObject({
      ...codec,
      extension: '.m4a',
      numberOfChannels: 1,
      sampleRate: 44_100,
      isMeteringEnabled: true,
    });
  });

  test.each([
    [-160, 0],
    [-27.5, 0.5],
    [3, 1],
    [NaN, 0],
    [undefined, 0],
  ])('converts metering of %s dB to level %s', (metering, expectedLevel) => {
    native.metering = metering;

    expect(recording.getStatus().level).toBe(expectedLevel);
  });

  test('keeps the microphone off when the library resumes it on foreground', () => {
    native.pause();
    emitAppState('background');
    native.record();
    emitAppState('active');

    expect(native.isRecording).toBe(false);
    expect(recording.getStatus().isRecording).toBe(false);
  });

  test('reports a call that stops the input without an event', () => {
    native.isRecording = false;

    expect(recording.getStatus().isRecording).toBe(false);
    expect(native.isCounting).toBe(false);
  });

  test('stays paused when the library resumes it after a call', () => {
    native.pause();
    recording.getStatus();
    native.record();

    expect(recording.getStatus().isRecording).toBe(false);
    expect(native.isRecording).toBe(false);
  });

  test('turns the microphone off after such a resume while nothing polls the status', () => {
    recording.pause();
    native.record();

    jest.advanceTimersByTime(PAUSE_CHECK_INTERVAL_MS);

    expect(native.isRecording).toBe(false);
  });

  test('records again after resume', () => {
    recording.pause();
    recording.resume();

    expect(recording.getStatus().isRecording).toBe(true);
  });

  test('ignores resume while it is running', () => {
    expect(() => recording.resume()).not.toThrow();
  });

  test('cannot be resumed after a recorder error', () => {
    native.emitStatus({ hasError: true });
    recording.resume();

    expect(recording.getStatus()).toMatchObject({ hasFailed: true, isRecording: false });
  });

  test('keeps its duration and its file after a media services reset', async () => {
    const originalUri = native.uri;
    native.durationMillis = 70_000;
    recording.getStatus();

    native.resetMediaServices();

    expect(recording.getStatus()).toMatchObject({ hasFailed: true, durationSec: 70 });
    expect(await recording.finish()).toBe(originalUri);
  });

  test('keeps its duration after finish, when the library reports 0', async () => {
    native.durationMillis = 75_500;

    await recording.finish();

    expect(recording.getStatus()).toMatchObject({ durationSec: 75.5, isRecording: false });
  });

  test('stops once when finished twice', async () => {
    await Promise.all([recording.finish(), recording.finish()]);

    expect(native.stopCount).toBe(1);
  });

  test('resets allowsRecording on finish, so that playback is not quiet', async () => {
    await recording.finish();

    expect(isRecordingAllowed()).toBe(false);
  });

  test('keeps allowsRecording when a player applies the audio mode', async () => {
    await applyAudioMode();

    expect(isRecordingAllowed()).toBe(true);
  });

  test('deletes its file when discarded after finish', async () => {
    const uri = await recording.finish();

    await recording.discard();

    expect(new File(uri).exists).toBe(false);
  });

  test('is released and deleted on discard when stopping fails', async () => {
    jest.spyOn(native, 'stop').mockRejectedValue(new Error('stop failed'));

    await recording.discard();

    expect(native.isReleased).toBe(true);
    expect(new File(native.uri).exists).toBe(false);
  });
});
