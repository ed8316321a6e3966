import type { ApiClient } from '../client';
import type { Share } from '../types';

/** The confirm sheet has asked for acceptance of the community rules. */
export function postShare(api: ApiClient, takeId: string): Promise<Share> {
  const body = { takeId, acceptedRules: true as const };
  return api.sendRequest(({ init }) => api.http.POST('/public-takes', { ...init, body }));
}

export async function fetchShares(api: ApiClient): Promise<Share[]> {
  const { shares } = await api.sendRequest(({ init }) => api.http.GET('/public-takes', init));
  return shares;
}

export async function deleteShare(api: ApiClient, publicTakeId: string): Promise<void> {
  const params = { path: { publicTakeId } };
  await api.sendRequest(({ init }) =>
    api.http.DELETE('/public-takes/{publicTakeId}', { ...init, params }),
  );
}

export async function deleteAllShares(api: ApiClient): Promise<void> {
  await api.sendRequest(({ init }) => api.http.DELETE('/public-takes', init));
}
