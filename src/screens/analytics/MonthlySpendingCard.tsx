import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '../../components/ui/layout/Row';
import {
  AmountText,
  AppText,
  Caption,
} from '../../components/ui/primitives/AppText';
import { Card } from '../../components/ui/primitives/Card';
import { IconButton } from '../../components/ui/primitives/IconButton';
import {
  useAmountFormatter,
  useDateFormatter,
} from '../../hooks/shared/usePreferences';
import type { AnalyticsReport } from '../../modules/analytics/types';
import type { MonthKey } from '../../modules/history/types';
import { createStyleHook, useAppTheme } from '../../theme/appTheme';
import { radius, size, space } from '../../theme/tokens';
import { AverageLine, MonthlyChart } from './MonthlyChart';

export function MonthlySpendingCard({ report }: { report: AnalyticsReport }) {
  const { months, totalMinor, averageMonthMinor } = report;
  const { t } = useTranslation();
  const styles = useStyles();
  const { cardContentWidth } = useAppTheme();
  const formatAmount = useAmountFormatter();
  const { formatMonth } = useDateFormatter();
  const [selectedMonth, setSelectedMonth] = useState<MonthKey>();
  const matchIndex = months.findIndex(({ month }) => month === selectedMonth);
  const selectedIndex = matchIndex === -1 ? months.length - 1 : matchIndex;
  const selection = months[selectedIndex];
  const selectIndex = (index: number) => setSelectedMonth(months[index]?.month);

  function getStepProps(step: number) {
    return {
      disabled: !months[selectedIndex + step],
      onPress: () => selectIndex(selectedIndex + step),
    };
  }

  return (
    <Card>
      <View accessible>
        <Caption>{t('analytics.totalSpent')}</Caption>
        <AmountText testID="range-total" variant="display">
          {formatAmount(totalMinor)}
        </AmountText>
      </View>
      <Row style={styles.chartHeading}>
        <Caption role="heading">{t('analytics.monthlySpending')}</Caption>
        <View style={styles.legend}>
          <AverageLine width={14} />
          <AppText variant="detail" color="mutedText" style={styles.legendText}>
            {t('analytics.averageMonth', {
              amount: formatAmount(averageMonthMinor),
            })}
          </AppText>
        </View>
      </Row>
      <MonthlyChart
        months={months}
        averageMinor={averageMonthMinor}
        selectedIndex={selectedIndex}
        onSelect={selectIndex}
      />
      {selection && (
        <View style={styles.selection}>
          <IconButton
            variant="plain"
            icon="chevron-left"
            label={t('analytics.previousMonth')}
            {...getStepProps(-1)}
          />
          <View
            accessible
            aria-live="polite"
            testID="selected-month"
            style={styles.selectionText}
          >
            <AmountText maxWidth={cardContentWidth - 2 * size.touchTarget}>
              {formatAmount(selection.totalMinor)}
            </AmountText>
            <AppText variant="detail" color="mutedText" isCentered>
              {`${formatMonth(selection.month)} · ${t('common.trips', { count: selection.tripCount })}`}
            </AppText>
          </View>
          <IconButton
            variant="plain"
            icon="chevron-right"
            label={t('analytics.nextMonth')}
            {...getStepProps(1)}
          />
        </View>
      )}
    </Card>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  chartHeading: { rowGap: 0 },
  legend: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  legendText: { flexShrink: 1 },
  selection: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.control,
    backgroundColor: palette.page,
  },
  selectionText: { flex: 1, alignItems: 'center' },
}));
