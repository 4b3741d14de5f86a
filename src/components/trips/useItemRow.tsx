import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useItemPhotoFile } from '../../hooks/items/usePhotoFile';
import { usePricingText } from '../../hooks/items/usePricingText';
import { getItemTitle } from '../../hooks/shared/descriptions';
import { usePreferences } from '../../hooks/shared/usePreferences';
import { formatAmount, formatDecimal } from '../../modules/money/formatNumber';
import { toMinorAmount } from '../../modules/money/minorUnits';
import type { Item } from '../../modules/trips/types';
import type { BadgeProps } from '../ui/primitives/Badge';

export type ItemRowContent = ReturnType<typeof useItemRow>;

export function createNeedsPriceBadge(t: TFunction): BadgeProps {
  return { label: t('item.needsPrice'), tone: 'warning' };
}

function useSubtitle(item: Item): string {
  const { t } = useTranslation();
  const format = usePreferences();
  const { formatQuantity, formatUnitPrice } = usePricingText();
  const quantity = formatQuantity(item);
  if (item.needsPrice) {
    return t('item.quantityOf', { quantity });
  }
  const repeatsAmount =
    item.saleUnit === 'each' &&
    item.quantity === 1 &&
    item.netMinor === item.unitPriceMinor;
  const amount = formatAmount(item.depositMinor, format);
  return [
    !repeatsAmount && `${quantity} × ${formatUnitPrice(item)}`,
    item.depositMinor > 0 && t('item.plusDeposit', { amount }),
  ]
    .filter(Boolean)
    .join(' ');
}

function useBadges(item: Item): BadgeProps[] {
  const { t } = useTranslation();
  const format = usePreferences();
  const { describeOffer } = usePricingText();
  if (item.needsPrice) {
    return [createNeedsPriceBadge(t)];
  }
  const labels: string[] = [];
  if (item.offer) {
    labels.push(describeOffer(item.offer, item.saleUnit));
  }
  if (item.discountType !== 'none' && Number(item.discountValue) > 0) {
    const percent = formatDecimal(item.discountValue, format.decimalDelimiter);
    const discount =
      item.discountType === 'percent'
        ? t('budget.percent', { percent })
        : formatAmount(toMinorAmount(item.discountValue), format);
    labels.push(`−${discount}`);
  }
  return labels.map(label => ({ label, tone: 'success' }));
}

/** An item's text in the active trip and in a finished one. Empty parts are "". */
export function useItemRow(item: Item) {
  const { t } = useTranslation();
  const format = usePreferences();
  const title = getItemTitle(t, item);
  const subtitle = useSubtitle(item);
  const badges = useBadges(item);
  const amount = item.needsPrice ? '' : formatAmount(item.netMinor, format);
  const badgeLabels = badges.map(badge => badge.label);
  return {
    title,
    subtitle,
    amount,
    badges,
    notes: item.notes,
    photoFile: useItemPhotoFile(item),
    label: [title, subtitle, amount, ...badgeLabels, item.notes]
      .filter(Boolean)
      .join(', '),
  };
}
