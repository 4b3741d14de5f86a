import { roundToStep } from '../../src/modules/checkout/amounts';
import { sumLines } from '../../src/modules/checkout/lineSums';
import { calculateTripTotals } from '../../src/modules/checkout/tripTotals';
import {
  formatDecimal,
  formatPlainAmount,
} from '../../src/modules/money/formatNumber';
import type { CurrencyFormat } from '../../src/modules/money/types';
import { foldText } from '../../src/modules/text/foldText';
import type { Item, TripWithItems } from '../../src/modules/trips/types';

export interface ReceiptRow {
  text: string;
  amount?: string;
  style?: 'centered' | 'indented' | 'bold';
}

const MAX_NAME_LENGTH = 20;
const OVERCHARGE_SHARE = 0.15;

/** Tills print capitals without accents, and cut long names. */
function abbreviateName(name: string): string {
  return foldText(name).toUpperCase().slice(0, MAX_NAME_LENGTH).trim();
}

/** Raises one item's amount, preferring one with a tag picture, then one that leaves the tax alone. */
function addOvercharge(
  items: Item[],
  { fractionDigits }: CurrencyFormat,
): Item[] {
  const pricedItems = items.filter(item => item.netMinor > 0);
  const target =
    pricedItems.find(item => item.source === 'ocr') ??
    pricedItems.find(item => item.taxRateIndex === null) ??
    pricedItems[0];
  return items.map(item => {
    const excessMinor =
      item === target
        ? Math.max(
            10 ** (2 - fractionDigits),
            roundToStep(item.netMinor * OVERCHARGE_SHARE, fractionDigits),
          )
        : 0;
    return {
      ...item,
      grossMinor: item.grossMinor + excessMinor,
      netMinor: item.netMinor + excessMinor,
    };
  });
}

/** What a till would print for the trip, with one overcharge. */
export function createSampleReceipt(
  { trip, items }: TripWithItems,
  format: CurrencyFormat,
): ReceiptRow[] {
  const chargedItems = addOvercharge([...items].reverse(), format);
  const totals = calculateTripTotals(
    sumLines(chargedItems),
    trip,
    format.fractionDigits,
  );

  function createRows(
    text: string,
    amountMinor: number,
    style?: ReceiptRow['style'],
  ): ReceiptRow[] {
    const amount = `${amountMinor < 0 ? '-' : ''}${formatPlainAmount(Math.abs(amountMinor), format)}`;
    return amountMinor === 0 && style !== 'bold'
      ? []
      : [{ text, amount, style }];
  }

  function createItemRows({
    name,
    quantity,
    grossMinor,
    netMinor,
    depositTotalMinor,
  }: Item): ReceiptRow[] {
    const unitPrice = formatPlainAmount(
      roundToStep(grossMinor / quantity, format.fractionDigits),
      format,
    );
    const quantityText = `${formatDecimal(quantity, format.decimalDelimiter)} x ${unitPrice}`;
    return [
      ...createRows(abbreviateName(name ?? 'Grocery'), grossMinor),
      ...(quantity === 1
        ? []
        : [{ text: quantityText, style: 'indented' as const }]),
      ...createRows('DISCOUNT', netMinor - grossMinor, 'indented'),
      ...createRows('DEPOSIT', depositTotalMinor, 'indented'),
    ];
  }

  return [
    {
      text: abbreviateName(trip.storeName ?? 'Sample Market'),
      style: 'centered',
    },
    { text: '12 Harbour Road', style: 'centered' },
    { text: '' },
    ...chargedItems.flatMap(createItemRows),
    ...createRows('FEE', totals.feeMinor),
    ...createRows('COUPON', -totals.couponMinor),
    ...trip.adjustments.flatMap(adjustment =>
      adjustment.type === 'voucher'
        ? createRows('VOUCHER', -adjustment.amountMinor)
        : [],
    ),
    { text: '' },
    ...createRows('TAX', totals.taxMinor),
    ...createRows('TOTAL', totals.totalMinor, 'bold'),
    ...createRows('CARD', totals.totalMinor),
    { text: '' },
    { text: 'Thank you for shopping with us', style: 'centered' },
  ];
}
