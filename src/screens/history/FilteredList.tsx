import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { ListCell } from '../../components/ui/layout/ListRow';
import { QueryFallback } from '../../components/ui/layout/QueryFallback';
import { useListProps } from '../../components/ui/layout/Screen';
import type { HistoryFilterState } from '../../hooks/history/useHistoryFilter';

export interface HistoryListProps {
  filter: HistoryFilterState;
  /** Scrolls with the rows. */
  header: ReactNode;
}

interface FilteredListProps<Row>
  extends
    HistoryListProps,
    Pick<
      FlatListProps<Row>,
      'testID' | 'data' | 'keyExtractor' | 'renderItem'
    > {
  query: UseInfiniteQueryResult;
  emptyState: ReactElement;
}

/** A paged list that returns to its start when the filter changes. */
export function FilteredList<Row>({
  filter: { searchText, month, order },
  header,
  query,
  emptyState,
  ...props
}: FilteredListProps<Row>) {
  const list = useRef<FlatList<Row>>(null);
  useEffect(
    () => list.current?.scrollToOffset({ offset: 0, animated: false }),
    [searchText, month, order],
  );

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  }

  return (
    <FlatList
      {...useListProps()}
      {...props}
      ref={list}
      onEndReached={loadNextPage}
      ListHeaderComponent={header ? <ListCell>{header}</ListCell> : null}
      ListEmptyComponent={
        props.data ? emptyState : <QueryFallback query={query} />
      }
    />
  );
}
