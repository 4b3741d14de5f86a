import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useItemPhotoFile } from '../../hooks/items/usePhotoFile';
import { getItemTitle } from '../../hooks/shared/descriptions';
import { usePreferences } from '../../hooks/shared/usePreferences';
import { formatAmount, formatDecimal } from '../../modules/money/formatNumber';
import { calculateDiscountMinor } from '../../modules/money/pricing';
import type { CurrencyFormat } from '../../modules/money/types';
import { isMultiBuyItem } from '../../modules/trips/items';
import type { Item } from '../../modules/trips/types';
import type { ListRowProps } from '../ui/layout/ListRow';
import type { BadgeProps } from '../ui/primitives/Badge';
import { Icon } from '../ui/primitives/Icon';
import { ItemPhoto } from './ItemPhoto';

const SOURCE_ICONS = {
  ocr: 'tag-outline',
  code: 'barcode',
  manual: 'pencil-outline',
} as const;

export function createNeedsPriceBadge(t: TFunction): BadgeProps {
  return { label: t('item.needsPrice'), tone: 'warning' };
}

function createDiscountBadge(
  t: TFunction,
  item: Item,
  format: CurrencyFormat,
): BadgeProps | undefined {
  const discountMinor = calculateDiscountMinor(item);
  if (discountMinor === 0) {
    return undefined;
  }
  const discount =
    item.discountType === 'percent'
      ? t('budget.percent', {
          percent: formatDecimal(item.discountValue, format.decimalDelimiter),
        })
      : formatAmount(discountMinor, format);
  return { label: `−${discount}`, tone: 'success' };
}

function describePricing(
  t: TFunction,
  item: Item,
  format: CurrencyFormat,
): Pick<ListRowProps, 'subtitle' | 'amount' | 'badge'> {
  const quantity = formatDecimal(item.quantity, format.decimalDelimiter);
  if (item.needsPrice) {
    return {
      subtitle: t('item.quantityOf', { quantity }),
      badge: createNeedsPriceBadge(t),
    };
  }
  const amount = formatAmount(item.netMinor, format);
  if (isMultiBuyItem(item)) {
    return {
      amount,
      subtitle: t('priceScanner.multiBuy', { quantity: item.quantity, amount }),
    };
  }
  return {
    amount,
    subtitle: `${quantity} × ${formatAmount(item.unitPriceMinor, format)}`,
    badge: createDiscountBadge(t, item, format),
  };
}

/** An item's appearance in the active trip and in a finished one. */
export function useItemRow(item: Item): ListRowProps {
  const { t } = useTranslation();
  const format = usePreferences();
  const photoFile = useItemPhotoFile(item);
  return {
    ...describePricing(t, item, format),
    title: getItemTitle(t, item),
    footnote: item.notes ?? undefined,
    leading: photoFile ? (
      <ItemPhoto file={photoFile} style={StyleSheet.absoluteFill} />
    ) : (
      <Icon name={SOURCE_ICONS[item.source]} color="brandText" />
    ),
  };
}
