import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { ErrorNotice } from '@/components/ui/Notice';
import { Spinner } from '@/components/ui/Spinner';
import { Touchable } from '@/components/ui/Touchable';
import { formatDuration } from '@/constants/format';
import { RADIUS } from '@/constants/spacing';
import type { PlaybackController } from '@/hooks/playback/PlaybackController';
import { createStylesHook } from '@/hooks/useTheme';

import { type AudioSource, WaveformScrubber } from './WaveformScrubber';

const INACTIVE_STATE = { phase: 'paused', wholeSeconds: 0, errorMessage: null } as const;

interface AudioPlayerProps {
  controller: PlaybackController;
  source: AudioSource;
  /** Drawn under the waveform, at its width. */
  marks?: ReactNode;
  /** When present, the position and duration are shown on either side of it. */
  timesAccessory?: ReactNode;
}

export function AudioPlayer({
  controller,
  source,
  marks,
  timesAccessory,
}: AudioPlayerProps): ReactElement {
  const styles = useStyles();
  const { phase, wholeSeconds, errorMessage } = useStore(
    controller.store,
    useShallow(({ sourceId, phase, positionSec, errorMessage }) =>
      sourceId === source.id
        ? { phase, wholeSeconds: Math.floor(positionSec), errorMessage }
        : INACTIVE_STATE,
    ),
  );
  return (
    <Column gap="sm">
      <Row gap="md" align="flex-start">
        <Touchable
          label={`${phase === 'paused' ? 'Play' : 'Pause'} ${source.name}`}
          onPress={() => void controller.togglePlayback(source.id)}
          style={styles.playButton}
        >
          {phase === 'loading' ? (
            <Spinner color="onPrimary" />
          ) : (
            <Icon name={phase === 'playing' ? 'pause' : 'play'} color="onPrimary" />
          )}
        </Touchable>
        <Column gap="xs" isFlexible>
          <WaveformScrubber
            controller={controller}
            source={source}
            positionWholeSeconds={wholeSeconds}
          />
          {marks}
          {timesAccessory ? (
            <Row aria-hidden gap="xs">
              <TimeText timeSec={wholeSeconds} />
              {timesAccessory}
              <TimeText timeSec={source.durationSec} />
            </Row>
          ) : null}
        </Column>
      </Row>
      <ErrorNotice message={errorMessage} />
    </Column>
  );
}

function TimeText({ timeSec }: { timeSec: number }): ReactElement {
  return (
    <AppText variant="secondary" color="textMuted" hasTabularFigures maxFontSizeMultiplier={1.3}>
      {formatDuration(timeSec)}
    </AppText>
  );
}

const useStyles = createStylesHook((palette) => ({
  playButton: { alignItems: 'center', borderRadius: RADIUS.pill, backgroundColor: palette.primary },
}));
