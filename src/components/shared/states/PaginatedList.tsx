import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useScrollBottomPadding } from '../layout/useBottomInset';
import { useRefreshControl } from '../layout/useRefreshControl';
import { NextPageFooter } from './NextPageFooter';
import { QueryFallback } from './QueryFallback';
import { Skeleton } from './Skeleton';
import { useFirstPageRefetch } from './useFirstPageRefetch';

interface PaginatedListProps<Item> {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>;
  renderItem: ListRenderItem<Item>;
  /** Scrolls with the rows, and stays mounted in every state. */
  header?: ReactNode;
  /** Refetches the header's data on a pull or a retry, together with `query`. */
  onRefresh?: () => Promise<unknown>;
  empty: ReactElement;
  hasFloatingAction?: boolean;
}

/** A list of cards that loads the next page near its end, and the first again on a pull. */
export function PaginatedList<Item extends { id: string }>({
  query,
  renderItem,
  header,
  onRefresh,
  empty,
  hasFloatingAction = false,
}: PaginatedListProps<Item>) {
  const refetchFirstPage = useFirstPageRefetch(query);
  const refetch = () => Promise.all([refetchFirstPage(), onRefresh?.()]);
  const refreshControl = useRefreshControl(refetch);
  const paddingBottom = useScrollBottomPadding(hasFloatingAction);
  const { data, error, fetchStatus } = query;
  const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemId}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={header ? <View className="gap-3 py-3">{header}</View> : <RowSeparator />}
      ListEmptyComponent={
        data ? (
          empty
        ) : (
          <QueryFallback query={{ error, fetchStatus, refetch }} skeleton={<Skeleton />} />
        )
      }
      ListFooterComponent={<NextPageFooter query={query} />}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      // By default FlashList keeps the first row in position, which hides a row added above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

function getItemId(item: { id: string }): string {
  return item.id;
}

function RowSeparator() {
  return <View className="h-3" />;
}
