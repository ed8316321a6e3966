import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { TestServices } from '@/dev/testing/createTestServices';
import { deferNextCall } from '@/dev/testing/deferCall';
import {
  advanceTimers,
  countCommits,
  finishTransitions,
  getButton,
  pressControl,
  renderReflection,
  runAndFlush,
  setForeground,
  setUpScreenTests,
} from '@/dev/testing/renderApp';
import { seedHistory } from '@/dev/testing/seedHistory';
import { POLL_INTERVAL_MS } from '@/hooks/recording/RecordingController';

setUpScreenTests();

const WAVEFORM_WIDTH = 280;

let services: TestServices;

const getSlider = () => screen.getByLabelText('Position in your take');
const getPlaybackStatus = () => services.player.playbacks.at(-1)?.status;

describe('states', () => {
  test('shows progress while the analysis runs', async () => {
    await renderReflection((app) => {
      app.services.decoder.decodeAudio = () => new Promise(() => {});
      return app.saveTake();
    });

    expect(screen.getByText('Listening back…')).toBeOnTheScreen();
  });

  test('produces the reflection on Retry after a failed analysis', async () => {
    await renderReflection((app) => {
      jest.spyOn(app.services.decoder, 'decodeAudio').mockRejectedValueOnce(new Error('codec'));
      return app.saveTake();
    });
    await pressControl('Retry');

    expect(screen.getByText('What worked')).toBeOnTheScreen();
  });

  test('shows three parts, the surprise and a note when offline with no tokens', async () => {
    await renderReflection(async (app) => {
      app.server.getUser().updateWallet({ balance: 0 });
      await app.relaunch();
      await app.setOnline(false);
      await app.saveTake();
    });

    const titlePattern = /^(What worked|A pattern to notice|Try next time|What surprised)/;
    expect(screen.getAllByText(titlePattern)).toHaveLength(4);
    expect(screen.getByText(/tokens had run low/)).toBeOnTheScreen();
  });

  test('praises nothing in a silent take', async () => {
    await renderReflection((app) => {
      app.services.settings.setState({ audioSource: 'silent' });
      return app.saveTake();
    });

    expect(screen.getByText(/couldn’t hear enough to reflect/)).toBeOnTheScreen();
    expect(screen.queryByText('What worked')).toBeNull();
  });

  test('offers the speech model when there is no transcript', async () => {
    await renderReflection((app) => {
      app.services.settings.setState({ speechModelStatus: 'downloadable' });
      return app.saveTake();
    });

    expect(getButton('Download speech model')).toBeOnTheScreen();
  });

  test('compares a second try with the first', async () => {
    services = await renderReflection();
    await pressControl('Try again');
    await pressControl('Start now');
    services.recorder.setDurationSec(65);
    await advanceTimers(POLL_INTERVAL_MS);
    await pressControl('Save');

    expect(screen.getByText('Since your last try')).toBeOnTheScreen();
  });

  test('returns to Today after the take is deleted', async () => {
    await renderReflection();
    await pressControl('Delete this take');
    await pressControl('Delete take');

    expect(screen.getByText('No takes yet')).toBeOnTheScreen();
  });
});

describe('the check-in', () => {
  test('confirms the answer on the 5th take', async () => {
    await renderReflection((app) => seedHistory(app, 5));
    await pressControl('No');

    expect(screen.getByText(/shorter and more concrete/)).toBeOnTheScreen();
  });

  test('appears when the 5th take is silent', async () => {
    await renderReflection(async (app) => {
      for (let takeCount = 0; takeCount < 4; takeCount += 1) await app.saveTake();
      app.services.settings.setState({ audioSource: 'silent' });
      await app.saveTake();
    });

    expect(screen.getByText('Have your reflections been helpful?')).toBeOnTheScreen();
  });

  test.each([4, 6])('is absent from take %i', async (takeCount) => {
    await renderReflection((app) => seedHistory(app, takeCount));

    expect(screen.getByText('What worked')).toBeOnTheScreen();
    expect(screen.queryByText('Was this reflection helpful?')).toBeNull();
  });
});

describe('playback', () => {
  beforeEach(async () => {
    services = await renderReflection();
    fireEvent(getSlider(), 'layout', { nativeEvent: { layout: { width: WAVEFORM_WIDTH } } });
    await finishTransitions();
  });

  function dragWaveform(endX: number, endState: State = State.END) {
    return runAndFlush(() =>
      fireGestureHandler(getByGestureTestId('waveform-drag'), [
        { state: State.BEGAN, x: 0 },
        { state: State.ACTIVE, x: 10 },
        { x: endX },
        { state: endState, x: endX },
      ]),
    );
  }

  function sendSliderAction(actionName: string) {
    return runAndFlush(() =>
      fireEvent(getSlider(), 'accessibilityAction', { nativeEvent: { actionName } }),
    );
  }

  test('starts from the tapped position', async () => {
    await runAndFlush(() =>
      fireGestureHandler(getByGestureTestId('waveform-tap'), [
        { state: State.END, x: WAVEFORM_WIDTH / 4 },
      ]),
    );

    expect(getPlaybackStatus()).toMatchObject({ isPlaying: true, positionSec: 17.5 });
  });

  test('starts from half the duration after a drag to the middle', async () => {
    await dragWaveform(WAVEFORM_WIDTH / 2);

    expect(getPlaybackStatus()).toMatchObject({ isPlaying: true, positionSec: 35 });
  });

  test('does not start after a drag that the system cancelled', async () => {
    await dragWaveform(WAVEFORM_WIDTH / 2, State.CANCELLED);

    expect(services.player.playbacks).toEqual([]);
  });

  test('moves the fill during a drag without a commit', async () => {
    // `fireGestureHandler` always ends the gesture, so the updates are emitted one by one.
    const { handlerTag } = getByGestureTestId('waveform-drag');
    const commitCount = await countCommits(30, (frameIndex) => {
      const event = { handlerTag, state: State.ACTIVE, x: Math.min(5 * frameIndex, 140) };
      DeviceEventEmitter.emit('onGestureHandlerEvent', event);
      jest.advanceTimersByTime(16);
    });

    const [fill] = getSlider().findAll(({ props }) => 'jestAnimatedStyle' in props);
    expect(fill).toHaveAnimatedStyle({ width: 140 });
    expect(commitCount).toBe(0);
  });

  test('commits nothing for positions within one second', async () => {
    await pressControl('Play your take');
    const [playback] = services.player.playbacks;

    expect(await countCommits(5, (frameIndex) => playback.seekTo(frameIndex / 100))).toBe(0);
  });

  test('is adjustable by VoiceOver, which ignores role="slider"', () => {
    expect(getSlider()).toHaveProp('accessibilityRole', 'adjustable');
    expect(getSlider()).not.toHaveProp('role');
  });

  test('takes precedence over the full-screen back swipe of iOS 26', () => {
    const nativeScreens = screen.UNSAFE_queryAllByProps({ fullScreenSwipeEnabled: false });

    expect(nativeScreens.at(-1)?.props.screenId).toMatch(/^Reflection/);
  });

  test('moves 5 s for each screen-reader action', async () => {
    for (const actionName of ['increment', 'increment', 'increment', 'decrement']) {
      await sendSliderAction(actionName);
    }

    expect(getSlider()).toHaveAccessibilityValue({ now: 10, text: '0:10 of 1:10' });
  });

  test('starts just before the moment of a time chip', async () => {
    const [chip] = screen.getAllByLabelText(/^Play the moment at/);
    const [minutes, seconds] = chip.props.accessibilityLabel.match(/\d+/g).map(Number);
    await runAndFlush(() => fireEvent.press(chip));

    const leadInSec = 60 * minutes + seconds - getPlaybackStatus()!.positionSec;
    expect(leadInSec).toBeGreaterThanOrEqual(0);
    expect(leadInSec).toBeLessThanOrEqual(1.5);
  });

  test('highlights the transcript phrase that is playing', async () => {
    await dragWaveform(WAVEFORM_WIDTH / 2);

    expect(screen.getByTestId('active-phrase')).toBeOnTheScreen();
  });

  test('pauses when another screen opens', async () => {
    await pressControl('Play your take');
    await pressControl('Try it like this');

    expect(getPlaybackStatus()?.isPlaying).toBe(false);
  });

  test('pauses in the background', async () => {
    await pressControl('Play your take');
    await setForeground(services, false);

    expect(getPlaybackStatus()?.isPlaying).toBe(false);
  });

  test('leaves no decrypted file after leaving during the load', async () => {
    const finishLoading = deferNextCall(services.player, 'loadAudio');
    await pressControl('Play your take');
    await pressControl('Back');
    await runAndFlush(finishLoading);

    expect(services.files.temporaryFiles.size).toBe(0);
  });
});
