import { Mutex } from 'async-mutex';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import { isPermanentRefusal } from '@/api/errors';
import { deleteRemoteHistory, patchProfile } from '@/api/services/profileService';
import { deleteShare, fetchShares } from '@/api/services/shareService';
import { deleteRemoteTake } from '@/api/services/takeService';
import { postDebit } from '@/api/services/walletService';
import { PATHS } from '@/storage/paths';
import { PersistedValue } from '@/storage/persistedValue';
import { type OutboxEntry, outboxEntrySchema } from '@/storage/schemas';

import type { AccountContext } from './accountContext';
import { BackgroundTask } from './backgroundTask';
import type { ServerWallet } from './serverWallet';

const isSameEntry = (first: OutboxEntry, second: OutboxEntry): boolean =>
  JSON.stringify(outboxEntrySchema.parse(first)) ===
  JSON.stringify(outboxEntrySchema.parse(second));

/**
 * Persisted, idempotent requests that are sent in order. A temporary failure is retried and
 * holds back later entries; a permanent refusal drops the entry.
 */
export class Outbox {
  private readonly requestMutex = new Mutex();
  private readonly task: BackgroundTask;

  private constructor(
    private readonly context: AccountContext,
    private readonly serverWallet: ServerWallet,
    private readonly entries: PersistedValue<OutboxEntry[]>,
  ) {
    this.task = new BackgroundTask(context, 'flushOutbox', () => this.sendEntries());
  }

  static async load(context: AccountContext, serverWallet: ServerWallet): Promise<Outbox> {
    const schema = z.array(outboxEntrySchema);
    // No other row can rebuild an unsent deletion, so the entries are stored twice.
    const paths = [PATHS.outbox, PATHS.outboxBackup];
    const entries = await PersistedValue.load(context.storage, paths, schema, []);
    return new Outbox(context, serverWallet, entries);
  }

  get store(): StoreApi<OutboxEntry[]> {
    return this.entries.store;
  }

  hasEntry(...types: OutboxEntry['type'][]): boolean {
    return this.entries.value.some((entry) => types.includes(entry.type));
  }

  /** True while an unsent entry would remove what the server stores for `takeId`. */
  hasRemoval(takeId: string): boolean {
    return this.entries.value.some(
      (entry) => entry.type === 'deleteHistory' || ('takeId' in entry && entry.takeId === takeId),
    );
  }

  /** Resolves once the entries are stored. Debits and deletions that are queued are not repeated. */
  async enqueue(...newEntries: OutboxEntry[]): Promise<void> {
    if (newEntries.length === 0) return;
    await this.entries.update((entries) => [
      ...entries,
      ...newEntries.filter(
        (newEntry) =>
          newEntry.type === 'setLanguage' || !entries.some((entry) => isSameEntry(entry, newEntry)),
      ),
    ]);
    void this.flush();
  }

  removeEntries(type: OutboxEntry['type']): Promise<void> {
    return this.entries.update((entries) => entries.filter((entry) => entry.type !== type));
  }

  /** Resolves when the outbox is empty or a temporary failure has stopped it. Never rejects. */
  flush(): Promise<void> {
    return this.task.requestRun();
  }

  /** Runs requests that must not overlap an entry's, such as publishing and its cancellation. */
  runExclusive<Result>(sendRequests: () => Promise<Result>): Promise<Result> {
    return this.requestMutex.runExclusive(sendRequests);
  }

  private async sendEntries(): Promise<void> {
    while (this.entries.value.length > 0 && this.context.services.connectivity.isOnline()) {
      await this.runExclusive(() => this.sendFirstEntry());
    }
  }

  private async sendFirstEntry(): Promise<void> {
    const [firstEntry] = this.entries.value;
    if (!firstEntry) return;
    try {
      await this.sendEntry(firstEntry);
    } catch (error) {
      if (!isPermanentRefusal(error)) throw error;
    }
    await this.entries.update((entries) => entries.filter((entry) => entry !== firstEntry));
  }

  private async sendEntry(entry: OutboxEntry): Promise<unknown> {
    const { api } = this.context;
    switch (entry.type) {
      case 'debit':
        return this.serverWallet.applyWallet(await postDebit(api, entry.debit));
      case 'setLanguage':
        return patchProfile(api, { language: entry.language });
      case 'setDeviceMode':
        return patchProfile(api, { reflectionMode: 'device' });
      case 'cancelShare':
        return this.cancelShare(entry.takeId, entry.keepsRemoteTake);
      case 'deleteTake':
        return deleteRemoteTake(api, entry.takeId);
      case 'deleteHistory':
        return deleteRemoteHistory(api, entry.idempotencyKey);
    }
  }

  /** The publish request may have succeeded without its response arriving. */
  private async cancelShare(takeId: string, keepsRemoteTake: boolean): Promise<void> {
    const { api } = this.context;
    const share = (await fetchShares(api)).find((candidate) => candidate.takeId === takeId);
    if (share) await deleteShare(api, share.id);
    else if (!keepsRemoteTake) await deleteRemoteTake(api, takeId);
  }
}
