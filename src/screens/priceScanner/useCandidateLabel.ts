import { usePricingText } from '../../hooks/items/usePricingText';
import type { SaleUnit } from '../../modules/checkout/types';
import type { PriceCandidate } from '../../modules/priceTags/types';

export function useCandidateLabel(saleUnit: SaleUnit) {
  const { describeOffer, describeUnitPrice, formatUnitPrice } =
    usePricingText();
  return ({ unitPriceMinor, quantity, offer }: PriceCandidate) => {
    if (offer && quantity > 1) {
      return describeOffer(offer);
    }
    return offer || saleUnit !== 'each'
      ? describeUnitPrice({ unitPriceMinor, saleUnit })
      : formatUnitPrice({ unitPriceMinor, saleUnit });
  };
}
