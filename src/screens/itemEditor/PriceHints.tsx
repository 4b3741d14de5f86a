import { StyleSheet } from 'react-native';
import { Row } from '../../components/ui/layout/Row';
import { ActionButton } from '../../components/ui/primitives/ActionButton';
import { Badge, type BadgeProps } from '../../components/ui/primitives/Badge';
import type { FormInput } from '../../hooks/shared/formInputs';
import { usePreferences } from '../../hooks/shared/usePreferences';
import { messages } from '../../i18n/messages';
import {
  formatAmount,
  formatPlainAmount,
} from '../../modules/money/formatNumber';
import { parseAmount } from '../../modules/money/parseNumber';
import type { CurrencyFormat, MinorAmount } from '../../modules/money/types';
import type { ProductPurchase } from '../../modules/trips/types';

const text = messages.itemEditor;

function comparePrices(
  priceMinor: MinorAmount | undefined,
  lastPriceMinor: MinorAmount,
  format: CurrencyFormat,
): BadgeProps {
  if (priceMinor === undefined) {
    return {
      label: text.lastPrice(formatAmount(lastPriceMinor, format)),
      tone: 'brand',
    };
  }
  if (priceMinor === lastPriceMinor) {
    return { label: text.samePrice, tone: 'brand' };
  }
  const difference = formatAmount(
    Math.abs(priceMinor - lastPriceMinor),
    format,
  );
  return priceMinor > lastPriceMinor
    ? { label: text.priceUp(difference), tone: 'warning' }
    : { label: text.priceDown(difference), tone: 'success' };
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
  const format = usePreferences();
  const priceMinor = parseAmount(inputProps.value, format).value;
  return (
    <Row style={styles.hints}>
      {lastPurchase && (
        <Badge
          {...comparePrices(priceMinor, lastPurchase.unitPriceMinor, format)}
        />
      )}
      {suggestedPriceMinor !== null && suggestedPriceMinor !== priceMinor && (
        <ActionButton
          isCompact
          label={text.useLabelPrice(formatAmount(suggestedPriceMinor, format))}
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
        label={messages.trip.scanPrice}
        onPress={onScanPrice}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  hints: { justifyContent: 'center' },
});
