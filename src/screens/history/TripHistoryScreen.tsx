import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { TripRow } from '../../components/trips/TripRow';
import { ListCell } from '../../components/ui/layout/ListRow';
import { QueryFallback } from '../../components/ui/layout/QueryFallback';
import { Screen, useListProps } from '../../components/ui/layout/Screen';
import { SectionHeading } from '../../components/ui/layout/SectionHeading';
import { StatusMessage } from '../../components/ui/layout/StatusMessage';
import { TitleBar } from '../../components/ui/layout/TitleBar';
import { ActionButton } from '../../components/ui/primitives/ActionButton';
import { AmountText } from '../../components/ui/primitives/AppText';
import {
  useTripHistory,
  type HistoryRow,
  type TripHistory,
} from '../../hooks/history/useTripHistory';
import {
  useAmountFormatter,
  useDateFormatter,
} from '../../hooks/shared/usePreferences';
import type { MonthSummary } from '../../modules/history/types';
import { useAppTheme } from '../../theme/appTheme';
import { HistoryFilters } from './HistoryFilters';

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
      <TripRow trip={entry} />
    </ListCell>
  );
}

function EmptyHistory({ history }: { history: TripHistory }) {
  const { t } = useTranslation();
  if (!history.rows) {
    return <QueryFallback query={history.tripsQuery} />;
  }
  if (!history.overview?.tripCount) {
    return (
      <StatusMessage
        icon="history"
        title={t('history.emptyTitle')}
        body={t('history.emptyHint')}
      />
    );
  }
  return (
    <StatusMessage
      icon="magnify"
      title={t('history.noResultsTitle')}
      body={t('history.noResultsHint')}
    >
      <ActionButton
        variant="secondary"
        label={t('history.clearFilters')}
        onPress={history.clearFilters}
      />
    </StatusMessage>
  );
}

export function TripHistoryScreen() {
  const { t } = useTranslation();
  const history = useTripHistory();
  const { isShort } = useAppTheme();
  const list = useRef<FlatList<HistoryRow>>(null);
  const { overview, searchText, month } = history;
  useEffect(
    () => list.current?.scrollToOffset({ offset: 0, animated: false }),
    [searchText, month],
  );

  const filters =
    overview?.tripCount === 0 ? null : <HistoryFilters history={history} />;
  const header = (
    <>
      <TitleBar
        title={t('tabs.History')}
        subtitle={
          overview
            ? t('common.trips', { count: overview.tripCount })
            : t('common.loading')
        }
      />
      {!isShort && filters}
    </>
  );

  return (
    <Screen header={header}>
      <FlatList
        {...useListProps()}
        ref={list}
        testID="history-list"
        data={history.rows}
        keyExtractor={row => row.entry.id}
        renderItem={renderRow}
        onEndReached={history.loadNextPage}
        ListHeaderComponent={isShort ? <ListCell>{filters}</ListCell> : null}
        ListEmptyComponent={<EmptyHistory history={history} />}
      />
    </Screen>
  );
}
