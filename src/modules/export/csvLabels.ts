import type { Offer } from '../checkout/types';
import { formatDecimal, formatPlainAmount } from '../money/formatNumber';
import type { AmountSyntax } from '../money/types';
import type { Column, RowLabels } from './rows';

/** Part of the file format, so the same in every language. A new column goes last. */
export const CSV_HEADERS = new Map<Column, string>([
  ['date', 'Date'],
  ['time', 'Time'],
  ['store', 'Store'],
  ['item', 'Item'],
  ['quantity', 'Quantity'],
  ['unitPrice', 'Unit price'],
  ['discount', 'Discount'],
  ['netPrice', 'Net price'],
  ['currency', 'Currency'],
  ['code', 'Code'],
  ['notes', 'Notes'],
  ['limit', 'Trip limit'],
  ['status', 'Trip status'],
  ['saleUnit', 'Sale unit'],
  ['offer', 'Offer'],
  ['deposit', 'Deposit'],
  ['saved', 'Saved'],
  ['taxRate', 'Tax rate'],
  ['packSize', 'Pack size'],
  ['packUnit', 'Pack unit'],
  ['tripId', 'Trip ID'],
  ['coupon', 'Trip coupon'],
  ['tax', 'Trip tax'],
  ['fees', 'Trip fees'],
  ['vouchers', 'Trip vouchers'],
  ['total', 'Trip total'],
  ['paid', 'Trip paid'],
  ['spent', 'Trip spent'],
]);

function describeOffer(offer: Offer, syntax: AmountSyntax): string {
  const { decimalDelimiter } = syntax;
  switch (offer.type) {
    case 'multiBuy':
      return `${offer.count} for ${formatPlainAmount(offer.totalMinor, syntax)}`;
    case 'buyGet':
      return `Buy ${offer.buyCount} get ${offer.getCount} at ${formatDecimal(offer.percent, decimalDelimiter)}% off`;
    case 'quantityTier':
      return offer.tiers
        .map(
          tier =>
            `${formatPlainAmount(tier.unitPriceMinor, syntax)} from ${formatDecimal(tier.minQuantity, decimalDelimiter)}`,
        )
        .join(' / ');
  }
}

export function createCsvLabels(syntax: AmountSyntax): RowLabels {
  return {
    currencySymbol: syntax.currencySymbol,
    tripStates: { active: 'In progress', completed: 'Finished' },
    each: 'each',
    getItemTitle: item => item.name ?? `Item ${item.itemNumber}`,
    describeOffer: offer => describeOffer(offer, syntax),
  };
}
