import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { BreakdownSheet } from '../../components/breakdown/BreakdownSheet';
import { TripTotalCard } from '../../components/breakdown/TripTotalCard';
import { ReceiptEntry } from '../../components/receipts/ReceiptEntry';
import { ShopAgainButton } from '../../components/shoppingList/ShopAgainButton';
import { ItemRow } from '../../components/trips/ItemRow';
import { useItemRow } from '../../components/trips/useItemRow';
import { ListCell } from '../../components/ui/layout/ListRow';
import { Row, rowItem } from '../../components/ui/layout/Row';
import { Screen, useListProps } from '../../components/ui/layout/Screen';
import { SectionHeading } from '../../components/ui/layout/SectionHeading';
import { TitleBar } from '../../components/ui/layout/TitleBar';
import { ActionButton } from '../../components/ui/primitives/ActionButton';
import { IconButton } from '../../components/ui/primitives/IconButton';
import { useStackNavigation } from '../../hooks/shared/routes';
import { useDateFormatter } from '../../hooks/shared/usePreferences';
import { useTripDetailActions } from '../../hooks/trips/useTripDetail';
import type { Item, TripWithItems } from '../../modules/trips/types';
import { FinishedTripSheet } from './FinishedTripSheet';
import { ItemDetailSheet } from './ItemDetailSheet';

function PurchasedItemRow({
  item,
  onOpen,
}: {
  item: Item;
  onOpen(item: Item): void;
}) {
  return (
    <ListCell>
      <ItemRow row={useItemRow(item)} onPress={() => onOpen(item)} />
    </ListCell>
  );
}

export function FinishedTrip({
  trip,
  items,
  isJustFinished,
}: TripWithItems & { isJustFinished?: boolean }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { updateTrip, requestReopen, requestDelete } = useTripDetailActions(
    trip.id,
  );
  const { formatTimeRange } = useDateFormatter();
  const [openSheet, setOpenSheet] = useState<'breakdown' | 'edit' | Item>();
  const closeSheet = () => setOpenSheet(undefined);

  const header = (
    <TitleBar
      title={trip.storeName ?? t('trip.unknownStore')}
      subtitle={formatTimeRange(
        trip.startedAt,
        trip.completedAt ?? trip.startedAt,
      )}
      maxLines={3}
      onBack={navigation.goBack}
    >
      <IconButton
        icon="pencil-outline"
        label={t('tripDetail.edit')}
        onPress={() => setOpenSheet('edit')}
      />
    </TitleBar>
  );
  const summary = (
    <ListCell>
      <TripTotalCard
        trip={trip}
        onOpenBreakdown={() => setOpenSheet('breakdown')}
      />
      <ReceiptEntry trip={trip} />
      <SectionHeading title={t('common.items', { count: trip.unitCount })}>
        <ShopAgainButton trip={trip} items={items} variant="link" />
      </SectionHeading>
    </ListCell>
  );
  const footer = (
    <Row>
      <ActionButton
        variant="danger"
        label={t('tripDetail.delete')}
        onPress={requestDelete}
        style={rowItem.growLeast}
      />
      <ActionButton
        variant="secondary"
        label={t('tripDetail.reopen')}
        onPress={requestReopen}
        style={rowItem.growLeast}
      />
      {isJustFinished && (
        <ActionButton
          label={t('common.done')}
          onPress={navigation.goBack}
          style={rowItem.grow}
        />
      )}
    </Row>
  );
  return (
    <Screen header={header} footer={footer}>
      <FlatList
        {...useListProps()}
        data={items}
        renderItem={({ item }) => (
          <PurchasedItemRow item={item} onOpen={setOpenSheet} />
        )}
        ListHeaderComponent={summary}
      />
      {openSheet === 'breakdown' && (
        <BreakdownSheet trip={trip} onClosed={closeSheet} />
      )}
      {openSheet === 'edit' && (
        <FinishedTripSheet
          trip={trip}
          onSubmit={updateTrip}
          onClosed={closeSheet}
        />
      )}
      {typeof openSheet === 'object' && (
        <ItemDetailSheet item={openSheet} onClosed={closeSheet} />
      )}
    </Screen>
  );
}
