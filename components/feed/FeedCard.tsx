import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { FeedItem } from '@/api/types';
import { AudioPlayer } from '@/components/audio/AudioPlayer';
import { AppText, MutedText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row, WrappingRow } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { formatDuration } from '@/constants/format';
import { SPACING } from '@/constants/spacing';
import type { PlaybackController } from '@/hooks/playback/PlaybackController';

interface FeedCardProps {
  item: FeedItem;
  controller: PlaybackController;
  onOpenMenu: () => void;
}

export function FeedCard({ item, controller, onOpenMenu }: FeedCardProps): ReactElement {
  const { id, anonHandle, durationSec, waveformPeaks, isOwn } = item;
  return (
    <Card style={styles.card}>
      <Row style={styles.header}>
        <WrappingRow gap="sm" isFlexible>
          <AppText variant="heading" role="heading">
            {anonHandle}
          </AppText>
          {isOwn && <Pill text="You" isSmall />}
        </WrappingRow>
        <MutedText text={formatDuration(durationSec)} />
        <IconButton
          icon="ellipsis-horizontal"
          label={`${isOwn ? 'Unshare' : 'Report or block'} ${anonHandle}`}
          onPress={onOpenMenu}
        />
      </Row>
      <AudioPlayer
        controller={controller}
        source={{ id, name: anonHandle, peaks: waveformPeaks, durationSec }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs, gap: 0 },
  header: { marginRight: -SPACING.md },
});
