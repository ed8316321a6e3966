import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { MIN_TAKE_DURATION_SEC } from '@/constants/limits';
import { useAccount } from '@/contexts/AccountContext';
import { useServices } from '@/contexts/ServicesContext';

import { playImpactHaptic, playSuccessHaptic } from '../haptics';
import { type StackParamList, useStackNavigation } from '../routes';
import { type Action, useAction } from '../useAction';
import { useAnnouncement } from '../useAnnouncement';
import { type LeaveGuard, useLeaveGuard } from '../useLeaveGuard';
import { useLifecycleListener } from '../useLifecycleListener';
import { getRecordingAnnouncement } from './describeRecording';
import { RecordingController, type RecordingState } from './RecordingController';

interface RecordScreenModel {
  controller: RecordingController;
  state: RecordingState;
  isLongEnough: boolean;
  save: Action;
  leaveGuard: LeaveGuard;
}

export function useRecordScreen({
  prompt,
  previousTakeId,
}: StackParamList['Record']): RecordScreenModel {
  const services = useServices();
  const { takes } = useAccount();
  const navigation = useStackNavigation();
  const [controller] = useState(() => new RecordingController(services));
  const state = useStore(controller.store);
  const { phase, wholeSeconds } = state;
  const isLongEnough = wholeSeconds >= MIN_TAKE_DURATION_SEC;

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useLifecycleListener((isForeground) => controller.handleLifecycleChange(isForeground));
  useEffect(() => {
    void controller.checkPermission();
    return () => controller.discard();
  }, [controller]);

  useAnnouncement(getRecordingAnnouncement(phase));
  useEffect(() => {
    if (phase === 'recording' || phase === 'stopped') playImpactHaptic();
  }, [phase]);
  useEffect(() => {
    if (isLongEnough) playSuccessHaptic();
  }, [isLongEnough]);

  const save = useAction(async () => {
    const recording = await controller.finish();
    const takeId = await takes.saveTake({
      ...recording,
      prompt,
      previousTakeId: previousTakeId ?? null,
    });
    navigation.replace('Reflection', { takeId });
  });
  const leaveGuard = useLeaveGuard(wholeSeconds > 0 && phase !== 'failed', save.isPending);

  return { controller, state, isLongEnough, save, leaveGuard };
}
