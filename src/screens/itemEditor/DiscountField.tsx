import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormField } from '../../components/ui/fields/FormField';
import { TextField } from '../../components/ui/fields/TextField';
import { Row } from '../../components/ui/layout/Row';
import { AppText } from '../../components/ui/primitives/AppText';
import { ChoiceGroup } from '../../components/ui/primitives/ChoiceGroup';
import type { ItemFields } from '../../hooks/items/useItemForm';
import { usePreferences } from '../../hooks/shared/usePreferences';
import { DISCOUNT_TYPES } from '../../modules/money/types';
import { createStyleHook } from '../../theme/appTheme';

export function DiscountField({ fields }: { fields: ItemFields }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { currencySymbol } = usePreferences();
  const { discountType, setDiscountType } = fields;
  const { inputProps, error } = fields.discountValue;
  return (
    <FormField label={t('item.discount')} error={error}>
      <Row>
        <View style={styles.types}>
          <ChoiceGroup
            label={t('item.discount')}
            options={DISCOUNT_TYPES}
            value={discountType}
            getOptionLabel={type => t(`itemEditor.discountTypes.${type}`)}
            onChange={setDiscountType}
          />
        </View>
        {discountType !== 'none' && (
          <TextField
            {...inputProps}
            label={t('itemEditor.discountValue')}
            placeholder="0"
            autoFocus={inputProps.value === ''}
            hasError={error !== undefined}
            textAlign="right"
            trailing={
              <AppText color="mutedText">
                {discountType === 'percent' ? '%' : currencySymbol}
              </AppText>
            }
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
