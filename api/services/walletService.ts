import { createParser } from 'eventsource-parser';

import type { ApiClient } from '../client';
import type { Debit, LedgerPage, Wallet } from '../types';

/** Three missed heartbeats. */
export const STREAM_IDLE_TIMEOUT_MS = 45_000;

export function fetchWallet(api: ApiClient): Promise<Wallet> {
  return api.sendRequest(({ init }) => api.http.GET('/wallet', init));
}

export function postDebit(api: ApiClient, body: Debit): Promise<Wallet> {
  return api.sendRequest(({ init }) => api.http.POST('/wallet/debits', { ...init, body }));
}

export function fetchLedgerPage(api: ApiClient, cursor: string | null): Promise<LedgerPage> {
  const params = { query: { cursor: cursor ?? undefined } };
  return api.sendRequest(({ init }) => api.http.GET('/wallet/ledger', { ...init, params }));
}

/** Resolves when the server ends the stream; rejects when it fails, idles or `signal` aborts. */
export async function streamWallet(
  api: ApiClient,
  onWallet: (wallet: Wallet) => void,
  signal: AbortSignal,
): Promise<void> {
  const decoder = new TextDecoder();
  const parser = createParser({
    onEvent: ({ event, data }) => {
      if (event === 'wallet') onWallet(JSON.parse(data));
    },
  });
  await api.sendRequest(
    async ({ init, restartTimeout }) => {
      const result = await api.http.GET('/wallet/stream', { ...init, parseAs: 'stream' });
      const reader = result.data?.getReader();
      while (reader) {
        const chunk = await reader.read();
        if (chunk.done) break;
        restartTimeout();
        parser.feed(decoder.decode(chunk.value, { stream: true }));
      }
      return result;
    },
    { timeoutMs: STREAM_IDLE_TIMEOUT_MS, signal },
  );
}
