import type { StoreApi } from 'zustand/vanilla';

import type { Language } from '@/analysis/types';
import type {
  Block,
  FeedPage,
  LedgerPage,
  ReflectionMode,
  ReflectionReportReason,
  ReportReason,
} from '@/api/types';
import type { ProductId } from '@/platform/billing/Billing';
import type { PromptKind } from '@/reflection/types';

import type {
  AudioFile,
  Prompt,
  PurchaseOutcome,
  SaveTakeInput,
  SettingsState,
  TakeDetail,
  TakesState,
  WalletState,
} from './types';

export interface AccountWallet {
  store: StoreApi<WalletState>;
  getLedgerPage(cursor: string | null): Promise<LedgerPage>;
}

export interface AccountSettings {
  store: StoreApi<SettingsState>;
  /** Works offline. */
  setLanguage(language: Language): Promise<void>;
  /** `cloud` needs a connection; `device` always works. */
  setReflectionMode(mode: ReflectionMode): Promise<void>;
  /** Rejects with code `permission_denied` when notifications are off. */
  setReminder(minuteOfDay: number | null): Promise<void>;
}

/** `localDate` is YYYY-MM-DD. */
export interface AccountPrompts {
  /** The cached prompt of that date, otherwise the bundled one. */
  getDailyPrompt(localDate: string): Prompt;
  /** Never rejects. */
  refreshDailyPrompt(localDate: string): Promise<Prompt>;
  customStore: StoreApi<{ prompts: Prompt[] }>;
  saveCustomPrompt(text: string, kind: PromptKind): Promise<Prompt>;
  deleteCustomPrompt(promptId: string): Promise<void>;
}

export interface AccountTakes {
  store: StoreApi<TakesState>;
  loadMore(): Promise<void>;
  /** For search and filtering. */
  loadAll(): Promise<void>;
  /**
   * Resolves to the take id once the take is stored; analysis continues in the background.
   * On rejection the recording file is kept for another attempt.
   */
  saveTake(input: SaveTakeInput): Promise<string>;
  retryAnalysis(takeId: string): Promise<void>;
  /** Resolves to null unless the take's status is `reflected`. */
  getDetail(takeId: string): Promise<TakeDetail | null>;
  openAudio(takeId: string): Promise<AudioFile>;
  answerCheckIn(takeId: string, helpful: boolean): Promise<void>;
  /** Charges once per take. Works offline. */
  revealRewrite(takeId: string): Promise<void>;
  deleteTake(takeId: string): Promise<void>;
  exportAudio(takeId: string): Promise<void>;
  exportAll(): Promise<void>;
  reportCloudReflection(takeId: string, reason: ReflectionReportReason): Promise<void>;
}

export interface AccountSharing {
  /** Queues the upload; the take is published after it. */
  shareTake(takeId: string): Promise<void>;
  /** Cancelling a share in progress works offline; removing a public take needs a connection. */
  unshareTake(takeId: string): Promise<void>;
  unshareAll(): Promise<void>;
  retryUpload(takeId: string): Promise<void>;
  /** Updates `shareState` from the server. Never rejects. */
  refreshShares(): Promise<void>;
}

export interface AccountCommunity {
  getFeedPage(promptId: string, cursor: string | null): Promise<FeedPage>;
  openAudio(publicTakeId: string): Promise<AudioFile>;
  prefetchAudio(publicTakeId: string): void;
  reportTake(publicTakeId: string, reason: ReportReason): Promise<void>;
  blockVoice(publicTakeId: string): Promise<void>;
  getBlocks(): Promise<Block[]>;
  unblockVoice(blockId: string): Promise<void>;
  /** For the user's own card in the feed, also when the take is not on this phone. */
  unsharePublicTake(publicTakeId: string): Promise<void>;
}

export interface AccountPurchases {
  purchaseProduct(productId: ProductId): Promise<PurchaseOutcome>;
  /** Resolves to the number of plans restored. */
  restorePurchases(): Promise<number>;
}

export interface AccountHistory {
  /** `isDeletionPending` is true until the server has confirmed every deletion. */
  store: StoreApi<{ isDeletionPending: boolean }>;
  deleteAll(): Promise<void>;
}

/** Everything that is scoped to one signed-in user. */
export interface Account {
  userId: string;
  wallet: AccountWallet;
  settings: AccountSettings;
  prompts: AccountPrompts;
  takes: AccountTakes;
  sharing: AccountSharing;
  community: AccountCommunity;
  purchases: AccountPurchases;
  history: AccountHistory;
}
