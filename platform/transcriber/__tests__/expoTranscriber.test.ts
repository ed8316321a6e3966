import { EventEmitter } from 'node:events';

import { File } from 'expo-file-system';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { expoFileStore } from '../../files/expoFileStore';
import { emitAppState } from '../../lifecycle/__tests__/emitAppState';
import { createExpoTranscriber } from '../expoTranscriber';
import { END_TIMEOUT_MS, IDLE_TIMEOUT_MS } from '../recognizeFile';
import { createResult } from './createResult';

jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    addListener: jest.fn(),
    start: jest.fn(),
    abort: jest.fn(),
    getSupportedLocales: jest.fn(),
    androidTriggerOfflineModelDownload: jest.fn(),
  },
}));
jest.useFakeTimers();

type NativeEvent = [name: string, payload?: object];

const native = jest.mocked(ExpoSpeechRecognitionModule);
const emitter = new EventEmitter();
const reportError = jest.fn();
const transcriber = createExpoTranscriber(expoFileStore, { reportError });

const SAMPLES = new Float32Array(160);
const RESULT: NativeEvent = ['result', createResult('final', 'Hello there')];
const END: NativeEvent = ['end'];
const createErrorEvent = (error: string): NativeEvent => ['error', { error }];

function setLocales(locales: string[], installedLocales = locales): void {
  native.getSupportedLocales.mockResolvedValue({ locales, installedLocales });
}

function queueRecognition(...events: NativeEvent[]): void {
  native.start.mockImplementationOnce(() => events.forEach((event) => emitter.emit(...event)));
}

beforeEach(() => {
  jest.clearAllMocks();
  native.start.mockReset();
  native.addListener.mockImplementation((name, listener) => {
    emitter.on(name, listener);
    return { remove: () => emitter.off(name, listener) };
  });
  setLocales(['en-IN', 'en-US', 'hi-IN']);
});

describe('transcribe', () => {
  test('requires on-device recognition of a 16 kHz file', async () => {
    queueRecognition(RESULT, END);

    await transcriber.transcribe(SAMPLES, 'en');

    expect(native.start.mock.lastCall?.[0]).toMatchObject({
      requiresOnDeviceRecognition: true,
      continuous: true,
      interimResults: true,
      addsPunctuation: true,
      audioSource: { uri: expect.stringMatching(/\.wav$/), sampleRate: 16_000 },
    });
  });

  test('uses Indian English with the fillers as hints for Hinglish', async () => {
    queueRecognition(RESULT, END);

    await transcriber.transcribe(SAMPLES, 'hinglish');

    expect(native.start.mock.lastCall?.[0]).toMatchObject({
      lang: 'en-IN',
      contextualStrings: expect.arrayContaining(['matlab']),
    });
  });

  test('tries the next English locale when one has no on-device model', async () => {
    queueRecognition(createErrorEvent('service-not-allowed'), END);
    queueRecognition(RESULT, END);

    expect((await transcriber.transcribe(SAMPLES, 'hinglish'))?.text).toBe('Hello there');
    expect(native.start.mock.calls.map(([{ lang }]) => lang)).toEqual(['en-IN', 'en-US']);
  });

  test('resolves to null without a report when Dictation is off', async () => {
    setLocales(['en-US']);
    queueRecognition(createErrorEvent('service-not-allowed'), END);

    expect(await transcriber.transcribe(SAMPLES, 'en')).toBeNull();
    expect(reportError).not.toHaveBeenCalled();
  });

  test('starts no recognition without an installed model', async () => {
    setLocales(['en-US'], []);

    expect(await transcriber.transcribe(SAMPLES, 'en')).toBeNull();
    expect(native.start).not.toHaveBeenCalled();
  });

  test.each(['no-speech', 'client'])('keeps the text after the error %s', async (code) => {
    queueRecognition(RESULT, createErrorEvent(code), END);

    expect((await transcriber.transcribe(SAMPLES, 'en'))?.text).toBe('Hello there');
  });

  test('fails on a client error before any text', async () => {
    queueRecognition(createErrorEvent('client'), END);

    expect(await transcriber.transcribe(SAMPLES, 'en')).toBeNull();
  });

  test.each(['network', 'service-not-allowed'])(
    'starts again on foreground after the error %s in the background',
    async (code) => {
      setLocales(['en-US']);
      queueRecognition();
      queueRecognition(RESULT, END);
      const transcript = transcriber.transcribe(SAMPLES, 'en');
      await jest.advanceTimersByTimeAsync(0);

      emitAppState('background');
      emitter.emit(...createErrorEvent(code));
      await jest.advanceTimersByTimeAsync(END_TIMEOUT_MS);
      expect(native.start).toHaveBeenCalledTimes(1);
      emitAppState('active');

      expect((await transcript)?.text).toBe('Hello there');
    },
  );

  test('drops a partial transcript and reports the error when recognition fails', async () => {
    queueRecognition(RESULT, createErrorEvent('audio-capture'), END);

    expect(await transcriber.transcribe(SAMPLES, 'en')).toBeNull();
    expect(reportError).toHaveBeenCalledWith(expect.objectContaining({ code: 'audio-capture' }));
  });

  test('resolves when no end event follows an error', async () => {
    queueRecognition(createErrorEvent('not-allowed'));
    const transcript = transcriber.transcribe(SAMPLES, 'en');

    await jest.advanceTimersByTimeAsync(END_TIMEOUT_MS);

    expect(await transcript).toBeNull();
  });

  test('aborts a recogniser that stops responding', async () => {
    queueRecognition(RESULT);
    const transcript = transcriber.transcribe(SAMPLES, 'en');

    await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS + END_TIMEOUT_MS);

    expect(await transcript).toBeNull();
    expect(native.abort).toHaveBeenCalledTimes(1);
  });

  test('runs one recognition at a time', async () => {
    queueRecognition();
    queueRecognition(RESULT, END);
    const transcripts = [
      transcriber.transcribe(SAMPLES, 'en'),
      transcriber.transcribe(SAMPLES, 'en'),
    ];
    await jest.advanceTimersByTimeAsync(0);
    expect(native.start).toHaveBeenCalledTimes(1);

    emitter.emit('end');

    expect(await Promise.all(transcripts)).toMatchObject([{ text: '' }, { text: 'Hello there' }]);
  });

  test.each([
    ['success', RESULT],
    ['failure', createErrorEvent('audio-capture')],
  ])('deletes the plaintext WAV after %s', async (_outcome, event) => {
    queueRecognition(event, END);

    await transcriber.transcribe(SAMPLES, 'en');

    expect(new File(native.start.mock.lastCall![0].audioSource!.uri).exists).toBe(false);
  });
});

describe('speech model', () => {
  test.each([
    ['ready', ['en-GB'], ['en-GB']],
    [Platform.OS === 'android' ? 'downloadable' : 'unavailable', ['en-US', 'hi-IN'], ['hi-IN']],
    ['unavailable', [], []],
  ])('is %s with locales %j of which %j are installed', async (expected, locales, installed) => {
    setLocales(locales, installed);

    expect(await transcriber.getModelStatus('en')).toBe(expected);
  });

  test('is downloaded for the best locale', async () => {
    setLocales(['en-AU', 'en-IN'], []);

    await transcriber.downloadModel('hinglish');

    expect(native.androidTriggerOfflineModelDownload).toHaveBeenCalledWith({ locale: 'en-IN' });
  });
});
