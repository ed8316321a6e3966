import type { ApiClient } from '../client';
import type { DailyPrompt } from '../types';

export function fetchDailyPrompt(api: ApiClient, date: string): Promise<DailyPrompt> {
  const params = { query: { date } };
  return api.sendRequest(({ init }) => api.http.GET('/prompts/today', { ...init, params }));
}
