import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { describeBalance } from '../../hooks/shared/descriptions';
import { useStackNavigation } from '../../hooks/shared/routes';
import {
  useDateFormatter,
  usePreferences,
} from '../../hooks/shared/usePreferences';
import { calculateBudgetStatus } from '../../modules/budget/budgetStatus';
import type { HistoryEntry } from '../../modules/history/types';
import { formatAmount } from '../../modules/money/formatNumber';
import { ListRowButton } from '../ui/layout/ListRow';
import { Icon } from '../ui/primitives/Icon';

interface TripRowProps {
  trip: HistoryEntry;
  /** The row stands under a heading that names its year. */
  omitsYear?: boolean;
}

/** A completed trip; opens its detail screen. */
export const TripRow = memo(({ trip, omitsYear }: TripRowProps) => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const format = usePreferences();
  const dates = useDateFormatter();
  const formatDate = omitsYear ? dates.formatDayAndMonth : dates.formatDate;
  const status = calculateBudgetStatus({
    ...trip,
    totalMinor: trip.spentMinor,
  });
  return (
    <ListRowButton
      leading={<Icon name="storefront-outline" color="brandText" />}
      title={trip.storeName ?? t('trip.unknownStore')}
      subtitle={`${formatDate(trip.completedAt)} · ${t('trip.limitOf', { amount: formatAmount(trip.budgetMinor, format) })}`}
      amount={formatAmount(trip.spentMinor, format)}
      badge={{
        label: describeBalance(t, status, format),
        tone: status.level === 'overLimit' ? 'danger' : 'success',
      }}
      footnote={
        trip.matchedItemName === null
          ? undefined
          : t('history.matchedItem', { name: trip.matchedItemName })
      }
      onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
    />
  );
});
