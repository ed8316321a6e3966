import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { MAX_TAKE_DURATION_SEC } from '@/constants/limits';
import type { SecureStore } from '@/platform/storage/KeyValueStore';

import { SAMPLE_NAMES } from './samples/sampleData';

const STORAGE_KEY = 'saywell-dev-settings';

export const devSettingsSchema = z.strictObject({
  isPanelVisible: z.boolean().default(true),
  testLogin: z.string().min(1).default('asha'),
  identityProvider: z.enum(['apple', 'google']).default('apple'),
  signInOutcome: z.enum(['complete', 'cancel', 'fail']).default('complete'),
  billingOutcome: z.enum(['complete', 'cancel', 'fail', 'pending', 'restore']).default('complete'),
  areProductsAvailable: z.boolean().default(true),
  audioSource: z.enum([...SAMPLE_NAMES, 'microphone']).default('steady'),
  replaySpeed: z.number().nonnegative().default(1),
  /** A sample recording stops advancing at this duration, so that a test can assert on it. */
  replayLimitSec: z.number().nonnegative().default(MAX_TAKE_DURATION_SEC),
  recorderFault: z.enum(['none', 'interruption', 'failure', 'emptyFile']).default('none'),
  microphonePermission: z.enum(['granted', 'undetermined', 'denied']).default('granted'),
  isNotificationAllowed: z.boolean().default(true),
  speechModelStatus: z.enum(['ready', 'downloadable', 'unavailable']).default('ready'),
  isOnline: z.boolean().default(true),
  isDiskFull: z.boolean().default(false),
  clockOffsetDays: z.number().default(0),
});

export type DevSettings = z.infer<typeof devSettingsSchema>;
export type DevSettingsStore = StoreApi<DevSettings>;

export function createDevSettings(overrides: Partial<DevSettings> = {}): DevSettingsStore {
  return createStore(() => devSettingsSchema.parse(overrides));
}

/** Reads the stored settings, which may be partial, and stores every later change. */
export async function loadDevSettings(storage: SecureStore): Promise<DevSettingsStore> {
  const settings = createDevSettings(JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '{}'));
  settings.subscribe((state) => void storage.setItem(STORAGE_KEY, JSON.stringify(state)));
  return settings;
}
