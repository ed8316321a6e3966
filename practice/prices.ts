import type { Debit, Tier } from '@/api/types';
import prices from '@/assets/prices.json';
import type { PackId } from '@/platform/billing/Billing';

export const TOKEN_COSTS: Record<Debit['item'] | 'cloud_reflection', number> = prices.costs;
export const MONTHLY_GRANTS: Record<Tier, number> = prices.monthlyGrants;
export const PACK_TOKENS: Record<PackId, number> = prices.packs;
