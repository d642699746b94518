import { LegendList } from '@legendapp/list/react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import type { QueryView } from '@/hooks/queryView';

import { PullToRefresh } from './PullToRefresh';
import { QueryPlaceholder } from './QueryPlaceholder';

interface QueryListProps<Item> {
  query: QueryView<Item[]>;
  /** Runs again only when the item changes, so the element must read other state through hooks. */
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  onEndReached?: () => void;
}

const ESTIMATED_CARD_HEIGHT = 260;

/** A virtualized list of cards with its loading, error and empty states, and pull to refresh. */
export function QueryList<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  header,
  footer,
  onEndReached,
}: QueryListProps<Item>): ReactElement {
  return (
    <LegendList
      data={query.data ?? []}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      estimatedItemSize={ESTIMATED_CARD_HEIGHT}
      recycleItems={false}
      ListEmptyComponent={
        <View style={styles.margins}>
          {query.data ? emptyState : <QueryPlaceholder query={query} />}
        </View>
      }
      ListHeaderComponent={header && <View style={styles.margins}>{header}</View>}
      ListFooterComponent={footer && <View style={styles.margins}>{footer}</View>}
      onEndReached={onEndReached}
      refreshControl={<PullToRefresh onRefresh={query.refetch} />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  margins: { paddingHorizontal: spacing.xl },
  item: { paddingHorizontal: spacing.xl, paddingBottom: spacing.lg },
});
