import type { ReactElement } from 'react';

import type { Analysis } from '@/analysis/types';
import { AudioPlayer } from '@/components/audio/AudioPlayer';
import { MutedText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { PlaybackController } from '@/hooks/playback/PlaybackController';
import type { TakeSummary } from '@/practice/types';

import { WaveformLegend, WaveformMarks } from './WaveformMarks';

interface TakePlayerCardProps {
  take: TakeSummary;
  analysis: Analysis;
  controller: PlaybackController;
}

export function TakePlayerCard({ take, analysis, controller }: TakePlayerCardProps): ReactElement {
  return (
    <Card>
      <MutedText text={take.prompt.text} />
      <AudioPlayer
        controller={controller}
        source={{
          id: take.id,
          name: 'your take',
          peaks: analysis.waveformPeaks,
          durationSec: take.durationSec,
        }}
        marks={<WaveformMarks analysis={analysis} />}
        timesAccessory={<WaveformLegend analysis={analysis} />}
      />
    </Card>
  );
}
