import { UserFacingError } from '@/api/errors';
import { patchProfile } from '@/api/services/profileService';
import type { Profile, ReflectionMode } from '@/api/types';
import { PATHS } from '@/storage/paths';
import { PersistedValue } from '@/storage/persistedValue';
import { settingsSchema } from '@/storage/schemas';
import type { AccountContext } from '@/sync/accountContext';
import type { Outbox } from '@/sync/outbox';
import { reportFailure } from '@/sync/reportFailure';
import type { ServerWallet } from '@/sync/serverWallet';

import type { AccountSettings } from './account';
import type { SettingsState } from './types';

const DEFAULT_SETTINGS: SettingsState = {
  language: 'en',
  reflectionMode: 'device',
  reminderMinuteOfDay: null,
};

export interface Settings extends AccountSettings {
  /** At sign-in: adopts the profile, except for unsent changes, and schedules the reminder again. */
  applyProfile(profile: Profile): Promise<void>;
}

export async function loadSettings(
  { api, services, storage }: AccountContext,
  serverWallet: ServerWallet,
  outbox: Outbox,
): Promise<Settings> {
  const settings = await PersistedValue.load(
    storage,
    [PATHS.settings],
    settingsSchema,
    DEFAULT_SETTINGS,
  );
  const saveChanges = (changes: Partial<SettingsState>) =>
    settings.update((current) => ({ ...current, ...changes }));

  serverWallet.store.subscribe((wallet) => {
    if (wallet?.tier !== 'free' || settings.value.reflectionMode === 'device') return;
    saveChanges({ reflectionMode: 'device' }).catch((error: unknown) => {
      reportFailure(services.errorReporter, 'leaveCloudMode', error);
    });
  });

  async function setReflectionMode(reflectionMode: ReflectionMode): Promise<void> {
    if (reflectionMode === 'device') {
      // In this order, a kill cannot leave the server in cloud mode for the next sign-in to adopt.
      await outbox.enqueue({ type: 'setDeviceMode' });
      await saveChanges({ reflectionMode });
      return;
    }
    await outbox.runExclusive(async () => {
      await patchProfile(api, { reflectionMode });
      await outbox.removeEntries('setDeviceMode');
      await saveChanges({ reflectionMode });
    });
  }

  async function setReminder(minuteOfDay: number | null): Promise<void> {
    if (minuteOfDay === null) {
      await services.reminder.cancel();
    } else if (!(await services.reminder.scheduleDaily(minuteOfDay))) {
      throw new UserFacingError(
        'permission_denied',
        'Notifications are off for Saywell. Turn them on in your phone’s settings.',
      );
    }
    await saveChanges({ reminderMinuteOfDay: minuteOfDay });
  }

  async function applyProfile({ language, reflectionMode }: Profile): Promise<void> {
    if (!outbox.hasEntry('setLanguage')) await saveChanges({ language });
    if (!outbox.hasEntry('setDeviceMode')) await saveChanges({ reflectionMode });
    const { reminderMinuteOfDay } = settings.value;
    if (reminderMinuteOfDay !== null) {
      await setReminder(reminderMinuteOfDay).catch(() =>
        saveChanges({ reminderMinuteOfDay: null }),
      );
    }
  }

  return {
    store: settings.store,
    async setLanguage(language) {
      await saveChanges({ language });
      await outbox.enqueue({ type: 'setLanguage', language });
    },
    setReflectionMode,
    setReminder,
    applyProfile,
  };
}
