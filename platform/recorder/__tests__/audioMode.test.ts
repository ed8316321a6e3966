import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { acquireRecordingMode, applyAudioMode, releaseRecordingMode } from '../audioMode';

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn(), setIsAudioActiveAsync: jest.fn() }));

const getLastMode = () => jest.mocked(setAudioModeAsync).mock.lastCall?.[0];

beforeEach(() => jest.clearAllMocks());

describe('on iOS', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  test('plays through the speaker in silent mode', async () => {
    await applyAudioMode();

    expect(getLastMode()).toMatchObject({
      playsInSilentMode: true,
      shouldRouteThroughEarpiece: false,
    });
  });

  test('resets allowsRecording after a recording, so that playback is not quiet', async () => {
    await acquireRecordingMode();

    await releaseRecordingMode();

    expect(getLastMode()?.allowsRecording).toBe(false);
  });

  describe('during a recording', () => {
    beforeEach(acquireRecordingMode);
    afterEach(releaseRecordingMode);

    test('keeps allowsRecording when a player applies the mode', async () => {
      await applyAudioMode();

      expect(getLastMode()?.allowsRecording).toBe(true);
    });

    test('keeps the session active when another recording ends', async () => {
      await acquireRecordingMode();

      await releaseRecordingMode();

      expect(setIsAudioActiveAsync).not.toHaveBeenCalled();
    });
  });
});

test('leaves the speakerphone unchanged on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await applyAudioMode();

  expect(setAudioModeAsync).not.toHaveBeenCalled();
});
