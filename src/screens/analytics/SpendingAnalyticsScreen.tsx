import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../components/ui/layout/QueryFallback';
import { Row } from '../../components/ui/layout/Row';
import { Screen, ScreenScrollView } from '../../components/ui/layout/Screen';
import { StatusMessage } from '../../components/ui/layout/StatusMessage';
import { TitleBar } from '../../components/ui/layout/TitleBar';
import { Card } from '../../components/ui/primitives/Card';
import { ChoiceGroup } from '../../components/ui/primitives/ChoiceGroup';
import { Figure } from '../../components/ui/primitives/Figure';
import { useSpendingReport } from '../../hooks/analytics/useSpendingReport';
import { useHistoryOverview } from '../../hooks/history/useTripHistory';
import {
  useAmountFormatter,
  useDateFormatter,
} from '../../hooks/shared/usePreferences';
import { formatPercentage } from '../../modules/analytics/report';
import {
  ANALYTICS_RANGES,
  type AnalyticsRange,
  type AnalyticsReport,
} from '../../modules/analytics/types';
import { useAppTheme } from '../../theme/appTheme';
import { ExpensiveItems } from './ExpensiveItems';
import { MonthlySpendingCard } from './MonthlySpendingCard';
import { PriceChanges } from './PriceChanges';
import { TopStoresCard } from './TopStoresCard';

const MIN_WIDTH_FOR_FULL_LABELS = 335;

function EmptyReport() {
  const { t } = useTranslation();
  return useHistoryOverview()?.tripCount ? (
    <StatusMessage
      icon="calendar-blank-outline"
      title={t('analytics.emptyRangeTitle')}
      body={t('analytics.emptyRangeHint')}
    />
  ) : (
    <StatusMessage
      icon="chart-box-outline"
      title={t('analytics.emptyTitle')}
      body={t('analytics.emptyHint')}
    />
  );
}

function Statistics({ report }: { report: AnalyticsReport }) {
  const { t } = useTranslation();
  const formatAmount = useAmountFormatter();
  const { averageTripMinor, savedMinor, overBudgetTripCount, tripCount } =
    report;
  return (
    <Card>
      <Row>
        <Figure
          isLeading
          label={t('analytics.averageTrip')}
          value={formatAmount(averageTripMinor)}
        />
        <Figure
          label={t('analytics.overBudget')}
          value={t('analytics.shareOfTrips', {
            percent: formatPercentage(overBudgetTripCount / tripCount),
          })}
        />
      </Row>
      {savedMinor > 0 && (
        <Row>
          <Figure
            isLeading
            label={t('history.views.trips')}
            value={String(tripCount)}
          />
          <Figure
            label={t('analytics.saved')}
            value={formatAmount(savedMinor)}
            color="withinText"
          />
        </Row>
      )}
    </Card>
  );
}

function Report({
  report,
  range,
}: {
  report: AnalyticsReport;
  range: AnalyticsRange;
}) {
  if (report.tripCount === 0) {
    return <EmptyReport />;
  }
  return (
    <>
      <MonthlySpendingCard report={report} />
      <Statistics report={report} />
      <TopStoresCard stores={report.topStores} />
      <PriceChanges range={range} />
      <ExpensiveItems items={report.expensiveItems} />
    </>
  );
}

export function SpendingAnalyticsScreen() {
  const { t } = useTranslation();
  const { range, setRange, reportQuery } = useSpendingReport();
  const { formatShortMonth } = useDateFormatter();
  const { contentWidth, fontScale } = useAppTheme();
  const rangeLabelKey =
    contentWidth / fontScale < MIN_WIDTH_FOR_FULL_LABELS
      ? 'analytics.shortRangeMonths'
      : 'analytics.rangeMonths';
  const report = reportQuery.data;
  const period = report?.months
    .filter(
      (_summary, index, months) => index === 0 || index === months.length - 1,
    )
    .map(({ month }) => formatShortMonth(month))
    .join(' – ');

  return (
    <Screen
      header={
        <TitleBar
          title={t('tabs.Analytics')}
          subtitle={period || t('analytics.subtitle')}
        />
      }
    >
      <ScreenScrollView>
        <ChoiceGroup
          label={t('analytics.range')}
          options={ANALYTICS_RANGES}
          value={range}
          getOptionLabel={option =>
            option === 'all'
              ? t('analytics.rangeAll')
              : t(rangeLabelKey, { monthCount: option })
          }
          onChange={setRange}
        />
        {report ? (
          <Report report={report} range={range} />
        ) : (
          <QueryFallback query={reportQuery} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
