import type { TFunction } from 'i18next';
import type { BudgetStatus } from '../../modules/budget/budgetStatus';
import { formatAmount } from '../../modules/money/formatNumber';
import type { CurrencyFormat } from '../../modules/money/types';
import { countUnpricedItems } from '../../modules/trips/items';
import type { Item, TripWithItems } from '../../modules/trips/types';

export function getItemTitle(
  t: TFunction,
  item: Pick<Item, 'name' | 'itemNumber'>,
): string {
  return item.name ?? t('item.fallbackName', { numberOrCode: item.itemNumber });
}

/** "€7.60 left" or "Over by €3.15". */
export function describeBalance(
  t: TFunction,
  status: BudgetStatus,
  format: CurrencyFormat,
): string {
  return t(status.level === 'overLimit' ? 'budget.overBy' : 'budget.left', {
    amount: formatAmount(status.differenceMinor, format),
  });
}

/** The reasons why the active trip's total is not what it will count as spent. */
export function listTotalWarnings(
  t: TFunction,
  { trip, items }: TripWithItems,
  format: CurrencyFormat,
): string[] {
  const count = countUnpricedItems(items);
  const warnings: string[] =
    count > 0 ? [t('trip.unpricedWarning', { count })] : [];
  if (trip.paidMinor !== null) {
    const amount = formatAmount(trip.paidMinor, format);
    warnings.push(t('trip.paidTotalNote', { amount }));
  }
  return warnings;
}
