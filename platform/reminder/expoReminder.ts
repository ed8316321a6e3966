import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';

import type { Reminder } from './Reminder';

const REMINDER_ID = 'daily-reminder';

/** The same words every day, whether or not the user has practised. */
const CONTENT = {
  title: 'Today’s prompt is ready',
  body: 'One minute out loud, whenever it suits you.',
};

export const expoReminder: Reminder = {
  async scheduleDaily(minuteOfDay) {
    // Android 13 shows the permission dialog only once a channel exists.
    await setNotificationChannelAsync(REMINDER_ID, {
      name: 'Daily reminder',
      importance: AndroidImportance.DEFAULT,
    });
    const { granted } = await requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true, allowBadge: false },
    });
    if (!granted) return false;

    // Scheduling under an existing identifier replaces that notification.
    await scheduleNotificationAsync({
      identifier: REMINDER_ID,
      content: CONTENT,
      trigger: {
        type: SchedulableTriggerInputTypes.DAILY,
        channelId: REMINDER_ID,
        hour: Math.floor(minuteOfDay / 60),
        minute: minuteOfDay % 60,
      },
    });
    return true;
  },

  cancel: () => cancelScheduledNotificationAsync(REMINDER_ID),
};
