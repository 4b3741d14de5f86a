import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAmountFormatter } from '../../hooks/shared/usePreferences';
import type { BudgetStatus } from '../../modules/budget/budgetStatus';
import type { MinorAmount } from '../../modules/money/types';
import type { IndicatorStyle } from '../../modules/trips/types';
import { space } from '../../theme/tokens';
import { Row } from '../ui/layout/Row';
import { AmountText, Caption } from '../ui/primitives/AppText';
import { Badge } from '../ui/primitives/Badge';
import { Card } from '../ui/primitives/Card';
import { Figure } from '../ui/primitives/Figure';
import { Icon } from '../ui/primitives/Icon';
import { Touchable } from '../ui/primitives/Touchable';
import { BudgetIndicator } from './BudgetIndicator';

const LEVEL_APPEARANCE = {
  within: { card: 'plain', badge: 'success', text: 'withinText' },
  nearLimit: { card: 'plain', badge: 'warning', text: 'warningText' },
  overLimit: { card: 'danger', badge: 'solidDanger', text: 'dangerText' },
} as const;

interface TotalProps {
  status: BudgetStatus;
  caption?: string;
  onPressTotal?(): void;
}

interface BudgetCardProps extends TotalProps, PropsWithChildren {
  indicatorStyle: IndicatorStyle;
  savedMinor?: MinorAmount;
}

const MAX_PERCENT_LABEL = 999;

function Total({ status, caption, onPressTotal }: TotalProps) {
  const { t } = useTranslation();
  const label = caption ?? t('budget.total');
  const total = useAmountFormatter()(status.totalMinor);
  const percent =
    status.percent > MAX_PERCENT_LABEL
      ? `>${MAX_PERCENT_LABEL}`
      : status.percent;
  const content = (
    <>
      <View style={styles.caption}>
        <Caption>{label}</Caption>
        {onPressTotal && (
          <Icon name="chevron-right" color="mutedText" size={16} />
        )}
      </View>
      <Row>
        <AmountText testID="trip-total" variant="total">
          {total}
        </AmountText>
        <Badge
          label={t('budget.percent', { percent })}
          tone={LEVEL_APPEARANCE[status.level].badge}
        />
      </Row>
    </>
  );
  return onPressTotal ? (
    <Touchable aria-label={`${label}, ${total}`} onPress={onPressTotal}>
      {content}
    </Touchable>
  ) : (
    <View accessible>{content}</View>
  );
}

/** The total against the limit. `children` follow the figures. */
export function BudgetCard({
  indicatorStyle,
  savedMinor = 0,
  children,
  ...totalProps
}: BudgetCardProps) {
  const { t } = useTranslation();
  const formatAmount = useAmountFormatter();
  const { status } = totalProps;
  const appearance = LEVEL_APPEARANCE[status.level];
  const amount = formatAmount(status.differenceMinor);
  const isOver = status.level === 'overLimit';
  const isCompact = savedMinor > 0;
  return (
    <Card tone={appearance.card} style={styles.card}>
      <Total {...totalProps} />
      <BudgetIndicator status={status} indicatorStyle={indicatorStyle} />
      <Row>
        <Figure
          isLeading={!isCompact}
          isCompact={isCompact}
          label={t(isOver ? 'budget.balance' : 'budget.remaining')}
          value={isOver ? t('budget.overBy', { amount }) : amount}
          color={appearance.text}
        />
        <Figure
          isCompact={isCompact}
          label={t('budget.limit')}
          value={formatAmount(status.budgetMinor)}
        />
        {savedMinor > 0 && (
          <Figure
            isCompact
            label={t('budget.saved')}
            value={formatAmount(savedMinor)}
          />
        )}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  caption: { flexDirection: 'row', alignItems: 'center' },
});
