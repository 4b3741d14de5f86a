import { useTranslation } from 'react-i18next';
import { useAmountFormatter } from '../../hooks/shared/usePreferences';
import type { PriceCandidate } from '../../modules/priceTags/types';

export function useCandidateLabel() {
  const { t } = useTranslation();
  const formatAmount = useAmountFormatter();
  return ({ amountMinor, quantity }: PriceCandidate) =>
    quantity > 1
      ? t('priceScanner.multiBuy', {
          quantity,
          amount: formatAmount(amountMinor),
        })
      : formatAmount(amountMinor);
}
