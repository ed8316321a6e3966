import type { Language } from '@/analysis/types';
import type { ReflectionMode, Wallet } from '@/api/types';
import type { TakeDigest } from '@/reflection/types';
import type { Prompt, TakeResult, TakeRow } from '@/storage/schemas';
import type { TemporaryFile } from '@/storage/temporaryFile';

export type { Prompt, ReflectionNote } from '@/storage/schemas';

export interface TakeSummary {
  id: string;
  createdAt: string;
  ordinal: number;
  prompt: Prompt;
  durationSec: number;
  language: Language;
  /** `unavailable`: a corrupt row or file, or a missing key. Such a take can only be deleted. */
  status: TakeRow['status'] | 'unavailable';
  /** A plain sentence about the cause, present when `status` is `failed` or `unavailable`. */
  failureMessage?: string;
  uploadState: TakeRow['uploadState'] | 'uploading';
  shareState: TakeRow['shareState'];
}

export interface TakeDetail extends TakeResult {
  helpful: boolean | null;
  isRewriteRevealed: boolean;
}

/** A temporary plaintext `.m4a` file. */
export type AudioFile = TemporaryFile;

export interface SaveTakeInput {
  recordingUri: string;
  durationSec: number;
  prompt: Prompt;
  /** The take that "Try again" repeats. */
  previousTakeId: string | null;
}

export interface TakesState {
  /** The loaded takes, newest first. */
  takes: TakeSummary[];
  isLoaded: boolean;
  hasMore: boolean;
  /** Up to 30, newest first. */
  recentDigests: TakeDigest[];
  /** Fractions in 0..1 by take id, for uploads in progress. */
  uploadProgress: Record<string, number>;
}

/** `balance` is the server's balance minus the debits that it does not yet include. */
export type WalletState = Omit<Wallet, 'version' | 'appliedRefIds'>;

export interface SettingsState {
  language: Language;
  reflectionMode: ReflectionMode;
  reminderMinuteOfDay: number | null;
}

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';
