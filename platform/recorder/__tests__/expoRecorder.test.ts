import {
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  setIsAudioActiveAsync,
} from 'expo-audio';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { expoFileStore } from '../../files/expoFileStore';
import { emitAppState } from '../../lifecycle/__tests__/emitAppState';
import { type AudioRecorderClass, createExpoRecorder } from '../expoRecorder';
import { MUTED_INPUT_TIMEOUT_SEC, PAUSE_CHECK_INTERVAL_MS } from '../ExpoRecording';
import { convertMeteringToLevel } from '../metering';
import type { Recording } from '../Recorder';
import { FakeAudioRecorder } from './FakeAudioRecorder';

jest.mock('expo-audio', () => ({
  ...jest.requireActual('expo-audio/src/RecordingConstants'),
  setAudioModeAsync: jest.fn(async () => {}),
  setIsAudioActiveAsync: jest.fn(async () => {}),
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
}));
jest.useFakeTimers();

const recorder = createExpoRecorder(
  expoFileStore,
  FakeAudioRecorder as unknown as AudioRecorderClass,
);
const IS_IOS = Platform.OS === 'ios';

beforeEach(() => jest.clearAllMocks());

test.each([
  ['granted', true, 'granted'],
  ['undetermined', true, 'undetermined'],
  ['denied', false, 'denied'],
  // An expired "Only this time" grant on Android.
  ['denied', true, 'undetermined'],
])('reports status=%s with canAskAgain=%s as %s', async (status, canAskAgain, expected) => {
  jest
    .mocked(getRecordingPermissionsAsync)
    .mockResolvedValue({ status, canAskAgain, granted: status === 'granted' } as never);

  expect(await recorder.getPermission()).toBe(expected);
});

test('reports a declined request as denied', async () => {
  jest
    .mocked(requestRecordingPermissionsAsync)
    .mockResolvedValue({ granted: false, canAskAgain: true } as never);

  expect(await recorder.requestPermission()).toBe('denied');
});

test('releases the recorder when preparing fails', async () => {
  jest
    .spyOn(FakeAudioRecorder.prototype, 'prepareToRecordAsync')
    .mockRejectedValueOnce(new Error('busy'));

  await expect(recorder.startRecording()).rejects.toThrow('busy');

  expect(FakeAudioRecorder.latest.isReleased).toBe(true);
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
    const codec = IS_IOS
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

  test('reports the input level', () => {
    native.metering = -20;

    expect(recording.getStatus().level).toBe(convertMeteringToLevel(-20));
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

  describe('with digital silence as input', () => {
    function pollAt(durationSec: number, meteringDb: number): boolean {
      native.durationMillis = durationSec * 1000;
      native.metering = meteringDb;
      return recording.getStatus().isRecording;
    }

    test('pauses on Android, where a call mutes the input', () => {
      pollAt(10, -20);

      expect(pollAt(10 + MUTED_INPUT_TIMEOUT_SEC, -160)).toBe(IS_IOS);
    });

    test('continues through a shorter gap', () => {
      pollAt(10, -20);

      expect(pollAt(9 + MUTED_INPUT_TIMEOUT_SEC, -160)).toBe(true);
    });

    test('continues after a resume, so that the screen can report the silence', () => {
      pollAt(10, -20);
      pollAt(20, -160);

      recording.resume();

      expect(pollAt(30, -160)).toBe(true);
    });
  });

  test('records again after resume', () => {
    recording.pause();
    recording.resume();

    expect(recording.getStatus().isRecording).toBe(true);
  });

  test('ignores resume while it is running', () => {
    expect(() => recording.resume()).not.toThrow();
  });

  test.each([
    ['a recorder error', true],
    ['the system closes the file', false],
  ])('cannot be resumed after %s', (_cause, hasError) => {
    native.emitStatus({ isFinished: true, hasError });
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

  test('resolves to its file when the audio session refuses a change', async () => {
    jest.mocked(setAudioModeAsync).mockImplementation(() => Promise.reject(new Error('busy')));

    const uri = await recording.finish();

    jest.mocked(setAudioModeAsync).mockResolvedValue();
    expect(uri).toBe(native.uri);
  });

  test('releases the audio session on finish, on iOS only', async () => {
    await recording.finish();

    expect(jest.mocked(setIsAudioActiveAsync).mock.calls).toEqual(IS_IOS ? [[false]] : []);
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
