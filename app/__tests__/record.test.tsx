import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import type { DevSettings } from '@/dev/settings';
import type { TestServices } from '@/dev/testing/createTestServices';
import { deferNextCall } from '@/dev/testing/deferCall';
import {
  advanceTimers,
  changeSettings,
  countCommits,
  getAnnouncements,
  getButton,
  pressControl,
  renderSignedInApp,
  runAndFlush,
  setForeground,
  setUpScreenTests,
} from '@/dev/testing/renderApp';
import { POLL_INTERVAL_MS } from '@/hooks/recording/RecordingController';

setUpScreenTests();

let services: TestServices;

async function openRecord(settings: Partial<DevSettings> = {}) {
  services = await renderSignedInApp((app) => app.services.settings.setState(settings));
  await pressControl('Record');
}

async function recordUntil(durationSec: number, settings?: Partial<DevSettings>) {
  await openRecord(settings);
  await pressControl('Start now');
  services.recorder.setDurationSec(durationSec);
  await advanceTimers(POLL_INTERVAL_MS);
}

/** Android's back button, or the iOS swipe that the native stack cancels for a guarded screen. */
function navigateBackWithSystem() {
  return runAndFlush(() => {
    if (Platform.OS === 'android') return DeviceEventEmitter.emit('hardwareBackPress');
    const [guardedScreen] = screen.UNSAFE_getAllByProps({ preventNativeDismiss: true });
    fireEvent(guardedScreen, 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } });
  });
}

describe('the microphone permission', () => {
  test('is explained before the system asks', async () => {
    await openRecord({ microphonePermission: 'undetermined' });

    expect(screen.getByText(/will ask for the microphone/)).toBeOnTheScreen();
    expect(await services.recorder.getPermission()).toBe('undetermined');
  });

  test('offers the system settings when denied', async () => {
    await openRecord({ microphonePermission: 'denied' });
    const openSystemSettings = jest.spyOn(services.recorder, 'openSystemSettings');
    await pressControl('Open settings');

    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('is checked again on returning from the system settings', async () => {
    await openRecord({ microphonePermission: 'denied' });
    await setForeground(services, false);
    await changeSettings(services, { microphonePermission: 'granted' });
    await setForeground(services, true);

    expect(getButton('Start now')).toBeEnabled();
  });
});

describe('recording', () => {
  test('starts at once when the countdown is skipped', async () => {
    await openRecord();
    await pressControl('Start now');

    expect(screen.getByText('Recording')).toBeOnTheScreen();
  });

  test('keeps Stop and Save disabled at 45 s', async () => {
    await recordUntil(45);

    expect(getButton('Stop')).toBeDisabled();
    expect(getButton('Save')).toBeDisabled();
    expect(screen.getByText('15 more seconds and you can stop.')).toBeOnTheScreen();
  });

  test('stops at 120 s and waits for Save', async () => {
    await recordUntil(120.3);

    expect(screen.getByText('2:00')).toBeOnTheScreen();
    expect(screen.getByText('Stopped')).toBeOnTheScreen();
    expect(getButton('Save')).toBeEnabled();
  });

  test('announces each state to the screen reader', async () => {
    await recordUntil(60);
    await pressControl('Stop');

    expect(getAnnouncements()).toEqual([
      'Recording starts in a few seconds',
      'Recording',
      'Recording stopped',
    ]);
  });

  test('offers Resume and Save after an interruption at 60 s', async () => {
    await recordUntil(60, { recorderFault: 'interruption' });

    expect(getButton('Resume')).toBeEnabled();
    expect(getButton('Save')).toBeEnabled();
  });

  test('stays paused after the app returns from the background', async () => {
    await recordUntil(20);
    await setForeground(services, false);
    await setForeground(services, true);

    expect(getButton('Resume')).toBeEnabled();
  });

  test('shows a hint when the microphone hears nothing', async () => {
    await recordUntil(7, { audioSource: 'silent' });

    expect(screen.getByText(/We can’t hear you/)).toBeOnTheScreen();
  });

  test('offers another attempt when the recorder cannot start', async () => {
    await openRecord();
    jest.spyOn(services.recorder, 'startRecording').mockRejectedValueOnce(new Error('busy'));
    await pressControl('Start now');
    await pressControl('Try again');

    expect(getButton('Start now')).toBeEnabled();
  });

  test('returns to the countdown after Start over', async () => {
    await recordUntil(30);
    await pressControl('Start over');
    await pressControl('Discard and start over');

    expect(getButton('Start now')).toBeEnabled();
  });

  test('commits once a second, not once per meter reading', async () => {
    await recordUntil(10);
    const commitCount = await countCommits(30, (frameIndex) => {
      services.recorder.setDurationSec(10 + (frameIndex + 1) / 10);
      jest.advanceTimersByTime(POLL_INTERVAL_MS);
    });

    expect(commitCount).toBe(3);
  });
});

describe('leaving', () => {
  test('releases a recorder that was still preparing', async () => {
    await openRecord();
    const discard = jest.fn(async () => {});
    const recording = { ...(await services.recorder.startRecording()), discard };
    services.recorder.startRecording = async () => recording;
    const finishPreparing = deferNextCall(services.recorder, 'startRecording');
    await pressControl('Start now');
    await pressControl('Close');
    await runAndFlush(finishPreparing);

    expect(discard).toHaveBeenCalledTimes(1);
  });

  test('asks first on the system back action', async () => {
    await recordUntil(30);
    await navigateBackWithSystem();

    expect(screen.getByText('Discard this take?')).toBeOnTheScreen();
  });

  test('keeps the take when the question is declined', async () => {
    await recordUntil(30);
    await pressControl('Discard');
    await pressControl('Keep it');

    expect(screen.getByText('0:30')).toBeOnTheScreen();
  });

  test('deletes the recording and returns to Today when confirmed', async () => {
    await recordUntil(120);
    await pressControl('Discard');
    await pressControl('Discard take');

    expect(screen.getByText('No takes yet')).toBeOnTheScreen();
    expect(services.files.temporaryFiles.size).toBe(0);
  });
});

describe('saving', () => {
  test('opens the reflection and charges 10 tokens', async () => {
    await recordUntil(70);
    await pressControl('Save');

    expect(screen.getByText('What worked')).toBeOnTheScreen();
    expect(screen.getByLabelText('140 tokens')).toBeOnTheScreen();
  });

  test('announces the finished reflection', async () => {
    await recordUntil(70);
    const finishDecoding = deferNextCall(services.decoder, 'decodeAudio');
    await pressControl('Save');
    await runAndFlush(finishDecoding);

    expect(getAnnouncements()).toContain('Your reflection is ready');
  });

  test('explains a full disk', async () => {
    await recordUntil(70);
    await changeSettings(services, { isDiskFull: true });
    await pressControl('Save');

    expect(screen.getByText(/space/)).toBeOnTheScreen();
  });

  test('succeeds on a second attempt after space is freed', async () => {
    await recordUntil(70);
    await changeSettings(services, { isDiskFull: true });
    await pressControl('Save');
    await changeSettings(services, { isDiskFull: false });
    await pressControl('Save');

    expect(screen.getByText('What worked')).toBeOnTheScreen();
  });

  test('ignores Close until the take is stored', async () => {
    await recordUntil(70);
    const finishWriting = deferNextCall(services.files, 'writeFile');
    await pressControl('Save');
    await pressControl('Close');
    expect(screen.queryByText('Discard this take?')).toBeNull();

    await runAndFlush(finishWriting);
    expect(screen.getByText('What worked')).toBeOnTheScreen();
  });
});
