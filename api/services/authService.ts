import type { IdentityCredential } from '@/platform/identity/IdentityProvider';

import type { ApiClient } from '../client';
import type { ApiSession } from '../types';

export function postSession(api: ApiClient, body: IdentityCredential): Promise<ApiSession> {
  return api.sendRequest(({ init }) => api.http.POST('/auth/session', { ...init, body }));
}
