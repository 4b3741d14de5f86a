import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/ui/layout/Row';
import { ActionButton } from '../../components/ui/primitives/ActionButton';
import { Badge, type BadgeProps } from '../../components/ui/primitives/Badge';
import type { ItemForm } from '../../hooks/items/useItemForm';
import { usePricingText } from '../../hooks/items/usePricingText';
import { useStackNavigation } from '../../hooks/shared/routes';
import { usePreferences } from '../../hooks/shared/usePreferences';
import { changeSaleUnit } from '../../modules/forms/itemPrefill';
import {
  formatAmount,
  formatPlainAmount,
} from '../../modules/money/formatNumber';
import { parseAmount } from '../../modules/money/parseNumber';
import type { MinorAmount } from '../../modules/money/types';
import { compareWithHistory } from '../../modules/products/priceComparison';
import type { KnownProduct } from '../../modules/products/types';
import { space } from '../../theme/tokens';

interface PriceHistoryHintProps {
  form: ItemForm;
  product: KnownProduct;
  /** The price is that of one weighed pack, which says nothing about another. */
  isWeighedPack: boolean;
}

/** The change since the last purchase, and a link to all of them. */
export function PriceHistoryHint({
  form,
  product,
  isWeighedPack,
}: PriceHistoryHintProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const format = usePreferences();
  const { formatUnitPrice, describePriceDifference } = usePricingText();
  const { productId, lastPurchase } = product;
  if (!lastPurchase) {
    return null;
  }
  const unitPriceMinor = parseAmount(form.values.unitPrice, format).value;
  const differenceMinor =
    unitPriceMinor === undefined
      ? null
      : compareWithHistory(
          { ...form.values, unitPriceMinor },
          { ...product, recentPrices: [] },
        ).differenceMinor;
  const badge: BadgeProps =
    differenceMinor === null
      ? {
          label: t('itemEditor.lastPrice', {
            amount: formatUnitPrice(lastPurchase),
          }),
          tone: 'brand',
        }
      : describePriceDifference(differenceMinor);
  return (
    <Row style={styles.history}>
      {!isWeighedPack && <Badge {...badge} />}
      <ActionButton
        isCompact
        variant="link"
        icon="chart-line"
        label={t('itemEditor.priceHistory')}
        onPress={() => navigation.navigate('Product', { productId })}
      />
    </Row>
  );
}

/** Fills the price with the one that a weighed-goods code holds. */
export function LabelPriceButton({
  form,
  priceMinor,
}: {
  form: ItemForm;
  priceMinor: MinorAmount | null;
}) {
  const { t } = useTranslation();
  const format = usePreferences();
  if (
    priceMinor === null ||
    priceMinor === parseAmount(form.values.unitPrice, format).value
  ) {
    return null;
  }
  return (
    <ActionButton
      isCompact
      label={t('itemEditor.useLabelPrice', {
        amount: formatAmount(priceMinor, format),
      })}
      onPress={() =>
        form.updateValues({
          unitPrice: formatPlainAmount(priceMinor, format),
          ...changeSaleUnit(form.values, 'each', format),
        })
      }
      style={styles.labelPrice}
    />
  );
}

const styles = StyleSheet.create({
  history: { marginVertical: -space.xs, rowGap: 0 },
  labelPrice: { alignSelf: 'center' },
});
