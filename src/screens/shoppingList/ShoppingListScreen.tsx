import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { ListCell, ListRow } from '../../components/ui/layout/ListRow';
import { QueryFallback } from '../../components/ui/layout/QueryFallback';
import { Screen, useListProps } from '../../components/ui/layout/Screen';
import { SectionHeading } from '../../components/ui/layout/SectionHeading';
import { StatusMessage } from '../../components/ui/layout/StatusMessage';
import { TitleBar } from '../../components/ui/layout/TitleBar';
import { ActionButton } from '../../components/ui/primitives/ActionButton';
import { Icon } from '../../components/ui/primitives/Icon';
import type { ScreenProps } from '../../hooks/shared/routes';
import { useListWriter } from '../../hooks/shoppingList/useListWriter';
import { useShoppingList } from '../../hooks/shoppingList/useShoppingList';
import { getEntryName } from '../../modules/shoppingList/entryMatching';
import type { ListEntry } from '../../modules/shoppingList/types';
import { EntryRow } from './EntryRow';
import { EstimateBar } from './EstimateBar';
import { ListInput } from './ListInput';

export function ShoppingListScreen({
  navigation,
}: ScreenProps<'ShoppingList'>) {
  const { t } = useTranslation();
  const listProps = useListProps();
  const writeList = useListWriter();
  const list = useShoppingList();
  const { query, openEntries, tickedEntries } = list;
  const entries = [...openEntries, ...tickedEntries];
  const listedProductIds = new Set(
    entries.map(entry => entry.product?.productId),
  );
  const clearList = () =>
    writeList(
      ({ deleteEntries }) => deleteEntries(entries.map(entry => entry.id)),
      () => t('shoppingList.cleared'),
    );

  const header = (
    <TitleBar
      title={t('shoppingList.title')}
      subtitle={t('shoppingList.entries', { count: entries.length })}
      onBack={navigation.goBack}
    >
      {entries.length > 0 && (
        <ActionButton
          isCompact
          variant="danger"
          label={t('shoppingList.clear')}
          onPress={clearList}
        />
      )}
    </TitleBar>
  );
  const renderEntry = ({
    item: entry,
    index,
  }: {
    item: ListEntry;
    index: number;
  }) => (
    <ListCell>
      {index === openEntries.length && (
        <SectionHeading title={t('shoppingList.ticked')} />
      )}
      {index < openEntries.length ? (
        <EntryRow
          entry={entry}
          trip={list.activeTrip?.trip}
          listedProductIds={listedProductIds}
        />
      ) : (
        <ListRow
          leading={<Icon name="check" color="withinText" />}
          title={getEntryName(entry)}
        />
      )}
    </ListCell>
  );

  return (
    <Screen
      header={header}
      footer={openEntries.length > 0 && <EstimateBar {...list} />}
    >
      <FlatList
        {...listProps}
        data={entries}
        keyExtractor={entry => entry.id}
        renderItem={renderEntry}
        keyboardDismissMode="on-drag"
        // Android would otherwise detach the focused field.
        removeClippedSubviews={false}
        ListHeaderComponent={
          <ListInput
            storeName={list.storeName}
            listedProductIds={listedProductIds}
          />
        }
        ListEmptyComponent={
          query.data ? (
            <StatusMessage
              icon="format-list-checks"
              title={t('shoppingList.emptyTitle')}
              body={t('shoppingList.emptyHint')}
            />
          ) : (
            <QueryFallback query={query} />
          )
        }
      />
    </Screen>
  );
}
