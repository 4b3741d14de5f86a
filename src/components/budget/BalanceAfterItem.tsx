import { useTranslation } from 'react-i18next';
import { useAmountFormatter } from '../../hooks/shared/usePreferences';
import {
  calculateBudgetStatus,
  type BudgetUsage,
} from '../../modules/budget/budgetStatus';
import { AppText } from '../ui/primitives/AppText';

const LEVEL_COLORS = {
  within: 'mutedText',
  nearLimit: 'warningText',
  overLimit: 'dangerText',
} as const;

/** `totalMinor` is the trip's total with the unsaved item. */
export function BalanceAfterItem(usage: BudgetUsage) {
  const { t } = useTranslation();
  const formatAmount = useAmountFormatter();
  const { level, differenceMinor } = calculateBudgetStatus(usage);
  return (
    <AppText variant="detail" color={LEVEL_COLORS[level]}>
      {t(
        level === 'overLimit'
          ? 'pricing.overAfterThis'
          : 'pricing.leftAfterThis',
        {
          amount: formatAmount(differenceMinor),
        },
      )}
    </AppText>
  );
}
