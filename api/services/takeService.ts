import type { ApiClient } from '../client';
import type { RemoteTake, TakeRegistration } from '../types';

export function postTake(api: ApiClient, body: TakeRegistration): Promise<RemoteTake> {
  return api.sendRequest(({ init }) => api.http.POST('/takes', { ...init, body }));
}

export function putTakeAudio(
  api: ApiClient,
  takeId: string,
  upload: Parameters<ApiClient['uploadAudio']>[1],
): Promise<void> {
  return api.uploadAudio(`/takes/${takeId}/audio`, upload);
}

export async function deleteRemoteTake(api: ApiClient, takeId: string): Promise<void> {
  const params = { path: { takeId } };
  await api.sendRequest(({ init }) => api.http.DELETE('/takes/{takeId}', { ...init, params }));
}
