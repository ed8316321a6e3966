import { OfflineError } from '@/api/errors';
import { fetchWallet, streamWallet } from '@/api/services/walletService';
import type { Wallet } from '@/api/types';

import type { AccountContext } from './accountContext';
import { BackgroundTask } from './backgroundTask';
import { reportFailure } from './reportFailure';
import type { ServerWallet } from './serverWallet';

/** A connection that lasted this long was healthy, so the next one starts without backoff. */
const STABLE_CONNECTION_MS = 30_000;

/** Keeps `serverWallet` current: refetches the wallet, follows the stream, and reconnects. */
export class WalletStream {
  private readonly task: BackgroundTask;
  /** Null while disconnected on purpose. */
  private controller: AbortController | null = null;

  constructor(
    private readonly context: AccountContext,
    private readonly serverWallet: ServerWallet,
  ) {
    this.task = new BackgroundTask(context, 'streamWallet', () => this.followStream());
  }

  /** Replaces any open connection, which may be stale after a network change. */
  connect(): void {
    this.disconnect();
    this.controller = new AbortController();
    this.task.resetBackoff();
    void this.task.requestRun();
  }

  disconnect(): void {
    this.controller?.abort();
    this.controller = null;
  }

  private async followStream(): Promise<void> {
    if (!this.controller) return;
    const { signal } = this.controller;
    const { api, services } = this.context;
    await this.serverWallet.applyWallet(await fetchWallet(api));

    const connectedAtMs = services.clock.now().getTime();
    try {
      await streamWallet(api, (wallet) => this.handleWallet(wallet), signal);
    } finally {
      const connectedMs = services.clock.now().getTime() - connectedAtMs;
      if (connectedMs >= STABLE_CONNECTION_MS) this.task.resetBackoff();
    }
    // The server ended the stream; reconnect as after any other drop.
    throw new OfflineError();
  }

  private handleWallet(wallet: Wallet): void {
    this.serverWallet.applyWallet(wallet).catch((error: unknown) => {
      reportFailure(this.context.services.errorReporter, 'applyWallet', error);
    });
  }
}
