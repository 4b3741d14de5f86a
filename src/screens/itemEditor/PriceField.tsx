import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AmountField } from '../../components/ui/fields/AmountField';
import { ActionButton } from '../../components/ui/primitives/ActionButton';
import { Chip } from '../../components/ui/primitives/Chip';
import type { ItemForm } from '../../hooks/items/useItemForm';
import { usePricingText } from '../../hooks/items/usePricingText';
import { useStackNavigation } from '../../hooks/shared/routes';
import { usePreferences } from '../../hooks/shared/usePreferences';
import { SALE_UNITS, type SaleUnit } from '../../modules/checkout/types';
import { getMassUnit } from '../../modules/checkout/units';
import { changeSaleUnit } from '../../modules/forms/itemPrefill';
import { space } from '../../theme/tokens';
import { useAmountProps } from './useAmountProps';

const COMMON_UNITS: Record<'kg' | 'lb', SaleUnit[]> = {
  kg: ['each', 'kg', '100g'],
  lb: ['each', 'lb', 'kg'],
};

function SaleUnitChoice({ form }: { form: ItemForm }) {
  const { t } = useTranslation();
  const format = usePreferences();
  const { describeSaleUnit } = usePricingText();
  const [isExpanded, setIsExpanded] = useState(false);
  const { saleUnit } = form.values;
  const commonUnits = COMMON_UNITS[getMassUnit(format.region)];
  const collapsedUnits = commonUnits.includes(saleUnit)
    ? commonUnits
    : [...commonUnits.slice(0, -1), saleUnit];
  const units = isExpanded
    ? [...new Set([...commonUnits, ...SALE_UNITS])]
    : collapsedUnits;
  return (
    <View
      role="radiogroup"
      aria-label={t('itemEditor.saleUnit')}
      style={styles.units}
    >
      {units.map(unit => (
        <Chip
          key={unit}
          label={describeSaleUnit(unit)}
          textVariant="small"
          isSelected={unit === saleUnit}
          onPress={() =>
            form.updateValues(changeSaleUnit(form.values, unit, format))
          }
        />
      ))}
      {!isExpanded && (
        <Chip
          label={t('itemEditor.moreUnits')}
          textVariant="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

interface PriceFieldProps {
  form: ItemForm;
  autoFocus: boolean;
  onSubmit(): void;
}

export function PriceField({ form, autoFocus, onSubmit }: PriceFieldProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <AmountField
      label={t('item.unitPrice')}
      input={useAmountProps(form, 'unitPrice').input}
      autoFocus={autoFocus}
      onSubmitEditing={onSubmit}
      action={
        <ActionButton
          isCompact
          variant="link"
          icon="line-scan"
          label={t('trip.scanPrice')}
          onPress={() =>
            navigation.navigate('PriceScanner', { target: 'editor' })
          }
        />
      }
    >
      <SaleUnitChoice form={form} />
    </AmountField>
  );
}

const styles = StyleSheet.create({
  units: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: space.sm,
    marginTop: space.xs,
  },
});
