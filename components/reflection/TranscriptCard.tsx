import { Fragment, type ReactElement, useMemo } from 'react';
import { Text } from 'react-native';
import { useStore } from 'zustand';

import type { Analysis } from '@/analysis/types';
import { PlayButton } from '@/components/audio/PlayButton';
import { AppText, MutedText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { TEXT_STYLES } from '@/constants/typography';
import type { PlaybackController } from '@/hooks/playback/PlaybackController';
import { createStylesHook } from '@/hooks/useTheme';

import { splitIntoPhrases } from './transcriptPhrases';

/** A player can settle slightly before the position that it was asked to seek to. */
const SEEK_TOLERANCE_SEC = 0.1;

interface TranscriptCardProps {
  takeId: string;
  analysis: Analysis;
  controller: PlaybackController;
  onPlayFrom: (positionSec: number) => void;
}

export function TranscriptCard({
  takeId,
  analysis,
  controller,
  onPlayFrom,
}: TranscriptCardProps): ReactElement {
  const styles = useStyles();
  const phrases = useMemo(() => splitIntoPhrases(analysis), [analysis]);
  const activeIndex = useStore(controller.store, ({ phase, positionSec }) =>
    phase === 'paused' && positionSec === 0
      ? -1
      : phrases.findLastIndex(({ startSec }) => startSec <= positionSec + SEEK_TOLERANCE_SEC),
  );
  return (
    <Card>
      <Row gap="md">
        <Column isFlexible>
          <AppText variant="heading" role="heading">
            Your words
          </AppText>
          <MutedText text="Tap any line to hear it." />
        </Column>
        <PlayButton controller={controller} sourceId={takeId} name="the transcript" />
      </Row>
      <AppText style={styles.transcript}>
        {phrases.map(({ startSec, segments, pauseSec }, phraseIndex) => (
          <Fragment key={phraseIndex}>
            <Text
              testID={phraseIndex === activeIndex ? 'active-phrase' : undefined}
              onPress={() => onPlayFrom(startSec)}
              style={phraseIndex === activeIndex && styles.activePhrase}
            >
              {segments.map(({ text, isFiller }, segmentIndex) => (
                <Text key={segmentIndex} style={isFiller && styles.filler}>
                  {text}
                </Text>
              ))}
            </Text>
            {pauseSec !== null && (
              <>
                <Text style={styles.pause}>{`\u00A0${pauseSec.toFixed(1)}\u00A0s\u00A0`}</Text>{' '}
              </>
            )}
          </Fragment>
        ))}
      </AppText>
    </Card>
  );
}

const useStyles = createStylesHook((palette) => ({
  transcript: { lineHeight: 27 },
  activePhrase: { color: palette.primary, backgroundColor: palette.primaryTint },
  filler: { color: palette.accent, backgroundColor: palette.accentTint },
  pause: {
    fontFamily: TEXT_STYLES.label.fontFamily,
    fontSize: TEXT_STYLES.caption.fontSize,
    color: palette.primary,
    backgroundColor: palette.primaryTint,
    borderRadius: 6,
  },
}));
