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
import {
  ANALYTICS_RANGES,
  type AnalyticsReport,
} from '../../modules/analytics/types';
import { createStyleHook, useAppTheme } from '../../theme/appTheme';
import { ExpensiveItems } from './ExpensiveItems';
import { MonthlySpendingCard } from './MonthlySpendingCard';
import { TopStoresCard } from './TopStoresCard';

const MIN_WIDTH_FOR_FULL_LABELS = 335;
/** The longest amount that fits a half-width card. */
const MAX_HALF_WIDTH_LENGTH = 10;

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

function Report({ report }: { report: AnalyticsReport }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatAmount = useAmountFormatter();
  if (report.tripCount === 0) {
    return <EmptyReport />;
  }
  const average = formatAmount(report.averageTripMinor);
  const overBudgetPercent = Math.round(
    (100 * report.overBudgetTripCount) / report.tripCount,
  );
  return (
    <>
      <MonthlySpendingCard
        months={report.months}
        totalMinor={report.totalMinor}
      />
      <Row>
        <Card
          style={[
            styles.statistic,
            average.length > MAX_HALF_WIDTH_LENGTH && styles.fullWidth,
          ]}
        >
          <Figure label={t('analytics.averageTrip')} value={average} />
        </Card>
        <Card style={styles.statistic}>
          <Figure
            label={t('analytics.overBudget')}
            value={t('analytics.shareOfTrips', { percent: overBudgetPercent })}
          />
        </Card>
      </Row>
      <TopStoresCard stores={report.topStores} />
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
          <Report report={report} />
        ) : (
          <QueryFallback query={reportQuery} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const useStyles = createStyleHook(({ fontScale }) => ({
  statistic: {
    flexDirection: 'row',
    flexGrow: 1,
    flexBasis: 160 * fontScale,
    maxWidth: '100%',
  },
  fullWidth: { flexBasis: '100%' },
}));
