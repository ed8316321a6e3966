import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Pill } from '@/components/ui/Pill';
import { Touchable } from '@/components/ui/Touchable';
import { formatDuration } from '@/constants/format';
import type { Tone } from '@/constants/palette';
import { SPACING } from '@/constants/spacing';

/** Playback starts this much before a moment, so that it is heard in context. */
const LEAD_IN_SEC = 1.5;

interface TimeChipProps {
  momentSec: number;
  onPlayFrom: (positionSec: number) => void;
  /** The tone of the tinted card that the chip sits on. */
  tone?: Tone;
}

export function TimeChip({ momentSec, onPlayFrom, tone }: TimeChipProps): ReactElement {
  const timeText = formatDuration(momentSec);
  return (
    <Touchable
      label={`Play the moment at ${timeText}`}
      onPress={() => onPlayFrom(Math.max(0, momentSec - LEAD_IN_SEC))}
      style={styles.target}
    >
      <Pill
        icon="play"
        text={timeText}
        colors={tone && { background: 'surface', foreground: tone }}
        isSmall
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ target: { marginVertical: -SPACING.md } });
