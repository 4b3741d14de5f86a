import { StyleSheet } from 'react-native';
import { useItemPhotoFile } from '../../hooks/items/usePhotoFile';
import { usePreferences } from '../../hooks/shared/usePreferences';
import { messages } from '../../i18n/messages';
import { formatAmount, formatDecimal } from '../../modules/money/formatNumber';
import { calculateDiscountMinor } from '../../modules/money/pricing';
import type { CurrencyFormat } from '../../modules/money/types';
import { getItemTitle, isMultiBuyItem } from '../../modules/trips/items';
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

export const NEEDS_PRICE_BADGE: BadgeProps = {
  label: messages.item.needsPrice,
  tone: 'warning',
};

function createDiscountBadge(
  item: Item,
  format: CurrencyFormat,
): BadgeProps | undefined {
  const discountMinor = calculateDiscountMinor(item);
  if (discountMinor === 0) {
    return undefined;
  }
  const discount =
    item.discountType === 'percent'
      ? messages.budget.percent(
          formatDecimal(item.discountValue, format.decimalDelimiter),
        )
      : formatAmount(discountMinor, format);
  return { label: `−${discount}`, tone: 'success' };
}

function describePricing(
  item: Item,
  format: CurrencyFormat,
): Pick<ListRowProps, 'subtitle' | 'amount' | 'badge'> {
  const quantity = formatDecimal(item.quantity, format.decimalDelimiter);
  if (item.needsPrice) {
    return {
      subtitle: messages.item.quantityOf(quantity),
      badge: NEEDS_PRICE_BADGE,
    };
  }
  const amount = formatAmount(item.netMinor, format);
  if (isMultiBuyItem(item)) {
    return {
      amount,
      subtitle: messages.priceScanner.multiBuy(item.quantity, amount),
    };
  }
  return {
    amount,
    subtitle: `${quantity} × ${formatAmount(item.unitPriceMinor, format)}`,
    badge: createDiscountBadge(item, format),
  };
}

/** An item's appearance in the active trip and in a finished one. */
export function useItemRow(item: Item): ListRowProps {
  const format = usePreferences();
  const photoFile = useItemPhotoFile(item);
  return {
    ...describePricing(item, format),
    title: getItemTitle(item),
    footnote: item.notes ?? undefined,
    leading: photoFile ? (
      <ItemPhoto file={photoFile} style={StyleSheet.absoluteFill} />
    ) : (
      <Icon name={SOURCE_ICONS[item.source]} color="brandText" />
    ),
  };
}
