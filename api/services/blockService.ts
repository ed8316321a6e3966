import type { ApiClient } from '../client';
import type { Block } from '../types';

export function postBlock(api: ApiClient, publicTakeId: string): Promise<Block> {
  const body = { publicTakeId };
  return api.sendRequest(({ init }) => api.http.POST('/blocks', { ...init, body }));
}

export async function fetchBlocks(api: ApiClient): Promise<Block[]> {
  const { blocks } = await api.sendRequest(({ init }) => api.http.GET('/blocks', init));
  return blocks;
}

export async function deleteBlock(api: ApiClient, blockId: string): Promise<void> {
  const params = { path: { blockId } };
  await api.sendRequest(({ init }) => api.http.DELETE('/blocks/{blockId}', { ...init, params }));
}
