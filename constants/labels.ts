import type { LedgerEntry, Tier, Wallet } from '@/api/types';
import type { SpeechModelStatus } from '@/platform/transcriber/Transcriber';

import { formatCount, formatDayAndMonth } from './format';

export const OFFLINE_MESSAGE = 'Needs a connection.';
export const OFFLINE_DELETION_MESSAGE =
  'You’re offline. Anything you shared stays public until you reconnect, and is deleted then.';
export const EMPTY_HISTORY_MESSAGE = 'Your first take will appear here.';

export const TIER_LABELS: Record<Tier, string> = {
  free: 'Free',
  pro_monthly: 'Pro',
  pro_annual: 'Pro',
  lifetime: 'Lifetime',
};

export const LEDGER_REASON_LABELS: Record<LedgerEntry['reason'], string> = {
  monthly_grant: 'Monthly tokens',
  upgrade_grant: 'Top-up for your new plan',
  pack_purchase: 'Token pack',
  reflection: 'Reflection',
  cloud_reflection: 'Cloud reflection',
  rewrite: 'Rewrites',
  refund: 'Tokens returned',
  store_refund: 'Purchase refunded by the store',
};

export const SPEECH_STATUS_TEXT: Record<SpeechModelStatus, { label: string; advice: string }> = {
  ready: {
    label: 'Ready',
    advice: 'On-device speech is ready for your next take.',
  },
  downloadable: {
    label: 'Set up',
    advice: 'Download your phone’s speech model to add pace, fillers and your own words.',
  },
  unavailable: {
    label: 'Unavailable',
    advice:
      'On an iPhone, turn on Dictation in Settings, General, Keyboard. On Android, it needs version 13 or newer.',
  },
};

export function describeNextGrant({
  nextGrantAmount,
  nextGrantDate,
}: Pick<Wallet, 'nextGrantAmount' | 'nextGrantDate'>): string {
  return `${formatCount(nextGrantAmount)} more on ${formatDayAndMonth(nextGrantDate)}`;
}
