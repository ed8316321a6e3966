import { screen } from '@testing-library/react-native';

import { TEST_PROMPT } from '@/dev/testing/accountHelpers';
import { createTestServices } from '@/dev/testing/createTestServices';
import {
  advanceTimers,
  changeSettings,
  getButton,
  openTab,
  pressControl,
  renderApp,
  renderSignedInApp,
  runAndFlush,
  setForeground,
  setUpScreenTests,
} from '@/dev/testing/renderApp';
import { getBundledPrompt } from '@/practice/dailyPrompt';

setUpScreenTests();

describe('sign-in', () => {
  test('opens Today with the prompt, 150 tokens and the empty History message', async () => {
    await renderApp(createTestServices());
    await pressControl('Sign in with Apple');

    expect(screen.getByText(TEST_PROMPT.text)).toBeOnTheScreen();
    expect(screen.getByLabelText('150 tokens')).toBeOnTheScreen();
    expect(screen.getByText('Your first take will appear here.')).toBeOnTheScreen();
  });

  test('shows a failure and keeps the button for a retry', async () => {
    const services = createTestServices();
    services.settings.setState({ identityProvider: 'google', signInOutcome: 'fail' });
    await renderApp(services);
    await pressControl('Sign in with Google');

    expect(screen.getByText(/couldn’t sign you in/)).toBeOnTheScreen();
    expect(getButton('Sign in with Google')).toBeEnabled();
  });

  test('shows no error after a cancellation', async () => {
    const services = createTestServices();
    services.settings.setState({ signInOutcome: 'cancel' });
    await renderApp(services);
    await pressControl('Sign in with Apple');

    expect(screen.queryByText(/couldn’t sign you in/)).toBeNull();
  });

  test('opens the Terms without an account', async () => {
    await renderApp(createTestServices());
    await pressControl('Terms');

    expect(screen.getByText('Your takes are yours')).toBeOnTheScreen();
  });
});

describe('Today', () => {
  const nextPrompt = getBundledPrompt('2027-01-12');

  test('shows the prompt and a notice when offline', async () => {
    await renderSignedInApp((app) => app.setOnline(false));

    expect(screen.getByText(TEST_PROMPT.text)).toBeOnTheScreen();
    expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  });

  test('shows the prompt while its request is pending', async () => {
    await renderSignedInApp((app) => app.server.holdRoute('GET /prompts/today'));

    expect(screen.getByText(TEST_PROMPT.text)).toBeOnTheScreen();
  });

  test('changes the prompt at local midnight', async () => {
    await renderSignedInApp(() => jest.setSystemTime(new Date(2027, 0, 11, 23, 59, 58)));
    await advanceTimers(3000);

    expect(screen.getByText(nextPrompt.text)).toBeOnTheScreen();
  });

  test('changes the prompt on returning to the foreground on a later day', async () => {
    const services = await renderSignedInApp();
    await setForeground(services, false);
    await changeSettings(services, { clockOffsetDays: 1 });
    await setForeground(services, true);

    expect(screen.getByText(nextPrompt.text)).toBeOnTheScreen();
  });

  test('updates the balance chip from the wallet stream', async () => {
    const { server } = await renderSignedInApp();
    await runAndFlush(() => server.getUser().addTokens(1800, 'pack_purchase'));

    expect(screen.getByLabelText('1,950 tokens')).toBeOnTheScreen();
  });

  test('shows the tip of the last take', async () => {
    await renderSignedInApp((app) => app.saveTake());

    expect(screen.getByText('From last time')).toBeOnTheScreen();
  });

  test('hides Custom prompt from a free user', async () => {
    await renderSignedInApp();

    expect(screen.queryByText('Custom prompt')).toBeNull();
  });
});

describe('an expired session', () => {
  beforeEach(() => renderSignedInApp((app) => app.server.expireSessions()));

  test('does not block recording', async () => {
    await pressControl('Record');

    expect(getButton('Start now')).toBeEnabled();
  });

  test('is renewed from the notice on Today', async () => {
    await pressControl('Sign in again');

    expect(screen.queryByLabelText('Sign in again')).toBeNull();
  });
});

describe('recovery', () => {
  /** Settings reads `config.version` while rendering. */
  async function causeRenderError(error: Error) {
    const services = await renderSignedInApp();
    Object.defineProperty(services.config, 'version', {
      get: () => {
        throw error;
      },
    });
    jest.mocked(console.error).mockImplementationOnce(() => {});
    await openTab('Settings');
    jest.mocked(console.error).mockClear();
    return services;
  }

  test('reports a render error', async () => {
    const error = new Error('render failed');
    const { errorReporter } = await causeRenderError(error);

    expect(errorReporter.errors).toEqual([error]);
  });

  test('reopens the app after a render error', async () => {
    await causeRenderError(new Error('render failed'));
    await pressControl('Reopen Saywell');

    expect(screen.getByText(TEST_PROMPT.text)).toBeOnTheScreen();
  });

  test('retries when the stored session cannot be read', async () => {
    await renderSignedInApp(({ services }) =>
      jest.spyOn(services.secureStore, 'getItem').mockRejectedValueOnce(new Error('locked')),
    );
    await pressControl('Reopen Saywell');

    expect(screen.getByText(TEST_PROMPT.text)).toBeOnTheScreen();
  });
});
