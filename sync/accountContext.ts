import type { ApiClient } from '@/api/client';
import type { Services } from '@/platform/Services';
import type { UserStorage } from '@/storage/userStorage';

/** What every part of a signed-in account depends on. */
export interface AccountContext {
  userId: string;
  services: Services;
  api: ApiClient;
  storage: UserStorage;
  /** Aborted at sign-out. */
  signal: AbortSignal;
}
