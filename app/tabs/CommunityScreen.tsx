import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import type { FeedItem } from '@/api/types';
import { FeedCard } from '@/components/feed/FeedCard';
import { FeedCardSheet } from '@/components/feed/FeedCardSheet';
import { FeedPlaceholder } from '@/components/feed/FeedPlaceholder';
import { PromptSelector } from '@/components/feed/PromptSelector';
import { ErrorNotice } from '@/components/ui/Notice';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { TabList } from '@/components/ui/TabList';
import { SPACING } from '@/constants/spacing';
import { useFeed } from '@/hooks/useFeed';
import { useRecentPrompts } from '@/hooks/useRecentPrompts';

export function CommunityScreen(): ReactElement {
  const recentPrompts = useRecentPrompts();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const feed = useFeed(recentPrompts[selectedIndex].prompt.id);
  const [menuItem, setMenuItem] = useState<FeedItem | null>(null);
  const hasCards = feed.status === 'ready' && feed.items.length > 0;
  return (
    <>
      <TabList
        header={
          <>
            <ScreenTitle title="Community" />
            <PromptSelector
              recentPrompts={recentPrompts}
              selectedIndex={selectedIndex}
              onSelect={setSelectedIndex}
            />
          </>
        }
        placeholder={!hasCards && <FeedPlaceholder feed={feed} isToday={selectedIndex === 0} />}
        data={feed.items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <FeedCard item={item} controller={feed.controller} onOpenMenu={() => setMenuItem(item)} />
        )}
        refreshing={feed.refresh.isPending}
        onRefresh={() => void feed.refresh.run()}
        onEndReached={feed.loadMore}
        ListFooterComponent={
          <View style={styles.footer}>
            {feed.isLoadingMore && <SkeletonList rowCount={1} />}
            <ErrorNotice message={feed.error && getErrorMessage(feed.error)} />
          </View>
        }
      />
      {menuItem && (
        <FeedCardSheet
          item={menuItem}
          onRemoved={() => feed.removeItem(menuItem.id)}
          onClose={() => setMenuItem(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: SPACING.md } });
