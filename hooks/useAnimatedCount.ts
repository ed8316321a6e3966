import { useEffect, useState } from 'react';
import { useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const COUNT_DURATION_MS = 450;

/** Counts to `targetCount` in whole numbers; under Reduce Motion it jumps there. */
export function useAnimatedCount(targetCount: number): number {
  const [displayedCount, setDisplayedCount] = useState(targetCount);
  const animatedCount = useSharedValue(targetCount);
  useEffect(() => {
    animatedCount.set(withTiming(targetCount, { duration: COUNT_DURATION_MS }));
  }, [animatedCount, targetCount]);
  useAnimatedReaction(
    () => Math.round(animatedCount.get()),
    (count, previousCount) => {
      if (previousCount !== null && count !== previousCount) scheduleOnRN(setDisplayedCount, count);
    },
  );
  return displayedCount;
}
