import type { SecureStore } from '@/platform/storage/KeyValueStore';

import { parseJson } from './json';
import { type SessionRecord, sessionRecordSchema } from './schemas';

const SESSION_KEY = 'session';

export async function readSessionRecord(secureStore: SecureStore): Promise<SessionRecord | null> {
  return parseJson(await secureStore.getItem(SESSION_KEY), sessionRecordSchema) ?? null;
}

export function writeSessionRecord(
  secureStore: SecureStore,
  record: SessionRecord | null,
): Promise<void> {
  return record
    ? secureStore.setItem(SESSION_KEY, JSON.stringify(record))
    : secureStore.removeItem(SESSION_KEY);
}
