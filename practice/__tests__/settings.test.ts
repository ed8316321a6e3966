import { installFakeTimers } from '@/dev/testing/fakeTimers';
import { flushWork, TestApp } from '@/dev/testing/testApp';

let app: TestApp;

beforeEach(async () => {
  installFakeTimers();
  app = await TestApp.signInWithCloudMode();
});

const getSettings = () => app.account.settings.store.getState();

test('the last language chosen offline reaches the server', async () => {
  await app.setOnline(false);
  for (const language of ['hinglish', 'en', 'hinglish'] as const) {
    await app.account.settings.setLanguage(language);
  }

  await app.setOnline(true);

  expect(app.server.getUser().profile.language).toBe('hinglish');
});

test('signing in adopts the profile', async () => {
  app.server.getUser().profile.language = 'hinglish';

  await app.signIn();

  expect(getSettings().language).toBe('hinglish');
});

test('signing in keeps a switch to device mode that is still unsent', async () => {
  app.server.expireSessions();
  await app.account.settings.setReflectionMode('device');
  await flushWork();

  await app.signIn();

  expect(getSettings().reflectionMode).toBe('device');
});

test('cloud mode needs a connection', async () => {
  await app.setOnline(false);
  await app.account.settings.setReflectionMode('device');

  await expect(app.account.settings.setReflectionMode('cloud')).rejects.toThrow('connection');
  expect(getSettings().reflectionMode).toBe('device');
});

test('an unsent switch to device mode does not undo a later switch to cloud mode', async () => {
  const repairRoute = app.server.failRoute('PATCH /me');
  await app.account.settings.setReflectionMode('device');
  await flushWork();
  repairRoute();

  await app.account.settings.setReflectionMode('cloud');
  await app.relaunch();

  expect(app.server.getUser().profile.reflectionMode).toBe('cloud');
});

test('an expired plan returns to device mode', async () => {
  app.server.getUser().updateWallet({ tier: 'free' });
  await flushWork();

  expect(getSettings().reflectionMode).toBe('device');
});

test('the reminder can be set and turned off', async () => {
  await app.account.settings.setReminder(480);
  expect(app.services.reminder.minuteOfDay).toBe(480);

  await app.account.settings.setReminder(null);

  expect(app.services.reminder.minuteOfDay).toBeNull();
});

test('the reminder stays off without permission', async () => {
  app.services.settings.setState({ isNotificationAllowed: false });

  await expect(app.account.settings.setReminder(480)).rejects.toMatchObject({
    code: 'permission_denied',
  });
  expect(getSettings().reminderMinuteOfDay).toBeNull();
});
