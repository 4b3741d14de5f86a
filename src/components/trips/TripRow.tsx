import { memo } from 'react';
import {
  useDateFormatter,
  usePreferences,
} from '../../hooks/shared/usePreferences';
import { messages } from '../../i18n/messages';
import {
  describeBalance,
  calculateBudgetStatus,
} from '../../modules/budget/budgetStatus';
import type { HistoryEntry } from '../../modules/history/types';
import { formatAmount } from '../../modules/money/formatNumber';
import { useStackNavigation } from '../../navigation/routes';
import { ListRowButton } from '../ui/layout/ListRow';
import { Icon } from '../ui/primitives/Icon';

/** A completed trip; opens its detail screen. */
export const TripRow = memo(({ trip }: { trip: HistoryEntry }) => {
  const navigation = useStackNavigation();
  const format = usePreferences();
  const { formatDayAndMonth } = useDateFormatter();
  const status = calculateBudgetStatus(trip);
  return (
    <ListRowButton
      leading={<Icon name="storefront-outline" color="brandText" />}
      title={trip.storeName ?? messages.trip.unknownStore}
      subtitle={`${formatDayAndMonth(trip.completedAt)} · ${messages.trip.limitOf(formatAmount(trip.budgetMinor, format))}`}
      amount={formatAmount(trip.totalMinor, format)}
      badge={{
        label: describeBalance(status, format),
        tone: status.level === 'overLimit' ? 'danger' : 'success',
      }}
      footnote={
        trip.matchedItemName === null
          ? undefined
          : messages.history.matchedItem(trip.matchedItemName)
      }
      onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
    />
  );
});
