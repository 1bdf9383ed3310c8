import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { LoadingState } from './LoadingState';
import { QueryStatus } from './QueryStatus';
import { screenContentStyle } from './ScreenLayout';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult;
  items: Item[];
  renderItem: (item: Item) => ReactElement;
  header?: ReactNode;
  emptyState: ReactElement;
}

/** A server list that loads as the user scrolls, with its loading, empty, error and offline states. */
export function PagedList<Item extends { id: string }>({
  query,
  items,
  renderItem,
  header,
  emptyState,
}: PagedListProps<Item>) {
  const refreshControl = useRefreshControl(query.refetch);
  const hasData = query.data !== undefined;

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
  }

  return (
    <FlatList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {hasData && <QueryStatus query={query} />}
        </View>
      }
      ListEmptyComponent={hasData ? emptyState : <QueryStatus query={query} />}
      ListFooterComponent={query.isFetchingNextPage ? <LoadingState /> : null}
      onEndReached={loadNextPage}
      refreshControl={refreshControl}
      contentContainerStyle={screenContentStyle}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });
