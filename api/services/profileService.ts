import type { ApiClient } from '../client';
import type { Profile, ProfileChanges } from '../types';

export function patchProfile(api: ApiClient, body: ProfileChanges): Promise<Profile> {
  return api.sendRequest(({ init }) => api.http.PATCH('/me', { ...init, body }));
}

export async function deleteRemoteHistory(api: ApiClient, idempotencyKey: string): Promise<void> {
  const params = { header: { 'Idempotency-Key': idempotencyKey } };
  await api.sendRequest(({ init }) => api.http.DELETE('/me/history', { ...init, params }));
}

export async function deleteRemoteAccount(api: ApiClient): Promise<void> {
  await api.sendRequest(({ init }) => api.http.DELETE('/me', init));
}
