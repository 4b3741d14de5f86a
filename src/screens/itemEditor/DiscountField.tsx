import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormField } from '../../components/ui/fields/FormField';
import { UnitTextField } from '../../components/ui/fields/UnitTextField';
import { Row } from '../../components/ui/layout/Row';
import { ChoiceGroup } from '../../components/ui/primitives/ChoiceGroup';
import { usePricingInput, type ItemForm } from '../../hooks/items/useItemForm';
import { usePreferences } from '../../hooks/shared/usePreferences';
import { DISCOUNT_TYPES } from '../../modules/checkout/types';
import { PERCENT_DECIMALS } from '../../modules/money/limits';
import { getTypedDecimals } from '../../modules/money/parseNumber';
import { createStyleHook } from '../../theme/appTheme';

export function DiscountField({ form }: { form: ItemForm }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = usePreferences();
  const { discount } = form.values;
  const isFixed = discount.type === 'fixed';
  const input = usePricingInput(
    form,
    'discount.value',
    isFixed ? getTypedDecimals(format) : PERCENT_DECIMALS,
  );
  return (
    <FormField label={t('item.discount')} error={input.error}>
      <Row>
        <View style={styles.types}>
          <ChoiceGroup
            label={t('item.discount')}
            options={DISCOUNT_TYPES}
            value={discount.type}
            getOptionLabel={type => t(`itemEditor.discountTypes.${type}`)}
            onChange={type =>
              type !== discount.type &&
              form.updateValues({ discount: { type, value: '' } })
            }
          />
        </View>
        {discount.type !== 'none' && (
          <UnitTextField
            key={discount.type}
            input={input}
            label={t('itemEditor.discountValue')}
            autoFocus={discount.value === ''}
            unit={isFixed ? format.currencySymbol : '%'}
            unitPosition={isFixed ? format.symbolPosition : 'after'}
            frameStyle={styles.field}
          />
        )}
      </Row>
    </FormField>
  );
}

const useStyles = createStyleHook(({ fontScale }) => ({
  types: { flexGrow: 1, maxWidth: '100%' },
  field: { flexGrow: 1, flexBasis: 104 * fontScale },
}));
