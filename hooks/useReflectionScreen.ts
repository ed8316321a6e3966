import { useEffect, useState } from 'react';

import { useAccount } from '@/contexts/AccountContext';

import { useStackNavigation } from './routes';
import { type Action, useToastAction } from './useAction';
import { useAnnouncement } from './useAnnouncement';
import { type TakeDetailModel, useTakeDetail } from './useTakeDetail';

interface ReflectionScreenModel extends TakeDetailModel {
  isAnalysing: boolean;
  hasProblem: boolean;
  answerCheckIn: Action<[helpful: boolean]>;
}

export function useReflectionScreen(takeId: string): ReflectionScreenModel {
  const { takes, sharing } = useAccount();
  const navigation = useStackNavigation();
  const model = useTakeDetail(takeId);
  const { take, detail } = model;
  const isAnalysing = take?.status === 'recorded' || take?.status === 'analysing';
  const [wasOpenedUnreflected] = useState(take?.status !== 'reflected');
  const [wasOpenedShared] = useState(take?.shareState !== 'private');
  const isDeleted = take === undefined;

  useAnnouncement(wasOpenedUnreflected && detail ? 'Your reflection is ready' : null);
  useEffect(() => {
    if (wasOpenedShared) void sharing.refreshShares();
  }, [wasOpenedShared, sharing]);
  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  const answerCheckIn = useToastAction(async (helpful: boolean) => {
    await takes.answerCheckIn(takeId, helpful);
    await model.reload();
  });
  const hasProblem =
    take?.status === 'failed' || take?.status === 'unavailable' || (model.hasReadFailed && !detail);
  return { ...model, isAnalysing, hasProblem, answerCheckIn };
}
