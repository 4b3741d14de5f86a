import type { TFunction } from 'i18next';
import type { BudgetStatus } from '../../modules/budget/budgetStatus';
import { formatAmount } from '../../modules/money/formatNumber';
import type { CurrencyFormat } from '../../modules/money/types';
import type { Item } from '../../modules/trips/types';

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
