import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAmountFormatter } from '../../hooks/shared/usePreferences';
import type { BudgetStatus } from '../../modules/budget/budgetStatus';
import type { IndicatorStyle } from '../../modules/trips/types';
import { space } from '../../theme/tokens';
import { Row } from '../ui/layout/Row';
import { AmountText, Caption } from '../ui/primitives/AppText';
import { Badge } from '../ui/primitives/Badge';
import { Card } from '../ui/primitives/Card';
import { Figure } from '../ui/primitives/Figure';
import { BudgetIndicator } from './BudgetIndicator';

const LEVEL_APPEARANCE = {
  within: { card: 'plain', badge: 'success', text: 'withinText' },
  nearLimit: { card: 'plain', badge: 'warning', text: 'warningText' },
  overLimit: { card: 'danger', badge: 'solidDanger', text: 'dangerText' },
} as const;

interface BudgetCardProps extends PropsWithChildren {
  status: BudgetStatus;
  indicatorStyle: IndicatorStyle;
  caption?: string;
}

const MAX_PERCENT_LABEL = 999;

/** The total against the limit. `children` follow the figures. */
export function BudgetCard({
  status,
  indicatorStyle,
  caption,
  children,
}: BudgetCardProps) {
  const { t } = useTranslation();
  const formatAmount = useAmountFormatter();
  const appearance = LEVEL_APPEARANCE[status.level];
  const difference = formatAmount(status.differenceMinor);
  return (
    <Card tone={appearance.card} style={styles.card}>
      <View accessible>
        <Caption>{caption ?? t('budget.total')}</Caption>
        <Row>
          <AmountText testID="trip-total" variant="total">
            {formatAmount(status.totalMinor)}
          </AmountText>
          <Badge
            label={t('budget.percent', {
              percent:
                status.percent > MAX_PERCENT_LABEL
                  ? `>${MAX_PERCENT_LABEL}`
                  : status.percent,
            })}
            tone={appearance.badge}
          />
        </Row>
      </View>
      <BudgetIndicator status={status} indicatorStyle={indicatorStyle} />
      <Row>
        <Figure
          isLeading
          label={t('budget.remaining')}
          value={
            status.level === 'overLimit'
              ? t('budget.overBy', { amount: difference })
              : difference
          }
          color={appearance.text}
        />
        <Figure
          label={t('budget.limit')}
          value={formatAmount(status.budgetMinor)}
        />
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
});
