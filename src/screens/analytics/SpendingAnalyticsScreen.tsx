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
import { messages } from '../../i18n/messages';
import {
  ANALYTICS_RANGES,
  type AnalyticsReport,
} from '../../modules/analytics/types';
import { createStyleHook, useAppTheme } from '../../theme/appTheme';
import { ExpensiveItems } from './ExpensiveItems';
import { MonthlySpendingCard } from './MonthlySpendingCard';
import { TopStoresCard } from './TopStoresCard';

const text = messages.analytics;
const MIN_WIDTH_FOR_FULL_LABELS = 335;
/** The longest amount that fits a half-width card. */
const MAX_HALF_WIDTH_LENGTH = 10;

function EmptyReport() {
  return useHistoryOverview()?.tripCount ? (
    <StatusMessage
      icon="calendar-blank-outline"
      title={text.emptyRangeTitle}
      body={text.emptyRangeHint}
    />
  ) : (
    <StatusMessage
      icon="chart-box-outline"
      title={text.emptyTitle}
      body={text.emptyHint}
    />
  );
}

function Report({ report }: { report: AnalyticsReport }) {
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
          <Figure label={text.averageTrip} value={average} />
        </Card>
        <Card style={styles.statistic}>
          <Figure
            label={text.overBudget}
            value={text.shareOfTrips(overBudgetPercent)}
          />
        </Card>
      </Row>
      <TopStoresCard stores={report.topStores} />
      <ExpensiveItems items={report.expensiveItems} />
    </>
  );
}

export function SpendingAnalyticsScreen() {
  const { range, setRange, reportQuery } = useSpendingReport();
  const { formatShortMonth } = useDateFormatter();
  const { contentWidth, fontScale } = useAppTheme();
  const formatMonthCount =
    contentWidth / fontScale < MIN_WIDTH_FOR_FULL_LABELS
      ? text.shortRangeMonths
      : text.rangeMonths;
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
          title={messages.tabs.Analytics}
          subtitle={period || text.subtitle}
        />
      }
    >
      <ScreenScrollView>
        <ChoiceGroup
          label={text.range}
          options={ANALYTICS_RANGES}
          value={range}
          getOptionLabel={option =>
            option === 'all' ? text.rangeAll : formatMonthCount(option)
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
