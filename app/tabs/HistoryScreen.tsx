import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyHistory } from '@/components/history/EmptyHistory';
import { HistoryFilters } from '@/components/history/HistoryFilters';
import { HistoryRow } from '@/components/history/HistoryRow';
import { DeleteTakeSheet } from '@/components/takes/DeleteTakeSheet';
import { Button } from '@/components/ui/Button';
import { SectionLabel } from '@/components/ui/ListSection';
import { QuoteCard } from '@/components/ui/QuoteCard';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { StateMessage } from '@/components/ui/StateMessage';
import { TabList } from '@/components/ui/TabList';
import { SPACING } from '@/constants/spacing';
import type { HistoryItem } from '@/hooks/historyItems';
import { useStackNavigation } from '@/hooks/routes';
import { useHistoryScreen } from '@/hooks/useHistoryScreen';
import type { TakeSummary } from '@/practice/types';

export function HistoryScreen(): ReactElement {
  const navigation = useStackNavigation();
  const history = useHistoryScreen();
  const [takeToDelete, setTakeToDelete] = useState<TakeSummary | null>(null);
  const hasNoTakes = !history.isLoading && !history.isSearchable && history.items.length === 0;

  function renderItem({ item }: { item: HistoryItem }): ReactElement {
    if (item.type === 'heading') return <SectionLabel text={item.text} />;
    return (
      <HistoryRow
        take={item.take}
        dayText={item.dayText}
        onOpen={() => navigation.navigate('Reflection', { takeId: item.take.id })}
        onDelete={() => setTakeToDelete(item.take)}
      />
    );
  }

  const noMatchMessage = (
    <View style={styles.noMatch}>
      <StateMessage
        icon="search"
        title="No takes match that."
        message="Try a word from the prompt, or another kind."
      >
        <Button title="Show all takes" variant="secondary" onPress={history.clearFilter} />
      </StateMessage>
    </View>
  );

  return (
    <>
      <TabList
        header={
          <>
            <ScreenTitle title="History" />
            {history.trend ? <QuoteCard label="Lately" text={history.trend} /> : null}
            {history.isSearchable && (
              <HistoryFilters filter={history.filter} onChange={history.changeFilter} />
            )}
          </>
        }
        placeholder={hasNoTakes && <EmptyHistory />}
        data={history.items}
        renderItem={renderItem}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        onEndReached={history.loadMore}
        ListEmptyComponent={history.isLoading ? <SkeletonList /> : noMatchMessage}
      />
      {takeToDelete && (
        <DeleteTakeSheet take={takeToDelete} onClose={() => setTakeToDelete(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ noMatch: { paddingTop: SPACING.xl } });
