import { createStore } from 'zustand/vanilla';

import { fetchLedgerPage } from '@/api/services/walletService';
import type { Wallet } from '@/api/types';
import type { OutboxEntry } from '@/storage/schemas';
import type { AccountContext } from '@/sync/accountContext';
import type { Outbox } from '@/sync/outbox';
import type { ServerWallet } from '@/sync/serverWallet';

import type { AccountWallet } from './account';
import { MONTHLY_GRANTS, TOKEN_COSTS } from './prices';
import type { WalletState } from './types';

/** Shown until the server's wallet arrives on a phone that has none stored. */
function createEmptyWalletState(now: Date): WalletState {
  const nextMonth = new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + 1));
  return {
    balance: 0,
    tier: 'free',
    hasPurchased: false,
    planExpiresAt: null,
    nextGrantDate: nextMonth.toISOString().slice(0, 10),
    nextGrantAmount: MONTHLY_GRANTS.free,
  };
}

function subtractPendingDebits(wallet: Wallet, entries: OutboxEntry[]): WalletState {
  const { version: _version, appliedRefIds, ...state } = wallet;
  const pendingCost = entries
    .filter((entry) => entry.type === 'debit')
    .filter(({ debit }) => !appliedRefIds.includes(debit.refId))
    .reduce((total, { debit }) => total + TOKEN_COSTS[debit.item], 0);
  return { ...state, balance: Math.max(0, wallet.balance - pendingCost) };
}

export function createWallet(
  { api, services }: AccountContext,
  serverWallet: ServerWallet,
  outbox: Outbox,
): AccountWallet {
  function computeState(): WalletState {
    const wallet = serverWallet.store.getState();
    return wallet
      ? subtractPendingDebits(wallet, outbox.store.getState())
      : createEmptyWalletState(services.clock.now());
  }

  const store = createStore(computeState);
  const updateStore = () => store.setState(computeState());
  serverWallet.store.subscribe(updateStore);
  outbox.store.subscribe(updateStore);
  return { store, getLedgerPage: (cursor) => fetchLedgerPage(api, cursor) };
}
