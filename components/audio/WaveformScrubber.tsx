import { type ReactElement, useEffect } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { formatDuration } from '@/constants/format';
import { MIN_TARGET_SIZE } from '@/constants/spacing';
import type { PlaybackController, PlaybackState } from '@/hooks/playback/PlaybackController';
import { useLayoutWidth } from '@/hooks/useLayoutWidth';

import { WaveformBars } from './WaveformBars';

const ACCESSIBILITY_STEP_SEC = 5;
const DRAG_THRESHOLD = 6;
const SCROLL_THRESHOLD = 16;

export interface AudioSource {
  id: string;
  /** Names the audio for screen readers, such as "your take". */
  name: string;
  peaks: number[];
  durationSec: number;
}

interface WaveformScrubberProps {
  controller: PlaybackController;
  source: AudioSource;
  positionWholeSeconds: number;
}

/** Tap or drag to play from a position. The fill moves on the UI thread, without a render. */
export function WaveformScrubber({
  controller,
  source: { id, name, peaks, durationSec },
  positionWholeSeconds,
}: WaveformScrubberProps): ReactElement {
  const [width, onLayout] = useLayoutWidth();
  const playedFraction = useSharedValue(0);
  const draggedFraction = useSharedValue<number | null>(null);

  useEffect(() => {
    function updateFraction({ sourceId, positionSec }: PlaybackState): void {
      playedFraction.set(sourceId === id ? Math.min(positionSec / durationSec, 1) : 0);
    }
    updateFraction(controller.store.getState());
    return controller.store.subscribe(updateFraction);
  }, [controller, id, durationSec, playedFraction]);

  function playFrom(positionSec: number): void {
    void controller.playFrom(id, clamp(positionSec, 0, durationSec));
  }

  function seekToOffset(x: number): void {
    'worklet';
    const fraction = clamp(x / width, 0, 1);
    playedFraction.set(fraction);
    scheduleOnRN(playFrom, fraction * durationSec);
  }

  const drag = Gesture.Pan()
    .withTestId('waveform-drag')
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-SCROLL_THRESHOLD, SCROLL_THRESHOLD])
    .onUpdate(({ x }) => draggedFraction.set(clamp(x / width, 0, 1)))
    .onEnd(({ x }, isSuccessful) => {
      if (isSuccessful) seekToOffset(x);
    })
    .onFinalize(() => draggedFraction.set(null));
  const tap = Gesture.Tap()
    .withTestId('waveform-tap')
    .maxDistance(SCROLL_THRESHOLD)
    .onEnd(({ x }, isSuccessful) => {
      if (isSuccessful) seekToOffset(x);
    });

  const fillStyle = useAnimatedStyle(() => ({
    width: (draggedFraction.get() ?? playedFraction.get()) * width,
  }));

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    playFrom(positionWholeSeconds + direction * ACCESSIBILITY_STEP_SEC);
  }

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        accessible
        // iOS derives its adjustable trait from this value, but not from role="slider".
        accessibilityRole="adjustable"
        aria-label={`Position in ${name}`}
        aria-valuemin={0}
        aria-valuemax={Math.floor(durationSec)}
        aria-valuenow={positionWholeSeconds}
        aria-valuetext={`${formatDuration(positionWholeSeconds)} of ${formatDuration(durationSec)}`}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={onLayout}
        style={styles.track}
      >
        <WaveformBars peaks={peaks} width={width} height={MIN_TARGET_SIZE} color="track" />
        <Animated.View style={[styles.fill, fillStyle]}>
          <View style={{ width }}>
            <WaveformBars peaks={peaks} width={width} height={MIN_TARGET_SIZE} color="graphic" />
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  track: { height: MIN_TARGET_SIZE, overflow: 'hidden' },
  fill: { position: 'absolute', top: 0, bottom: 0, left: 0, overflow: 'hidden' },
});
