import { useTranslation } from 'react-i18next';
import { useAmountFormatter } from '../../hooks/shared/usePreferences';
import { useMonthlyBudget } from '../../hooks/trips/useMonthlyBudget';
import { AppText } from '../ui/primitives/AppText';

/** Renders nothing without a monthly budget. */
export function MonthlyRemainder() {
  const { t } = useTranslation();
  const formatAmount = useAmountFormatter();
  const status = useMonthlyBudget().spending?.budgetStatus;
  if (!status) {
    return null;
  }
  const isOver = status.level === 'overLimit';
  return (
    <AppText
      variant="detail"
      color={isOver ? 'dangerText' : 'secondaryText'}
      isCentered
    >
      {t(isOver ? 'home.monthlyExcess' : 'home.monthlyRemainder', {
        amount: formatAmount(status.differenceMinor),
      })}
    </AppText>
  );
}
