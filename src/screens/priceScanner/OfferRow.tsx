import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '../../components/ui/layout/Row';
import { ActionButton } from '../../components/ui/primitives/ActionButton';
import { AppText } from '../../components/ui/primitives/AppText';
import { Badge } from '../../components/ui/primitives/Badge';
import { usePricingText } from '../../hooks/items/usePricingText';
import { useAmountFormatter } from '../../hooks/shared/usePreferences';
import { isCountedLine } from '../../modules/checkout/itemPricing';
import { getNextOfferQuantity } from '../../modules/checkout/offers';
import type { Offer } from '../../modules/checkout/types';
import { createStyleHook } from '../../theme/appTheme';
import { radius, size, space } from '../../theme/tokens';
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
  const styles = useStyles();
  const { describeOffer } = usePricingText();
  const { text, quantity, lineQuantity } = useOfferAdvice(offer, form);
  return (
    <View testID="scan-offer" style={styles.row}>
      <Row style={styles.description}>
        <Badge
          tone="success"
          label={describeOffer(offer, form.values.saleUnit)}
        />
        {text !== undefined && <AppText variant="detail">{text}</AppText>}
      </Row>
      {lineQuantity !== undefined && (
        <ActionButton
          isCompact
          variant="link"
          label={t('priceScanner.makeIt', { quantity: lineQuantity })}
          onPress={() => scanner.editTag({ quantity: String(quantity) })}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  row: {
    minHeight: size.touchTarget + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.field,
  },
  description: {
    flex: 1,
    justifyContent: 'flex-start',
    rowGap: 2,
    paddingVertical: 6,
  },
}));
