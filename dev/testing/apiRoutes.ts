import type { paths } from '@/api/schema';
import type * as Api from '@/api/types';
import { isPack, type PlanId, type StorePurchase } from '@/platform/billing/Billing';
import { getBundledPrompt } from '@/practice/dailyPrompt';
import { MONTHLY_GRANTS, PACK_TOKENS, TOKEN_COSTS } from '@/practice/prices';

import type { ApiState, ApiUser } from './apiState';
import { encodeFakeAudio } from './fakeAudio';
import { nodeCipher } from './memoryStorage';

export type Route = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} ${keyof paths}`;

interface RouteInput<Body = unknown> {
  state: ApiState;
  user: ApiUser;
  /** The value of the path's only parameter. */
  id: string;
  query: URLSearchParams;
  headers: Record<string, string>;
  body: Body;
}

/** Returns the JSON body, bytes, a whole response, or nothing for a 204. */
type RouteHandler = (input: RouteInput<never>) => unknown;

const PLAN_TIERS: Record<PlanId, Api.Tier> = {
  monthly: 'pro_monthly',
  annual: 'pro_annual',
  lifetime: 'lifetime',
};

export function createErrorResponse(status: number, code: string, message = code): Response {
  return new Response(JSON.stringify({ error: { code, message } }), { status });
}

function listFeedItems({ state, user, query }: RouteInput): Api.FeedItem[] {
  const sharedItems = [...state.users.values()].flatMap((owner) =>
    [...owner.takes].flatMap(([takeId, { durationSec, waveformPeaks }]) => {
      const share = owner.shares.get(takeId);
      if (share?.status !== 'live') return [];
      const { id, anonHandle, promptId } = share;
      const isOwn = owner === user;
      return { promptId, item: { id, anonHandle, durationSec, waveformPeaks, isOwn } };
    }),
  );
  return [...sharedItems, ...state.seededFeed]
    .filter(
      ({ promptId, item }) => promptId === query.get('promptId') && !user.mutedIds.has(item.id),
    )
    .map(({ item }) => item);
}

function verifyPurchase({ user, body }: RouteInput<StorePurchase>): Api.VerifiedPurchase {
  const { productId, receipt } = body;
  if (user.receipts.has(receipt)) return { outcome: 'already_credited', wallet: user.wallet };
  user.receipts.add(receipt);
  if (isPack(productId)) {
    user.addTokens(PACK_TOKENS[productId], 'pack_purchase', { hasPurchased: true });
  } else {
    const tier = PLAN_TIERS[productId];
    const changes = { tier, hasPurchased: true, nextGrantAmount: MONTHLY_GRANTS[tier] };
    user.addTokens(MONTHLY_GRANTS[tier] - user.wallet.nextGrantAmount, 'upgrade_grant', changes);
  }
  return { outcome: 'credited', wallet: user.wallet };
}

function writeCloudReflection({
  user,
  body,
}: RouteInput<Api.CloudReflectionRequest>): Api.CloudReflection {
  user.setCharge(body.refId, TOKEN_COSTS.cloud_reflection, 'cloud_reflection', false);
  return {
    id: nodeCipher.generateUuid(),
    worked: 'You opened with your claim.',
    pattern: 'Your example came before its reason.',
    tryNext: 'End on one clear ask.',
    surprise: 'You came back to your first word at the end.',
    wallet: user.wallet,
  };
}

function publishTake({ user, body }: RouteInput<{ takeId: string }>): Api.Share | Response {
  const { takeId } = body;
  const take = user.takes.get(takeId);
  if (!take?.audio || !take.promptId) return createErrorResponse(409, 'audio_missing');
  const share: Api.Share = user.shares.get(takeId) ?? {
    id: nodeCipher.generateUuid(),
    takeId,
    promptId: take.promptId,
    anonHandle: user.profile.anonHandle,
    status: 'live',
    publishedAt: new Date().toISOString(),
  };
  user.shares.set(takeId, share);
  return share;
}

/** Storage and idempotency only. The server's rules are tested against the server. */
export const ROUTE_HANDLERS: Partial<Record<Route, RouteHandler>> = {
  'PATCH /me': ({ user, body }: RouteInput<Api.ProfileChanges>): Api.Profile =>
    Object.assign(user.profile, body),
  'DELETE /me': ({ state, user }) => {
    state.users.forEach((candidate, login) => candidate === user && state.users.delete(login));
  },
  'DELETE /me/history': ({ user, headers }) => {
    if (user.deletionKeys.has(headers['idempotency-key'])) return;
    user.deletionKeys.add(headers['idempotency-key']);
    user.takes.clear();
    user.shares.clear();
  },
  'GET /prompts/today': ({ query }): Api.DailyPrompt => {
    const date = query.get('date') ?? '';
    const { id, text, kind } = getBundledPrompt(date);
    return { id, text, kind, date };
  },

  'GET /wallet': ({ user }): Api.Wallet => user.wallet,
  'GET /wallet/ledger': ({ user }): Api.LedgerPage => ({ entries: user.ledger, nextCursor: null }),
  'POST /wallet/debits': ({ user, body }: RouteInput<Api.Debit>): Api.Wallet => {
    const reason = body.item === 'rewrite' ? 'rewrite' : 'reflection';
    user.setCharge(body.refId, TOKEN_COSTS[body.item], reason, true);
    return user.wallet;
  },
  'POST /entitlements/verify': verifyPurchase,
  'POST /reflections/cloud': writeCloudReflection,
  'POST /reflections/{reflectionId}/reports': () => undefined,

  'POST /takes': ({ user, body }: RouteInput<Api.TakeRegistration>): Api.RemoteTake => {
    const take = user.takes.get(body.id) ?? { ...body, audio: null };
    user.takes.set(body.id, take);
    return { id: body.id, hasAudio: take.audio !== null };
  },
  'PUT /takes/{takeId}/audio': ({ user, id, body }: RouteInput<Uint8Array>) => {
    const take = user.takes.get(id);
    if (!take) return createErrorResponse(404, 'take_not_found');
    take.audio = body;
  },
  'DELETE /takes/{takeId}': ({ user, id }) => {
    user.takes.delete(id);
    user.shares.delete(id);
  },

  'POST /public-takes': publishTake,
  'GET /public-takes': ({ user }) => ({ shares: [...user.shares.values()] }),
  'DELETE /public-takes': ({ user }) => user.shares.clear(),
  'DELETE /public-takes/{publicTakeId}': ({ user, id }) => {
    user.shares.forEach((share) => share.id === id && user.shares.delete(share.takeId));
  },
  'GET /public-takes/{publicTakeId}/audio': () => encodeFakeAudio('steady', 70),
  'GET /feed': (input): Api.FeedPage => ({ items: listFeedItems(input), nextCursor: null }),
  'POST /reports': ({ user, body }: RouteInput<{ publicTakeId: string }>) => {
    user.mutedIds.add(body.publicTakeId);
  },
  'POST /blocks': ({ state, user, body }: RouteInput<{ publicTakeId: string }>): Api.Block => {
    const id = body.publicTakeId;
    const anonHandle =
      state.seededFeed.find(({ item }) => item.id === id)?.item.anonHandle ?? 'Voice 4821';
    const block = { id, anonHandle, createdAt: new Date().toISOString() };
    user.mutedIds.add(id);
    user.blocks.set(id, block);
    return block;
  },
  'GET /blocks': ({ user }) => ({ blocks: [...user.blocks.values()] }),
  'DELETE /blocks/{blockId}': ({ user, id }) => {
    user.blocks.delete(id);
    user.mutedIds.delete(id);
  },
};
