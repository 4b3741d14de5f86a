import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { BudgetCard } from '../../components/budget/BudgetCard';
import { useItemRow } from '../../components/trips/useItemRow';
import { ListCell, ListRowButton } from '../../components/ui/layout/ListRow';
import { QueryFallback } from '../../components/ui/layout/QueryFallback';
import { Row, rowItem } from '../../components/ui/layout/Row';
import {
  Screen,
  ScreenScrollView,
  useListProps,
} from '../../components/ui/layout/Screen';
import { StatusMessage } from '../../components/ui/layout/StatusMessage';
import { TitleBar } from '../../components/ui/layout/TitleBar';
import { ActionButton } from '../../components/ui/primitives/ActionButton';
import { Figure } from '../../components/ui/primitives/Figure';
import type { ScreenProps } from '../../hooks/shared/routes';
import {
  useAmountFormatter,
  useDateFormatter,
} from '../../hooks/shared/usePreferences';
import { useTripDetail } from '../../hooks/trips/useTripDetail';
import { calculateBudgetStatus } from '../../modules/budget/budgetStatus';
import type { Item, Trip } from '../../modules/trips/types';
import { ItemDetailSheet } from './ItemDetailSheet';

function TripSummary({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const formatAmount = useAmountFormatter();
  return (
    <ListCell>
      <BudgetCard
        status={calculateBudgetStatus(trip)}
        indicatorStyle={trip.indicatorStyle}
      >
        <Row>
          <Figure
            isLeading
            label={t('tripDetail.saved')}
            value={formatAmount(trip.discountMinor)}
          />
          <Figure
            label={t('tripDetail.items')}
            value={String(trip.itemCount)}
          />
        </Row>
      </BudgetCard>
    </ListCell>
  );
}

function PurchasedItemRow({
  item,
  onOpen,
}: {
  item: Item;
  onOpen(item: Item): void;
}) {
  return (
    <ListCell>
      <ListRowButton {...useItemRow(item)} onPress={() => onOpen(item)} />
    </ListCell>
  );
}

export function TripDetailScreen({
  navigation,
  route,
}: ScreenProps<'TripDetail'>) {
  const { t } = useTranslation();
  const { tripQuery, requestReopen, requestDelete } = useTripDetail(
    route.params.tripId,
  );
  const { formatTimeRange } = useDateFormatter();
  const listProps = useListProps();
  const [openItem, setOpenItem] = useState<Item | null>(null);

  if (!tripQuery.data) {
    return (
      <Screen
        header={
          <TitleBar title={t('tripDetail.title')} onBack={navigation.goBack} />
        }
      >
        <ScreenScrollView>
          {tripQuery.data === null ? (
            <StatusMessage
              icon="cart-off"
              title={t('tripDetail.missingTitle')}
              body={t('tripDetail.missingHint')}
            />
          ) : (
            <QueryFallback query={tripQuery} />
          )}
        </ScreenScrollView>
      </Screen>
    );
  }

  const { trip, items } = tripQuery.data;
  const header = (
    <TitleBar
      title={trip.storeName ?? t('trip.unknownStore')}
      subtitle={formatTimeRange(
        trip.startedAt,
        trip.completedAt ?? trip.startedAt,
      )}
      maxLines={3}
      onBack={navigation.goBack}
    />
  );
  const footer = (
    <Row>
      <ActionButton
        variant="danger"
        label={t('tripDetail.delete')}
        onPress={requestDelete}
        style={rowItem.grow}
      />
      <ActionButton
        variant="secondary"
        icon="cart-arrow-up"
        label={t('tripDetail.reopen')}
        onPress={requestReopen}
        style={rowItem.grow}
      />
    </Row>
  );
  return (
    <Screen header={header} footer={footer}>
      <FlatList
        {...listProps}
        data={items}
        renderItem={({ item }) => (
          <PurchasedItemRow item={item} onOpen={setOpenItem} />
        )}
        ListHeaderComponent={<TripSummary trip={trip} />}
      />
      {openItem && (
        <ItemDetailSheet item={openItem} onClosed={() => setOpenItem(null)} />
      )}
    </Screen>
  );
}
