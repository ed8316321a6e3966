import { useStore } from 'zustand';

import { useAccount } from '@/contexts/AccountContext';
import type { SettingsState, TakeSummary, WalletState } from '@/practice/types';

export function useWalletState(): WalletState {
  return useStore(useAccount().wallet.store);
}

export function useIsPaidTier(): boolean {
  return useStore(useAccount().wallet.store, ({ tier }) => tier !== 'free');
}

export function useSettingsState(): SettingsState {
  return useStore(useAccount().settings.store);
}

/** Undefined once the take is deleted. */
export function useTakeSummary(takeId: string): TakeSummary | undefined {
  return useStore(useAccount().takes.store, ({ takes }) => takes.find(({ id }) => id === takeId));
}
