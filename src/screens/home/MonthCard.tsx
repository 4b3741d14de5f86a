import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BudgetIndicator } from '../../components/budget/BudgetIndicator';
import { useOpenNewTrip } from '../../components/trips/NewTripProvider';
import { Row } from '../../components/ui/layout/Row';
import { ActionButton } from '../../components/ui/primitives/ActionButton';
import {
  AmountText,
  AppText,
  Caption,
} from '../../components/ui/primitives/AppText';
import { Card } from '../../components/ui/primitives/Card';
import {
  useAmountFormatter,
  useDateFormatter,
} from '../../hooks/shared/usePreferences';
import type { MonthSpending } from '../../modules/budget/monthlyBudget';
import { space } from '../../theme/tokens';
import { MonthlyBudgetSheet } from './MonthlyBudgetSheet';

function BudgetProgress({ budgetStatus, remainingDayCount }: MonthSpending) {
  const { t } = useTranslation();
  const formatAmount = useAmountFormatter();
  if (!budgetStatus) {
    return null;
  }
  const isOver = budgetStatus.level === 'overLimit';
  const balance = t(isOver ? 'home.overBudget' : 'home.leftOfBudget', {
    amount: formatAmount(budgetStatus.differenceMinor),
    budget: formatAmount(budgetStatus.budgetMinor),
  });
  return (
    <>
      <BudgetIndicator status={budgetStatus} indicatorStyle="bar" />
      <AppText variant="detail" color={isOver ? 'dangerText' : 'secondaryText'}>
        {`${balance} · ${t('home.daysToGo', { count: remainingDayCount })}`}
      </AppText>
    </>
  );
}

function useMonthDescription({
  includesActiveTrip,
  tripCount,
  savedMinor,
}: MonthSpending) {
  const { t } = useTranslation();
  const formatAmount = useAmountFormatter();
  if (includesActiveTrip) {
    return t('home.includesActiveTrip');
  }
  const trips = t('common.trips', { count: tripCount });
  return savedMinor > 0
    ? `${trips} · ${t('home.savedWithDiscounts', { amount: formatAmount(savedMinor) })}`
    : trips;
}

interface MonthCardProps {
  spending: MonthSpending;
  /** The card then follows that of the trip, in a smaller form. */
  hasActiveTrip: boolean;
}

export function MonthCard({ spending, hasActiveTrip }: MonthCardProps) {
  const { t } = useTranslation();
  const formatAmount = useAmountFormatter();
  const { formatMonthName } = useDateFormatter();
  const openNewTrip = useOpenNewTrip();
  const description = useMonthDescription(spending);
  const [isEditingBudget, setIsEditingBudget] = useState(false);
  return (
    <Card>
      <View style={styles.summary}>
        <Row style={styles.captionBar}>
          <Caption>
            {t('home.spentIn', { month: formatMonthName(spending.month) })}
          </Caption>
          <ActionButton
            isCompact
            variant="link"
            label={t(
              spending.budgetStatus ? 'home.editBudget' : 'home.setBudget',
            )}
            onPress={() => setIsEditingBudget(true)}
            style={styles.budgetButton}
          />
        </Row>
        <AmountText
          testID="month-total"
          variant={hasActiveTrip ? 'title' : 'total'}
        >
          {formatAmount(spending.totalMinor)}
        </AmountText>
        <BudgetProgress {...spending} />
        <AppText variant="detail" color="mutedText">
          {spending.tripCount > 0 || hasActiveTrip
            ? description
            : t('home.noTripsThisMonth')}
        </AppText>
      </View>
      {!hasActiveTrip && (
        <ActionButton
          label={t('home.startTrip')}
          icon="cart-plus"
          onPress={openNewTrip}
        />
      )}
      {isEditingBudget && (
        <MonthlyBudgetSheet onClosed={() => setIsEditingBudget(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.xs },
  captionBar: { zIndex: 1 },
  budgetButton: { marginVertical: -space.md, marginHorizontal: -space.xs },
});
