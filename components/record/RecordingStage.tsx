import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { formatDuration } from '@/constants/format';
import { getRecordingHint } from '@/hooks/recording/describeRecording';
import type { RecordingController, RecordingState } from '@/hooks/recording/RecordingController';
import type { Prompt } from '@/practice/types';

import { LiveWaveform } from './LiveWaveform';
import { OutlineCard } from './OutlineCard';
import { TimerRing } from './TimerRing';

const SHORT_WINDOW_HEIGHT = 700;
/** Keeps the hint on screen while recording. */
const SHORT_WINDOW_PROMPT_LINE_COUNT = 5;
const LONG_PROMPT_LENGTH = 110;

const STATUS_DISPLAY = {
  recording: { text: 'Recording', icon: 'ellipse', color: 'danger' },
  paused: { text: 'Paused', icon: 'pause', color: 'textMuted' },
  stopped: { text: 'Stopped', icon: 'stop', color: 'textMuted' },
} as const;

interface RecordingStageProps {
  prompt: Prompt;
  state: RecordingState;
  /** Hides the hint, which would contradict the save error shown under it. */
  hasSaveFailed: boolean;
  meterStore: RecordingController['meterStore'];
}

/** The prompt, the ring and, under it, the outline before recording or the waveform during it. */
export function RecordingStage({
  prompt,
  state,
  hasSaveFailed,
  meterStore,
}: RecordingStageProps): ReactElement {
  const isShort = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const { phase, wholeSeconds, countdownSec } = state;
  const status =
    phase === 'recording' || phase === 'paused' || phase === 'stopped'
      ? STATUS_DISPLAY[phase]
      : null;
  return (
    <Column gap={isShort ? 'sm' : 'lg'} style={styles.stage}>
      <AppText
        variant={isShort || prompt.text.length > LONG_PROMPT_LENGTH ? 'quote' : 'promptSmall'}
        isCentered
        numberOfLines={isShort && status ? SHORT_WINDOW_PROMPT_LINE_COUNT : undefined}
        maxFontSizeMultiplier={1.4}
      >
        {prompt.text}
      </AppText>
      <TimerRing meterStore={meterStore} size={isShort ? 156 : 232}>
        <AppText
          role="timer"
          variant={isShort ? 'title' : 'display'}
          hasTabularFigures
          maxFontSizeMultiplier={1.15}
        >
          {status ? formatDuration(wholeSeconds) : countdownSec}
        </AppText>
        <Row gap="xs">
          {status && <Icon name={status.icon} size={12} color={status.color} />}
          <AppText variant="secondary" color="textMuted" maxFontSizeMultiplier={1.15}>
            {status?.text ?? 'Take a breath'}
          </AppText>
        </Row>
      </TimerRing>
      {status ? (
        <Column gap={isShort ? 'xs' : 'md'}>
          <LiveWaveform meterStore={meterStore} height={isShort ? 36 : 72} />
          <AppText
            color={state.isInputSilent ? 'accent' : 'textMuted'}
            isCentered
            style={styles.hint}
          >
            {hasSaveFailed ? null : getRecordingHint(state)}
          </AppText>
        </Column>
      ) : (
        <OutlineCard kind={prompt.kind} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, justifyContent: 'space-around' },
  // Two lines, so that the ring does not move when the hint's length changes.
  hint: { minHeight: 46 },
});
