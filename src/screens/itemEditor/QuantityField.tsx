import { useTranslation } from 'react-i18next';
import { FormField } from '../../components/ui/fields/FormField';
import { QuantityStepper } from '../../components/ui/fields/QuantityStepper';
import { TextField } from '../../components/ui/fields/TextField';
import { AppText } from '../../components/ui/primitives/AppText';
import type { NumberInput } from '../../hooks/shared/formInputs';
import { usePreferences } from '../../hooks/shared/usePreferences';
import { formatDecimal } from '../../modules/money/formatNumber';
import { parseQuantity } from '../../modules/money/parseNumber';
import { createStyleHook } from '../../theme/appTheme';

interface QuantityFieldProps {
  input: NumberInput;
  weightUnit: string | undefined;
}

export function QuantityField({
  input: { inputProps, error },
  weightUnit,
}: QuantityFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { decimalDelimiter } = usePreferences();
  return (
    <>
      <FormField isInline label={t('item.quantity')} error={error}>
        <QuantityStepper
          quantity={parseQuantity(inputProps.value).value ?? 0}
          onChange={quantity =>
            inputProps.onChangeText(formatDecimal(quantity, decimalDelimiter))
          }
        >
          <TextField
            {...inputProps}
            label={t('item.quantity')}
            hasError={error !== undefined}
            textAlign="center"
            frameStyle={styles.field}
          />
        </QuantityStepper>
      </FormField>
      {weightUnit !== undefined && (
        <AppText variant="detail" color="secondaryText">
          {t('itemEditor.weightHint', { unit: weightUnit })}
        </AppText>
      )}
    </>
  );
}

const useStyles = createStyleHook(({ fontScale }) => ({
  field: { width: 84 * Math.min(fontScale, 2), paddingHorizontal: 0 },
}));
