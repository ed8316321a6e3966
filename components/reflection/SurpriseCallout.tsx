import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconLabel } from '@/components/ui/IconLabel';
import { WrappingRow } from '@/components/ui/Layout';
import type { ReflectionPart } from '@/reflection/types';

import { TimeChip } from './TimeChip';

interface SurpriseCalloutProps {
  surprise: ReflectionPart;
  onPlayFrom: (positionSec: number) => void;
}

export function SurpriseCallout({ surprise, onPlayFrom }: SurpriseCalloutProps): ReactElement {
  return (
    <Card tone="accent">
      <WrappingRow gap="xs" style={styles.titleRow}>
        <IconLabel icon="sparkles" text="What surprised the coach" color="accent" />
        {surprise.momentSec !== null && (
          <TimeChip momentSec={surprise.momentSec} onPlayFrom={onPlayFrom} tone="accent" />
        )}
      </WrappingRow>
      <AppText variant="quote">{surprise.text}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ titleRow: { justifyContent: 'space-between' } });
