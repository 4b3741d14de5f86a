import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/ui/layout/Row';
import { ActionButton } from '../../components/ui/primitives/ActionButton';
import { Badge, type BadgeProps } from '../../components/ui/primitives/Badge';
import type { FormInput } from '../../hooks/shared/formInputs';
import { usePreferences } from '../../hooks/shared/usePreferences';
import {
  formatAmount,
  formatPlainAmount,
} from '../../modules/money/formatNumber';
import { parseAmount } from '../../modules/money/parseNumber';
import type { CurrencyFormat, MinorAmount } from '../../modules/money/types';
import type { ProductPurchase } from '../../modules/trips/types';

function comparePrices(
  t: TFunction,
  priceMinor: MinorAmount | undefined,
  lastPriceMinor: MinorAmount,
  format: CurrencyFormat,
): BadgeProps {
  if (priceMinor === undefined) {
    return {
      label: t('itemEditor.lastPrice', {
        amount: formatAmount(lastPriceMinor, format),
      }),
      tone: 'brand',
    };
  }
  if (priceMinor === lastPriceMinor) {
    return { label: t('itemEditor.samePrice'), tone: 'brand' };
  }
  const difference = formatAmount(
    Math.abs(priceMinor - lastPriceMinor),
    format,
  );
  return priceMinor > lastPriceMinor
    ? {
        label: t('itemEditor.priceUp', { amount: difference }),
        tone: 'warning',
      }
    : {
        label: t('itemEditor.priceDown', { amount: difference }),
        tone: 'success',
      };
}

interface PriceHintsProps {
  unitPrice: FormInput;
  lastPurchase: ProductPurchase | null;
  suggestedPriceMinor: MinorAmount | null;
  onScanPrice(): void;
}

/** Ways to fill the price without typing, and its change since the last purchase. */
export function PriceHints({
  unitPrice: { inputProps },
  lastPurchase,
  suggestedPriceMinor,
  onScanPrice,
}: PriceHintsProps) {
  const { t } = useTranslation();
  const format = usePreferences();
  const priceMinor = parseAmount(inputProps.value, format).value;
  return (
    <Row style={styles.hints}>
      {lastPurchase && (
        <Badge
          {...comparePrices(t, priceMinor, lastPurchase.unitPriceMinor, format)}
        />
      )}
      {suggestedPriceMinor !== null && suggestedPriceMinor !== priceMinor && (
        <ActionButton
          isCompact
          label={t('itemEditor.useLabelPrice', {
            amount: formatAmount(suggestedPriceMinor, format),
          })}
          onPress={() =>
            inputProps.onChangeText(
              formatPlainAmount(suggestedPriceMinor, format),
            )
          }
        />
      )}
      <ActionButton
        isCompact
        variant="accent"
        icon="line-scan"
        label={t('trip.scanPrice')}
        onPress={onScanPrice}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  hints: { justifyContent: 'center' },
});
