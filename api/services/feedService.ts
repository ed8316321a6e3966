import { type ApiClient, TRANSFER_TIMEOUT_MS } from '../client';
import type { FeedPage, ReportReason } from '../types';

export function fetchFeedPage(
  api: ApiClient,
  promptId: string,
  cursor: string | null,
): Promise<FeedPage> {
  const params = { query: { promptId, cursor: cursor ?? undefined } };
  return api.sendRequest(({ init }) => api.http.GET('/feed', { ...init, params }));
}

export async function fetchFeedAudio(api: ApiClient, publicTakeId: string): Promise<Uint8Array> {
  const options = { params: { path: { publicTakeId } }, parseAs: 'arrayBuffer' as const };
  const buffer = await api.sendRequest(
    ({ init }) => api.http.GET('/public-takes/{publicTakeId}/audio', { ...init, ...options }),
    { timeoutMs: TRANSFER_TIMEOUT_MS },
  );
  return new Uint8Array(buffer);
}

/** Requests one byte. Rejects with code `take_not_found` once the take has left the feed. */
export async function assertFeedAudioAvailable(
  api: ApiClient,
  publicTakeId: string,
): Promise<void> {
  await api.sendRequest(({ init }) =>
    api.http.GET('/public-takes/{publicTakeId}/audio', {
      ...init,
      headers: { ...init.headers, Range: 'bytes=0-0' },
      params: { path: { publicTakeId } },
      parseAs: 'arrayBuffer',
    }),
  );
}

export async function postReport(
  api: ApiClient,
  publicTakeId: string,
  reason: ReportReason,
): Promise<void> {
  const body = { publicTakeId, reason };
  await api.sendRequest(({ init }) => api.http.POST('/reports', { ...init, body }));
}
