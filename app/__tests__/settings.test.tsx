import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import type { TestServices } from '@/dev/testing/createTestServices';
import {
  changeSettings,
  enterText,
  finishTransitions,
  getButton,
  openTab,
  pressControl,
  renderSignedInApp,
  runAndFlush,
  setUpScreenTests,
} from '@/dev/testing/renderApp';
import type { TestApp } from '@/dev/testing/testApp';

setUpScreenTests();

const CONFIRMATION_LABEL = 'Type “delete” to confirm';

let services: TestServices;

async function openSettings(prepare?: (app: TestApp) => unknown) {
  services = await renderSignedInApp(prepare);
  await openTab('Settings');
}

async function savePickerValue(pickerLabel: string, value: string) {
  await runAndFlush(() => fireEvent(screen.getByLabelText(pickerLabel), 'valueChange', value));
  await pressControl('Save');
}

async function deleteAllHistory() {
  await pressControl('Delete all history');
  await enterText(CONFIRMATION_LABEL, 'delete');
  await pressControl('Delete everything');
}

describe('cloud reflections', () => {
  const subscribeMonthly = (app: TestApp) => app.account.purchases.purchaseProduct('monthly');
  const getToggle = () => screen.getByLabelText('Cloud reflections');

  test('are locked for a free user', async () => {
    await openSettings();

    expect(screen.getByLabelText('Cloud reflections, Pro, locked')).toBeOnTheScreen();
  });

  test('turn on after consent', async () => {
    await openSettings(subscribeMonthly);
    await pressControl('Cloud reflections');
    await pressControl('Agree and turn on');

    expect(getToggle()).toBeChecked();
  });

  test('stay off when the system back action closes the consent sheet', async () => {
    await openSettings(subscribeMonthly);
    await pressControl('Cloud reflections');
    await runAndFlush(() => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose'));
    await finishTransitions();

    expect(screen.queryByLabelText('Agree and turn on')).toBeNull();
    expect(getToggle()).not.toBeChecked();
  });

  test('need a connection to turn on', async () => {
    await openSettings(subscribeMonthly);
    await changeSettings(services, { isOnline: false });
    await pressControl('Cloud reflections');
    await pressControl('Agree and turn on');

    expect(screen.getByText('Needs a connection.')).toBeOnTheScreen();
  });
});

describe('practice settings', () => {
  beforeEach(() => openSettings());

  test('saves the language', async () => {
    await pressControl('Language, English');
    await savePickerValue('I practise in', 'hinglish');

    expect(screen.getByLabelText('Language, Hinglish')).toBeOnTheScreen();
  });

  test('schedules the reminder', async () => {
    await pressControl('Daily reminder, Off');
    await savePickerValue('Remind me at', '510');

    expect(services.reminder.minuteOfDay).toBe(510);
    expect(screen.getByLabelText('Daily reminder, 8:30 am')).toBeOnTheScreen();
  });

  test('explains a denied notification permission in the sheet', async () => {
    await changeSettings(services, { isNotificationAllowed: false });
    await pressControl('Daily reminder, Off');
    await savePickerValue('Remind me at', '510');

    expect(screen.getByText(/notifications/i)).toBeOnTheScreen();
  });
});

describe('deleting all history', () => {
  test.each([
    ['delet', false],
    ['  DELETE ', true],
  ])('with %j typed has isEnabled=%s', async (text, isEnabled) => {
    await openSettings();
    await pressControl('Delete all history');
    await enterText(CONFIRMATION_LABEL, text);

    expect(getButton('Delete everything').props.accessibilityState.disabled).toBe(!isEnabled);
  });

  test('empties History', async () => {
    await openSettings((app) => app.saveTake());
    await deleteAllHistory();
    await openTab('History');

    expect(screen.getByText('Your first take will appear here.')).toBeOnTheScreen();
  });

  test('while offline adds a warning to signing out', async () => {
    await openSettings((app) => app.setOnline(false));
    await deleteAllHistory();
    await pressControl('Sign out');

    expect(screen.getByText(/deletion hasn’t reached the server/)).toBeOnTheScreen();
  });
});

describe('the account', () => {
  test('unshares all public takes', async () => {
    await openSettings(async (app) => app.shareTake(await app.saveTake()));
    await pressControl('Unshare all public takes');
    await pressControl('Unshare all');

    expect(services.server.getUser().shares.size).toBe(0);
  });

  test('hides its takes from the next account after signing out', async () => {
    await openSettings((app) => app.saveTake());
    await pressControl('Sign out');
    await pressControl('Sign out');
    await changeSettings(services, { testLogin: 'ravi' });
    await pressControl('Sign in with Apple');

    expect(screen.getByText('No takes yet')).toBeOnTheScreen();
  });

  test('is deleted after typed confirmation', async () => {
    await openSettings();
    await pressControl('Delete account');
    await enterText(CONFIRMATION_LABEL, 'delete');
    await pressControl('Delete my account');

    expect(services.server.users.size).toBe(0);
    expect(screen.getByLabelText('Sign in with Apple')).toBeOnTheScreen();
  });
});
