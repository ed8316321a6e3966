import type { Analysis } from '@/analysis/types';
import { postCloudReflection } from '@/api/services/reflectionService';
import { createReflection, INSUFFICIENT_SPEECH_KIND } from '@/reflection/createReflection';
import type { Reflection, ReflectionRequest } from '@/reflection/types';
import { PATHS } from '@/storage/paths';
import {
  type Prompt,
  type ReflectionNote,
  styleHintSchema,
  type TakeResult,
  type TakeRow,
} from '@/storage/schemas';

import { TOKEN_COSTS } from '../prices';
import {
  type CloudRequestContent,
  createCloudRequest,
  mergeCloudReflection,
} from './cloudReflection';
import type { TakeDependencies } from './takeDependencies';

export type PricedReflection = Omit<TakeResult, 'analysis' | 'rewrite'>;

function priceLocalReflection(
  reflection: Reflection,
  note: ReflectionNote | null,
): PricedReflection {
  const tokenCost = reflection.source === 'device' ? TOKEN_COSTS.device_reflection : 0;
  return { reflection, note, tokenCost, cloudReflectionId: null };
}

/** Any failure gives the device reflection, whose debit brings the net charge to its price. */
async function requestCloudReflection(
  { api, services, repository, outbox, serverWallet }: TakeDependencies,
  request: CloudRequestContent,
  deviceReflection: Reflection,
): Promise<PricedReflection> {
  const fallBackToDevice = () =>
    priceLocalReflection(
      deviceReflection,
      services.connectivity.isOnline() ? 'cloud_failed' : 'cloud_offline',
    );

  // An unsent deletion of the history would also delete this reflection.
  if (outbox.hasRemoval(request.takeId)) await outbox.flush();
  if (outbox.hasRemoval(request.takeId) || !services.connectivity.isOnline()) {
    return fallBackToDevice();
  }

  await repository.updateTake(request.takeId, { isCloudRequested: true });
  // Read after the flush: the server refuses a request that predates a deletion of the history.
  const sentAt = services.clock.now().toISOString();
  const response = await postCloudReflection(api, { ...request, sentAt }).catch(() => null);
  if (!response) return fallBackToDevice();

  await serverWallet.applyWallet(response.wallet);
  return {
    reflection: mergeCloudReflection(response, deviceReflection),
    note: null,
    tokenCost: TOKEN_COSTS.cloud_reflection,
    cloudReflectionId: response.id,
  };
}

/** Writes the best reflection that the take, the mode, the balance and the network allow. */
export async function reflectOnTake(
  dependencies: TakeDependencies,
  row: TakeRow,
  prompt: Prompt,
  analysis: Analysis,
): Promise<PricedReflection> {
  const { repository, settings, storage, takeList, wallet } = dependencies;
  const request: Omit<ReflectionRequest, 'source'> = {
    analysis,
    prompt,
    createdAt: row.createdAt,
    history: await takeList.getDigestsBefore(row.ordinal),
    previousAttempt: row.previousTakeId ? await repository.readDigest(row.previousTakeId) : null,
    styleHint: (await storage.readRow(PATHS.styleHint, styleHintSchema)) ?? 'default',
  };

  const reflection = createReflection({ ...request, source: 'device' });
  if (reflection.source === 'rule') {
    const isSilent = reflection.worked.kind === INSUFFICIENT_SPEECH_KIND;
    return priceLocalReflection(reflection, isSilent ? 'not_enough_speech' : 'no_transcript');
  }

  const isCloud = row.mode === 'cloud' && settings.store.getState().reflectionMode === 'cloud';
  const price = isCloud ? TOKEN_COSTS.cloud_reflection : TOKEN_COSTS.device_reflection;
  // After an interrupted cloud request, the balance may already include this take's charge.
  if (wallet.store.getState().balance < price && !row.isCloudRequested) {
    const ruleReflection = createReflection({ ...request, source: 'rule' });
    return priceLocalReflection(ruleReflection, 'insufficient_tokens');
  }
  if (!isCloud) return priceLocalReflection(reflection, null);

  const cloudRequest = createCloudRequest(row, prompt, request, reflection);
  return requestCloudReflection(dependencies, cloudRequest, reflection);
}
