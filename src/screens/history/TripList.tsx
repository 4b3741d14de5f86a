import { useTranslation } from 'react-i18next';
import { TripRow } from '../../components/trips/TripRow';
import { ListCell } from '../../components/ui/layout/ListRow';
import { SectionHeading } from '../../components/ui/layout/SectionHeading';
import { StatusMessage } from '../../components/ui/layout/StatusMessage';
import { ActionButton } from '../../components/ui/primitives/ActionButton';
import { AmountText } from '../../components/ui/primitives/AppText';
import {
  useTripHistory,
  type HistoryRow,
} from '../../hooks/history/useTripHistory';
import {
  useAmountFormatter,
  useDateFormatter,
} from '../../hooks/shared/usePreferences';
import type { MonthSummary } from '../../modules/history/types';
import { FilteredList, type HistoryListProps } from './FilteredList';

function MonthHeading({ summary }: { summary: MonthSummary }) {
  const { t } = useTranslation();
  const formatAmount = useAmountFormatter();
  const { formatMonth } = useDateFormatter();
  return (
    <SectionHeading title={formatMonth(summary.month)}>
      <AmountText variant="detail" color="secondaryText">
        {`${t('common.trips', { count: summary.tripCount })} · ${formatAmount(summary.totalMinor)}`}
      </AmountText>
    </SectionHeading>
  );
}

function renderRow({ item: { entry, monthSummary } }: { item: HistoryRow }) {
  return (
    <ListCell>
      {monthSummary && <MonthHeading summary={monthSummary} />}
      <TripRow trip={entry} omitsYear />
    </ListCell>
  );
}

export function TripList(props: HistoryListProps) {
  const { t } = useTranslation();
  const { filter } = props;
  const { tripsQuery, rows } = useTripHistory(filter);
  const emptyState = filter.overview?.tripCount ? (
    <StatusMessage
      icon="magnify"
      title={t('history.noResultsTitle')}
      body={t('history.noResultsHint')}
    >
      <ActionButton
        variant="secondary"
        label={t('history.clearFilters')}
        onPress={filter.clearFilter}
      />
    </StatusMessage>
  ) : (
    <StatusMessage
      icon="history"
      title={t('history.emptyTitle')}
      body={t('history.emptyHint')}
    />
  );
  return (
    <FilteredList
      {...props}
      testID="history-list"
      query={tripsQuery}
      data={rows}
      keyExtractor={row => row.entry.id}
      renderItem={renderRow}
      emptyState={emptyState}
    />
  );
}
