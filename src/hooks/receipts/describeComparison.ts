import type { TFunction } from 'i18next';
import type {
  Charge,
  Comparison,
} from '../../modules/receipts/reconciliation/types';
import type { ReceiptLine } from '../../modules/receipts/types';
import { getItemTitle } from '../shared/descriptions';
import type { ReceiptCheck } from './useReceiptCheck';

export function getLineTitle(
  t: TFunction,
  line: ReceiptLine | undefined,
): string {
  return line?.text || t('receipt.unnamedLine');
}

export function getChargeTitle(
  t: TFunction,
  { itemsById }: ReceiptCheck,
  { id, kind }: Charge,
): string {
  const item = itemsById.get(id);
  return item ? getItemTitle(t, item) : t(`receipt.charges.${kind}`);
}

export function describeComparison(
  t: TFunction,
  check: ReceiptCheck,
  { charges, lines }: Comparison,
) {
  const titles = new Set(
    charges.map(charge => getChargeTitle(t, check, charge)),
  );
  const isScanned = charges.every(
    ({ id }) => check.itemsById.get(id)?.source === 'ocr',
  );
  return {
    title:
      [...titles].join(', ') ||
      (lines[0]?.kind === 'tax'
        ? t('receipt.charges.tax')
        : getLineTitle(t, lines[0])),
    /** Where the expected amount comes from. */
    expectedLabel: t(isScanned ? 'receipt.tag' : 'receipt.expected'),
    tagPicturePath: charges
      .map(({ id }) => check.tagPicturePaths[id])
      .find(Boolean),
  };
}
