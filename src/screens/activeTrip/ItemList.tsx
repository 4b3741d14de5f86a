import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { ListCell } from '../../components/ui/layout/ListRow';
import { useListProps } from '../../components/ui/layout/Screen';
import { StatusMessage } from '../../components/ui/layout/StatusMessage';
import type { ItemRowActions } from '../../hooks/trips/useActiveTripScreen';
import type { Item } from '../../modules/trips/types';
import { SwipeableItemRow } from './SwipeableItemRow';

interface ItemListProps {
  actions: ItemRowActions;
  items: Item[];
  header: ReactElement;
}

export function ItemList({ items, header, actions }: ItemListProps) {
  const { t } = useTranslation();
  const list = useRef<FlatList<Item>>(null);
  const newestItemNumber = items[0]?.itemNumber ?? 0;
  const highestShownNumber = useRef(newestItemNumber);

  // A hidden list cannot scroll.
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused && newestItemNumber > highestShownNumber.current) {
      highestShownNumber.current = newestItemNumber;
      list.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [isFocused, newestItemNumber]);

  const renderItem = useCallback(
    ({ item }: { item: Item }) => (
      <ListCell>
        <SwipeableItemRow
          item={item}
          isNew={item.itemNumber > highestShownNumber.current}
          actions={actions}
        />
      </ListCell>
    ),
    [actions],
  );

  return (
    <FlatList
      {...useListProps()}
      ref={list}
      testID="item-list"
      data={items}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <StatusMessage
          icon="line-scan"
          title={t('trip.emptyTitle')}
          body={t('trip.emptyHint')}
        />
      }
    />
  );
}
