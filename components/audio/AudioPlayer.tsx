import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { ErrorNotice } from '@/components/ui/Notice';
import { formatDuration } from '@/constants/format';
import type { PlaybackController } from '@/hooks/playback/PlaybackController';

import { PlayButton } from './PlayButton';
import { type AudioSource, WaveformScrubber } from './WaveformScrubber';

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
  const wholeSeconds = useStore(controller.store, ({ sourceId, positionSec }) =>
    sourceId === source.id ? Math.floor(positionSec) : 0,
  );
  const errorMessage = useStore(controller.store, (state) =>
    state.sourceId === source.id ? state.errorMessage : null,
  );
  return (
    <Column gap="sm">
      <Row gap="md" align="flex-start">
        <PlayButton controller={controller} sourceId={source.id} name={source.name} />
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
