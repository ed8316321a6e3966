import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Analysis } from '@/analysis/types';
import { AppText, MutedText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { AdaptiveRow, Column, Row, WrappingRow } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import type { IconName } from '@/constants/icons';
import { useIsCompact } from '@/hooks/useTheme';
import { describeMetrics, type MetricDescription } from '@/reflection/describeMetrics';

import { PaceChart } from './PaceChart';

export function MetricsSection({ analysis }: { analysis: Analysis }): ReactElement {
  const { pace, pauses, energy, fillers } = describeMetrics(analysis);
  return (
    <>
      <Card>
        <WrappingRow gap="xs" style={styles.paceHeader}>
          <AppText variant="heading" role="heading">
            {pace.title}
          </AppText>
          <MutedText text={pace.detail} />
        </WrappingRow>
        {analysis.paceSeries.length > 1 && (
          <>
            <PaceChart analysis={analysis} />
            <MutedText text={pace.bandCaption} />
          </>
        )}
      </Card>
      <AdaptiveRow gap="md">
        <MetricTile icon="pause" {...pauses} />
        <MetricTile icon="pulse" {...energy} />
      </AdaptiveRow>
      <Card>
        <AppText variant="heading" role="heading">
          Fillers
        </AppText>
        {fillers.labels.length === 0 ? (
          <MutedText text={fillers.emptyText} />
        ) : (
          <WrappingRow gap="sm">
            {fillers.labels.map((label) => (
              <Pill key={label} text={label} tone="accent" />
            ))}
          </WrappingRow>
        )}
      </Card>
    </>
  );
}

function MetricTile({ icon, title, detail }: MetricDescription & { icon: IconName }): ReactElement {
  const isCompact = useIsCompact();
  const Layout = isCompact ? Row : Column;
  return (
    <Card style={!isCompact && styles.tile}>
      <Layout gap="md">
        <IconTile icon={icon} size={32} />
        <Column isFlexible={isCompact}>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          <MutedText text={detail} />
        </Column>
      </Layout>
    </Card>
  );
}

const styles = StyleSheet.create({
  paceHeader: { justifyContent: 'space-between' },
  tile: { flex: 1 },
});
