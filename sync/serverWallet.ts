import type { StoreApi } from 'zustand/vanilla';

import type { Wallet } from '@/api/types';
import { PATHS } from '@/storage/paths';
import { PersistedValue } from '@/storage/persistedValue';
import { walletSchema } from '@/storage/schemas';

import type { AccountContext } from './accountContext';

/** The newest wallet that the server has sent, by any route. */
export class ServerWallet {
  private constructor(private readonly wallet: PersistedValue<Wallet | null>) {}

  static async load({ storage }: AccountContext): Promise<ServerWallet> {
    return new ServerWallet(
      await PersistedValue.load(storage, [PATHS.wallet], walletSchema.nullable(), null),
    );
  }

  /** The state is null until the first wallet arrives, as after a reinstall. */
  get store(): StoreApi<Wallet | null> {
    return this.wallet.store;
  }

  /** Ignores `wallet` when its version is older than the stored one. */
  applyWallet(wallet: Wallet): Promise<void> {
    return this.wallet.update((stored) =>
      stored && stored.version > wallet.version ? stored : wallet,
    );
  }
}
