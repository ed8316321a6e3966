import type { Block, FeedItem, LedgerEntry, Profile, Share, Wallet } from '@/api/types';
import { MONTHLY_GRANTS } from '@/practice/prices';

import { nodeCipher } from './memoryStorage';

export interface StoredRemoteTake {
  promptId: string | null;
  durationSec: number;
  waveformPeaks: number[];
  audio: Uint8Array | null;
}

/** What the in-memory API stores for one test login. */
export class ApiUser {
  readonly profile: Profile = {
    id: nodeCipher.generateUuid(),
    createdAt: new Date().toISOString(),
    tier: 'free',
    reflectionMode: 'device',
    language: 'en',
    anonHandle: 'Voice 4821',
  };
  wallet: Wallet = {
    balance: 0,
    version: 0,
    appliedRefIds: [],
    tier: 'free',
    hasPurchased: false,
    planExpiresAt: null,
    nextGrantDate: '2099-02-01',
    nextGrantAmount: MONTHLY_GRANTS.free,
  };
  readonly ledger: LedgerEntry[] = [];
  /** Tokens charged, by `refId`. */
  readonly charges = new Map<string, number>();
  readonly receipts = new Set<string>();
  readonly takes = new Map<string, StoredRemoteTake>();
  /** By take id. */
  readonly shares = new Map<string, Share>();
  readonly blocks = new Map<string, Block>();
  /** Ids of the public takes that this user reported or blocked. */
  readonly mutedIds = new Set<string>();
  readonly deletionKeys = new Set<string>();
  readonly walletListeners = new Set<() => void>();

  constructor() {
    this.addTokens(MONTHLY_GRANTS.free, 'monthly_grant');
  }

  /** Raises the version and notifies the open streams. */
  updateWallet(changes: Partial<Wallet>): void {
    this.wallet = { ...this.wallet, ...changes, version: this.wallet.version + 1 };
    this.profile.tier = this.wallet.tier;
    this.walletListeners.forEach((listener) => listener());
  }

  addTokens(delta: number, reason: LedgerEntry['reason'], changes: Partial<Wallet> = {}): void {
    const createdAt = new Date().toISOString();
    this.ledger.unshift({ id: nodeCipher.generateUuid(), delta, reason, createdAt });
    this.updateWallet({ ...changes, balance: Math.max(0, this.wallet.balance + delta) });
  }

  /** Makes `cost` the net charge for `refId`. */
  setCharge(refId: string, cost: number, reason: LedgerEntry['reason'], isFinal: boolean): void {
    const delta = (this.charges.get(refId) ?? 0) - cost;
    if (delta === 0 || this.wallet.appliedRefIds.includes(refId)) return;
    this.charges.set(refId, cost);
    const appliedRefIds = [...this.wallet.appliedRefIds, ...(isFinal ? [refId] : [])];
    this.addTokens(delta, delta > 0 ? 'refund' : reason, { appliedRefIds });
  }
}

export interface ApiState {
  /** By test login. */
  users: Map<string, ApiUser>;
  /** Voices that belong to no test login. */
  seededFeed: { promptId: string; item: FeedItem }[];
}
