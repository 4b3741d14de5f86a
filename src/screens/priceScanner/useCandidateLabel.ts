import { useAmountFormatter } from '../../hooks/shared/usePreferences';
import { messages } from '../../i18n/messages';
import type { PriceCandidate } from '../../modules/priceTags/types';

export function useCandidateLabel() {
  const formatAmount = useAmountFormatter();
  return ({ amountMinor, quantity }: PriceCandidate) =>
    quantity > 1
      ? messages.priceScanner.multiBuy(quantity, formatAmount(amountMinor))
      : formatAmount(amountMinor);
}
