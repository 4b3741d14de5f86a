import { useTranslation } from 'react-i18next';
import { useAmountFormatter } from '../../hooks/shared/usePreferences';
import type { ShoppingList } from '../../hooks/shoppingList/useShoppingList';
import { AppText } from '../ui/primitives/AppText';

/** Renders only when the open entries would take the active trip over its limit. */
export function EstimateWarning({
  estimate: { excessMinor },
}: Pick<ShoppingList, 'estimate'>) {
  const { t } = useTranslation();
  const formatAmount = useAmountFormatter();
  return (
    excessMinor > 0 && (
      <AppText variant="detail" color="warningText">
        {t('shoppingList.overLimit', { amount: formatAmount(excessMinor) })}
      </AppText>
    )
  );
}
