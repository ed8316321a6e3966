import { useQuery } from '@tanstack/react-query';

import type { Language } from '@/analysis/types';
import { useServices } from '@/contexts/ServicesContext';
import { useShowToast } from '@/contexts/ToastContext';
import type { SpeechModelStatus } from '@/platform/transcriber/Transcriber';

import { type Action, useToastAction } from './useAction';
import { useLifecycleListener } from './useLifecycleListener';

/** The system downloads a model in the background and reports no completion. */
const DOWNLOAD_POLL_INTERVAL_MS = 10_000;

interface SpeechModel {
  status: SpeechModelStatus | undefined;
  download: Action;
}

export function useSpeechModel(language: Language): SpeechModel {
  const { transcriber } = useServices();
  const showToast = useShowToast();
  const { data: status, refetch } = useQuery({
    queryKey: ['speechModel', language],
    queryFn: () => transcriber.getModelStatus(language),
    refetchInterval: ({ state }) => state.data === 'downloadable' && DOWNLOAD_POLL_INTERVAL_MS,
  });
  useLifecycleListener((isForeground) => {
    if (isForeground) void refetch();
  });
  const download = useToastAction(async () => {
    await transcriber.downloadModel(language);
    const { data } = await refetch();
    showToast(
      data === 'ready' ? 'On-device speech is ready.' : 'Your phone is fetching the model.',
    );
  });
  return { status, download };
}
