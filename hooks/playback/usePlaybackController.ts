import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { AudioFile } from '@/practice/types';

import { useLifecycleListener } from '../useLifecycleListener';
import { PlaybackController } from './PlaybackController';

export interface AudioLibrary {
  openAudio(sourceId: string): Promise<AudioFile>;
}

/** A screen's player: it pauses on blur and in the background, and is released on unmount. */
export function usePlaybackController(library: AudioLibrary): PlaybackController {
  const { player } = useServices();
  const controller = useMemo(
    () => new PlaybackController(player, (sourceId) => library.openAudio(sourceId)),
    [player, library],
  );
  useFocusEffect(useCallback(() => () => controller.pause(), [controller]));
  useEffect(() => () => controller.release(), [controller]);
  useLifecycleListener((isForeground) => {
    if (!isForeground) controller.pause();
  });
  return controller;
}
