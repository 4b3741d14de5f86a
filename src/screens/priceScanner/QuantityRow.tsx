import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BalanceAfterItem } from '../../components/budget/BalanceAfterItem';
import { BareInput } from '../../components/ui/fields/BareInput';
import { FormField } from '../../components/ui/fields/FormField';
import { QuantityStepper } from '../../components/ui/fields/QuantityStepper';
import { WeightField } from '../../components/ui/fields/WeightField';
import { Row } from '../../components/ui/layout/Row';
import { AppText } from '../../components/ui/primitives/AppText';
import { Badge } from '../../components/ui/primitives/Badge';
import { usePricingText } from '../../hooks/items/usePricingText';
import { usePreferences } from '../../hooks/shared/usePreferences';
import { useActiveTrip } from '../../hooks/trips/useActiveTrip';
import {
  calculateComparisonPrice,
  getMassUnit,
} from '../../modules/checkout/units';
import { formatQuantityInput } from '../../modules/forms/fieldSchemas';
import { parseSaleQuantity } from '../../modules/measures/parseSaleQuantity';
import { formatAmount } from '../../modules/money/formatNumber';
import { createStyleHook } from '../../theme/appTheme';
import { size } from '../../theme/tokens';
import type { TagPanelProps } from './types';

/** What the addition costs, the price per kg, litre or lb, and what is left after it. */
function CostSummary({ form }: Pick<TagPanelProps, 'form'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = usePreferences();
  const { formatUnitPrice, describeUnitPrice } = usePricingText();
  const { totalMinor, budgetMinor } = useActiveTrip().trip;
  if (!form.scannedItem) {
    return (
      <View style={styles.summary}>
        <AppText variant="strong" color="mutedText">
          {formatAmount(0, format)}
        </AppText>
        <BalanceAfterItem totalMinor={totalMinor} budgetMinor={budgetMinor} />
      </View>
    );
  }
  const { draft, matchingItem } = form.scannedItem;
  const line = form.previewItem(form.scannedItem);
  const comparisonPrice = calculateComparisonPrice(
    draft.offer
      ? { ...draft, unitPriceMinor: line.netMinor / line.quantity }
      : draft,
    getMassUnit(format.region),
    format.fractionDigits,
  );
  return (
    <View style={styles.summary}>
      <Row style={styles.amounts}>
        <AppText testID="scan-cost" variant="strong">
          {formatAmount(line.addedMinor, format)}
        </AppText>
        {comparisonPrice && (
          <AppText variant="detail" color="mutedText">
            {comparisonPrice.saleUnit === 'each'
              ? describeUnitPrice(comparisonPrice)
              : formatUnitPrice(comparisonPrice)}
          </AppText>
        )}
        {matchingItem && (
          <Badge
            tone="brand"
            label={t('codeScanner.inBasket', {
              quantity: matchingItem.quantity,
            })}
          />
        )}
      </Row>
      <BalanceAfterItem
        totalMinor={line.tripTotalMinor}
        budgetMinor={budgetMinor}
      />
    </View>
  );
}

export function QuantityRow({ scanner, form }: TagPanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = usePreferences();
  const { saleUnit, quantity: text } = form.values;
  const { quantityInput } = form;
  if (saleUnit !== 'each') {
    return (
      <>
        <WeightField
          input={quantityInput}
          saleUnit={saleUnit}
          autoFocus={scanner.capture !== null}
        />
        <Row style={styles.row}>
          <CostSummary form={form} />
        </Row>
      </>
    );
  }
  return (
    <FormField error={quantityInput.error}>
      <Row style={styles.row}>
        <CostSummary form={form} />
        <QuantityStepper
          quantity={parseSaleQuantity(text, saleUnit).value ?? 0}
          onChange={quantity =>
            scanner.editTag({
              quantity: formatQuantityInput({ quantity, saleUnit }, format),
            })
          }
        >
          <BareInput
            {...quantityInput.inputProps}
            label={t('item.quantity')}
            placeholder=""
            variant="strong"
            style={styles.quantity}
          />
        </QuantityStepper>
      </Row>
    </FormField>
  );
}

const useStyles = createStyleHook(({ fontScale }) => ({
  row: { justifyContent: 'flex-end' },
  summary: { flexGrow: 1, flexBasis: 100 * fontScale },
  amounts: { justifyContent: 'flex-start', rowGap: 0 },
  quantity: {
    width: size.touchTarget * Math.max(1, fontScale),
    minHeight: size.touchTarget,
    textAlign: 'center',
  },
}));
