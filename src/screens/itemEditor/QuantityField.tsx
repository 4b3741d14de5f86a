import { useTranslation } from 'react-i18next';
import { FormField } from '../../components/ui/fields/FormField';
import { QuantityStepper } from '../../components/ui/fields/QuantityStepper';
import { UnitTextField } from '../../components/ui/fields/UnitTextField';
import { WeightField } from '../../components/ui/fields/WeightField';
import { usePricingInput, type ItemForm } from '../../hooks/items/useItemForm';
import { usePreferences } from '../../hooks/shared/usePreferences';
import {
  formatQuantityInput,
  getQuantityDecimals,
} from '../../modules/forms/fieldSchemas';
import { parseSaleQuantity } from '../../modules/measures/parseSaleQuantity';
import { createStyleHook } from '../../theme/appTheme';

interface QuantityFieldProps {
  form: ItemForm;
  canAutoFocus: boolean;
  onSubmit(): void;
}

export function QuantityField({
  form,
  canAutoFocus,
  onSubmit,
}: QuantityFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = usePreferences();
  const { saleUnit, unitPrice, quantity: text } = form.values;
  const input = usePricingInput(
    form,
    'quantity',
    getQuantityDecimals(saleUnit),
  );
  if (saleUnit !== 'each') {
    return (
      <WeightField
        input={input}
        saleUnit={saleUnit}
        autoFocus={canAutoFocus && text === '' && unitPrice !== ''}
        onSubmitEditing={onSubmit}
      />
    );
  }
  return (
    <FormField isInline label={t('item.quantity')} error={input.error}>
      <QuantityStepper
        quantity={parseSaleQuantity(text, saleUnit).value ?? 0}
        onChange={quantity =>
          input.inputProps.onChangeText(
            formatQuantityInput({ quantity, saleUnit }, format),
          )
        }
      >
        <UnitTextField
          input={input}
          label={t('item.quantity')}
          frameStyle={styles.field}
        />
      </QuantityStepper>
    </FormField>
  );
}

const useStyles = createStyleHook(({ fontScale }) => ({
  field: { width: 84 * Math.min(fontScale, 2), paddingHorizontal: 0 },
}));
