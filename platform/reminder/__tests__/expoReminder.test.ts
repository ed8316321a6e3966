import {
  cancelScheduledNotificationAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
} from 'expo-notifications';

import { expoReminder } from '../expoReminder';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
}));

async function scheduleReminder(minuteOfDay: number) {
  await expoReminder.scheduleDaily(minuteOfDay);
  return jest.mocked(scheduleNotificationAsync).mock.lastCall![0];
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: true } as never);
});

test('repeats daily at the chosen time', async () => {
  const { trigger } = await scheduleReminder(18 * 60 + 30);

  expect(trigger).toMatchObject({ type: 'daily', hour: 18, minute: 30 });
});

test('replaces and cancels one notification', async () => {
  const { identifier } = await scheduleReminder(480);
  const replacement = await scheduleReminder(540);
  await expoReminder.cancel();

  expect(replacement.identifier).toBe(identifier);
  expect(cancelScheduledNotificationAsync).toHaveBeenCalledWith(identifier);
});

test('never mentions a missed day', async () => {
  const { content } = await scheduleReminder(480);

  expect(`${content.title} ${content.body}`).not.toMatch(
    /miss|streak|yesterday|forg[eo]t|haven|!/i,
  );
});

test('schedules nothing when permission is denied', async () => {
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: false } as never);

  expect(await expoReminder.scheduleDaily(480)).toBe(false);
  expect(scheduleNotificationAsync).not.toHaveBeenCalled();
});
