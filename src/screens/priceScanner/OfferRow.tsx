import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ui/primitives/ActionButton';
import { usePricingText } from '../../hooks/items/usePricingText';
import { useAmountFormatter } from '../../hooks/shared/usePreferences';
import { isCountedLine } from '../../modules/checkout/itemPricing';
import { getNextOfferQuantity } from '../../modules/checkout/offers';
import type { Offer } from '../../modules/checkout/types';
import { TermRow } from './TermRow';
import type { TagPanelProps } from './types';

/** What completing the offer costs and the quantity that does so, or else what it saves. */
function useOfferAdvice(
  offer: Offer,
  { scannedItem, previewItem }: TagPanelProps['form'],
): { text?: string; quantity?: number; lineQuantity?: number } {
  const { t } = useTranslation();
  const formatAmount = useAmountFormatter();
  if (!scannedItem) {
    return {};
  }
  const { draft } = scannedItem;
  const line = previewItem(scannedItem);
  const lineQuantity = getNextOfferQuantity(offer, line.quantity);
  if (lineQuantity === null || !isCountedLine(draft)) {
    const savingMinor = line.grossMinor - line.netMinor;
    const amount = formatAmount(savingMinor);
    return savingMinor > 0
      ? { text: t('priceScanner.offerSaving', { amount }) }
      : {};
  }
  const count = lineQuantity - line.quantity;
  const quantity = draft.quantity + count;
  const extraMinor =
    previewItem({ ...scannedItem, draft: { ...draft, quantity } }).addedMinor -
    line.addedMinor;
  const text =
    extraMinor > 0
      ? t('priceScanner.moreCosts', { count, amount: formatAmount(extraMinor) })
      : t('priceScanner.moreIsFree', { count });
  return { text, quantity, lineQuantity };
}

export function OfferRow({
  scanner,
  form,
  offer,
}: TagPanelProps & { offer: Offer }) {
  const { t } = useTranslation();
  const { describeOffer } = usePricingText();
  const { text, quantity, lineQuantity } = useOfferAdvice(offer, form);
  return (
    <TermRow
      tone="success"
      label={describeOffer(offer, form.values.saleUnit)}
      text={text}
    >
      {lineQuantity !== undefined && (
        <ActionButton
          isCompact
          variant="link"
          label={t('priceScanner.makeIt', { quantity: lineQuantity })}
          onPress={() => scanner.editTag({ quantity: String(quantity) })}
        />
      )}
    </TermRow>
  );
}
