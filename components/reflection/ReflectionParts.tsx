import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/spacing';
import type { Reflection } from '@/reflection/types';

import { ReflectionPartRow } from './ReflectionPartRow';
import { TimeChip } from './TimeChip';

const SLOTS = ['worked', 'pattern', 'tryNext'] as const;
const FADE_STAGGER_MS = 140;

interface ReflectionPartsProps {
  reflection: Reflection;
  onPlayFrom: (positionSec: number) => void;
}

export function ReflectionParts({ reflection, onPlayFrom }: ReflectionPartsProps): ReactElement {
  return (
    <Card style={styles.card}>
      {reflection.comparison ? (
        <ReflectionPartRow slot="comparison" text={reflection.comparison} />
      ) : null}
      {SLOTS.map((slot, slotIndex) => {
        const { text, momentSec } = reflection[slot];
        return (
          <Animated.View key={slot} entering={FadeIn.delay(slotIndex * FADE_STAGGER_MS)}>
            <ReflectionPartRow
              slot={slot}
              text={text}
              accessory={
                momentSec !== null && <TimeChip momentSec={momentSec} onPlayFrom={onPlayFrom} />
              }
            />
          </Animated.View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.lg } });
