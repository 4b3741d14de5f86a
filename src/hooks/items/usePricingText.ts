import { useTranslation } from 'react-i18next';
import type {
  ItemPricing,
  Offer,
  SaleUnit,
} from '../../modules/checkout/types';
import { getScaleUnit, toScaleValue } from '../../modules/checkout/units';
import { formatAmount, formatDecimal } from '../../modules/money/formatNumber';
import { usePreferences } from '../shared/usePreferences';

type UnitPrice = Pick<ItemPricing, 'unitPriceMinor' | 'saleUnit'>;
type Quantity = Pick<ItemPricing, 'quantity' | 'saleUnit'>;

/** The wording of units, quantities and offers on every screen. */
export function usePricingText() {
  const { t } = useTranslation();
  const format = usePreferences();

  /** "$1.89" or "$1.49/lb". */
  function formatUnitPrice({ unitPriceMinor, saleUnit }: UnitPrice) {
    const amount = formatAmount(unitPriceMinor, format);
    return saleUnit === 'each'
      ? amount
      : `${amount}/${t(`pricing.units.${saleUnit}`)}`;
  }

  /** "$1.89 each" or "$1.49 per lb". */
  function describeUnitPrice({ unitPriceMinor, saleUnit }: UnitPrice): string {
    const amount = formatAmount(unitPriceMinor, format);
    return saleUnit === 'each'
      ? t('pricing.priceEach', { amount })
      : t('pricing.pricePerUnit', {
          amount,
          unit: t(`pricing.units.${saleUnit}`),
        });
  }

  /** "Each" or "per 100 g". */
  function describeSaleUnit(saleUnit: SaleUnit): string {
    return saleUnit === 'each'
      ? t('pricing.each')
      : t('pricing.perUnit', { unit: t(`pricing.units.${saleUnit}`) });
  }

  /** "3", "2.37 lb" or "250 g". */
  function formatQuantity({ quantity, saleUnit }: Quantity) {
    const digits = formatDecimal(
      toScaleValue(quantity, saleUnit),
      format.decimalDelimiter,
    );
    return saleUnit === 'each'
      ? digits
      : `${digits}\u00a0${t(`pricing.units.${getScaleUnit(saleUnit)}`)}`;
  }

  function describeOffer(offer: Offer, saleUnit: SaleUnit = 'each'): string {
    switch (offer.type) {
      case 'multiBuy':
        return t('pricing.multiBuy', {
          quantity: offer.count,
          amount: formatAmount(offer.totalMinor, format),
        });
      case 'buyGet':
        return t(
          Number(offer.percent) === 100
            ? 'pricing.buyGetFree'
            : 'pricing.buyGetReduced',
          {
            ...offer,
            percent: formatDecimal(offer.percent, format.decimalDelimiter),
          },
        );
      case 'quantityTier':
        return offer.tiers
          .map(({ minQuantity, unitPriceMinor }) =>
            t('pricing.tier', {
              amount: describeUnitPrice({ unitPriceMinor, saleUnit }),
              quantity: formatQuantity({ quantity: minQuantity, saleUnit }),
            }),
          )
          .join(', ');
    }
  }

  /** `differenceMinor` is a price less the last one. */
  function describePriceDifference(differenceMinor: number) {
    if (differenceMinor === 0) {
      return { label: t('itemEditor.samePrice'), tone: 'brand' } as const;
    }
    const amount = formatAmount(Math.abs(differenceMinor), format);
    return differenceMinor > 0
      ? ({
          label: t('itemEditor.priceUp', { amount }),
          tone: 'warning',
        } as const)
      : ({
          label: t('itemEditor.priceDown', { amount }),
          tone: 'success',
        } as const);
  }

  return {
    describePriceDifference,
    formatUnitPrice,
    describeUnitPrice,
    describeSaleUnit,
    formatQuantity,
    describeOffer,
  };
}
